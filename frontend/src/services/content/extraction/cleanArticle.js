import { isIcon, isImage } from "../html/images";
import { createNameSet } from "../html/tags";
import { findElements, getVisibleText } from "../html/tree";
import { collectLines } from "./collectLines";
import { markBoilerplate } from "./markBoilerplate";
import { isCaptionNode, isMeasured, isSmallSubtree } from "./measurePage";
import { removeBoilerplateLines } from "./removeBoilerplateLines";
import { APPEAL_PATTERN } from "./wordingRules";

const GENERIC_TAGS = createNameSet("div p span");
const MIN_DECORATION_COUNT = 4;

/** Marks images that repeat, such as bullets and rating stars. Without the site's styles they would fill the screen. */
const markDecorations = (article) => {
    const imagesByMarkup = new Map();
    for (const image of findElements(article, (element) => isImage(element) && !isIcon(element))) {
        const markup = JSON.stringify(image.attributes);
        if (!imagesByMarkup.has(markup)) imagesByMarkup.set(markup, []);
        imagesByMarkup.get(markup).push(image);
    }
    const decorations = [...imagesByMarkup.values()].filter((images) => images.length >= MIN_DECORATION_COUNT).flat();
    for (const image of decorations) image.isRemoved = true;
};

/** Marks figures whose caption is a linked request, such as an ad for a subscription. */
const markAdverts = (article) => {
    const isAppeal = (node) =>
        isCaptionNode(node) &&
        isSmallSubtree(node) &&
        node.linkLength > node.textLength / 2 &&
        APPEAL_PATTERN.test(getVisibleText(node));
    for (const figure of findElements(article, (element) => element.name === "figure")) {
        if (figure.children.some(isAppeal)) figure.isRemoved = true;
    }
};

/** A paragraph that wraps an image and its caption, which cannot be a <figcaption> inside a <p>. */
const isFigureParagraph = (node) =>
    node.name === "p" && node.mediaCount > 0 && isSmallSubtree(node) && findElements(node, isCaptionNode).length > 0;

/** Drops the nodes marked as removed, and gives captions and paragraphs the elements that the reader styles. */
const applyMarks = (node, isInTextBlock) => {
    node.children = node.children.filter((child) => !child.isRemoved);
    for (const child of node.children) {
        if (!isMeasured(child)) continue;
        const isCaption = !isInTextBlock && isCaptionNode(child);
        if (isCaption && GENERIC_TAGS.has(child.name)) child.name = "figcaption";
        else if (child.name === "div" && child.ownProse > 0 && !child.hasBlocks) child.name = "p";
        if (!isInTextBlock && isFigureParagraph(child)) child.name = "div";
        // Sites separate a caption from its credit with styles alone.
        if (isCaption) child.children = child.children.flatMap((part) => (part.name === "span" ? [part, " "] : part));
        applyMarks(child, isInTextBlock || isCaption || child.name === "p");
    }
};

/** Removes everything but content from `article`, in place, and returns the remaining text. This generator pauses. */
export function* cleanArticle({ article, nodes, headline, scoreTitle }) {
    yield* markBoilerplate(article, nodes);
    markDecorations(article);
    markAdverts(article);
    yield;
    const lines = yield* removeBoilerplateLines(yield* collectLines(article), headline, scoreTitle);
    yield;
    applyMarks(article, false);
    return lines.map((line) => line.text).join(" ");
}
