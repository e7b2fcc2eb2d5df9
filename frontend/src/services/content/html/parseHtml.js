import { decodeHTML, decodeHTMLAttribute } from "entities/decode";
import { Tokenizer } from "htmlparser2";

import { createAppError } from "../../../utils/createAppError";
import { createTreeBuilder, MAX_DEPTH } from "./createTreeBuilder";
import { createNameSet } from "./tags";

const CHUNK_LENGTH = 16 * 1024;
// The tokenizer skips text with a native search only when it does not decode entities itself.
const TOKENIZER_OPTIONS = { decodeEntities: false, recognizeSelfClosing: true };
const RAW_TEXT_TAGS = createNameSet("script style");
// Pages write `<div/>` and `<a href="…"/>` by mistake and rely on browsers to ignore the slash.
const NEVER_SELF_CLOSING_TAGS = createNameSet("a div p");

// Menus and icons hold about a third of a page's tags and never its article. Each pattern finds the next tag of that
// name; when it is an end tag, tokenizing resumes there.
const SKIPPED_PAGE_TAG_PATTERNS = new Map([
    ["nav", /<(\/?)nav[\s>]/gi],
    ["svg", /<(\/?)svg[\s>]/gi],
]);
// Restarting the tokenizer copies a chunk, which costs more than reading a shorter element.
const MIN_SKIPPED_LENGTH = 200;

const ignoreEvent = () => {};

/** Returns a tokenizer whose first character is `html[offset]`. `onStartTag` gets the tag's name and end index. */
const createTokenizer = (html, offset, treeBuilder, onStartTag) => {
    const { openElement, closeElement, appendText, getCurrentName } = treeBuilder;
    let tagName = "";
    let attributes = {};
    let attributeName = "";
    let attributeValue = "";
    return new Tokenizer(TOKENIZER_OPTIONS, {
        onopentagname(start, end) {
            tagName = html.slice(offset + start, offset + end).toLowerCase();
            attributes = {};
        },
        onattribname(start, end) {
            attributeName = html.slice(offset + start, offset + end).toLowerCase();
            attributeValue = "";
        },
        onattribdata(start, end) {
            attributeValue += html.slice(offset + start, offset + end);
        },
        onattribend() {
            attributes[attributeName] ??= attributeValue.includes("&")
                ? decodeHTMLAttribute(attributeValue)
                : attributeValue;
        },
        onopentagend(end) {
            openElement(tagName, attributes);
            onStartTag?.(tagName, offset + end);
        },
        onselfclosingtag() {
            openElement(tagName, attributes);
            if (getCurrentName() === tagName && !NEVER_SELF_CLOSING_TAGS.has(tagName)) closeElement(tagName);
        },
        onclosetag(start, end) {
            closeElement(html.slice(offset + start, offset + end).toLowerCase());
        },
        ontext(start, end) {
            if (RAW_TEXT_TAGS.has(getCurrentName())) return;
            const text = html.slice(offset + start, offset + end);
            appendText(text.includes("&") ? decodeHTML(text) : text);
        },
        onattribentity: ignoreEvent,
        oncdata: ignoreEvent,
        oncomment: ignoreEvent,
        ondeclaration: ignoreEvent,
        onend: ignoreEvent,
        onprocessinginstruction: ignoreEvent,
        ontextentity: ignoreEvent,
    });
};

/** Parses `html` into the tree that `createTreeBuilder` describes. Content below MAX_DEPTH levels is flattened. */
export const parseHtml = (html) => {
    const treeBuilder = createTreeBuilder(ignoreEvent);
    const tokenizer = createTokenizer(html, 0, treeBuilder, null);
    tokenizer.write(html);
    tokenizer.end();
    return treeBuilder.root;
};

/** Returns the index of the end tag of a skipped element whose start tag ends at `index`, or null to read it. */
const findSkipIndex = (html, tagName, index) => {
    const pattern = SKIPPED_PAGE_TAG_PATTERNS.get(tagName);
    if (!pattern) return null;
    pattern.lastIndex = index;
    const match = pattern.exec(html);
    return match?.[1] && match.index - index >= MIN_SKIPPED_LENGTH ? match.index : null;
};

/** Tokenizes `html` from `offset` to its end or to a skipped element, and returns the index to continue from. */
const parseSegment = async (html, offset, treeBuilder, yieldIfDue) => {
    let skipIndex = null;
    const tokenizer = createTokenizer(html, offset, treeBuilder, (tagName, index) => {
        skipIndex = findSkipIndex(html, tagName, index);
        if (skipIndex !== null) tokenizer.pause();
    });
    for (let start = offset; start < html.length;) {
        // A chunk ends before a "<", so that it never splits an entity.
        const boundaryIndex = html.indexOf("<", start + CHUNK_LENGTH);
        const end = boundaryIndex === -1 ? html.length : boundaryIndex;
        tokenizer.write(html.slice(start, end));
        await yieldIfDue();
        if (skipIndex !== null) return skipIndex;
        start = end;
    }
    tokenizer.end();
    return html.length;
};

const throwTooDeep = () => {
    throw createAppError("too-deep", `Page nesting exceeds ${MAX_DEPTH} levels`, { limitDepth: MAX_DEPTH });
};

/**
 * Parses a whole page like `parseHtml`, but awaits `yieldIfDue` between chunks, may leave <nav> and <svg> elements
 * empty, and throws "too-deep" below MAX_DEPTH levels.
 */
export const parseHtmlPage = async (html, yieldIfDue) => {
    const treeBuilder = createTreeBuilder(throwTooDeep);
    let offset = 0;
    while (offset < html.length) offset = await parseSegment(html, offset, treeBuilder, yieldIfDue);
    return treeBuilder.root;
};
