import { createNameSet, HEADING_TAGS } from "../html/tags";
import { getVisibleText } from "../html/tree";
import { containsNode, getLinkDensity, isBoilerplate, isMeasured, isSmallSubtree } from "./measurePage";
import { Hint } from "./markupRules";
import { TRAILER_HEADING_PATTERN } from "./wordingRules";

// The share of a container's score that its parent receives. Prose counts most for the element that holds it directly.
const PARENT_SHARE = 0.5;
const HINT_WEIGHTS = {
    [Hint.NONE]: 1,
    [Hint.BODY]: 1.5,
    [Hint.CAPTION]: 0.5,
    [Hint.PERIPHERAL]: 0.5,
    [Hint.UNRELATED]: 0.15,
};
const BEFORE_HEADLINE_WEIGHT = 0.4;
// A node's weight halves when this much other prose lies between the headline and it.
const HALF_WEIGHT_PROSE = 2000;
const MIN_DISTANCE_WEIGHT = 0.4;
// An <article> around the headline with this much prose is more than a header, so nodes outside it lose weight.
const MIN_ARTICLE_PROSE = 400;
const OUTSIDE_ARTICLE_WEIGHT = 0.4;
// An ancestor replaces the candidate when it adds this share of the candidate's prose, net of its links.
const MIN_ANCESTOR_GAIN = 0.3;
const CONTINUATION_BONUS = 2;
// With more prose, a wrong hint on the body is the likelier explanation.
const MAX_STRAY_PROSE = 1000;
const MAX_TRAILER_HEADING_LENGTH = 150;
const TEXT_FLOW_TAGS = createNameSet("p pre blockquote ul ol li dl dd dt table tbody tr");

/** Returns how much prose each node holds closely, indexed like `nodes`. */
const computeScores = (nodes) => {
    const scores = nodes.map((node) => node.ownProse);
    for (let index = nodes.length - 1; index > 0; index--) {
        const node = nodes[index];
        if (scores[index] === 0 || isBoilerplate(node)) continue;
        const isParagraph = TEXT_FLOW_TAGS.has(node.name) || !node.isBlock || node.prose === node.ownProse;
        scores[node.parent.index] += scores[index] * (isParagraph ? 1 : PARENT_SHARE);
    }
    return scores;
};

const findEnclosingArticle = (node) => (!node || node.name === "article" ? node : findEnclosingArticle(node.parent));

/** Returns the weight that each node inherits from its worst hinted ancestor, indexed like `nodes`. */
const computeHintWeights = (nodes, headline) => {
    const weights = [];
    for (const node of nodes) {
        const weight = headline && containsNode(node, headline) ? 1 : HINT_WEIGHTS[node.hint];
        weights.push(Math.min(weight, node.parent ? weights[node.parent.index] : 1));
    }
    return weights;
};

/** Returns how likely each node's position relative to the headline is for the body, indexed like `nodes`. */
const computePositionWeights = (nodes, headline, hintWeights) => {
    if (headline === null) return nodes.map(() => 1);
    const headlineArticle = findEnclosingArticle(headline);
    const hasArticle = headlineArticle?.prose >= MIN_ARTICLE_PROSE;
    let skippedProse = 0;
    return nodes.map((node) => {
        const articleWeight = hasArticle && !containsNode(headlineArticle, node) ? OUTSIDE_ARTICLE_WEIGHT : 1;
        if (node.index < headline.index) return containsNode(node, headline) ? articleWeight : BEFORE_HEADLINE_WEIGHT;
        const distanceWeight = Math.max(MIN_DISTANCE_WEIGHT, 1 / (1 + skippedProse / HALF_WEIGHT_PROSE));
        if (hintWeights[node.index] === 1) skippedProse += node.ownProse;
        return distanceWeight * articleWeight;
    });
};

/** A paragraph, list or quotation is never a whole article. */
const getContainer = (node) => (TEXT_FLOW_TAGS.has(node.name) || !node.isBlock ? getContainer(node.parent) : node);

function* findDensestNode(nodes, headline) {
    const scores = computeScores(nodes);
    yield;
    const hintWeights = computeHintWeights(nodes, headline);
    yield;
    const positionWeights = computePositionWeights(nodes, headline, hintWeights);
    yield;
    let best = { node: null, score: 0 };
    for (const node of nodes) {
        if (scores[node.index] === 0) continue;
        const bodyWeight = node.hint === Hint.BODY ? HINT_WEIGHTS[Hint.BODY] : 1;
        const score =
            scores[node.index] *
            hintWeights[node.index] *
            positionWeights[node.index] *
            bodyWeight *
            (1 - getLinkDensity(node));
        if (score >= best.score) best = { node, score };
    }
    return best.node;
}

