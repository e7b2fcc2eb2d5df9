import { BLOCK_TAGS, NON_TEXT_TAGS } from "./tags";

const HIDING_STYLE_PATTERN = /display\s*:\s*none|visibility\s*:\s*hidden|(?:left|top)\s*:\s*-\d{4}/i;

export const isHidden = ({ attributes }) =>
    (attributes.hidden !== undefined && attributes.hidden !== "until-found") ||
    (attributes.style !== undefined && HIDING_STYLE_PATTERN.test(attributes.style));

/** Returns the descendants of `element` that satisfy `predicate`, in document order. */
export const findElements = (element, predicate, matches = []) => {
    for (const child of element.children) {
        if (typeof child === "string") continue;
        if (predicate(child)) matches.push(child);
        findElements(child, predicate, matches);
    }
    return matches;
};

/** Replaces each run of white space with one space. Both patterns skip single spaces, which are most of the runs. */
export const collapseWhiteSpace = (text) =>
    text
        .replace(/[^\S ]/g, " ")
        .replace(/ {2,}/g, " ")
        .trim();

const collectText = ({ children }) => {
    let text = "";
    for (let index = 0; index < children.length; index++) {
        const child = children[index];
        if (typeof child === "string") text += child;
        else if (NON_TEXT_TAGS.has(child.name) || isHidden(child)) continue;
        else if (child.name === "br" || BLOCK_TAGS.has(child.name)) text += ` ${collectText(child)} `;
        else text += collectText(child);
    }
    return text;
};

/** Returns the visible text inside `element`, with collapsed white space. */
export const getVisibleText = (element) => collapseWhiteSpace(collectText(element));
