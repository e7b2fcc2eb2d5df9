import { createAppError } from "../../utils/createAppError";

export const MAX_DEPTH = 512;
/** Bounds the memory of a document that consists of tags alone. A 50 MB podcast feed has about a third as many. */
export const MAX_ELEMENT_COUNT = 2_000_000;

export const assertDepth = (depth) => {
    if (depth <= MAX_DEPTH) return;
    throw createAppError("too-deep", `Nesting exceeds the limit of ${MAX_DEPTH} levels`, { maxDepth: MAX_DEPTH });
};

export const assertElementCount = (elementCount) => {
    if (elementCount <= MAX_ELEMENT_COUNT) return;
    throw createAppError("too-large", `Document exceeds the limit of ${MAX_ELEMENT_COUNT} elements`, {
        maxElementCount: MAX_ELEMENT_COUNT,
    });
};