/** Returns the prose of `node` less its link text, ignoring the parts that cleaning will remove. */
const computeNetProse = (node, excludedChild) => {
    if (node.hint === Hint.CAPTION || node.name === "figure") return 0;
    let netProse = node.ownProse - (node.ownProse > 0 ? 0 : node.ownLinkLength);
    for (const child of node.children) {
        if (child === excludedChild || !isMeasured(child) || isBoilerplate(child)) continue;
        netProse += child.name === "article" ? -child.linkLength : computeNetProse(child, null);
    }
    return netProse;
};

const hasSameMarkup = (first, second) =>
    first.name === second.name && first.attributes.class === second.attributes.class;

/** Returns the prose of the siblings of `node` that continue it: paragraphs, and sections with the same markup. */
const computeContinuationProse = (node) => {
    const isSameSection = (sibling) =>
        hasSameMarkup(sibling, node) && (node.attributes.class || node.name === "section");
    return node.parent.children
        .filter((sibling) => sibling !== node && isMeasured(sibling) && !isBoilerplate(sibling))
        .filter((sibling) => sibling.name === "p" || isSameSection(sibling))
        .reduce((sum, sibling) => sum + Math.max(0, computeNetProse(sibling, null)), 0);
};

/** Widens `node` to the ancestor that holds the other parts of an article split into sections. */
const expandToAncestor = (node) => {
    let best = node;
    let bestProse = computeNetProse(node, null);
    let gain = 0;
    for (let child = node; child.parent && child.name !== "article" && child.name !== "main"; child = child.parent) {
        gain += computeNetProse(child.parent, child) + computeContinuationProse(child) * CONTINUATION_BONUS;
        if (gain > bestProse * MIN_ANCESTOR_GAIN) {
            best = child.parent;
            bestProse += gain;
            gain = 0;
        }
    }
    return best;
};

/** Marks as unrelated the outermost element that a heading such as "Comments" or "Related stories" opens. */
const markTrailerSections = (nodes) => {
    for (const heading of nodes) {
        if (!HEADING_TAGS.has(heading.name) || heading.textLength > MAX_TRAILER_HEADING_LENGTH) continue;
        if (!isSmallSubtree(heading)) continue;
        let section = heading;
        while (section.parent && section.parent.firstTextChild === section) section = section.parent;
        const isSection = section.parent !== null && section.textLength > heading.textLength;
        if (isSection && TRAILER_HEADING_PATTERN.test(getVisibleText(heading))) section.hint = Hint.UNRELATED;
    }
};

/** Returns whether `node` is a comment, a dialog or the like on a page that has a headline but no text of its own. */
const isStrayText = (node, headline) => {
    if (headline === null || node.prose > MAX_STRAY_PROSE) return false;
    for (let ancestor = node; !containsNode(ancestor, headline); ancestor = ancestor.parent) {
        if (ancestor.hint === Hint.UNRELATED) return true;
    }
    return false;
};

/** Page builders give every section the same class, so a class that wraps the article's text is not peripheral. */
const clearRepeatedHints = (densestNode) => {
    for (let node = densestNode; node.parent !== null; node = node.parent) {
        if (node.hint !== Hint.PERIPHERAL || !node.attributes.class) continue;
        for (const sibling of node.parent.children) {
            if (sibling !== node && sibling.hint === Hint.PERIPHERAL && hasSameMarkup(sibling, node))
                sibling.hint = Hint.NONE;
        }
    }
};

/** Returns the node that holds the article, or null when the page has none. This generator pauses between steps. */
export function* findArticleNode(nodes, headline) {
    markTrailerSections(nodes);
    yield;
    const densestNode = yield* findDensestNode(nodes, headline);
    if (densestNode === null) return null;
    yield;
    clearRepeatedHints(densestNode);
    const articleNode = expandToAncestor(getContainer(densestNode));
    if (isStrayText(articleNode, headline)) return null;
    // Hints on the way down to the densest node are known to be wrong.
    for (let node = densestNode; node !== articleNode; node = node.parent) node.hint = Hint.BODY;
    return articleNode;
}
