import { decodeHTML, decodeHTMLAttribute } from "entities/decode";
import { Tokenizer } from "htmlparser2";

import { createAppError } from "../../../utils/createAppError";
import { createTreeBuilder, MAX_DEPTH } from "./createTreeBuilder";
import { createNameSet } from "./tags";

const CHUNK_LENGTH = 32 * 1024;
// The tokenizer skips text with a native search only when it does not decode entities itself.
const TOKENIZER_OPTIONS = { decodeEntities: false, recognizeSelfClosing: true };
const RAW_TEXT_TAGS = createNameSet("script style");
// Pages write `<div/>` and `<a href="…"/>` by mistake and rely on browsers to ignore the slash.
const NEVER_SELF_CLOSING_TAGS = createNameSet("a div p");

const ignoreEvent = () => {};

const createTokenizer = (html, { openElement, closeElement, appendText, getCurrentName }) => {
    let tagName = "";
    let attributes = {};
    let attributeName = "";
    let attributeValue = "";
    return new Tokenizer(TOKENIZER_OPTIONS, {
        onopentagname(start, end) {
            tagName = html.slice(start, end).toLowerCase();
            attributes = {};
        },
        onattribname(start, end) {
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
            closeElement(html.slice(start, end).toLowerCase());
        },
        ontext(start, end) {
            if (RAW_TEXT_TAGS.has(getCurrentName())) return;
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

/** Parses `html` into the tree that `createTreeBuilder` describes. Content below MAX_DEPTH levels is flattened. */
export const parseHtml = (html) => {
    const treeBuilder = createTreeBuilder(ignoreEvent);
    const tokenizer = createTokenizer(html, treeBuilder);
    tokenizer.write(html);
    tokenizer.end();
    return treeBuilder.root;
};

/** Like `parseHtml`, but awaits `yieldIfDue` between chunks and throws "too-deep" below MAX_DEPTH levels. */
export const parseHtmlPage = async (html, yieldIfDue) => {
    const treeBuilder = createTreeBuilder(() => {
        throw createAppError("too-deep", `The page nests elements more than ${MAX_DEPTH} levels deep.`, {
            limitDepth: MAX_DEPTH,
        });
    });
    const tokenizer = createTokenizer(html, treeBuilder);
    for (let start = 0; start < html.length;) {
        // A chunk ends before a "<", so that it never splits an entity.
        const boundaryIndex = html.indexOf("<", start + CHUNK_LENGTH);
        const end = boundaryIndex === -1 ? html.length : boundaryIndex;
        tokenizer.write(html.slice(start, end));
        start = end;
        await yieldIfDue();
    }
    tokenizer.end();
    return treeBuilder.root;
};
