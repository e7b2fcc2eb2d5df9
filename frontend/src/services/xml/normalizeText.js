// Matches the white space and control characters that differ from a single space.
const SEPARATOR_PATTERN = /[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu;

/** Returns `text` as one trimmed line without control characters. */
export const normalizeText = (text) => text.replace(SEPARATOR_PATTERN, " ").trim();
