const SNIPPET_LEAD_LENGTH = 24;
const SNIPPET_LENGTH = 240;

const createWordPattern = (word) => word.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&").replace(/['\u2019]/g, "['\u2019]");

/** Returns a pattern that captures any word of the non-blank `query`, taken literally, preferring the longest. */
const createQueryPattern = (query) => {
    const words = query.trim().split(/\s+/);
    words.sort((first, second) => second.length - first.length);
    return new RegExp(`(${words.map(createWordPattern).join("|")})`, "i");
};

/** Splits `text` into segments, of which those at odd indexes match a word of `query`. */
export const splitAtMatches = (text, query) => text.split(createQueryPattern(query));

/** Returns the part of `text` that starts shortly before the first match of `query`, or null without a match. */
export const findSnippet = (text, query) => {
    const matchIndex = text.search(createQueryPattern(query));
    if (matchIndex === -1) return null;
    if (matchIndex <= SNIPPET_LEAD_LENGTH) return text.slice(0, SNIPPET_LENGTH);
    const spaceIndex = text.indexOf(" ", matchIndex - SNIPPET_LEAD_LENGTH);
    const startIndex = spaceIndex !== -1 && spaceIndex < matchIndex ? spaceIndex + 1 : matchIndex;
    return `…${text.slice(startIndex, startIndex + SNIPPET_LENGTH)}`;
};
