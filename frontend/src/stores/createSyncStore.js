import { createDerivedStore } from "./createDerivedStore";

export const createSyncStore = ({ library, lifecycle, settings }) =>
    createDerivedStore([lifecycle.store, library.settings], () => ({
        isEnabled: settings.getSetting("syncEnabled"),
        lastSyncAt: settings.getSetting("lastSyncAt"),
        isPaused: false,
        isSyncing: false,
    }));
