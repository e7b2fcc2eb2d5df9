import { createStore } from "zustand/vanilla";

import { createAppError } from "../utils/createAppError";

// The system allows a background task a few minutes, and thousands of full articles take longer. What is left after
// the feeds and this much time continues at the next run.
const BACKGROUND_EXTRA_TIME_MS = 20_000;

const waitWithTimeout = (promise, timeoutMs) =>
    new Promise((resolve) => {
        const timer = setTimeout(resolve, timeoutMs);
        promise.then(resolve).finally(() => clearTimeout(timer));
    });

/**
 * Starts the services and runs their scheduled work. A service takes part through `addParticipant`, with any of:
 * `start` (once, when items have loaded) and `runScheduledWork` (at start, on entering the foreground, on reconnect and
 * in the background task).
 */
export const createLifecycle = ({ adapters: { appState }, library, libraryLoader, connectivity, refresh }) => {
    const store = createStore(() => ({ phase: "loading", startupError: null, areItemsLoaded: false }));
    const participants = [];
    let startPromise = null;
    let refreshPromise = Promise.resolve();
    let scheduledWorkPromise = Promise.resolve();

    // Each service shows its own failures, so one that fails must not stop the others.
    const runScheduledWork = () => {
        const tasks = participants.map((participant) => participant.runScheduledWork?.());
        refreshPromise = refresh.refreshDueFeeds().catch(() => {});
        scheduledWorkPromise = Promise.allSettled([refreshPromise.then(refresh.waitForPrefetch), ...tasks]);
    };

    const resumeWork = async () => {
        await connectivity.updateState();
        runScheduledWork();
    };

    // `library.statusStore` reports a failed write.
    const handleAppState = (state) => (state === "active" ? resumeWork() : library.flush().catch(() => {}));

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
        if (wasStarted) await resumeWork();
        await refreshPromise;
        await waitWithTimeout(scheduledWorkPromise, BACKGROUND_EXTRA_TIME_MS);
        await library.flush();
    };

    return {
        store,
        start,
        runBackgroundTask,
        addParticipant: (participant) => participants.push(participant),
        waitForScheduledWork: () => scheduledWorkPromise,
    };
};
