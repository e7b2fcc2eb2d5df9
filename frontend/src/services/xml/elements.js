import { decodeHTMLStrict } from "entities/decode";

import { escapeHtmlText } from "../content/escapeHtml";

export const VOID_HTML_ELEMENTS = new Set(["area", "br", "col", "embed", "hr", "img", "input", "meta", "param", "wbr"]);

const normalizeLineEndings = (text) => (text.includes("\r") ? text.replace(/\r\n?/g, "\n") : text);

export const isElement = (node) => node.name !== undefined;

export const getLocalName = ({ name }) => name.slice(name.indexOf(":") + 1);

export const findChildren = (element, name) => element.children.filter((child) => child.name === name);

export const findChild = (element, name) => element?.children.find((child) => child.name === name);

/** Appends to `matches` the outermost descendants of `element` that have `name`, in document order. */
export const findDescendants = (element, name, matches = []) => {
    for (const child of element.children) {
        if (child.name === name) matches.push(child);
        else if (isElement(child)) findDescendants(child, name, matches);
    }
    return matches;
};

export const hasChildElements = (element) => element.children.some(isElement);

/** Returns the child elements by name, as arrays in document order. */
export const groupChildren = ({ children }) => {
    const groups = Object.create(null);
    for (let index = 0; index < children.length; index++) {
        const { name } = children[index];
        if (name === undefined) continue;
        if (groups[name]) groups[name].push(children[index]);
        else groups[name] = [children[index]];
    }
    return groups;
};

/** Returns the trimmed value of an attribute, or "". Only entities that end in ";" are decoded, so "&copy=2" stays. */
export const getAttribute = (element, name) => {
    const value = element?.attributes[name];
    return value ? decodeHTMLStrict(value).trim() : "";
};

const concatenateText = ({ children }) => {
    let text = "";
    for (let index = 0; index < children.length; index++) {
        const child = children[index];
        text += typeof child === "string" ? decodeHTMLStrict(child) : (child.cdata ?? concatenateText(child));
    }
    return text;
};

/** Returns the trimmed text of `element` and its descendants, or "". */
export const getText = (element) => (element ? normalizeLineEndings(concatenateText(element).trim()) : "");

/** Returns the approximate length of the content of `element`, without decoding it. */
export const getContentLength = (element) =>
    element.children.reduce(
        (length, child) => length + (child.length ?? child.cdata?.length ?? getContentLength(child)),
        0,
    );

const serializeContent = ({ name, children }) =>
    children
        .map((child) => {
            if (isElement(child)) return serializeElement(child);
            // CDATA holds text in XHTML, and markup everywhere else.
            return child.cdata && name.startsWith("xhtml:") ? escapeHtmlText(child.cdata) : (child.cdata ?? child);
        })
        .join("");

const serializeElement = (element) => {
    const name = getLocalName(element);
    const attributes = Object.entries(element.attributes)
        .map(([attributeName, value]) => ` ${attributeName}="${value.replaceAll('"', "&quot;")}"`)
        .join("");
    const endTag = element.isEndTagMissing || VOID_HTML_ELEMENTS.has(name) ? "" : `</${name}>`;
    return `<${name}${attributes}>${serializeContent(element)}${endTag}`;
};

/** Returns the content of `element` as HTML, for inline XHTML and for HTML that the publisher did not escape. */
export const getInnerHtml = (element) => normalizeLineEndings(serializeContent(element).trim());
