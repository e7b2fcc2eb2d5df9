import { assertWithinLimits, MAX_TEXT_LENGTH } from "../../xml/limits";

const findStringEnd = (text, startIndex) => {
    for (let index = text.indexOf('"', startIndex); index !== -1; index = text.indexOf('"', index + 1)) {
        let backslashCount = 0;
        while (text[index - backslashCount - 1] === "\\") backslashCount++;
        if (backslashCount % 2 === 0) return index + 1;
    }
    return text.length;
};

/** `JSON.parse` has no limits of its own, and deep nesting exhausts the stack on Hermes. */
const assertJsonWithinLimits = (text) => {
    const delimiterPattern = /[",[\]{}]/g;
    let depth = 0;
    for (let delimiterCount = 1; delimiterPattern.test(text); delimiterCount++) {
        const delimiter = text[delimiterPattern.lastIndex - 1];
        if (delimiter === '"') delimiterPattern.lastIndex = findStringEnd(text, delimiterPattern.lastIndex);
        else if (delimiter === "]" || delimiter === "}") depth--;
        else if (delimiter !== ",") depth++;
        assertWithinLimits(depth, delimiterCount);
    }
};

const STRING_OR_TRAILING_COMMA_PATTERN = /("(?:[^"\\]+|\\[^]?)*(?:"|$))|,(?=\s*[\]}])/g;

/** Corrects the faults of JSON that a text template wrote: line breaks inside strings and trailing commas. */
const repairJson = (text) => text.replace(/[\t\n\r]+/g, " ").replace(STRING_OR_TRAILING_COMMA_PATTERN, "$1");

const parseOrNull = (getText) => {
    try {
        return JSON.parse(getText());
    } catch {
        return null;
    }
};

/** Returns the value in `text`, or null when it is not JSON. Repairing takes much memory, so long text is not repaired. */
export const parseJson = (text) => {
    assertJsonWithinLimits(text);
    return parseOrNull(() => text) ?? (text.length > MAX_TEXT_LENGTH ? null : parseOrNull(() => repairJson(text)));
};
