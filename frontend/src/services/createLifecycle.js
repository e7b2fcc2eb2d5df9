import { createStore } from "zustand/vanilla";

import { createAppError } from "../utils/createAppError";

/**
 * Starts the services and runs their scheduled work. A service takes part through `addParticipant`, with any of:
 * `start` (once, when items have loaded) and `runScheduledWork` (at start, on entering the foreground, on reconnect and
 * in the background task).
 */
export const createLifecycle = ({ adapters: { appState }, library, libraryLoader, connectivity, refresh }) => {
    const store = createStore(() => ({ phase: "loading", startupError: null, areItemsLoaded: false }));
    const participants = [];
    let startPromise = null;
    let scheduledWorkPromise = Promise.resolve();

    const refreshFeeds = async () => {
        await refresh.refreshDueFeeds();
        await refresh.waitForExtras();
    };

    // Each service shows its own failures, so one that fails must not stop the others.
    const runScheduledWork = () => {
        const tasks = participants.map((participant) => participant.runScheduledWork?.());
        scheduledWorkPromise = Promise.allSettled([refreshFeeds(), ...tasks]);
        return scheduledWorkPromise;
    };

    const handleAppState = async (state) => {
        if (state !== "active") return;
        await connectivity.updateState();
        await runScheduledWork();
    };

    const startServices = async () => {
        try {
            await Promise.all([library.open(), connectivity.updateState()]);
            store.setState({ phase: "ready" });
            await libraryLoader.loadItems();
        } catch (cause) {
            const startupError = cause.isAppError ? cause : createAppError("read-failed", cause.message, { cause });
            startPromise = null;
            return store.setState({ phase: "failed", startupError });
        }
        store.setState({ areItemsLoaded: true });
        await Promise.allSettled(participants.map((participant) => participant.start?.()));
        // A repair that cannot be written is reported by `library.statusStore` and runs again at the next start.
        await libraryLoader.repairLibrary().catch(() => {});
        appState.subscribe(handleAppState);
        connectivity.subscribeToReconnect(runScheduledWork);
        runScheduledWork();
    };

    /** Resolves when start-up has finished or failed; `store` tells which. A call after a failure tries again. */
    const start = () => (startPromise ??= startServices());

    const runBackgroundTask = async () => {
        const wasStarted = startPromise !== null;
        await start();
        if (store.getState().phase === "failed") throw store.getState().startupError;
        await (wasStarted ? handleAppState("active") : scheduledWorkPromise);
    };

    return {
        store,
        start,
        runBackgroundTask,
        addParticipant: (participant) => participants.push(participant),
        waitForScheduledWork: () => scheduledWorkPromise,
    };
};
