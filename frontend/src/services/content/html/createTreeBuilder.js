import { MAX_DEPTH } from "../../../utils/markupLimits";
import { BLOCK_TAGS, createNameSet, HEADING_TAGS, VOID_TAGS } from "./tags";

const TABLE_SECTION_TAGS = createNameSet("thead tbody tfoot");
const TABLE_PART_TAGS = createNameSet("caption thead tbody tfoot tr td th");
// The table parts that one start tag can imply, plus the element itself.
const TABLE_PART_DEPTH = 3;

// Maps a start tag to the open elements that it ends, unless one of `boundaries` was opened after them.
const PARAGRAPH_RULE = { names: ["p"], boundaries: ["button", "object", "svg", "template", "noscript"] };
const DEFINITION_RULE = { names: ["dd", "dt"], boundaries: ["dl", "table"] };
const IMPLIED_END_RULES = new Map([
    ["li", { names: ["li"], boundaries: ["ul", "ol", "menu", "dir", "table"] }],
    ["dd", DEFINITION_RULE],
    ["dt", DEFINITION_RULE],
]);

/** `tableSiblings` is set on a table and its row containers: the list of nodes that holds the table. */
const createElement = (name, attributes) => ({ name, attributes, children: [], tableSiblings: null });

/**
 * Builds a tree from tags and text, with the parts of HTML's error recovery that affect reading. An element is
 * `{ name, attributes, children }` and a text node is a string. Every operation takes amortized constant time.
 * `onTooDeep` is called for each element below MAX_DEPTH levels; if it returns, the element gets no children.
 */
export const createTreeBuilder = (onTooDeep) => {
    const root = createElement("#root", {});
    const stack = [root];
    // The stack index of the innermost open element of each name, and for each stack entry the index that it replaced.
    const indexByName = new Map();
    const replacedIndexes = [0];
    let current = root;

    const getIndex = (name) => indexByName.get(name) ?? 0;
    const getInnermostIndex = (names) => Math.max(...names.map(getIndex));

    const closeFrom = (index) => {
        while (stack.length > index) indexByName.set(stack.pop().name, replacedIndexes.pop());
        current = stack[index - 1];
    };

    const pushElement = (element) => {
        replacedIndexes.push(getIndex(element.name));
        indexByName.set(element.name, stack.length);
        stack.push(element);
        current = element;
    };

    /** Content between the cells of a table moves in front of the table, as in a browser. */
    const appendContent = (node) => {
        if (current.tableSiblings === null) current.children.push(node);
        else if (typeof node !== "string" || node.trim()) current.tableSiblings.splice(-1, 0, node);
    };

    const openTablePart = (name, attributes) => {
        const tableIndex = getIndex("table");
        if (tableIndex === 0) return;
        const isCell = name === "td" || name === "th";
        if (isCell && getIndex("tr") < tableIndex) openTablePart("tr", {});
        const isInSection = name === "tr" && TABLE_SECTION_TAGS.has(stack[tableIndex + 1]?.name);
        closeFrom((isCell ? getIndex("tr") : tableIndex + Number(isInSection)) + 1);
        const element = createElement(name, attributes);
        if (!isCell && name !== "caption") element.tableSiblings = current.tableSiblings;
        current.children.push(element);
        pushElement(element);
    };

    const applyImpliedEnd = ({ names, boundaries }) => {
        const index = getInnermostIndex(names);
        if (index > 0 && index > getInnermostIndex(boundaries)) closeFrom(index);
    };

    const closeBeforeBlock = (name) => {
        if (indexByName.get("p") > 0) applyImpliedEnd(PARAGRAPH_RULE);
        if (HEADING_TAGS.has(name) && HEADING_TAGS.has(current.name)) closeFrom(stack.length - 1);
        const rule = IMPLIED_END_RULES.get(name);
        if (rule) applyImpliedEnd(rule);
    };

    const openElement = (name, attributes) => {
        if (TABLE_PART_TAGS.has(name)) return openTablePart(name, attributes);
        // The children of <head> are recognized by their own names, so its end tag may be missing.
        if (name === "head") return;
        if (BLOCK_TAGS.has(name)) closeBeforeBlock(name);
        else if (name === current.name && (name === "a" || name === "option")) closeFrom(stack.length - 1);
        const element = createElement(name, attributes);
        if (name === "table") {
            if (current.tableSiblings !== null) closeFrom(getIndex("table"));
            element.tableSiblings = current.children;
        }
        appendContent(element);
        if (VOID_TAGS.has(name)) return;
        if (stack.length + (name === "table" ? TABLE_PART_DEPTH : 0) > MAX_DEPTH) onTooDeep();
        else pushElement(element);
    };

    const closeElement = (name) => {
        if (name === "body" || name === "html") return;
        if (name === current.name) return closeFrom(stack.length - 1);
        if (name === "br") return openElement(name, {});
        const index = HEADING_TAGS.has(name) ? getInnermostIndex([...HEADING_TAGS]) : getIndex(name);
        if (index === 0 || index < getIndex("table")) return;
        // A misplaced inline end tag does not end the container that it appears in.
        if ((name === "span" || name === "font") && index < getIndex("div")) return;
        closeFrom(index);
    };

    return { root, openElement, closeElement, appendText: appendContent, getCurrentName: () => current.name };
};
