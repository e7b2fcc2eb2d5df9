import { isEmbed } from "../html/embeds";
import { isImage } from "../html/images";
import { BLOCK_TAGS, createNameSet, HEADING_TAGS, NON_TEXT_TAGS } from "../html/tags";
import { collapseWhiteSpace, isHidden } from "../html/tree";
import { getHint } from "./getHint";
import { Hint } from "./rules";

// Text up to this length is typical of labels and menus, and says nothing about where the article is.
const LABEL_LENGTH = 30;
// A Chinese, Japanese or Korean character says about as much as this many Latin letters.
const IDEOGRAPH_WEIGHT = 2;
const IDEOGRAPH_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const CODE_TAGS = createNameSet("pre code");

const measureText = (text) => {
    const trimmedText = text.trim();
    if (trimmedText === "") return 0;
    const { length } = trimmedText.includes("  ") ? collapseWhiteSpace(trimmedText) : trimmedText;
    return IDEOGRAPH_PATTERN.test(trimmedText.slice(0, 8)) ? length * IDEOGRAPH_WEIGHT : length;
};

/** Scores the text that lies directly in a block: long text with few links is prose. */
const scoreProse = ({ name, ownTextLength, ownLinkLength }) =>
    HEADING_TAGS.has(name) ? 0 : Math.max(0, ownTextLength - 1.5 * ownLinkLength - LABEL_LENGTH);

const recordMetadata = ({ name, attributes, children }, page) => {
    if (name === "title") page.titles.push(children.join(""));
    else if (name === "base") page.baseHref ??= attributes.href;
    else if (name === "meta" && attributes.content) {
        const key = attributes.property ?? attributes.name;
        if (key === "og:title") page.titles.push(attributes.content);
        else if (key === "og:description" || key === "description") page.description ??= attributes.content;
    }
};

const createNode = (element, parent, page) => {
    // Some frameworks wrap the whole page in a form.
    const name = element.name === "form" ? "div" : element.name;
    const isInCode = parent !== null && (parent.isInCode || CODE_TAGS.has(parent.name));
    const isSmallForm = element.name === "form";
    const hint = isInCode ? Hint.NONE : getHint(element, page.hintCache);
    return {
        name,
        attributes: element.attributes,
        children: [],
        parent,
        index: page.nodes.length,
        hint: isSmallForm && hint === Hint.NONE ? Hint.FURNITURE : hint,
        isBlock: parent === null || BLOCK_TAGS.has(name),
        isInCode,
        isInLink: parent !== null && (parent.isInLink || (name === "a" && element.attributes.href !== undefined)),
        ownTextLength: 0,
        ownLinkLength: 0,
        ownProse: 0,
        textLength: 0,
        linkLength: 0,
        prose: 0,
        mediaCount: 0,
    };
};

const measureElement = (element, parent, parentBlock, page) => {
    const node = createNode(element, parent, page);
    const block = node.isBlock ? node : parentBlock;
    page.nodes.push(node);
    for (const child of element.children) {
        if (typeof child === "string") {
            const length = measureText(child);
            node.children.push(child);
            node.textLength += length;
            block.ownTextLength += length;
            if (node.isInLink) {
                node.linkLength += length;
                block.ownLinkLength += length;
            }
        } else if (child.name === "meta" || child.name === "title" || child.name === "base") {
            recordMetadata(child, page);
        } else if (isImage(child) || isEmbed(child)) {
            node.children.push(child);
            node.mediaCount++;
        } else if (child.name === "noscript" || child.name === "source" || child.name === "br") {
            node.children.push(child);
        } else if ((!NON_TEXT_TAGS.has(child.name) || child.name === "form") && !isHidden(child)) {
            const childNode = measureElement(child, node, block, page);
            node.children.push(childNode);
            node.textLength += childNode.textLength;
            node.linkLength += childNode.linkLength;
            node.prose += childNode.prose;
            node.mediaCount += childNode.mediaCount;
        }
    }
    if (node.isBlock) node.ownProse = scoreProse(node);
    node.prose += node.ownProse;
    return node;
};

/** Returns whether `child` is a measured node, as opposed to text or a leaf element such as an image. */
export const isMeasured = (child) => child.hint !== undefined;

/**
 * Copies the visible part of a parsed page into nodes with text statistics. `own…` fields cover the text directly in a
 * block, and the others cover all descendants. `nodes` lists them in document order, the root first.
 */
export const measurePage = (root) => {
    const page = { nodes: [], titles: [], description: undefined, baseHref: undefined, hintCache: new Map() };
    measureElement(root, null, null, page);
    return page;
};
