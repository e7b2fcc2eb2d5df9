import { HEADING_TAGS } from "../html/tags";
import {
    BODY_NAME_PATTERN,
    CAPTION_NAME_PATTERN,
    EMBEDDED_CONTENT_PATTERN,
    FOOTNOTE_PATTERN,
    FOREIGN_NAME_PATTERN,
    FOREIGN_ROLES,
    FOREIGN_TAGS,
    FURNITURE_ITEM_PROPERTIES,
    FURNITURE_NAME_PATTERN,
    FURNITURE_TAGS,
    FURNITURE_WORDS,
    Hint,
    MODIFIER_CLASS_PATTERN,
    SHARE_URL_PATTERN,
} from "./markupRules";

// An id with more words is the slug of a heading, and its words are the author's.
const MAX_ID_WORD_COUNT = 3;
// Bounds the work for one class or id attribute.
const MAX_NAME_LENGTH = 4000;
const HINT_PRECEDENCE = [Hint.FOREIGN, Hint.FURNITURE, Hint.CAPTION, Hint.BODY];

const splitWords = (name) => name.split(/[^a-zA-Z]+|(?<=[a-z])(?=[A-Z])/);

const classifyName = (name) => {
    const lowerCaseName = name.toLowerCase();
    if (MODIFIER_CLASS_PATTERN.test(lowerCaseName) || EMBEDDED_CONTENT_PATTERN.test(lowerCaseName)) return Hint.NONE;
    if (FOREIGN_NAME_PATTERN.test(lowerCaseName)) return Hint.FOREIGN;
    if (FURNITURE_NAME_PATTERN.test(lowerCaseName)) return Hint.FURNITURE;
    if (splitWords(name).some((word) => FURNITURE_WORDS.has(word.toLowerCase()))) return Hint.FURNITURE;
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

const isFurnitureLink = ({ href = "", rel = "" }) => rel.endsWith("tag") || SHARE_URL_PATTERN.test(href);

/** Returns the `Hint` that the markup of `element` gives. */
export const getHint = ({ name, attributes }, hintCache) => {
    const { class: className, id, role, itemprop } = attributes;
    if (name === "body" || name === "html") return Hint.NONE;
    if (itemprop?.includes("articleBody")) return Hint.BODY;
    if (FOOTNOTE_PATTERN.test(role ?? className ?? "")) return Hint.NONE;
    if (name === "a" && isFurnitureLink(attributes)) return Hint.FURNITURE;
    if (name === "figcaption") return Hint.CAPTION;
    if (FOREIGN_TAGS.has(name) || FOREIGN_ROLES.has(role)) return Hint.FOREIGN;
    const classHint = className?.length < MAX_NAME_LENGTH ? classifyNames(className, hintCache) : Hint.NONE;
    const isNamedById =
        id?.length < MAX_NAME_LENGTH && !HEADING_TAGS.has(name) && id.split(/[-_]+/).length <= MAX_ID_WORD_COUNT;
    const idHint = isNamedById ? classifyNames(id, hintCache) : Hint.NONE;
    if (classHint === Hint.FOREIGN || idHint === Hint.FOREIGN) return Hint.FOREIGN;
    if (FURNITURE_TAGS.has(name) || FURNITURE_ITEM_PROPERTIES.has(itemprop)) return Hint.FURNITURE;
    return classHint === Hint.NONE ? idHint : classHint;
};
