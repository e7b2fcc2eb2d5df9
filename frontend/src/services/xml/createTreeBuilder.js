import { assertDepth, assertElementCount } from "./limits";
import { createNamespaceScope, extendNamespaceScope, resolveElementName } from "./namespaces";

// Most elements have no attributes and no child elements. Sharing these values halves the memory of a tree.
const NO_ATTRIBUTES = Object.freeze(Object.create(null));
const NO_CHILDREN = Object.freeze([]);

const appendChild = (parent, child) => {
    if (parent.children === NO_CHILDREN) parent.children = [child];
    else parent.children.push(child);
};

const normalizeAttributes = (rawAttributes) => {
    let attributes = NO_ATTRIBUTES;
    for (const name in rawAttributes) {
        if (attributes === NO_ATTRIBUTES) attributes = Object.create(null);
        attributes[name.toLowerCase()] = rawAttributes[name];
    }
    return attributes;
};

const findNamespaceDeclarations = (attributes) => {
    let declarations = null;
    for (const name in attributes) {
        if (name === "xmlns" || name.startsWith("xmlns:")) (declarations ??= []).push([name, attributes[name]]);
    }
    return declarations;
};

/**
 * Builds the first root element from balanced tokenizer events.
 *
 * An element is `{ name, attributes, children, isClosed }`. A child is an element, a `{ cdata }` section or a string.
 * Strings and attribute values keep their entities until they are read, since most of a feed is never read.
 */
export const createTreeBuilder = () => {
    const document = { name: "", attributes: NO_ATTRIBUTES, children: NO_CHILDREN, isClosed: false };
    const ancestors = [];
    const ancestorScopes = [];
    let current = document;
    let scope = createNamespaceScope();
    let root = null;
    let elementCount = 0;

    const openElement = (tagName, rawAttributes) => {
        assertDepth(ancestors.push(current));
        assertElementCount(++elementCount);
        ancestorScopes.push(scope);
        const attributes = normalizeAttributes(rawAttributes);
        const declarations = attributes === NO_ATTRIBUTES ? null : findNamespaceDeclarations(attributes);
        if (declarations || !root) scope = extendNamespaceScope(scope, tagName, declarations ?? []);
        const element = {
            name: resolveElementName(scope, tagName),
            attributes,
            children: NO_CHILDREN,
            isClosed: false,
        };
        appendChild(current, element);
        root ??= element;
        current = element;
    };

    const closeElement = () => {
        current.isClosed = true;
        current = ancestors.pop();
        scope = ancestorScopes.pop();
    };

    const closeElementWithoutEndTag = () => {
        current.isEndTagMissing = true;
        closeElement();
    };

    return {
        openElement,
        closeElement,
        closeElementWithoutEndTag,
        addText: (text) => appendChild(current, text),
        addCdata: (cdata) => appendChild(current, { cdata }),
        getRoot: () => root,
    };
};
