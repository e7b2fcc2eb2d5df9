import { escapeHtmlText } from "../content/escapeHtml";
import { decodeEntities } from "./elements";
import { assertWithinLimits } from "./limits";
import { createDocumentScope, extendNamespaceScope, resolveElementName } from "./namespaces";

// Most elements have no attributes and no child elements, so they share these values.
const NO_ATTRIBUTES = Object.freeze({});
const NO_CHILDREN = Object.freeze([]);

/** Changes the names in `attributes` to lower case, and returns the namespace declarations among them as text. */
const normalizeAttributes = (attributes) => {
    let declarations = "";
    for (const rawName in attributes) {
        const name = rawName.toLowerCase();
        if (name !== rawName) attributes[name] = attributes[rawName];
        if (name.startsWith("xmlns")) declarations += ` ${name}=${attributes[name]}`;
    }
    return declarations;
};

/**
 * Builds the first root element from balanced tokenizer events. An element has:
 * - `name`, in lower case with its canonical prefix, and `attributes`;
 * - `text`, up to its first child element, and `tail`, the text between its end tag and the next tag;
 * - `children`, `parent`, `scope` (its namespaces) and `isClosed`.
 *
 * Text keeps its entities until it is read, since much of a feed is never read, unless `isTextDecoded` is set.
 */
export const createTreeBuilder = () => {
    const document = { name: "", text: "", children: [], scope: createDocumentScope() };
    let current = document;
    let previousSibling = null;
    let depth = 0;
    let elementCount = 0;

    const openElement = (tagName, attributes = NO_ATTRIBUTES) => {
        assertWithinLimits(++depth, ++elementCount);
        const parent = current;
        const declarations = attributes === NO_ATTRIBUTES ? "" : normalizeAttributes(attributes);
        const scope =
            declarations || depth === 1
                ? extendNamespaceScope(parent.scope, tagName, attributes, declarations)
                : parent.scope;
        current = {
            name: scope.names.get(tagName) ?? resolveElementName(scope, tagName),
            attributes,
            text: "",
            isTextDecoded: false,
            tail: "",
            children: NO_CHILDREN,
            parent,
            scope,
            isClosed: false,
        };
        if (parent.children === NO_CHILDREN) parent.children = [current];
        else parent.children.push(current);
        previousSibling = null;
    };

    const closeElement = () => {
        current.isClosed = true;
        previousSibling = current;
        current = current.parent;
        depth--;
    };

    const closeElementWithoutEndTag = () => {
        current.isEndTagMissing = true;
        closeElement();
    };

    const addText = (text) => {
        if (previousSibling) previousSibling.tail += text;
        else current.text += current.isTextDecoded ? decodeEntities(text) : text;
    };

    const addCdata = (cdata) => {
        // Beside inline markup, CDATA holds text in XHTML and more markup everywhere else.
        if (current.name.startsWith("xhtml:")) return addText(escapeHtmlText(cdata));
        if (previousSibling) return addText(cdata);
        current.text = (current.isTextDecoded ? current.text : decodeEntities(current.text).trimStart()) + cdata;
        current.isTextDecoded = true;
    };

    return {
        openElement,
        closeElement,
        closeElementWithoutEndTag,
        addText,
        addCdata,
        getRoot: () => document.children[0],
    };
};
