import { createAppError } from "../../utils/createAppError";

export const MAX_FEED_TITLE_LENGTH = 200;
export const MAX_AUTHOR_LENGTH = 200;
export const MAX_CATEGORY_NAME_LENGTH = 40;
const MAX_FILTER_TERM_LENGTH = 60;

const createTextRule = (maxLength, emptyMessage) => (text) => {
    const length = [...text.trim()].length;
    if (length === 0) return emptyMessage;
    return length <= maxLength || `Use ${maxLength} characters or fewer.`;
};

/** Each rule returns true or the message to show, as the `validate` option of react-hook-form expects. */
export const FIELD_RULES = {
    categoryName: createTextRule(MAX_CATEGORY_NAME_LENGTH, "Enter a name."),
    feedTitle: createTextRule(MAX_FEED_TITLE_LENGTH, "Enter a title."),
    filterTerm: createTextRule(MAX_FILTER_TERM_LENGTH, "Enter a word or phrase."),
};

/** Returns `text` trimmed. Throws "invalid-field" when it breaks the rule for `fieldName`. */
export const parseField = (fieldName, text) => {
    const result = FIELD_RULES[fieldName](text);
    if (result === true) return text.trim();
    throw createAppError("invalid-field", `${fieldName} ${JSON.stringify(text)} is invalid`, { fieldMessage: result });
};
