import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { createAppError } from "../../utils/createAppError";
import { createYielder } from "../../utils/createYielder";
import { createTable } from "./createTable";
import { migrateSchema } from "./migrateSchema";

const QUARANTINE_PREFIX = "quarantine/";
const READ_BATCH_SIZE = 20;

const parseStorageKey = (storageKey) => {
    const [tableName, partitionId, index] = storageKey.split("/");
    return { storageKey, tableName, partitionId, index: Number(index) };
};

/** Returns the records in `value`, or null when it is not a JSON array of records with a string `keyField`. */
const parseChunk = (value, keyField) => {
    try {
        const records = JSON.parse(value);
        return records.every((record) => typeof record[keyField] === "string") ? records : null;
    } catch {
        return null;
    }
};

/** Stores tables (see `createTable`) in the key-value storage. Edits are in memory until `flush` resolves. */
export const createDatabase = (adapters) => {
    const { keyValueStorage, clock } = adapters;
    const tables = [];
    const runExclusively = pLimit(1);
    const statusStore = createStore(() => ({ writeError: null, corruptValueCount: 0 }));
    let storedChunks = [];
    let hasQuarantinedValues = false;

    /** `flush` writes tables in definition order, except that one with `isWrittenFirst` precedes all others. */
    const defineTable = ({ isWrittenFirst = false, ...definition }) => {
        const table = createTable(definition);
        tables.splice(isWrittenFirst ? 0 : tables.length, 0, table);
        return table;
    };

    const open = async () => {
        await migrateSchema(adapters);
        const storageKeys = await keyValueStorage.getAllKeys();
        hasQuarantinedValues = storageKeys.some((key) => key.startsWith(QUARANTINE_PREFIX));
        storedChunks = storageKeys.map(parseStorageKey);
    };

    const quarantineValue = async (storageKey, value) => {
        await keyValueStorage.setItem(`${QUARANTINE_PREFIX}${clock.getTime()}/${storageKey}`, value);
        await keyValueStorage.removeItem(storageKey);
        hasQuarantinedValues = true;
        statusStore.setState(({ corruptValueCount }) => ({ corruptValueCount: corruptValueCount + 1 }));
    };

    /** Reads `table` from storage. Call it after `open` and before the first edit of that table. */
    const loadTable = async (table) => {
        const yieldIfDue = createYielder();
        table.reset();
        const chunks = storedChunks.filter(({ tableName }) => tableName === table.name);
        chunks.sort((first, second) => first.index - second.index);
        for (let start = 0; start < chunks.length; start += READ_BATCH_SIZE) {
            const batch = chunks.slice(start, start + READ_BATCH_SIZE);
            const valuesByKey = new Map(await keyValueStorage.multiGet(batch.map((chunk) => chunk.storageKey)));
            for (const { storageKey, partitionId, index } of batch) {
                const value = valuesByKey.get(storageKey) ?? "";
                const records = parseChunk(value, table.keyField);
                if (records) table.loadChunk(partitionId, index, records);
                else await quarantineValue(storageKey, value);
            }
            await yieldIfDue();
        }
    };

    const writeDirtyChunks = async () => {
        // All tables are serialized in one synchronous step, so no write holds an edit that an earlier write lacks.
        const writes = tables.flatMap((table) => table.takeWrites());
        for (const [index, { key, value }] of writes.entries()) {
            try {
                await (value === null ? keyValueStorage.removeItem(key) : keyValueStorage.setItem(key, value));
            } catch (cause) {
                writes.slice(index).forEach((write) => write.markDirty());
                const writeError = createAppError("write-failed", `Writing key "${key}" failed`, { cause });
                statusStore.setState({ writeError });
                throw writeError;
            }
        }
        if (statusStore.getState().writeError) statusStore.setState({ writeError: null });
    };

    return {
        statusStore,
        defineTable,
        open,
        loadTable,
        /** Stores every edit made so far. After a failure the edits stay in memory, and the next call retries them. */
        flush: () => runExclusively(writeDirtyChunks),
        /** While this is true, data that looks unreferenced may belong to a quarantined value and must be kept. */
        hasQuarantinedValues: () => hasQuarantinedValues,
    };
};
