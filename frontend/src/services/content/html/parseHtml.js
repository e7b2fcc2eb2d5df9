import { decodeHTML, decodeHTMLAttribute } from "entities/decode";
import { Tokenizer } from "htmlparser2";

import { throwTooDeep, throwTooManyElements } from "../../../utils/markupLimits";
import { createTreeBuilder } from "./createTreeBuilder";
import { createNameSet } from "./tags";

/** Bounds the memory of a tree. Attributes and runs of text count as elements. The largest real pages have about 50,000. */
export const MAX_HTML_ELEMENT_COUNT = 200_000;

const CHUNK_LENGTH = 16 * 1024;
// The tokenizer skips text with a native search only when it does not decode entities itself.
const TOKENIZER_OPTIONS = { decodeEntities: false, recognizeSelfClosing: true };
// Pages write `<div/>` and `<a href="…"/>` by mistake and rely on browsers to ignore the slash.
const NEVER_SELF_CLOSING_TAGS = createNameSet("a div p");

const ignoreEvent = () => {};

/** Returns a tokenizer for the chunks of `html`. It calls `onTooLarge` for each element past MAX_HTML_ELEMENT_COUNT. */
const createTokenizer = (html, treeBuilder, onTooLarge) => {
    const { openElement, closeElement, appendText, getCurrentName } = treeBuilder;
    let elementCount = 0;
    let tagName = "";
    let attributes = {};
    let attributeName = "";
    let attributeValue = "";
    return new Tokenizer(TOKENIZER_OPTIONS, {
        onopentagname(start, end) {
            if (++elementCount > MAX_HTML_ELEMENT_COUNT) onTooLarge();
            tagName = html.slice(start, end).toLowerCase();
            attributes = {};
        },
        onattribname(start, end) {
            if (++elementCount > MAX_HTML_ELEMENT_COUNT) onTooLarge();
            attributeName = html.slice(start, end).toLowerCase();
            attributeValue = "";
        },
        onattribdata(start, end) {
            attributeValue += html.slice(start, end);
        },
        onattribend() {
            attributes[attributeName] ??= attributeValue.includes("&")
                ? decodeHTMLAttribute(attributeValue)
                : attributeValue;
        },
        onopentagend() {
            openElement(tagName, attributes);
        },
        onselfclosingtag() {
            openElement(tagName, attributes);
            if (getCurrentName() === tagName && !NEVER_SELF_CLOSING_TAGS.has(tagName)) closeElement(tagName);
        },
        onclosetag(start, end) {
            const name = html.slice(start, end).toLowerCase();
            // Browsers read </br> as <br>.
            if (name === "br" && ++elementCount > MAX_HTML_ELEMENT_COUNT) onTooLarge();
            closeElement(name);
        },
        ontext(start, end) {
            if ((tagName === "script" || tagName === "style") && tagName === getCurrentName()) return;
            if (++elementCount > MAX_HTML_ELEMENT_COUNT) onTooLarge();
            const text = html.slice(start, end);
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

/**
 * Parses `html` into the tree that `createTreeBuilder` describes. Content below MAX_DEPTH levels is flattened, and
 * content past MAX_HTML_ELEMENT_COUNT is dropped.
 */
export const parseHtml = (html) => {
    const treeBuilder = createTreeBuilder(ignoreEvent);
    const tokenizer = createTokenizer(html, treeBuilder, () => tokenizer.pause());
    tokenizer.write(html);
    tokenizer.end();
    return treeBuilder.root;
};

/** A chunk ends before a tag, or in very long text before a space or an entity, so that it never splits an entity. */
const findChunkEnd = (html, start) => {
    const minEnd = start + CHUNK_LENGTH;
    const tagOffset = html.slice(minEnd, minEnd + CHUNK_LENGTH).indexOf("<");
    if (tagOffset !== -1) return minEnd + tagOffset;
    const boundaryOffset = html.slice(minEnd).search(/[ \n<&]/);
    return boundaryOffset === -1 ? html.length : minEnd + boundaryOffset;
};

/** Parses a whole page like `parseHtml`, but throws past the limits. This generator pauses after each chunk. */
export function* parseHtmlPage(html) {
    const treeBuilder = createTreeBuilder(throwTooDeep);
    const tokenizer = createTokenizer(html, treeBuilder, () => throwTooManyElements(MAX_HTML_ELEMENT_COUNT));
    for (let start = 0; start < html.length;) {
        const end = findChunkEnd(html, start);
        tokenizer.write(html.slice(start, end));
        start = end;
        yield;
    }
    tokenizer.end();
    return treeBuilder.root;
}
