import { usePreventRemove } from "expo-router";
import { useEffect, useState } from "react";

/**
 * Blocks the removal of the screen while `hasUnsavedChanges`. Returns the props of the DiscardDialog that asks,
 * and `leaveScreen(navigate)`, which calls `navigate` without asking.
 */
export const useDiscardPrompt = (hasUnsavedChanges) => {
    const [blockedRemoval, setBlockedRemoval] = useState(null);
    const [exit, setExit] = useState(null);
    usePreventRemove(hasUnsavedChanges && !exit, setBlockedRemoval);

    // The navigation runs after the render that disables the prevention.
    useEffect(() => {
        exit?.navigate();
    }, [exit]);

    const leaveScreen = (navigate) => setExit({ navigate });

    return {
        leaveScreen,
        dialogProps: {
            isVisible: blockedRemoval !== null,
            onConfirm: () => leaveScreen(blockedRemoval.repeat),
            onClose: () => setBlockedRemoval(null),
        },
    };
};
