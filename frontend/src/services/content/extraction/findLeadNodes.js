import { isIcon, isImage } from "../html/images";
import { getVisibleText } from "../html/tree";
import { LEAD_PARAGRAPH_NAME_PATTERN } from "./markupRules";
import { containsNode, getLinkDensity, isBoilerplate, isCaptionNode, isMeasured, isSmallSubtree } from "./measurePage";

const MAX_DISTANCE = 250;
const MIN_LEAD_PARAGRAPH_LENGTH = 80;
const MAX_LEAD_PARAGRAPH_LENGTH = 800;
const MAX_CAPTION_LENGTH = 400;
const COMPARED_LENGTH = 50;

const isIllustration = (element) => isImage(element) && !isIcon(element);

const isLeadParagraph = (node) =>
    node.textLength >= MIN_LEAD_PARAGRAPH_LENGTH &&
    node.textLength <= MAX_LEAD_PARAGRAPH_LENGTH &&
    node.mediaCount === 0 &&
    isSmallSubtree(node) &&
    getLinkDensity(node) < 0.3 &&
    LEAD_PARAGRAPH_NAME_PATTERN.test(node.attributes.class ?? "");

const isLeadCaption = (node) => isCaptionNode(node) && node.textLength > 0 && node.textLength <= MAX_CAPTION_LENGTH;

const isLeadImage = (node) =>
    node.linkKind === null &&
    node.children.some(isIllustration) &&
    (node.textLength === 0 || node.children.some(isCaptionNode));

/** Leaves out credits and controls, and separates elements that only the site's styles kept apart. */
const getCaptionText = (node) =>
    node.children
        .filter((child) => typeof child === "string" || (isMeasured(child) && !isBoilerplate(child)))
        .map((child) => (typeof child === "string" ? child : getCaptionText(child)))
        .join(node.children.every(isMeasured) ? " " : "");

const createElement = (name, children) => ({ name, attributes: {}, children });

/** Returns a container of a figure with the image in `node` and the caption that shares a wrapper only with it. */
const createLeadFigure = (node, candidates, article) => {
    let wrapper = node;
    while (wrapper.parent.mediaCount === node.mediaCount && !containsNode(wrapper.parent, article)) {
        wrapper = wrapper.parent;
    }
    const caption = candidates.find((candidate) => containsNode(wrapper, candidate) && isLeadCaption(candidate));
    const imageElements = node.children.filter((child) => typeof child !== "string" && !isMeasured(child));
    const children = [createElement("picture", imageElements)];
    if (caption) children.push(createElement("figcaption", [getCaptionText(caption)]));
    return createElement("div", [createElement("figure", children)]);
};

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

/** Returns the lead paragraph and the lead figure, which templates often place between the headline and the body. */
export const findLeadNodes = ({ nodes, headline, article, text }) => {
    if (headline === null || article.index - headline.index > MAX_DISTANCE) return [];
    const candidates = getNodesBetween(nodes, headline, article);
    const leadParagraph = candidates.find(
        (node) => isLeadParagraph(node) && !text.includes(getVisibleText(node).slice(0, COMPARED_LENGTH)),
    );
    const image = candidates.find(isLeadImage);
    return [leadParagraph, image && createLeadFigure(image, candidates, article)].filter(Boolean);
};
