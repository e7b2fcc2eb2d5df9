import { createYielder } from "../../utils/createYielder";
import { isSameValue, RECORD_TYPE_NAMES } from "./recordTypes";

// A flush serializes each changed chunk in one task, and in the worst case every record is in another chunk.
const FLUSH_INTERVAL_RECORD_COUNT = 50;
const CLOCK_TOLERANCE_MS = 60_000;

/** Compares as the server does: the later version wins, and on a tie the bytewise greater payload. */
const mergeRecord = async (run, { remote, payload }, yieldIfDue) => {
    const { ledger, recordMerger } = run.replica;
    const local = ledger.getEntry(remote.key);
    const isConflictingTie = local?.updatedAt === remote.updatedAt && !isSameValue(local.value, remote.value);
    if (!isConflictingTie) return recordMerger.mergeRemoteVersion(remote, !local || remote.updatedAt > local.updatedAt);

    // The server has already compared an acknowledged version with this one.
    const isRemoteWinner = !local.isPending || payload > (await run.codec.encodeEntry(local, yieldIfDue)).payload;
    const wasEditedMeanwhile = ledger.getEntry(remote.key) !== local;
    if (wasEditedMeanwhile) return mergeRecord(run, { remote, payload }, yieldIfDue);
    // A payload can change before the push, with its snapshot. One more millisecond keeps the outcome on the server.
    if (!isRemoteWinner) ledger.setUpdatedAt(local.key, local.updatedAt + 1);
    recordMerger.mergeRemoteVersion(remote, isRemoteWinner);
};

/** Applies and stores one page. Returns the number of records that could not be read. */
const applyPage = async (run, records) => {
    const { library, replica, codec } = run;
    const yieldIfDue = createYielder();
    const snapshots = [];
    let unreadableCount = 0;
    for (const [index, record] of records.entries()) {
        if (!RECORD_TYPE_NAMES.includes(record.type)) continue;
        const remote = await codec.decodeRecord(record, yieldIfDue);
        if (remote) await mergeRecord(run, { remote, payload: record.payload }, yieldIfDue);
        else unreadableCount++;
        if (remote?.snapshot) snapshots.push(remote);
        if ((index + 1) % FLUSH_INTERVAL_RECORD_COUNT === 0) await library.flush();
    }
    await replica.applyCollections(yieldIfDue);
    for (const [index, { key, snapshot }] of snapshots.entries()) {
        await replica.itemSnapshots.applySnapshot(key, snapshot);
        if ((index + 1) % FLUSH_INTERVAL_RECORD_COUNT === 0) await library.flush();
        await yieldIfDue();
    }
    await library.flush();
    return unreadableCount;
};

const pullPage = async ({ api, pageSize }, since) => {
    try {
        return await api.pullRecords({ since, limit: pageSize });
    } catch (error) {
        if (error.code !== "sync-key-unknown") throw error;
        // The server has lost the data set. A push creates it again, with a new `generationId`.
        await api.pushRecords([]);
        return api.pullRecords({ limit: pageSize });
    }
};

/** An offset that outlives the error of the device's clock would make its edits lose to earlier ones. */
const updateClockOffset = ({ adapters: { clock }, settings }, serverTime) => {
    const offsetMs = settings.getSetting("syncClockOffsetMs");
    if (offsetMs === 0 || serverTime === null) return;
    const measuredOffsetMs = serverTime - clock.getTime();
    if (measuredOffsetMs > -CLOCK_TOLERANCE_MS) settings.putSetting("syncClockOffsetMs", 0);
    else if (measuredOffsetMs > offsetMs + CLOCK_TOLERANCE_MS)
        settings.putSetting("syncClockOffsetMs", measuredOffsetMs);
};

/**
 * Pulls and applies every record after the stored cursor. Returns the number of records that could not be read.
 * The cursor is `{ serverUrl, generationId, typeNames, since }`.
 */
export const pullChanges = async (run) => {
    const { replica, settings, serverUrl, reportProgress } = run;
    const typeNames = RECORD_TYPE_NAMES.join();
    let cursor = settings.getSetting("syncCursor");
    if (cursor?.serverUrl !== serverUrl) cursor = { serverUrl };
    // Records of unknown types were skipped, so an app that knows more types pulls from the start.
    if (cursor.typeNames !== typeNames) cursor = { ...cursor, typeNames, since: undefined };

    let completedCount = 0;
    let unreadableCount = 0;
    for (let hasMore = true; hasMore;) {
        const page = await pullPage(run, cursor.since);
        updateClockOffset(run, page.serverTime);
        if (page.generationId !== cursor.generationId) {
            await replica.ledger.markAllPending();
            const wasPulledFromStart = cursor.since === undefined;
            cursor = { ...cursor, generationId: page.generationId, since: undefined };
            if (!wasPulledFromStart) continue;
        }
        unreadableCount += await applyPage(run, page.records);
        cursor = { ...cursor, since: page.nextSince };
        if (!isSameValue(cursor, settings.getSetting("syncCursor"))) await settings.setSetting("syncCursor", cursor);
        completedCount += page.records.length;
        hasMore = page.hasMore;
        if (hasMore) reportProgress({ direction: "pull", completedCount, totalCount: null });
    }
    return unreadableCount;
};
