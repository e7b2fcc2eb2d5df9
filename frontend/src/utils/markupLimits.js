import { createAppError } from "./createAppError";

/** The deepest nesting that is accepted in a feed, an OPML file or a page. */
export const MAX_DEPTH = 512;

export const throwTooDeep = () => {
    throw createAppError("too-deep", `Nesting exceeds maxDepth=${MAX_DEPTH}`, { maxDepth: MAX_DEPTH });
};

export const throwTooManyElements = (maxElementCount) => {
    throw createAppError("too-large", `Element count exceeds maxElementCount=${maxElementCount}`, { maxElementCount });
};
