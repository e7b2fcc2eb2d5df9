import { createYielder } from "../../utils/createYielder";
import { getFingerprint } from "../../utils/getFingerprint";
import { pickFields } from "../../utils/recordFields";
import { createRecordKey, getExpiresAt, isAlias, isSameValue, parseRecordKey } from "./recordTypes";

const COLLECTION_PARTITION_ID = "collections";
// A flush serializes its chunks in one task, so an edit of many entries flushes at this interval.
const FLUSH_INTERVAL_ENTRY_COUNT = 1000;

const getPartitionId = ({ key }) => {
    const { id, itemId } = parseRecordKey(key);
    return itemId === undefined ? COLLECTION_PARTITION_ID : getFingerprint(id);
};

/**
 * Holds the latest known version of every sync record, whether or not sync is on. An entry is
 * `{ key, updatedAt, value, isPending?, remoteUpdatedAt?, fetchedFields?, feedId? }`:
 *
 * - The entries with `isPending` are the outbox: the server has not acknowledged that version.
 * - `remoteUpdatedAt` is the time of the latest earlier version that the server is known to have.
 * - `fetchedFields` holds the fields of a feed that fetches have changed since `value`.
 * - `feedId` is the id of the feed on this device, which finds its items again if the library loses its record.
 *
 * The ledger is written before the library and loaded after it. A user edit made before it has loaded waits in the
 * journal, a small table that loads at start-up.
 */
