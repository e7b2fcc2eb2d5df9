import { MAX_DEPTH, throwTooDeep, throwTooManyElements } from "../../utils/markupLimits";

/** Bounds the memory of a tree. Attributes count as elements. A real podcast has about 14,000 in each megabyte. */
export const MAX_ELEMENT_COUNT = 1_000_000;
/** The text of one element is cut here, which bounds the memory that converting it needs. */
export const MAX_TEXT_LENGTH = 5_000_000;

export const assertWithinLimits = (depth, elementCount) => {
    if (depth > MAX_DEPTH) throwTooDeep();
    if (elementCount > MAX_ELEMENT_COUNT) throwTooManyElements(MAX_ELEMENT_COUNT);
};
