// Matches the white space and ASCII control characters that differ from a single space.
const SEPARATOR_PATTERN = /[\s\0-\x1f]{2,}|[^\S ]|[\0-\x1f]/g;
/** Most text is printable ASCII, and this pattern scans it several times as fast. */
const NON_ASCII_PATTERN = /[^ -~]/;

/** Returns `text` as one trimmed line without ASCII control characters. */
export const normalizeText = (text) =>
    (text.includes("  ") || NON_ASCII_PATTERN.test(text) ? text.replace(SEPARATOR_PATTERN, " ") : text).trim();
