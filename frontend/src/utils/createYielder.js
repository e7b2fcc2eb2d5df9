const TIME_SLICE_MS = 12;

/**
 * Returns `yieldIfDue`, which long loops await between steps. It yields to the event loop once the current time slice
 * is used, so that rendering and input run in between.
 */
export const createYielder = () => {
    let sliceStartMs = Date.now();
    return async () => {
        if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStartMs = Date.now();
    };
};
