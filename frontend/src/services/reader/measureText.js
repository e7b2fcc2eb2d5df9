const WORDS_PER_MINUTE = 230;
const UNSPACED_CHARACTERS_PER_WORD = 2;
const DIRECTION_SAMPLE_LENGTH = 600;
// Thai, kana and CJK ideographs.
const UNSPACED_TEXT_PATTERN = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]+/g;
const RIGHT_TO_LEFT_LETTER_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;
const LEFT_TO_RIGHT_LETTER_PATTERN = /[a-z\u00c0-\u058f\u0900-\u1fff\u3040-\ud7ff]/gi;

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

/** Returns the whole minutes, at least 1, needed to read `text`, whose white space is collapsed. */
export const getReadingMinutes = (text) => {
    const unspacedLength = text.length - text.replace(UNSPACED_TEXT_PATTERN, "").length;
    const wordCount = text.split(" ").length + unspacedLength / UNSPACED_CHARACTERS_PER_WORD;
    return Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE));
};

/** Returns "rtl" or "ltr" by the majority of letters. `dir="auto"` decides by the first letter alone. */
export const getTextDirection = (text) => {
    const sample = text.slice(0, DIRECTION_SAMPLE_LENGTH);
    const rightToLeftCount = countMatches(sample, RIGHT_TO_LEFT_LETTER_PATTERN);
    return rightToLeftCount > countMatches(sample, LEFT_TO_RIGHT_LETTER_PATTERN) ? "rtl" : "ltr";
};
