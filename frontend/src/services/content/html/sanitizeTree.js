import { removeTrackingParameters, resolveSafeUrl } from "../cleanUrl";
import { escapeHtml, escapeHtmlText } from "../escapeHtml";
import { ALLOWED_ATTRIBUTES, ALLOWED_TAGS, REQUIRED_PARENTS, TAG_REPLACEMENTS } from "./allowlist";
import { getEmbedLink, isEmbed, isTrackingEmbed } from "./embeds";
import { inspectImage, isImage } from "./images";
import { BLOCK_TAGS, createNameSet, HEADING_TAGS, NON_TEXT_TAGS, VOID_TAGS } from "./tags";
import { findElements, isHidden } from "./tree";

const DEFAULT_ID_PREFIX = "content-";
const LIST_TAGS = createNameSet("ul ol dl");
// Removing an empty one of these would shift the other cells.
const TABLE_TAGS = createNameSet("table caption thead tbody tfoot tr td th");
// These are allowed at any position.
const UNRESTRICTED_TAGS = new Set(
    [...ALLOWED_TAGS].filter((tag) => tag !== "a" && !HEADING_TAGS.has(tag) && !REQUIRED_PARENTS.has(tag)),
);
const ROOT_SCOPE = { parentTag: "", isInLink: false, isInHeading: false, picture: null };

const addIdPrefix = (id, { idPrefix }) => (id.startsWith(idPrefix) ? id : idPrefix + id);

const getId = ({ name, attributes }) => attributes.id || (name === "a" ? attributes.name : undefined);

const formatAttributes = (element, tag, output) => {
    const id = getId(element);
    let text = id ? ` id="${escapeHtml(addIdPrefix(id, output))}"` : "";
    const patterns = ALLOWED_ATTRIBUTES.get(tag);
    for (const name in element.attributes) {
        const value = element.attributes[name];
        if (patterns.get(name)?.test(value)) text += ` ${name}="${escapeHtml(value)}"`;
    }
    return text;
};

/** Returns whether the absolute `url` points to an element of the document being sanitized, as footnotes do. */
const isLocalTarget = (url, output) => {
    if (!url.startsWith(output.fragmentBaseUrl)) return false;
    output.ids ??= new Set(findElements(output.root, getId).map((element) => addIdPrefix(getId(element), output)));
    return output.ids.has(addIdPrefix(url.slice(output.fragmentBaseUrl.length), output));
};

const getLinkTarget = (href, output) => {
    if (href?.startsWith("#")) return href === "#" ? null : `#${addIdPrefix(href.slice(1), output)}`;
    const safeUrl = resolveSafeUrl(href, output.baseUrl);
    if (safeUrl === null) return null;
    const url = removeTrackingParameters(safeUrl);
    if (url !== safeUrl) output.trackerCount++;
    return isLocalTarget(url, output) ? getLinkTarget(url.slice(url.indexOf("#")), output) : url;
};

const writeContent = (html, output) => {
    output.parts.push(html);
    output.contentCount++;
};

const writeImage = (image, scope, output) => {
    const { url, isTracker } = inspectImage(image, scope.picture, output.baseUrl);
    if (isTracker) output.trackerCount++;
    if (url === null) return;
    output.imageUrls.add(url);
    output.lastImageUrl = url;
    const storedUrl = output.resolveImageUrl?.(url);
    const source = storedUrl?.startsWith("data:image/") ? storedUrl : url;
    writeContent(`<img src="${escapeHtml(source)}"${formatAttributes(image, "img", output)}>`, output);
};

/** A <noscript> holds the real image of a lazy loader, which may already have been written. Its text is dropped. */
const writeNoscriptImages = (noscript, scope, output) => {
    for (const image of findElements(noscript, isImage)) {
        const { url } = inspectImage(image, scope.picture, output.baseUrl);
        if (url === null || url !== output.lastImageUrl) writeImage(image, scope, output);
    }
};

/** Returns the image in the <noscript> that directly precedes (`step` -1) or follows (`step` 1) the node at `index`. */
const findNoscriptImage = (siblings, index, step) => {
    const isBlank = typeof siblings[index + step] === "string" && !siblings[index + step].trim();
    const sibling = siblings[index + (isBlank ? 2 * step : step)];
    return sibling?.name === "noscript" ? findElements(sibling, isImage)[0] : undefined;
};

/** Returns whether the image at `index` is a lazy loader's placeholder for an image in the <noscript> beside it. */
const hasNoscriptTwin = (siblings, index, { baseUrl }) => {
    const image = siblings[index];
    const getUrl = (element) => inspectImage(element, null, baseUrl).url;
    const previous = findNoscriptImage(siblings, index, -1);
    if (previous && getUrl(previous) !== null && getUrl(previous) === getUrl(image)) return true;
    const next = findNoscriptImage(siblings, index, 1);
    if (!next || getUrl(next) === null) return false;
    return !image.attributes.alt || image.attributes.alt === next.attributes.alt;
};

