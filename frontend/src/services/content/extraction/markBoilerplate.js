import { createNameSet, HEADING_TAGS } from "../html/tags";
import { findElements } from "../html/tree";
import { Hint } from "./markupRules";
import { getLinkDensity, isMeasured, isSmallSubtree } from "./measurePage";

// An element with this share of the article's prose is part of it, whatever its name suggests.
const MAX_PERIPHERAL_PROSE_SHARE = 0.4;
const MAX_LINK_DENSITY = 0.6;
const MAX_IMAGE_LABEL_LENGTH = 25;
const MIN_TEASER_COUNT = 3;
const MAX_TEASER_LENGTH = 500;
const MIN_TEASER_TITLE_LENGTH = 20;
const NODES_PER_STEP = 256;
const GROUP_TAGS = createNameSet("article aside div dl header ol section ul");
// Links and class names inside these belong to the author.
const VERBATIM_TAGS = createNameSet("blockquote pre");
const CELL_TAGS = createNameSet("td th");

const getBlock = (node) => (node.isBlock ? node : getBlock(node.parent));

const isInSentence = (node) => !node.isBlock && getBlock(node).ownProse > node.textLength;

const isQuoteWrapper = (node) =>
    isSmallSubtree(node) &&
    findElements(node, (child) => child.name === "blockquote" && child.textLength > node.textLength / 2).length > 0;

const isMinor = (node, article) => node.prose < article.prose * MAX_PERIPHERAL_PROSE_SHARE;

const isHintedPeripheral = (node, article) =>
    node.hint === Hint.PERIPHERAL &&
    isMinor(node, article) &&
    !CELL_TAGS.has(node.name) &&
    !isInSentence(node) &&
    !isQuoteWrapper(node);

const isLinkGroup = (node, article) =>
    GROUP_TAGS.has(node.name) &&
    node.internalLinkLength > node.textLength * MAX_LINK_DENSITY &&
    isMinor(node, article) &&
    !(node.mediaCount === 1 && node.textLength < MAX_IMAGE_LABEL_LENGTH) &&
    !(node.children.filter(isMeasured).length === 1 && node.children.some((child) => HEADING_TAGS.has(child.name)));

const startsWithInternalLink = (node) => {
    if (node.linkKind === "internal") return !node.attributes.href?.startsWith("#");
    const child = node.firstTextChild;
    return child !== null && isMeasured(child) && startsWithInternalLink(child);
};

/** A teaser is the linked title of another page on the site, with a summary. */
const isTeaser = (node) =>
    node.name !== "p" &&
    node.textLength < MAX_TEASER_LENGTH &&
    node.internalLinkLength >= MIN_TEASER_TITLE_LENGTH &&
    (node.name === "article" || node.mediaCount > 0 || startsWithInternalLink(node));

const isTeaserList = (node) => {
    if (!GROUP_TAGS.has(node.name) || getLinkDensity(node) === 0) return false;
    const teasers = node.children.filter((child) => child.isBlock && isTeaser(child));
    const teaserLength = teasers.reduce((sum, teaser) => sum + teaser.textLength, 0);
    return teasers.length >= MIN_TEASER_COUNT && teaserLength > node.textLength * 0.7;
};

const isUnrelated = (node) => node.hint === Hint.UNRELATED && (node.name !== "a" || !isInSentence(node));

/** A figure whose picture or player only a script can supply. */
const isEmptyFigure = (node) =>
    node.name === "figure" &&
    isSmallSubtree(node) &&
    node.mediaCount === 0 &&
    node.children.some((child) => child.name === "figcaption" && child.textLength === node.textLength) &&
    findElements(node, (child) => child.name === "noscript" || child.name === "blockquote").length === 0;

const REMOVAL_RULES = [isUnrelated, isHintedPeripheral, isLinkGroup, isTeaserList, isEmptyFigure];

/**
 * Sets `isRemoved` on the descendants of `article` whose markup or structure shows that they are not content. This
 * generator pauses regularly.
 */
export function* markBoilerplate(article, nodes) {
    for (let index = article.index + 1, count = 1; index < article.endIndex; count++) {
        const node = nodes[index];
        node.isRemoved = REMOVAL_RULES.some((isBoilerplate) => isBoilerplate(node, article));
        index = node.isRemoved || VERBATIM_TAGS.has(node.name) ? node.endIndex : index + 1;
        if (count % NODES_PER_STEP === 0) yield;
    }
}
