import { useShallow } from "zustand/react/shallow";

import { useAppStore } from "./AppContext";

const selectStatus = ({ isEnabled, isPaused, isSyncing, lastSyncAt }) => ({
    isEnabled,
    isPaused,
    isSyncing,
    lastSyncAt,
});

/** Returns `{ isEnabled, isPaused, isSyncing, lastSyncAt }`. */
export const useSyncStatus = () => useAppStore("sync", useShallow(selectStatus));

/** Returns the status and `{ error, progress, skippedRecordCount, syncKey, serverUrl, wasDataDeleted }`. */
export const useSyncDetails = () => useAppStore("sync", (state) => state);
