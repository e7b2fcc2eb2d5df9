import { createYielder } from "../../utils/createYielder";

// Far below the server's 8 MB, so that a request completes before the timeout on a slow connection.
const MAX_BATCH_PAYLOAD_LENGTH = 512 * 1024;
const MAX_CLOCK_SKEW_MS = 10 * 60 * 1000;

/** Takes keys from the end of `remainingKeys`, and returns `[{ entry, record }]` for those that are still pending. */
const takeBatch = async ({ replica: { ledger }, codec, pageSize }, remainingKeys) => {
    const yieldIfDue = createYielder();
    const batch = [];
    let payloadLength = 0;
    while (remainingKeys.length > 0 && batch.length < pageSize && payloadLength < MAX_BATCH_PAYLOAD_LENGTH) {
        const entry = ledger.getEntry(remainingKeys.pop());
        if (!entry?.isPending) continue;
        const record = await codec.encodeEntry(entry, yieldIfDue);
        batch.push({ entry, record });
        payloadLength += record.payload.length;
    }
    return batch;
};

/** Pushes `batch`, leaving out the records that the server refuses. Returns one error for each of those. */
const pushBatch = async (run, batch) => {
    if (batch.length === 0) return [];
    try {
        await run.api.pushRecords(batch.map(({ record }) => record));
    } catch (error) {
        const rejectedIds = new Set(error.rejectedIds);
        const remainder = batch.filter(({ record }) => !rejectedIds.has(record.id));
        if (error.code === "sync-clock-skew" || remainder.length === batch.length) throw error;
        return [...Array(batch.length - remainder.length).fill(error), ...(await pushBatch(run, remainder))];
    }
    const yieldIfDue = createYielder();
    for (const { entry } of batch) {
        run.replica.ledger.acknowledgeVersion(entry);
        await yieldIfDue();
    }
    await run.library.flush();
    return [];
};

const pushOutbox = async (run) => {
    const remainingKeys = run.replica.ledger.listPendingKeys().reverse();
    const totalCount = remainingKeys.length;
    const refusals = [];
    while (remainingKeys.length > 0) {
        const batch = await takeBatch(run, remainingKeys);
        // A version must be stored before it is sent: a restart could otherwise reuse its stamp for another edit.
        await run.library.flush();
        refusals.push(...(await pushBatch(run, batch)));
        const completedCount = totalCount - remainingKeys.length;
        if (completedCount < totalCount) run.reportProgress({ direction: "push", completedCount, totalCount });
    }
    return refusals;
};

/** Pushes the outbox. Returns one error for each record that the server refused; those records stay in the outbox. */
export const pushChanges = async (run) => {
    try {
        return await pushOutbox(run);
    } catch (error) {
        const { code, serverTime } = error;
        if (code !== "sync-clock-skew" || !Number.isFinite(serverTime)) throw error;
        run.settings.putSetting("syncClockOffsetMs", serverTime - run.adapters.clock.getTime());
        await run.replica.ledger.restampPending({ time: serverTime, maxUpdatedAt: serverTime + MAX_CLOCK_SKEW_MS });
        return pushOutbox(run);
    }
};