const writeEmbed = (embed, scope, output) => {
    if (isTrackingEmbed(embed, output.baseUrl)) {
        output.trackerCount++;
        return;
    }
    const link = getEmbedLink(embed, output.baseUrl);
    if (link === null) return;
    writeContent(
        scope.isInLink ? link.label : `<a href="${escapeHtml(link.url)}" class="video-link">${link.label}</a>`,
        output,
    );
};

const writeNonTextElement = (element, scope, output) => {
    if (element.name === "script") output.trackerCount++;
    else if (element.name === "noscript") writeNoscriptImages(element, scope, output);
    else if (isEmbed(element)) writeEmbed(element, scope, output);
    else if (element.name === "object") writeChildren({ children: findElements(element, isEmbed) }, scope, output);
};

/** Returns the allowed tag that represents `name` at this position. */
const selectTag = (name, scope) => {
    if (UNRESTRICTED_TAGS.has(name)) return name;
    const tag = TAG_REPLACEMENTS.get(name) ?? name;
    const isAllowed =
        ALLOWED_TAGS.has(tag) &&
        REQUIRED_PARENTS.get(tag)?.has(scope.parentTag) !== false &&
        !(scope.isInLink && tag === "a") &&
        !(scope.isInHeading && HEADING_TAGS.has(tag));
    if (isAllowed) return tag;
    return BLOCK_TAGS.has(tag) ? "div" : "span";
};

const hasListItem = (element) => element.children.some((child) => REQUIRED_PARENTS.has(child.name));

const writeContainer = (element, scope, output) => {
    let tag = selectTag(element.name, scope);
    const href = tag === "a" ? getLinkTarget(element.attributes.href, output) : null;
    if (tag === "a" && href === null) tag = "span";
    const attributes = (href ? ` href="${escapeHtml(href)}"` : "") + formatAttributes(element, tag, output);
    if (VOID_TAGS.has(tag)) return writeContent(`<${tag}${attributes}>`, output);

    const picture = element.name === "picture" ? element : scope.picture;
    const isListWrapper = (tag === "div" || tag === "span") && LIST_TAGS.has(scope.parentTag);
    if ((tag === "span" && attributes === "") || (isListWrapper && hasListItem(element))) {
        return writeChildren(element, picture === scope.picture ? scope : { ...scope, picture }, output);
    }

    const { parts, contentCount } = output;
    const startIndex = parts.push(`<${tag}${attributes}>`) - 1;
    const isInLink = scope.isInLink || tag === "a";
    const isInHeading = scope.isInHeading || HEADING_TAGS.has(tag);
    writeChildren(element, { parentTag: tag, isInLink, isInHeading, picture }, output);
    if (output.contentCount > contentCount || TABLE_TAGS.has(tag) || getId(element)) {
        writeContent(`</${tag}>`, output);
    } else if (BLOCK_TAGS.has(tag)) {
        parts.length = startIndex;
        parts.push("\n");
    } else {
        parts[startIndex] = "";
    }
};

const writeChildren = ({ children }, scope, output) => {
    for (let index = 0; index < children.length; index++) {
        const child = children[index];
        if (typeof child === "string") {
            output.parts.push(escapeHtmlText(child));
            if (child.trim()) output.contentCount++;
        } else if (isImage(child)) {
            if (!hasNoscriptTwin(children, index, output)) writeImage(child, scope, output);
        } else if (NON_TEXT_TAGS.has(child.name)) {
            writeNonTextElement(child, scope, output);
        } else if (!isHidden(child)) {
            writeContainer(child, scope, output);
        } else {
            output.trackerCount += findElements(child, isImage).length;
        }
    }
};

/** Serializes the allowed parts of the children of `root`. See `sanitizeHtml` for the options and the result. */
export const sanitizeTree = (root, baseUrl, { idPrefix, resolveImageUrl } = {}) => {
    const output = {
        root,
        baseUrl,
        fragmentBaseUrl: `${removeTrackingParameters(baseUrl?.split("#", 1)[0] ?? "")}#`,
        idPrefix: idPrefix || DEFAULT_ID_PREFIX,
        resolveImageUrl,
        ids: null,
        parts: [],
        contentCount: 0,
        trackerCount: 0,
        imageUrls: new Set(),
        lastImageUrl: null,
    };
    writeChildren(root, ROOT_SCOPE, output);
    return { html: output.parts.join("").trim(), trackerCount: output.trackerCount, imageUrls: [...output.imageUrls] };
};
