import { mapInSteps } from "../../xml/runSteps";
import { removeLine } from "./collectLines";
import { containsNode } from "./measurePage";
import {
    APPEAL_PATTERN,
    BYLINE_PATTERN,
    CONTROL_LINE_PATTERN,
    CROSS_REFERENCE_PATTERN,
    SIGN_OFF_PATTERN,
    TRAILER_HEADING_PATTERN,
} from "./wordingRules";

const MAX_LABEL_LENGTH = 60;
const MAX_BYLINE_LENGTH = 100;
const MAX_NOTE_LENGTH = 300;
const MIN_PROMOTION_LENGTH = 20;
// The share of the text that the rules for the start, or for the end, may remove.
const MAX_EDGE_SHARE = 0.3;
const MIN_REPEATED_TITLE_SCORE = 0.5;
const SENTENCE_END_PATTERN = /[.!?…。！？؟]["'”’»)]*$/;
// A period after a word: not an ellipsis, a date or "p.m."
const FULL_STOP_PATTERN = /[^.\d]{3}\.$/;
const SHORTCODE_PATTERN = /^\[[a-z_]+ [^\]=]*=.*\]$/;

const sumLengths = (lines) => lines.reduce((sum, line) => sum + line.text.length, 0);
const isParagraph = (line) =>
    line.kind !== "heading" &&
    line.kind !== "caption" &&
    line.text.length - line.linkLength > (SENTENCE_END_PATTERN.test(line.text) ? MAX_LABEL_LENGTH : MAX_BYLINE_LENGTH);
const isLabel = (line) =>
    line.kind === "heading" ||
    (line.kind === "text" && line.text.length < MAX_LABEL_LENGTH && !FULL_STOP_PATTERN.test(line.text));

const isMostlyInternalLink = (line) => line.internalLinkLength > line.text.length / 2;

const isControl = ({ text, kind }) =>
    kind !== "heading" &&
    ((text.length < MAX_LABEL_LENGTH && CONTROL_LINE_PATTERN.test(text)) || SHORTCODE_PATTERN.test(text));

const isCrossReference = (line) =>
    line.text.length < MAX_NOTE_LENGTH &&
    (line.linkLength > 0 || (line.kind === "text" && line.text.length < MIN_PROMOTION_LENGTH)) &&
    CROSS_REFERENCE_PATTERN.test(line.text);

/** A line that is only the linked title of another page on the site. */
const isPromotion = ({ kind, text, internalLinkLength }) =>
    kind === "text" &&
    internalLinkLength >= MIN_PROMOTION_LENGTH &&
    internalLinkLength > text.length * 0.8 &&
    !text.startsWith("http");

const isLinkedAppeal = ({ text, linkLength }) =>
    linkLength > text.length * 0.8 && text.length < MAX_NOTE_LENGTH && APPEAL_PATTERN.test(text);

const LINE_RULES = [isControl, isCrossReference, isPromotion, isLinkedAppeal];

const removeMatchingLines = (lines) => {
    const captions = new Set();
    return mapInSteps(lines, (line, index) => {
        if (line.kind === "verbatim") return;
        // Slide shows repeat each caption for their collapsed and expanded views.
        const captionKey = line.kind === "caption" ? line.text.slice(0, MAX_BYLINE_LENGTH) : null;
        const isRepeatedCaption = captionKey !== null && captions.has(captionKey);
        captions.add(captionKey);
        if (!isRepeatedCaption && !LINE_RULES.some((isBoilerplate) => isBoilerplate(line))) return;
        removeLine(line);
        if (index > 0 && line.linkLength > 0) lines[index - 1].precedesRemoval = true;
    });
};

/** Removes the labels of removed link lists, such as "More stories". */
const removeOrphanedLabels = (lines) => {
    for (const line of lines) {
        if (!line.precedesRemoval || !isLabel(line)) continue;
        if (TRAILER_HEADING_PATTERN.test(line.text) || CROSS_REFERENCE_PATTERN.test(line.text)) removeLine(line);
    }
};

const isByline = ({ text }) =>
    text.length < MAX_BYLINE_LENGTH && !FULL_STOP_PATTERN.test(text) && BYLINE_PATTERN.test(text);

/** Removes the headline, and the bylines, dates and links, that come before the first paragraph. */
function* trimStart(lines, headline, scoreTitle) {
    const maxLength = sumLengths(lines) * MAX_EDGE_SHARE;
    const headlineIndex = lines.findLastIndex((line) => headline !== null && containsNode(headline, line.node));
    const hasHeadline = headlineIndex >= 0 && sumLengths(lines.slice(0, headlineIndex)) < maxLength;
    const startIndex = hasHeadline ? headlineIndex + 1 : 0;
    lines.slice(0, startIndex).forEach((line) => line.kind !== "caption" && removeLine(line));
    for (const line of lines.slice(startIndex)) {
        yield;
        if (line.kind === "verbatim" || (!isByline(line) && isParagraph(line))) break;
        if (line.kind === "caption") continue;
        const isTitle = scoreTitle(line.text) > MIN_REPEATED_TITLE_SCORE;
        if (isTitle || isByline(line) || isMostlyInternalLink(line)) removeLine(line);
    }
}

const isClosingNote = ({ kind, text, linkLength }) =>
    kind === "text" &&
    text.length < MAX_NOTE_LENGTH &&
    (SIGN_OFF_PATTERN.test(text) || (linkLength > 0 && APPEAL_PATTERN.test(text)));

const isSignOff = (line) =>
    line.kind === "heading" ||
    isClosingNote(line) ||
    (line.kind !== "verbatim" && isMostlyInternalLink(line)) ||
    (line.precedesRemoval && isLabel(line)) ||
    !/[\p{L}\p{N}]/u.test(line.text);

/** Removes the sections and notes that follow the last paragraph. */
function* trimEnd(lines) {
    let remainingLength = sumLengths(lines) * MAX_EDGE_SHARE;
    let endIndex = lines.length;
    for (let index = lines.length - 1; index > 0; index--) {
        const line = lines[index];
        remainingLength -= line.text.length;
        if (remainingLength < 0) break;
        const isTrailerHeading = isLabel(line) && !line.precedesRemoval && TRAILER_HEADING_PATTERN.test(line.text);
        const isTrailer = isTrailerHeading && (line.kind === "heading" || lines[index + 1]?.linkLength > 0);
        if (isTrailer || (endIndex === index + 1 && isSignOff(line))) endIndex = index;
        yield;
    }
    lines.slice(endIndex).forEach(removeLine);
}

const getRemainingLines = (lines) => lines.filter((line) => !line.isRemoved);

/** Removes the lines whose wording or position shows that they are not content, and returns the others. It pauses. */
export function* removeBoilerplateLines(lines, headline, scoreTitle) {
    yield* trimStart(lines, headline, scoreTitle);
    yield* removeMatchingLines(getRemainingLines(lines));
    removeOrphanedLabels(getRemainingLines(lines));
    yield* trimEnd(getRemainingLines(lines));
    return getRemainingLines(lines);
}
