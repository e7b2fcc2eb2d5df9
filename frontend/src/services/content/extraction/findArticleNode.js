import { createNameSet } from "../html/tags";
import { isMeasured } from "./measurePage";
import { Hint } from "./rules";

// The share of a container's score that its parent receives. Prose counts most for the element that holds it directly.
const PARENT_SHARE = 0.5;
const HINT_WEIGHTS = { [Hint.NONE]: 1, [Hint.BODY]: 1.5, [Hint.FURNITURE]: 0.5, [Hint.FOREIGN]: 0.15 };
const BEFORE_HEADLINE_WEIGHT = 0.5;
// An ancestor replaces the candidate when it adds this share of the candidate's prose, net of its links.
const MIN_ANCESTOR_GAIN = 0.25;
const TEXT_FLOW_TAGS = createNameSet("p pre blockquote ul ol li dl dd dt table tbody tr");

const isBoilerplate = (node) => node.hint === Hint.FURNITURE || node.hint === Hint.FOREIGN;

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

/** Returns the weight that each node inherits from its worst hinted ancestor, indexed like `nodes`. */
const computeContextWeights = (nodes, headline) => {
    const headlineAncestors = new Set();
    for (let node = headline; node; node = node.parent) headlineAncestors.add(node);
    const weights = [1];
    for (let index = 1; index < nodes.length; index++) {
        const node = nodes[index];
        const weight = headlineAncestors.has(node) ? 1 : HINT_WEIGHTS[node.hint];
        weights.push(Math.min(weight, weights[node.parent.index]));
    }
    return weights.map((weight, index) =>
        index < headline?.index && !headlineAncestors.has(nodes[index]) ? weight * BEFORE_HEADLINE_WEIGHT : weight,
    );
};

const findDensestNode = (nodes, headline) => {
    const scores = computeScores(nodes);
    const weights = computeContextWeights(nodes, headline);
    let best = { node: null, score: 0 };
    for (const node of nodes) {
        if (scores[node.index] === 0 || node.name === "p") continue;
        const bodyWeight = node.hint === Hint.BODY ? HINT_WEIGHTS[Hint.BODY] : 1;
        const score = scores[node.index] * weights[node.index] * bodyWeight * (1 - node.linkLength / node.textLength);
        if (score >= best.score) best = { node, score };
    }
    return best.node;
};

/** Returns the prose of `node` less its link text, ignoring the parts that cleaning will remove. */
const computeNetProse = (node, excludedChild) => {
    let netProse = node.ownProse - (node.ownProse > 0 ? 0 : node.ownLinkLength);
    for (const child of node.children) {
        if (child === excludedChild || !isMeasured(child) || isBoilerplate(child)) continue;
        netProse += child.name === "article" ? -child.linkLength : computeNetProse(child, null);
    }
    return netProse;
};

/** Widens `node` to the ancestor that holds the other parts of an article split into sections. */
const expandToAncestor = (node) => {
    let best = node;
    let bestProse = computeNetProse(node, null);
    let gain = 0;
    for (let child = node; child.parent && child.name !== "article" && child.name !== "main"; child = child.parent) {
        gain += computeNetProse(child.parent, child);
        if (gain > bestProse * MIN_ANCESTOR_GAIN) {
            best = child.parent;
            bestProse += gain;
            gain = 0;
        }
    }
    return best;
};

/** Returns the node that holds the article, or null when the page has no prose. */
export const findArticleNode = (nodes, headline) => {
    const densestNode = findDensestNode(nodes, headline);
    if (densestNode === null) return null;
    const articleNode = expandToAncestor(densestNode);
    // Hints on the way down to the densest node are known to be wrong.
    for (let node = densestNode; node !== articleNode; node = node.parent) node.hint = Hint.BODY;
    return articleNode;
};
