import { createEmitter } from "../../utils/createEmitter";

const MAX_CHUNK_RECORD_COUNT = 100;
// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk of this length stays under 1 MB.
const MAX_CHUNK_LENGTH = 300_000;

/**
 * Creates an in-memory table of immutable records that tracks which of its stored chunks are out of date.
 * A chunk is one storage value: up to 100 records of one partition, under the key `name/partitionId/chunkIndex`.
 *
 * Every change reaches the listeners synchronously as `{ key, previous, next, origin }`. `origin` is "user" for an
 * edit that the user made on this device, "sync" for one made on another, and "app" for everything else.
 */
export const createTable = ({ name, keyField, getPartitionId = () => "all" }) => {
    const recordsByKey = new Map();
    const chunksByPartitionId = new Map();
    const dirtyChunks = new Set();
    const { subscribe, emit: emitChange } = createEmitter();

    const getChunks = (partitionId) => chunksByPartitionId.get(partitionId) ?? [];

    const addChunk = (partitionId, records, index = (getChunks(partitionId).at(-1)?.index ?? -1) + 1) => {
        const chunk = { partitionId, index, records };
        chunksByPartitionId.set(partitionId, [...getChunks(partitionId), chunk]);
        return chunk;
    };

    const findChunk = (record) => getChunks(getPartitionId(record)).find((chunk) => chunk.records.includes(record));

    const attachRecord = (record) => {
        const partitionId = getPartitionId(record);
        const chunk =
            getChunks(partitionId).find(({ records }) => records.length < MAX_CHUNK_RECORD_COUNT) ??
            addChunk(partitionId, []);
        chunk.records.push(record);
        dirtyChunks.add(chunk);
    };

    const replaceRecord = (previous, ...replacements) => {
        const chunk = findChunk(previous);
        chunk.records.splice(chunk.records.indexOf(previous), 1, ...replacements);
        dirtyChunks.add(chunk);
    };

    /** Inserts or replaces `record`. The partition of an existing key must not change. */
    const put = (record, origin = "app") => {
        const key = record[keyField];
        const previous = recordsByKey.get(key);
        if (previous) replaceRecord(previous, record);
        else attachRecord(record);
        recordsByKey.set(key, record);
        emitChange({ key, previous, next: record, origin });
    };

    /** Merges `changes` into the record at `key`. Does nothing if the record is absent or already has these values. */
    const update = (key, changes, origin) => {
        const previous = recordsByKey.get(key);
        if (!previous || Object.keys(changes).every((field) => previous[field] === changes[field])) return;
        put({ ...previous, ...changes }, origin);
    };

    const remove = (key, origin = "app") => {
        const previous = recordsByKey.get(key);
        if (!previous) return;
        replaceRecord(previous);
        recordsByKey.delete(key);
        emitChange({ key, previous, next: undefined, origin });
    };

    /** Empties the table in memory, so that a failed load can start again. */
    const reset = () => [recordsByKey, chunksByPartitionId, dirtyChunks].forEach((collection) => collection.clear());

    /** Adds a stored chunk. The chunks of a partition must arrive in ascending `index` order. */
    const loadChunk = (partitionId, index, records) => {
        // An interrupted split leaves a record in two chunks. The later chunk has the newer version.
        const canRepeat = chunksByPartitionId.has(partitionId);
        records.forEach((record) => {
            const key = record[keyField];
            if (canRepeat && recordsByKey.has(key)) replaceRecord(recordsByKey.get(key));
            recordsByKey.set(key, record);
        });
        addChunk(partitionId, records, index);
    };

    /** Returns the writes that store `chunk`, splitting it when it is too long. A null `value` removes the key. */
    const serializeChunk = (chunk) => {
        const { partitionId, index, records } = chunk;
        const value = records.length > 0 ? JSON.stringify(records) : null;
        if (records.length > 1 && value.length > MAX_CHUNK_LENGTH) {
            const overflowChunk = addChunk(partitionId, records.splice(records.length >> 1));
            return [...serializeChunk(overflowChunk), ...serializeChunk(chunk)];
        }
        return [{ key: `${name}/${partitionId}/${index}`, value, markDirty: () => dirtyChunks.add(chunk) }];
    };

    const takeWrites = () => {
        const writes = [...dirtyChunks].flatMap(serializeChunk);
        dirtyChunks.clear();
        return writes;
    };

    return {
        name,
        keyField,
        get: (key) => recordsByKey.get(key),
        getAll: () => [...recordsByKey.values()],
        getPartition: (partitionId) => [].concat(...getChunks(partitionId).map((chunk) => chunk.records)),
        getPartitionIds: () => [...chunksByPartitionId.keys()],
        put,
        update,
        remove,
        subscribe,
        reset,
        loadChunk,
        takeWrites,
    };
};
