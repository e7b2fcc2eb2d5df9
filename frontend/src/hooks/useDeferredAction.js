import { useRef } from "react";

/**
 * Holds an action until a modal has been hidden, because iOS cannot present a modal while another is dismissing.
 * Pass `runDeferredAction` as the modal's `onHidden`.
 */
export const useDeferredAction = () => {
    const actionRef = useRef(null);

    const deferAction = (action) => {
        actionRef.current = action;
    };
    const runDeferredAction = () => {
        const action = actionRef.current;
        actionRef.current = null;
        action?.();
    };

    return { deferAction, runDeferredAction };
};
