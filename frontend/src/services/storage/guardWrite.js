import { createAppError } from "../../utils/createAppError";

/** Settles like `writePromise`, but rejects with "write-failed". `target` is the key or path being written. */
export const guardWrite = (target, writePromise) =>
    writePromise.catch((cause) => {
        throw createAppError("write-failed", `Writing "${target}" failed`, { cause });
    });
