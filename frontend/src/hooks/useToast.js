import { useMemo } from "react";
import { getErrorMessage } from "../utils/getErrorMessage";
import { useAppStore } from "./AppContext";

export const useToastStore = (selector) => useAppStore("toast", selector);

/** Returns stable functions that show a toast. A new toast replaces the visible one. */
export const useToast = () => {
    const showToast = useToastStore((state) => state.showToast);

    return useMemo(
        () => ({
            showMessage: (message, action) => showToast({ message, action }),
            showUndo: (message, onUndo) => showToast({ message, action: { label: "Undo", onPress: onUndo } }),
            showError: (error) => showToast({ message: getErrorMessage(error), isError: true }),
        }),
        [showToast],
    );
};
