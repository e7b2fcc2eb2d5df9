import { isEmbed } from "../html/embeds";
import { isImage } from "../html/images";
import { BLOCK_TAGS, createNameSet, HEADING_TAGS, NON_TEXT_TAGS } from "../html/tags";
import { collapseWhiteSpace, findElements, isHidden } from "../html/tree";
import { getHint } from "./getHint";
import { Hint } from "./markupRules";

// Text up to this length is typical of labels and menus, and says nothing about where the article is.
const LABEL_LENGTH = 30;
// A Chinese, Japanese or Korean character says about as much as this many Latin letters.
const IDEOGRAPH_WEIGHT = 2;
const IDEOGRAPH_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const LINK_PENALTY = 1.5;
// Verse, ingredients and table data are short too, so these elements score a little at any length.
const SHORT_LINE_TAGS = createNameSet("p li td");
const SHORT_LINE_WEIGHT = 0.2;
const MAX_SMALL_SUBTREE_SIZE = 100;
const CHILDREN_PER_STEP = 256;
const CODE_TAGS = createNameSet("pre code");

const METADATA_TAGS = createNameSet("base meta title");
// Kept as parsed, for the sanitizer.
const LEAF_TAGS = createNameSet("br noscript source");

const getSiteName = (url) => /^(?:https?:)?\/\/(?:www\.)?([^/?#:]+)/i.exec(url)?.[1].toLowerCase();

const getLinkKind = ({ href }, page) => {
    if (href === undefined) return null;
    const siteName = getSiteName(href);
    return siteName === undefined || siteName === page.siteName ? "internal" : "external";
};

const measureText = (text) => {
    const trimmedText = text.trim();
    if (trimmedText === "") return 0;
    const { length } = trimmedText.includes("  ") ? collapseWhiteSpace(trimmedText) : trimmedText;
    return IDEOGRAPH_PATTERN.test(trimmedText.slice(0, 8)) ? length * IDEOGRAPH_WEIGHT : length;
};

/** Scores the text that lies directly in a block: long text with few links is prose. */
const scoreProse = ({ name, ownTextLength, ownLinkLength }) => {
    if (HEADING_TAGS.has(name)) return 0;
    const length = Math.max(0, ownTextLength - LINK_PENALTY * ownLinkLength);
    return Math.max(length - LABEL_LENGTH, SHORT_LINE_TAGS.has(name) ? length * SHORT_LINE_WEIGHT : 0);
};

const recordMetadata = ({ name, attributes, children }, page) => {
    if (name === "title") page.titles.push(children.join(""));
    else if (name === "base") page.baseHref ??= attributes.href;
    else if (attributes.property === "og:title" && attributes.content) page.titles.push(attributes.content);
};

const createNode = (element, parent, page) => {
    const { name, attributes } = element;
    const isInCode = parent !== null && (parent.isInCode || CODE_TAGS.has(parent.name));
    // Some pages hide the article until a script has run, so hidden content stays a last resort.
    const isElementHidden = isHidden(element);
    const visibleHint = isInCode ? Hint.NONE : getHint(element, page.hintCache);
    return {
        // Some frameworks wrap the whole page in a form.
        name: name === "form" ? "div" : name,
        attributes: isElementHidden ? {} : attributes,
        children: [],
        parent,
        index: page.nodes.length,
        endIndex: 0,
        hint: isElementHidden ? Hint.UNRELATED : visibleHint,
        isBlock: parent === null || BLOCK_TAGS.has(name),
        isInCode,
        isRemoved: false,
        firstTextChild: null,
        linkKind: name === "a" ? getLinkKind(attributes, page) : (parent?.linkKind ?? null),
        ownTextLength: 0,
        ownLinkLength: 0,
        ownProse: 0,
        textLength: 0,
        linkLength: 0,
        internalLinkLength: 0,
        prose: 0,
        mediaCount: 0,
        descendantCount: element.children.length,
        hasBlocks: false,
    };
};

const addText = (text, node, block) => {
    node.children.push(text);
    const length = measureText(text);
    if (length === 0) return;
    node.firstTextChild ??= text;
    node.textLength += length;
    block.ownTextLength += length;
    if (node.linkKind === null) return;
    node.linkLength += length;
    block.ownLinkLength += length;
    if (node.linkKind === "internal") node.internalLinkLength += length;
};

const addMedia = (element, node) => {
    node.children.push(element);
    node.mediaCount++;
};

const addChildNode = (child, node) => {
    node.children.push(child);
    if (child.textLength > 0) node.firstTextChild ??= child;
    node.textLength += child.textLength;
    node.linkLength += child.linkLength;
    node.internalLinkLength += child.internalLinkLength;
    node.prose += child.prose;
    node.mediaCount += child.mediaCount;
    node.descendantCount += child.descendantCount;
    node.hasBlocks ||= child.isBlock || child.hasBlocks;
};

/** Adds a node to `page`, and returns the position from which `measurePage` reads the children of its element. */
const openNode = (element, parentCursor, page) => {
    const node = createNode(element, parentCursor?.node ?? null, page);
    page.nodes.push(node);
    return {
        node,
        block: node.isBlock ? node : parentCursor.block,
        children: element.children,
        index: 0,
        parentCursor,
    };
};

const closeNode = (node, page) => {
    if (node.isBlock) node.ownProse = scoreProse(node);
    node.prose += node.ownProse;
    node.endIndex = page.nodes.length;
    if (node.parent !== null) addChildNode(node, node.parent);
};

/** Reads the next child at `cursor`, and returns the cursor to continue from, or null after the root. */
const advanceCursor = (cursor, page) => {
    const { node } = cursor;
    const child = cursor.children[cursor.index++];
    if (child === undefined) {
        closeNode(node, page);
        return cursor.parentCursor;
    }
    if (typeof child === "string") addText(child, node, cursor.block);
    else if (METADATA_TAGS.has(child.name)) recordMetadata(child, page);
    else if (LEAF_TAGS.has(child.name)) node.children.push(child);
    else if (isImage(child) || isEmbed(child)) addMedia(child, node);
    // A button around an image opens a larger view of it.
    else if (child.name === "button") findElements(child, isImage).forEach((image) => addMedia(image, node));
    else if (child.name === "form" || !NON_TEXT_TAGS.has(child.name)) return openNode(child, cursor, page);
    return cursor;
};

/** Returns whether `child` is a measured node, as opposed to text or a leaf element such as an image. */
export const isMeasured = (child) => child.hint !== undefined;

export const containsNode = (ancestor, node) => node.index >= ancestor.index && node.index < ancestor.endIndex;

/** Rules that read a whole subtree apply only to small ones, so that nested matches cannot multiply the work. */
export const isSmallSubtree = (node) => node.descendantCount <= MAX_SMALL_SUBTREE_SIZE;

export const isBoilerplate = (node) => node.hint === Hint.PERIPHERAL || node.hint === Hint.UNRELATED;

export const isCaptionNode = (node) => node.hint === Hint.CAPTION && node.mediaCount === 0;

export const getLinkDensity = (node) => node.linkLength / (node.textLength || 1);

/**
 * Copies the readable part of a parsed page into nodes with text statistics. `own…` fields cover the text directly in
 * a block, and the others cover all descendants. `nodes` lists them in document order, the root first, so that the
 * subtree of a node is the range from its `index` to its `endIndex`. This generator pauses regularly.
 */
export function* measurePage(root, url) {
    const page = { nodes: [], titles: [], baseHref: undefined, siteName: getSiteName(url), hintCache: new Map() };
    let cursor = openNode(root, null, page);
    for (let childCount = 1; cursor !== null; childCount++) {
        cursor = advanceCursor(cursor, page);
        if (childCount % CHILDREN_PER_STEP === 0) yield;
    }
    return page;
}
