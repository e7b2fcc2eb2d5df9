import { decodeHTML, DecodingMode } from "entities/decode";

import { MAX_TEXT_LENGTH } from "./limits";

export const VOID_HTML_ELEMENTS = new Set(["area", "br", "col", "embed", "hr", "img", "input", "meta", "param", "wbr"]);

/** Escaped HTML consists mostly of these three entities, and the engine replaces them four times as fast. */
const unescapeTags = (text) =>
    text
        .replace(/&lt;/g, "<")
        .replace(/&gt;/g, ">")
        .replace(/&quot;/g, '"');

/** Most titles and URLs hold no entity but "&amp;", or only a bare "&" before a space. */
const hasOnlyAmpersands = (text) => {
    for (let index = text.indexOf("&"); index !== -1; index = text.indexOf("&", index + 1)) {
        if (text[index + 1] !== " " && !text.startsWith("&amp;", index)) return false;
    }
    return true;
};

/** Decodes XML and HTML entities. Only those that end in ";" are decoded, so "&copy=2" in a URL is kept. */
export const decodeEntities = (text) => {
    if (!text.includes("&")) return text;
    if (hasOnlyAmpersands(text)) return text.replace(/&amp;/g, "&");
    return decodeHTML(text.includes("&lt;") ? unescapeTags(text) : text, DecodingMode.Strict);
};

const normalizeLineEndings = (text) => (text.includes("\r") ? text.replace(/\r\n?/g, "\n") : text);

export const getLocalName = ({ name }) => name.slice(name.indexOf(":") + 1);

export const findChildren = (element, name) => element.children.filter((child) => child.name === name);

export const findChild = (element, name) => element.children.find((child) => child.name === name);

/** Appends to `matches` the outermost descendants of `element` that have `name`, in document order. */
export const findDescendants = (element, name, matches = []) => {
    for (const child of element.children) {
        if (child.name === name) matches.push(child);
        else if (child.children.length > 0) findDescendants(child, name, matches);
    }
    return matches;
};

/** Returns `elements` by name, as arrays in document order. */
export const groupByName = (elements) => {
    const groups = Object.create(null);
    for (let index = 0; index < elements.length; index++) {
        const element = elements[index];
        const group = groups[element.name];
        if (group) group.push(element);
        else groups[element.name] = [element];
    }
    return groups;
};

/** Returns the decoded and trimmed value of an attribute, or "". */
export const getAttribute = (element, name) => {
    const value = element?.attributes[name];
    return value ? decodeEntities(value).trim() : "";
};

/** Returns the decoded and trimmed text of `element` up to its first child element, or "". */
export const getText = (element) => {
    if (!element) return "";
    const text = element.text.length > MAX_TEXT_LENGTH ? element.text.slice(0, MAX_TEXT_LENGTH) : element.text;
    return normalizeLineEndings((element.isTextDecoded ? text : decodeEntities(text)).trim());
};

/** Returns the approximate length of the content of `element`, without decoding it. */
export const getContentLength = ({ text, children }) =>
    children.reduce((length, child) => length + getContentLength(child) + child.tail.length, text.length);

const serializeContent = ({ text, children }) =>
    children.reduce((html, child) => html + serializeElement(child) + child.tail, text);

const serializeElement = (element) => {
    const name = getLocalName(element);
    let attributes = "";
    for (const attributeName in element.attributes) {
        // The builder has added a lower-case copy of each other name.
        if (attributeName !== attributeName.toLowerCase()) continue;
        attributes += ` ${attributeName}="${element.attributes[attributeName].replaceAll('"', "&quot;")}"`;
    }
    const endTag = element.isEndTagMissing || VOID_HTML_ELEMENTS.has(name) ? "" : `</${name}>`;
    return `<${name}${attributes}>${serializeContent(element)}${endTag}`;
};

/** Returns the content of `element` as HTML, for inline XHTML and for HTML that the publisher did not escape. */
export const getInnerHtml = (element) => normalizeLineEndings(serializeContent(element).trim());
