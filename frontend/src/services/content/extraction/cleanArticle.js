import { getVisibleText } from "../html/tree";
import { isMeasured } from "./measurePage";
import { CROSS_REFERENCE_PATTERN, FURNITURE_TEXT_PATTERN, Hint } from "./rules";

const getLinkDensity = (node) => node.linkLength / (node.textLength || 1);

const REMOVAL_RULES = [
    (node, { headline }) => node === headline,
    (node) => node.hint === Hint.FOREIGN,
    (node, { article }) => node.hint === Hint.FURNITURE && node.prose < article.prose * 0.4,
    (node) => ["div", "section", "ul", "article"].includes(node.name) && getLinkDensity(node) > 0.6,
    (node) =>
        node.isBlock &&
        node.textLength < 60 &&
        node.mediaCount === 0 &&
        FURNITURE_TEXT_PATTERN.test(getVisibleText(node)),
    (node) =>
        node.isBlock &&
        node.textLength < 250 &&
        node.linkLength > 0 &&
        CROSS_REFERENCE_PATTERN.test(getVisibleText(node)),
];

const removeBoilerplate = (node, context) => {
    node.children = node.children.filter(
        (child) => !isMeasured(child) || !REMOVAL_RULES.some((rule) => rule(child, context)),
    );
    for (const child of node.children) if (isMeasured(child) && child.name !== "pre") removeBoilerplate(child, context);
};

export const cleanArticle = (article, headline) => {
    removeBoilerplate(article, { article, headline });
};
