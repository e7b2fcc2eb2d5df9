import { createNameSet } from "../html/tags";
import { collectLines } from "./collectLines";
import { markBoilerplate } from "./markBoilerplate";
import { Hint } from "./markupRules";
import { isMeasured } from "./measurePage";
import { removeBoilerplateLines } from "./removeBoilerplateLines";

const GENERIC_TAGS = createNameSet("div p span");

/** Drops the nodes marked as removed, and gives captions the element that the reader styles. */
const applyMarks = (node, isInTextBlock) => {
    node.children = node.children.filter((child) => !child.isRemoved);
    for (const child of node.children) {
        if (!isMeasured(child)) continue;
        const isCaption = !isInTextBlock && child.hint === Hint.CAPTION && child.mediaCount === 0;
        if (isCaption && GENERIC_TAGS.has(child.name)) child.name = "figcaption";
        applyMarks(child, isInTextBlock || isCaption || child.name === "p");
    }
};

/** Removes everything but content from `article`, in place, and returns the text that is left. */
export const cleanArticle = (article, headline, scoreTitle) => {
    markBoilerplate(article);
    const lines = removeBoilerplateLines(collectLines(article), headline, scoreTitle);
    applyMarks(article, false);
    return lines.map((line) => line.text).join(" ");
};
