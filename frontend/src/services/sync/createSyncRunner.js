import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { pullChanges } from "./pullChanges";
import { pushChanges } from "./pushChanges";

const CHANGE_DELAY_MS = 3000;
const MIN_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;
const MAX_PAGE_SIZE = 1000;
const MIN_PAGE_SIZE = 4;
const PAGE_SIZE_DIVISOR = 4;

const IDLE_STATE = { isSyncing: false, progress: null, error: null, skippedRecordCount: 0 };

/**
 * Runs sync, one run at a time: pull, then push. `connect(signal)` resolves to `{ serverUrl, api, codec }`, and
 * `handleDeletion` is called when the server reports that the data set was deleted.
 */
export const createSyncRunner = (services, { replica, connect, handleDeletion }) => {
    const { adapters, settings, refresh } = services;
    const store = createStore(() => IDLE_STATE);
    const runExclusively = pLimit(1);
    let controller = new AbortController();
    let queuedRun = null;
    let timer = null;
    let failureCount = 0;
    let pageSize = MAX_PAGE_SIZE;
    let fetchPromise = Promise.resolve();

    const isEnabled = () => settings.getSetting("syncEnabled");

    const clearTimer = () => {
        clearTimeout(timer);
        timer = null;
    };

    const exchangeRecords = async (signal) => {
        const reportProgress = (progress) => signal.aborted || store.setState({ progress });
        const run = { ...services, ...(await connect(signal)), replica, pageSize, reportProgress };
        const unreadableCount = await pullChanges(run);
        // A failed fetch is shown on its feed, and a failed write by the library.
        if (await replica.completeCollectionChanges()) fetchPromise = refresh.refreshDueFeeds().catch(() => {});
        const refusals = await pushChanges(run);
        const quotaError = refusals.find((error) => error.code === "sync-quota-exceeded");
        if (quotaError) throw quotaError;
        await settings.setSetting("lastSyncAt", adapters.clock.getTime());
        return unreadableCount + refusals.length;
    };

    const scheduleRetry = ({ code, retryAfter }) => {
        // A page of saved articles can be too large to arrive in time.
        if (code === "sync-timeout") pageSize = Math.max(MIN_PAGE_SIZE, Math.ceil(pageSize / PAGE_SIZE_DIVISOR));
        clearTimer();
        if (code === "offline" || code === "sync-key-missing") return;
        const backoffMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS);
        timer = setTimeout(syncNow, retryAfter ? retryAfter - adapters.clock.getTime() : backoffMs);
    };

    const runSync = async () => {
        queuedRun = null;
        if (!isEnabled()) return;
        const { signal } = controller;
        clearTimer();
        store.setState({ isSyncing: true });
        try {
            const skippedRecordCount = await exchangeRecords(signal);
            failureCount = 0;
            pageSize = Math.min(MAX_PAGE_SIZE, 2 * pageSize);
            store.setState({ ...IDLE_STATE, skippedRecordCount });
        } catch (error) {
            store.setState(IDLE_STATE);
            if (signal.aborted) return;
            // If this cannot be stored, the next run gets the same answer and tries again.
            if (error.code === "sync-deleted") return handleDeletion().catch(() => {});
            store.setState({ error });
            scheduleRetry(error);
        }
    };

    /** Resolves after a run that started after this call. It never rejects: a failure is `error` in `store`. */
    const syncNow = () => (queuedRun ??= runExclusively(runSync));

    /** Schedules a run for a local change, unless a run or a retry is scheduled. */
    const scheduleSync = () => {
        if (isEnabled()) timer ??= setTimeout(syncNow, CHANGE_DELAY_MS);
    };

    /** Cancels the run in progress, and runs `task` before any other. */
    const interruptWith = (task) => {
        controller.abort();
        controller = new AbortController();
        return runExclusively(() => {
            clearTimer();
            failureCount = 0;
            store.setState(IDLE_STATE);
            return task();
        });
    };

    /** Resolves when the queued runs, and the fetches of the feeds that they added, have finished. */
    const waitUntilIdle = async () => {
        await runExclusively(() => {});
        await fetchPromise;
    };

    return { store, syncNow, scheduleSync, interruptWith, waitUntilIdle };
};
