import { isIcon, isImage } from "../html/images";
import { getVisibleText } from "../html/tree";
import { STANDFIRST_NAME_PATTERN } from "./markupRules";
import { containsNode, getLinkDensity, isBoilerplate, isSmallSubtree } from "./measurePage";

const MAX_DISTANCE = 250;
const MIN_STANDFIRST_LENGTH = 80;
const MAX_STANDFIRST_LENGTH = 800;
const COMPARED_LENGTH = 50;

const isIllustration = (element) => isImage(element) && !isIcon(element);

const isStandfirst = (node) =>
    node.textLength >= MIN_STANDFIRST_LENGTH &&
    node.textLength <= MAX_STANDFIRST_LENGTH &&
    node.mediaCount === 0 &&
    isSmallSubtree(node) &&
    getLinkDensity(node) < 0.3 &&
    STANDFIRST_NAME_PATTERN.test(node.attributes.class ?? "");

const isLeadImage = (node) => node.linkKind === null && node.textLength === 0 && node.children.some(isIllustration);

/** Returns the nodes between the headline and the article that are outside boilerplate. */
const getNodesBetween = (nodes, headline, article) => {
    const nodesBetween = [];
    for (let index = headline.endIndex; index < article.index;) {
        const node = nodes[index];
        const isAncestor = containsNode(node, article);
        const isSkipped = !isAncestor && isBoilerplate(node);
        if (!isAncestor && !isSkipped) nodesBetween.push(node);
        index = isSkipped ? node.endIndex : index + 1;
    }
    return nodesBetween;
};

/** Returns the standfirst and the lead image, which templates often place between the headline and the body. */
export const findLeadNodes = ({ nodes, headline, article, text }) => {
    if (headline === null || article.index - headline.index > MAX_DISTANCE) return [];
    const candidates = getNodesBetween(nodes, headline, article);
    const standfirst = candidates.find(
        (node) => isStandfirst(node) && !text.includes(getVisibleText(node).slice(0, COMPARED_LENGTH)),
    );
    return [standfirst, candidates.find(isLeadImage)].filter(Boolean);
};
