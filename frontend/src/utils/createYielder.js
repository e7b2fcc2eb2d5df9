const TIME_SLICE_MS = 12;

let waitingLoopCount = 0;

/**
 * Returns `yieldIfDue`, which long loops await between steps. It yields to the event loop once the current time slice
 * is used, so that rendering and input run in between. Concurrent loops resume back to back, so they share one slice.
 */
export const createYielder = () => {
    let sliceStartMs = Date.now();
    return async () => {
        // The absolute value keeps a loop yielding after the device's clock has been set back.
        if (Math.abs(Date.now() - sliceStartMs) < TIME_SLICE_MS / (waitingLoopCount + 1)) return;
        waitingLoopCount++;
        await new Promise((resolve) => setTimeout(resolve, 0));
        waitingLoopCount--;
        sliceStartMs = Date.now();
    };
};
