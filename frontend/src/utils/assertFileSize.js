import { createAppError } from "./createAppError";

/** Throws the "too-large" error of the `documentPicker` adapter when `byteCount` exceeds `maxBytes`. */
export const assertFileSize = (byteCount, maxBytes) => {
    if (byteCount > maxBytes) {
        throw createAppError("too-large", `File size ${byteCount} exceeds maxBytes=${maxBytes}`, { maxBytes });
    }
};
