import { MAX_DEPTH, throwTooDeep, throwTooManyElements } from "../../utils/markupLimits";
import { escapeHtmlText } from "../content/escapeHtml";
import { decodeEntities } from "./elements";
import { MAX_ELEMENT_COUNT } from "./limits";
import { createDocumentScope, extendNamespaceScope, resolveElementName } from "./namespaces";

// Most elements have no attributes and no child elements, so they share these values.
const NO_ATTRIBUTES = Object.freeze({});
const NO_CHILDREN = Object.freeze([]);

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

    /** Changes the names in `attributes` to lower case, and returns the scope that their declarations open. */
    const readAttributes = (tagName, attributes) => {
        let declarations = "";
        for (const rawName in attributes) {
            elementCount++;
            const name = rawName.toLowerCase();
            if (name !== rawName) attributes[name] = attributes[rawName];
            if (name.startsWith("xmlns")) declarations += ` ${name}=${attributes[name]}`;
        }
        if (declarations === "" && depth > 0) return current.scope;
        return extendNamespaceScope(current.scope, tagName, attributes, declarations);
    };

    const openElement = (tagName, attributes = NO_ATTRIBUTES) => {
        const parent = current;
        const scope = attributes === NO_ATTRIBUTES && depth > 0 ? parent.scope : readAttributes(tagName, attributes);
        if (++depth > MAX_DEPTH) throwTooDeep();
        if (++elementCount > MAX_ELEMENT_COUNT) throwTooManyElements(MAX_ELEMENT_COUNT);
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

    /** Each joined part takes memory until the text is read, so it counts as an element. */
    const joinText = (start, end) => {
        if (++elementCount > MAX_ELEMENT_COUNT) throwTooManyElements(MAX_ELEMENT_COUNT);
        return start + end;
    };

    const addText = (text) => {
        if (previousSibling) previousSibling.tail = previousSibling.tail ? joinText(previousSibling.tail, text) : text;
        else if (current.isTextDecoded) current.text = joinText(current.text, decodeEntities(text));
        else current.text = current.text ? joinText(current.text, text) : text;
    };

    const addCdata = (cdata) => {
        // Beside inline markup, CDATA holds text in XHTML and more markup everywhere else.
        if (current.name.startsWith("xhtml:")) return addText(escapeHtmlText(cdata));
        if (previousSibling) return addText(cdata);
        const start = current.isTextDecoded ? current.text : current.text && decodeEntities(current.text).trimStart();
        current.text = start ? joinText(start, cdata) : cdata;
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
