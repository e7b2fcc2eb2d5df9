const getInheritedAttribute = (node, name) =>
    node && (node.attributes[name] ?? getInheritedAttribute(node.parent, name));

/** Returns a tree of `parts` that can stand outside their page, with the language and direction of the last part. */
export const assembleArticle = (parts) => {
    const body = parts.at(-1);
    const wrapper = {
        name: "div",
        attributes: { lang: getInheritedAttribute(body, "lang") ?? "", dir: getInheritedAttribute(body, "dir") ?? "" },
        // A part may be a cell or a list item, which is valid only under its original parent.
        children: parts.map(({ children }) => ({ name: "div", attributes: {}, children })),
    };
    return { children: [wrapper] };
};
