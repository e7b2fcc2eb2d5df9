import { getVisibleText } from "../html/tree";
import { Hint } from "./markupRules";
import { isSmallSubtree } from "./measurePage";
import { INTERSTITIAL_PATTERN, PAYWALL_PATTERN } from "./wordingRules";

// Text up to this length is a teaser when a paywall notice is part of it. Longer text is worth reading regardless.
const MAX_TEASER_LENGTH = 1500;
// Metered sites mark complete articles as paid and put notices beside them, so those signs count only for less text.
const MAX_SHORT_TEASER_LENGTH = 500;
const MAX_INTERSTITIAL_LENGTH = 5000;
const OPENING_LENGTH = 400;
const NEARBY_NODE_COUNT = 30;
const PAID_CONTENT_PATTERN = /"isAccessibleForFree"\s*:\s*"?false/i;
const CONSENT_TERM_PATTERN = /cookie|consent|privacy|partner|personali[sz]|einwillig|datenschutz|données/gi;
const MAX_CHARACTERS_PER_CONSENT_TERM = 150;

const isInterstitial = (text) => {
    if (text.length > MAX_INTERSTITIAL_LENGTH || !INTERSTITIAL_PATTERN.test(text.slice(0, OPENING_LENGTH)))
        return false;
    const termCount = text.match(CONSENT_TERM_PATTERN)?.length ?? 0;
    return text.length < OPENING_LENGTH || text.length < termCount * MAX_CHARACTERS_PER_CONSENT_TERM;
};

const isPaywallNotice = (node) =>
    node.ownTextLength > 0 && isSmallSubtree(node) && PAYWALL_PATTERN.test(getVisibleText(node));

/** Comments, newsletter forms and hidden elements ask for a sign-in on complete articles too. A dialog may be a paywall. */
const hasPaywallNotice = (nodes, startIndex, endIndex) => {
    for (let index = startIndex; index < Math.min(endIndex, nodes.length);) {
        const node = nodes[index];
        const isSkipped =
            index > startIndex && node.hint === Hint.UNRELATED && !node.attributes.role?.endsWith("dialog");
        if (!isSkipped && isPaywallNotice(node)) return true;
        index = isSkipped ? node.endIndex : index + 1;
    }
    return false;
};

const isTeaser = ({ text, article, nodes, html }) => {
    if (text.length > MAX_TEASER_LENGTH) return false;
    const isShort = text.length < MAX_SHORT_TEASER_LENGTH;
    const endIndex = article.endIndex + (isShort ? NEARBY_NODE_COUNT : 0);
    return hasPaywallNotice(nodes, article.index, endIndex) || (isShort && PAID_CONTENT_PATTERN.test(html));
};

/** Returns whether `page.text`, the cleaned text of `page.article`, is a consent page, a browser check or a teaser. */
export const isAccessNotice = (page) => isInterstitial(page.text) || isTeaser(page);
