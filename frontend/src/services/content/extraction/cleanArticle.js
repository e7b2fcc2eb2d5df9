import { isIcon, isImage } from "../html/images";
import { createNameSet } from "../html/tags";
import { findElements } from "../html/tree";
import { collectLines } from "./collectLines";
import { markBoilerplate } from "./markBoilerplate";
import { Hint } from "./markupRules";
import { isMeasured } from "./measurePage";
import { removeBoilerplateLines } from "./removeBoilerplateLines";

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

/** Drops the nodes marked as removed, and gives captions and paragraphs the elements that the reader styles. */
const applyMarks = (node, isInTextBlock) => {
    node.children = node.children.filter((child) => !child.isRemoved);
    for (const child of node.children) {
        if (!isMeasured(child)) continue;
        const isCaption = !isInTextBlock && child.hint === Hint.CAPTION && child.mediaCount === 0;
        if (isCaption && GENERIC_TAGS.has(child.name)) child.name = "figcaption";
        else if (child.name === "div" && child.ownProse > 0 && !child.hasBlocks) child.name = "p";
        applyMarks(child, isInTextBlock || isCaption || child.name === "p");
    }
};

/** Removes everything but content from `article`, in place, and returns the text that is left. */
export const cleanArticle = (article, headline, scoreTitle) => {
    markBoilerplate(article);
    markDecorations(article);
    const lines = removeBoilerplateLines(collectLines(article), headline, scoreTitle);
    applyMarks(article, false);
    return lines.map((line) => line.text).join(" ");
};
