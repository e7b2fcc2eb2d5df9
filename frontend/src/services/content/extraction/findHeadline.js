import { HEADING_TAGS } from "../html/tags";
import { getVisibleText } from "../html/tree";
import { TITLE_NAME_PATTERN } from "./markupRules";
import { getLinkDensity, isSmallSubtree } from "./measurePage";

const MAX_HEADLINE_LENGTH = 300;
const MAX_TITLE_COUNT = 3;
// A page's title often adds the name of the site to the headline, which may then be the smaller part.
const MIN_TITLE_SIMILARITY = 1 / 3;
const MIN_DISTINCTIVE_TITLE_LENGTH = 16;
// A linked heading is more often the site's logo or a teaser.
const LINK_PENALTY = 0.2;
const HEADING_BONUSES = new Map([
    ["h1", 0.3],
    ["h2", 0.1],
    ["h3", 0],
]);

const normalizeTitle = (title) => title.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, "");

const computeSimilarity = (title, text) => {
    if (title.includes(text)) return text.length / (title.length || 1);
    return title.length >= MIN_DISTINCTIVE_TITLE_LENGTH && text.includes(title) ? title.length / text.length : 0;
};

/** Returns `scoreTitle(text)`: 1 when `text` is one of `titles`, 0 when it is unrelated, and else the shared part. */
export const createTitleScorer = (titles) => {
    const normalizedTitles = titles
        .slice(0, MAX_TITLE_COUNT)
        .map((title) => normalizeTitle(title.trim().slice(0, MAX_HEADLINE_LENGTH)));
    return (text) => {
        if (text.length > MAX_HEADLINE_LENGTH) return 0;
        const normalizedText = normalizeTitle(text);
        const similarity = Math.max(0, ...normalizedTitles.map((title) => computeSimilarity(title, normalizedText)));
        return similarity > MIN_TITLE_SIMILARITY ? similarity : 0;
    };
};

const findBestMatch = (candidates, scoreTitle) => {
    let best = { node: null, score: 0 };
    for (const node of candidates) {
        const similarity = scoreTitle(getVisibleText(node));
        const score = similarity + (HEADING_BONUSES.get(node.name) ?? 0) - getLinkDensity(node) * LINK_PENALTY;
        if (similarity > 0 && score > best.score) best = { node, score };
    }
    return best.node;
};

const isNamedAsTitle = (node) =>
    node.linkLength === 0 && (HEADING_TAGS.has(node.name) || TITLE_NAME_PATTERN.test(node.attributes.class ?? ""));

/**
 * Returns the top-level heading that best matches the page's title, else the page's only <h1>, else another element
 * that is named as a title and matches, else null.
 */
export const findHeadline = (nodes, scoreTitle) => {
    const hasShortText = (node) =>
        node.textLength > 0 && node.textLength <= MAX_HEADLINE_LENGTH && isSmallSubtree(node);
    const headings = nodes.filter((node) => HEADING_BONUSES.has(node.name) && hasShortText(node));
    const heading = findBestMatch(headings, scoreTitle);
    if (heading) return heading;
    const topHeadings = headings.filter((node) => node.name === "h1" && node.linkLength === 0);
    if (topHeadings.length === 1) return topHeadings[0];
    return findBestMatch(
        nodes.filter((node) => hasShortText(node) && isNamedAsTitle(node)),
        scoreTitle,
    );
};
