import { useCallback, useState } from "react";
import { useToast } from "./useToast";

/**
 * Returns a stable `runAction(action)` that awaits `action()` and shows its failure as a toast.
 * `runAction` never rejects: it resolves to true on success and to false on failure.
 */
export const useAction = () => {
    const { showError } = useToast();

    return useCallback(
        async (action) => {
            try {
                await action();
                return true;
            } catch (error) {
                showError(error);
                return false;
            }
        },
        [showError],
    );
};

/** Returns `[runAction, isPending]`: `useAction` for a control that shows progress. */
export const usePendingAction = () => {
    const runAction = useAction();
    const [pendingCount, setPendingCount] = useState(0);

    const runPendingAction = useCallback(
        async (action) => {
            setPendingCount((count) => count + 1);
            const isSuccessful = await runAction(action);
            setPendingCount((count) => count - 1);
            return isSuccessful;
        },
        [runAction],
    );

    return [runPendingAction, pendingCount > 0];
};
