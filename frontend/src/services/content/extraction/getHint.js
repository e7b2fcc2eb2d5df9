import { HEADING_TAGS } from "../html/tags";
import {
    BODY_NAME_PATTERN,
    CAPTION_NAME_PATTERN,
    EMBEDDED_CONTENT_PATTERN,
    FOOTNOTE_PATTERN,
    Hint,
    MODIFIER_CLASS_PATTERN,
    PERIPHERAL_ITEM_PROPERTIES,
    PERIPHERAL_NAME_PATTERN,
    PERIPHERAL_TAGS,
    PERIPHERAL_WORDS,
    SHARE_URL_PATTERN,
    UNRELATED_NAME_PATTERN,
    UNRELATED_ROLES,
    UNRELATED_TAGS,
} from "./markupRules";

// An id with more words is the slug of a heading, and its words are the author's.
const MAX_ID_WORD_COUNT = 3;
// Bounds the work for one class or id attribute.
const MAX_NAME_LENGTH = 4000;
const HINT_PRECEDENCE = [Hint.UNRELATED, Hint.PERIPHERAL, Hint.CAPTION, Hint.BODY];

const splitWords = (name) => name.split(/[^a-zA-Z]+|(?<=[a-z])(?=[A-Z])/);

const classifyName = (name) => {
    const lowerCaseName = name.toLowerCase();
    if (MODIFIER_CLASS_PATTERN.test(lowerCaseName) || EMBEDDED_CONTENT_PATTERN.test(lowerCaseName)) return Hint.NONE;
    if (UNRELATED_NAME_PATTERN.test(lowerCaseName)) return Hint.UNRELATED;
    if (PERIPHERAL_NAME_PATTERN.test(lowerCaseName)) return Hint.PERIPHERAL;
    if (splitWords(name).some((word) => PERIPHERAL_WORDS.has(word.toLowerCase()))) return Hint.PERIPHERAL;
    if (CAPTION_NAME_PATTERN.test(lowerCaseName)) return Hint.CAPTION;
    return BODY_NAME_PATTERN.test(lowerCaseName) ? Hint.BODY : Hint.NONE;
};

/** `hintCache` maps the names and lists of names seen on this page to their hints; pages repeat them often. */
const classifyNames = (names, hintCache) => {
    let hint = hintCache.get(names);
    if (hint === undefined) {
        const nameList = names.split(/\s+/);
        const hints =
            nameList.length > 1 ? nameList.map((name) => classifyNames(name, hintCache)) : [classifyName(names)];
        hint = HINT_PRECEDENCE.find((candidate) => hints.includes(candidate)) ?? Hint.NONE;
        hintCache.set(names, hint);
    }
    return hint;
};

const isPeripheralLink = ({ href = "", rel = "" }) => rel.endsWith("tag") || SHARE_URL_PATTERN.test(href);

/** Returns the `Hint` that the markup of `element` gives. */
export const getHint = ({ name, attributes }, hintCache) => {
    const { class: className, id, role, itemprop } = attributes;
    if (name === "body" || name === "html") return Hint.NONE;
    if (itemprop?.includes("articleBody")) return Hint.BODY;
    if (FOOTNOTE_PATTERN.test(role ?? className ?? "")) return Hint.NONE;
    if (name === "a" && isPeripheralLink(attributes)) return Hint.PERIPHERAL;
    if (name === "figcaption") return Hint.CAPTION;
    if (UNRELATED_TAGS.has(name) || UNRELATED_ROLES.has(role)) return Hint.UNRELATED;
    const classHint = className?.length < MAX_NAME_LENGTH ? classifyNames(className, hintCache) : Hint.NONE;
    const isNamedById =
        id?.length < MAX_NAME_LENGTH && !HEADING_TAGS.has(name) && id.split(/[-_]+/).length <= MAX_ID_WORD_COUNT;
    const idHint = isNamedById ? classifyNames(id, hintCache) : Hint.NONE;
    if (classHint === Hint.UNRELATED || idHint === Hint.UNRELATED) return Hint.UNRELATED;
    if (PERIPHERAL_TAGS.has(name) || PERIPHERAL_ITEM_PROPERTIES.has(itemprop)) return Hint.PERIPHERAL;
    return classHint === Hint.NONE ? idHint : classHint;
};
