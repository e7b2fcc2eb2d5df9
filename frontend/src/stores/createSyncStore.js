import { createDerivedStore } from "./createDerivedStore";

export const createSyncStore = ({ library, lifecycle, settings, sync }) =>
    createDerivedStore([lifecycle.store, library.settings, sync.runStore, sync.keyStore], () => {
        const isEnabled = settings.getSetting("syncEnabled");
        const runState = sync.runStore.getState();
        return {
            ...runState,
            ...sync.keyStore.getState(),
            isEnabled,
            isPaused: isEnabled && runState.error !== null,
            lastSyncAt: settings.getSetting("lastSyncAt"),
            wasDataDeleted: settings.getSetting("wasSyncDataDeleted"),
            serverUrl: sync.getServerUrl(),
        };
    });
