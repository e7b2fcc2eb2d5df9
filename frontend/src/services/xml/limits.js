import { createAppError } from "../../utils/createAppError";

export const MAX_DEPTH = 512;
/** Bounds the memory of a document that consists of tags alone. A real 50 MB feed has less than half as many. */
export const MAX_ELEMENT_COUNT = 2_000_000;
/** The text of one element is cut here, which bounds the memory that converting it needs. */
export const MAX_TEXT_LENGTH = 5_000_000;

export const assertWithinLimits = (depth, elementCount) => {
    if (depth > MAX_DEPTH) {
        throw createAppError("too-deep", `Nesting exceeds the limit of ${MAX_DEPTH} levels`, { maxDepth: MAX_DEPTH });
    }
    if (elementCount > MAX_ELEMENT_COUNT) {
        throw createAppError("too-large", `Document exceeds the limit of ${MAX_ELEMENT_COUNT} elements`, {
            maxElementCount: MAX_ELEMENT_COUNT,
        });
    }
};