export const createLedger = ({ adapters: { clock }, library, settings }) => {
    // Of two tables that are written first, the one defined later leads: an edit is in the ledger before it leaves the journal.
    const journal = library.defineTable({ name: "syncJournal", keyField: "key", isWrittenFirst: true });
    const table = library.defineOnDemandTable({
        name: "syncLedger",
        keyField: "key",
        getPartitionId,
        isWrittenFirst: true,
    });
    const pendingKeys = new Set();
    let isLoaded = false;

    table.subscribe(({ key, next }) => (next?.isPending ? pendingKeys.add(key) : pendingKeys.delete(key)));

    const getTime = () => Math.round(clock.getTime() + settings.getSetting("syncClockOffsetMs"));

    /** Returns the id of the record that `id` has been merged into, or `id` itself. */
    const resolveId = (type, id) => {
        const entry = table.get(createRecordKey(type, id));
        return isAlias(entry) ? resolveId(type, entry.value.mergedInto) : id;
    };

    const resolveKey = (key) => {
        const { type, id, itemId } = parseRecordKey(key);
        return createRecordKey(type, resolveId(itemId === undefined ? type : "feed", id), itemId);
    };

    /** Stores a version that was made on this device, and adds it to the outbox. */
    const putPending = ({ key, updatedAt, value }, origin) => {
        const previous = table.get(key);
        const remoteUpdatedAt = previous?.isPending ? previous.remoteUpdatedAt : previous?.updatedAt;
        table.put({ key, updatedAt, value, isPending: true, remoteUpdatedAt, feedId: previous?.feedId }, origin);
    };

    /** Stores a version that the server has. A fetched field stays unless the new version changes that field. */
    const putAcknowledged = ({ key, updatedAt, value }) => {
        const previous = table.get(key);
        const isUnchanged = (name) => previous.value[name] === value[name];
        const fetchedFields =
            previous?.fetchedFields &&
            pickFields(previous.fetchedFields, Object.keys(previous.fetchedFields).filter(isUnchanged));
        table.put({ key, updatedAt, value, fetchedFields, feedId: previous?.feedId }, "sync");
    };

    /** Notes that the server has `version`. The entry leaves the outbox only if it still is that version. */
    const acknowledgeVersion = ({ key, updatedAt, value }) => {
        const entry = table.get(key);
        if (!entry?.isPending) return;
        const isCurrent = entry.updatedAt === updatedAt && isSameValue(entry.value, value);
        const remoteUpdatedAt = Math.max(entry.remoteUpdatedAt ?? 0, updatedAt);
        table.update(key, isCurrent ? { isPending: undefined, remoteUpdatedAt: undefined } : { remoteUpdatedAt });
    };

    const recordUserEdit = (editedKey, fields, editedAt = getTime()) => {
        if (!isLoaded) return journal.put({ key: editedKey, value: fields, editedAt });
        const key = resolveKey(editedKey);
        const previous = table.get(key);
        // The spread keeps the fields that a newer version of the app has added.
        const value = fields && { ...previous?.value, ...fields };
        if (previous && isSameValue(previous.value, value) && !previous.fetchedFields) return;
        putPending({ key, value, updatedAt: Math.max(editedAt, (previous?.updatedAt ?? 0) + 1) }, "user");
    };

    /** Copies `version` to `key` without restamping it, unless the entry at `key` is at least as recent. */
    const copyVersion = ({ updatedAt, value }, key) => {
        if (updatedAt > (table.get(key)?.updatedAt ?? -Infinity)) putPending({ key, updatedAt, value }, "sync");
    };

    /** Adds `value` to the outbox as an edit made at the device's time `editedAt`, unless the record has an entry. */
    const restoreEntry = (editedKey, value, editedAt) => {
        const key = resolveKey(editedKey);
        const updatedAt = Math.max(0, Math.round(editedAt + settings.getSetting("syncClockOffsetMs")));
        if (!table.get(key)) putPending({ key, updatedAt, value }, "app");
    };

    const updateEntries = async (keys, getChanges) => {
        const yieldIfDue = createYielder();
        for (const [index, key] of keys.entries()) {
            table.update(key, getChanges(table.get(key)));
            if ((index + 1) % FLUSH_INTERVAL_ENTRY_COUNT === 0) await library.flush();
            await yieldIfDue();
        }
        await library.flush();
    };

    /** Puts every entry in the outbox, for a server that may lack any of them. */
    const markAllPending = () =>
        updateEntries(
            table.getAll().map((entry) => entry.key),
            () => ({ isPending: true }),
        );

    /** Moves the pending versions that are later than `maxUpdatedAt` back to `time`, but not behind the server's. */
    const restampPending = ({ time, maxUpdatedAt }) =>
        updateEntries([...pendingKeys], ({ updatedAt, remoteUpdatedAt = 0 }) =>
            updatedAt > maxUpdatedAt ? { updatedAt: Math.max(time, remoteUpdatedAt + 1) } : {},
        );

    const load = async () => {
        const yieldIfDue = createYielder();
        await library.loadTable(table);
        const now = getTime();
        for (const partitionId of table.getPartitionIds()) {
            for (const entry of table.getPartition(partitionId)) {
                if ((getExpiresAt(entry) ?? Infinity) <= now) table.remove(entry.key);
                else if (entry.isPending) pendingKeys.add(entry.key);
            }
            await yieldIfDue();
        }
        isLoaded = true;
        for (const { key, value, editedAt } of journal.getAll()) {
            recordUserEdit(key, value, editedAt);
            journal.remove(key);
        }
    };

    const listEntries = (partitionId, keyPrefix) =>
        table.getPartition(partitionId).filter((entry) => entry.key.startsWith(keyPrefix));

    return {
        load,
        isLoaded: () => isLoaded,
        subscribe: table.subscribe,
        getEntry: table.get,
        listCollectionEntries: (type) => listEntries(COLLECTION_PARTITION_ID, `${type}\n`),
        listItemEntries: (feedKey) =>
            table.getPartition(getFingerprint(feedKey)).filter((entry) => parseRecordKey(entry.key).id === feedKey),
        listPendingKeys: () => [...pendingKeys],
        getPendingCount: () => pendingKeys.size,
        resolveId,
        resolveKey,
        recordUserEdit,
        setFetchedFields: (key, fetchedFields) => table.update(key, { fetchedFields }),
        setFeedId: (key, feedId) => table.update(key, { feedId }),
        setUpdatedAt: (key, updatedAt) => table.update(key, { updatedAt }),
        putPending,
        putAcknowledged,
        acknowledgeVersion,
        copyVersion,
        restoreEntry,
        markAllPending,
        restampPending,
    };
};
