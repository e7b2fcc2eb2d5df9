import { assertWithinLimits } from "./limits";

const MATCHES_PER_STEP = 256;
const CLOSING_BY_OPENING = { "<![CDATA[": "]]>", "<!--": "-->" };

/**
 * Escapes each "<" that starts no tag, as in "I <3 clay" or "x<y</title>", outside CDATA sections and comments. This
 * generator pauses regularly.
 */
export function* escapeStrayBrackets(xml) {
    const pattern = /<!\[CDATA\[|<!--|<(?=[^a-zA-Z_/!?]|[^<>"']*<)/g;
    const parts = [];
    let partStart = 0;
    for (let matchCount = 1, match; (match = pattern.exec(xml)); matchCount++) {
        // Each match would have been a token, so the limit on elements bounds their number.
        assertWithinLimits(0, matchCount);
        if (match[0] === "<") {
            parts.push(xml.slice(partStart, match.index));
            partStart = pattern.lastIndex;
        } else {
            const closingIndex = xml.indexOf(CLOSING_BY_OPENING[match[0]], pattern.lastIndex);
            if (closingIndex === -1) break;
            pattern.lastIndex = closingIndex;
        }
        if (matchCount % MATCHES_PER_STEP === 0) yield;
    }
    parts.push(xml.slice(partStart));
    return parts.join("&lt;");
}
