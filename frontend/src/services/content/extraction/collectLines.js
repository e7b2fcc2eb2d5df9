import { mapInSteps } from "../../xml/runSteps";
import { createNameSet, HEADING_TAGS } from "../html/tags";
import { collapseWhiteSpace } from "../html/tree";
import { isCaptionNode, isMeasured } from "./measurePage";

const KINDS_BY_TAG = new Map([
    ...[...HEADING_TAGS].map((tag) => [tag, "heading"]),
    ["li", "item"],
    ["dd", "item"],
    ["dt", "item"],
    ["blockquote", "verbatim"],
    ["pre", "verbatim"],
]);
const CELL_TAGS = createNameSet("td th");
// A longer cell belongs to a layout table.
const MAX_DATA_CELL_LENGTH = 300;

const getKind = (node, parentKind) => {
    if (parentKind === "verbatim" || parentKind === "caption") return parentKind;
    if (isCaptionNode(node)) return "caption";
    if (CELL_TAGS.has(node.name) && node.textLength < MAX_DATA_CELL_LENGTH) return "verbatim";
    return KINDS_BY_TAG.get(node.name) ?? parentKind;
};

const createLine = (node, kind) => ({
    node,
    kind,
    text: "",
    linkLength: 0,
    internalLinkLength: 0,
    textSlots: [],
    precedesRemoval: false,
    isRemoved: false,
});

/**
 * Splits the text that is left in `article` into lines: the runs between block boundaries and line breaks. A line's
 * `kind` is "text", "heading", "item", "caption" or "verbatim". `textSlots` locates its text and line break for
 * `removeLine`. This generator pauses regularly.
 */
export function* collectLines(article) {
    const lines = [];
    let line = null;

    const addText = (node, index, kind) => {
        const text = node.children[index];
        if (line === null) {
            if (!text.trim()) return;
            line = createLine(node, kind);
            lines.push(line);
        }
        line.text += text;
        line.textSlots.push({ node, index });
        if (node.linkKind === null) return;
        const { length } = collapseWhiteSpace(text);
        line.linkLength += length;
        if (node.linkKind === "internal") line.internalLinkLength += length;
    };

    const visitNode = (node, kind) => {
        node.children.forEach((child, index) => {
            if (typeof child === "string") return addText(node, index, kind);
            if (child.name === "br") {
                line?.textSlots.push({ node, index });
                line = null;
            }
            if (!isMeasured(child)) return;
            const childKind = getKind(child, kind);
            const isBoundary = child.isBlock || childKind !== kind;
            if (isBoundary) line = null;
            if (!child.isRemoved) visitNode(child, childKind);
            else if (child.linkLength > 0 && child.isBlock && lines.length > 0) lines.at(-1).precedesRemoval = true;
            if (isBoundary) line = null;
        });
    };

    visitNode(article, "text");
    yield* mapInSteps(lines, (collectedLine) => (collectedLine.text = collapseWhiteSpace(collectedLine.text)));
    return lines;
}

/** Erases the text of `line`. The sanitizer drops the elements that this leaves empty. */
export const removeLine = (line) => {
    line.isRemoved = true;
    for (const { node, index } of line.textSlots) node.children[index] = "";
};
