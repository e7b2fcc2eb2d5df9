import { assertFileSize } from "../../utils/assertFileSize";
import { createAppError } from "../../utils/createAppError";
import { resolveFeedUrl, resolveUrl } from "../feeds/parsing/resolveUrl";
import { MAX_CATEGORY_NAME_LENGTH } from "../library/fieldRules";
import { decodeDocument } from "../xml/decodeDocument";
import { getAttribute, getLocalName } from "../xml/elements";
import { normalizeText } from "../xml/normalizeText";
import { parseXml } from "../xml/parseXml";
import { mapInSteps, runSteps } from "../xml/runSteps";
import { decodeExactText, EXACT_TEXT_ATTRIBUTE } from "./exactText";
import { repairOutlines } from "./repairOutlines";

export const MAX_OPML_BYTES = 5 * 1024 * 1024;
const FEED_URL_ATTRIBUTES = ["xmlurl", "feedurl", "rssurl"];
/** With one of these types, `url` is a feed. With "link" or "include" it is a page or another OPML file. */
const FEED_TYPE_PATTERN = /^(?:rss|atom|feed|podcast)/i;
const HOST_AND_PATH_PATTERN = /^[a-z\d-]+(?:\.[a-z\d-]+)+(?::\d+)?(?:[/?]|$)/i;

const readName = (outline) => {
    const name = normalizeText(getAttribute(outline, "text") || getAttribute(outline, "title"));
    return decodeExactText(getAttribute(outline, EXACT_TEXT_ATTRIBUTE), name) ?? name;
};

const readFeedUrl = (outline) => {
    const url =
        FEED_URL_ATTRIBUTES.map((name) => getAttribute(outline, name)).find(Boolean) ??
        (FEED_TYPE_PATTERN.test(getAttribute(outline, "type")) ? getAttribute(outline, "url") : "");
    return resolveFeedUrl(HOST_AND_PATH_PATTERN.test(url) ? `https://${url}` : url);
};

/** Flat exports name the category in an attribute: comma-separated paths, such as "/Crafts/Ceramics,/Favorites". */
const readCategoryAttribute = (outline) =>
    normalizeText(getAttribute(outline, "category").split(",")[0].split("/").findLast(Boolean) ?? "");

const shortenCategory = (name) => {
    if (name.length <= MAX_CATEGORY_NAME_LENGTH) return name;
    // The cut must not split a surrogate pair.
    return name
        .slice(0, MAX_CATEGORY_NAME_LENGTH)
        .replace(/[\ud800-\udbff]$/, "")
        .trimEnd();
};

const listOutlines = (element, outlines = []) => {
    for (const child of element.children) {
        if (getLocalName(child) === "outline") outlines.push(child);
        listOutlines(child, outlines);
    }
    return outlines;
};

function* readOpml(bytes) {
    assertFileSize(bytes.length, MAX_OPML_BYTES);
    const root = yield* parseXml(decodeDocument(bytes), ["opml"], repairOutlines);
    if (!root) throw createAppError("not-opml", "The document has no <opml> element");
    const feedByUrl = new Map();
    // Holds the category that each outline gives to its children. A feed or an unnamed outline passes on its own.
    const categoryByOutline = new Map();
    yield* mapInSteps(listOutlines(root), (outline) => {
        const name = readName(outline);
        const url = readFeedUrl(outline);
        const category = categoryByOutline.get(outline.parent) ?? "";
        categoryByOutline.set(outline, url || !name ? category : shortenCategory(name));
        if (!url) return;
        const siteUrl = resolveUrl(getAttribute(outline, "htmlurl"));
        if (!feedByUrl.has(url)) feedByUrl.set(url, { url, title: name || null, siteUrl, category: null });
        // A repeated feed is skipped, but supplies a missing category.
        feedByUrl.get(url).category ??= category || shortenCategory(readCategoryAttribute(outline)) || null;
    });
    return [...feedByUrl.values()];
}

/**
 * Resolves to the feeds of an OPML file as `{ url, title, siteUrl, category }`, in document order and without
 * duplicates. Absent values are null. Rejects with the code "not-opml", "too-large" or "too-deep".
 */
export const parseOpml = (bytes) => runSteps(readOpml(bytes));
