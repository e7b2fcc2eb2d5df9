const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff]/;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}\p{M}]/u;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\ufeff]/g;

/** Returns the form in which text is compared: compatibility-normalized, lower case, with straight apostrophes. */
export const normalizeForMatching = (text) =>
    NON_ASCII_PATTERN.test(text)
        ? text.normalize("NFKC").toLowerCase().replace(INVISIBLE_CHARACTER_PATTERN, "").replaceAll("\u2019", "'")
        : text.toLowerCase();

/** True when `character` belongs to a word of a script that separates its words with spaces. */
const isSpacedWordCharacter = (character = "") =>
    WORD_CHARACTER_PATTERN.test(character) && !UNSPACED_SCRIPT_PATTERN.test(character);

/** Returns a predicate that tests whether normalized text contains `term`, taken literally, as whole words. */
export const createWholeWordMatcher = (term) => {
    const normalizedTerm = normalizeForMatching(term).replace(/\s+/g, " ");
    const needsStartBoundary = isSpacedWordCharacter(normalizedTerm.at(0));
    const needsEndBoundary = isSpacedWordCharacter(normalizedTerm.at(-1));
    if (normalizedTerm === "") return () => false;
    return (text) => {
        for (let index = text.indexOf(normalizedTerm); index !== -1; index = text.indexOf(normalizedTerm, index + 1)) {
            const continuesBefore = needsStartBoundary && isSpacedWordCharacter(text[index - 1]);
            const continuesAfter = needsEndBoundary && isSpacedWordCharacter(text[index + normalizedTerm.length]);
            if (!continuesBefore && !continuesAfter) return true;
        }
        return false;
    };
};

/** Returns a predicate that tests whether one or two normalized texts hold every word of `query`, taken literally. */
export const createQueryMatcher = (query) => {
    const words = normalizeForMatching(query).split(/\s+/).filter(Boolean);
    return (text, otherText = "") => words.every((word) => text.includes(word) || otherText.includes(word));
};
