import { getVisibleText } from "../html/tree";

const MAX_HEADLINE_LENGTH = 300;
const HEADLINE_RANKS = { h1: 3, h2: 2, h3: 1 };

const normalizeTitle = (title) => title.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, "");

/** Returns the heading that repeats most of the page's title, or null. */
export const findHeadline = ({ nodes, titles }) => {
    const normalizedTitles = titles.slice(0, 3).map((title) => normalizeTitle(title.slice(0, MAX_HEADLINE_LENGTH)));
    let best = { node: null, score: 0 };
    for (const node of nodes) {
        const rank = HEADLINE_RANKS[node.name];
        if (!(rank > 0) || node.textLength === 0 || node.textLength > MAX_HEADLINE_LENGTH) continue;
        const text = normalizeTitle(getVisibleText(node));
        const isTitle = normalizedTitles.some(
            (title) =>
                (title.includes(text) && text.length > title.length / 3) || (title.length > 15 && text.includes(title)),
        );
        if (isTitle && text.length + rank > best.score) best = { node, score: text.length + rank };
    }
    return best.node;
};
