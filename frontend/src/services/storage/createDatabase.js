import pLimit from "p-limit";

import { createYielder } from "../../utils/createYielder";
import { createTable } from "./createTable";
import { guardWrite } from "./guardWrite";
import { migrateSchema } from "./migrateSchema";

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
export const createDatabase = (adapters, quarantine) => {
    const { keyValueStorage } = adapters;
    const tables = [];
    const runExclusively = pLimit(1);
    let storedChunks = [];

    /** `flush` writes tables in definition order, except that one with `isWrittenFirst` precedes all others. */
    const defineTable = ({ isWrittenFirst = false, ...definition }) => {
        const table = createTable(definition);
        tables.splice(isWrittenFirst ? 0 : tables.length, 0, table);
        return table;
    };

    const open = async () => {
        await migrateSchema(adapters);
        const storageKeys = await keyValueStorage.getAllKeys();
        await quarantine.load(storageKeys);
        storedChunks = storageKeys.map(parseStorageKey);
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
                else await quarantine.moveValue(storageKey, value);
            }
            await yieldIfDue();
        }
    };

    const writeDirtyChunks = async () => {
        // All tables are serialized in one synchronous step, so no write holds an edit that an earlier write lacks.
        const writes = tables.flatMap((table) => table.takeWrites());
        for (const [index, { key, value }] of writes.entries()) {
            try {
                await guardWrite(
                    key,
                    value === null ? keyValueStorage.removeItem(key) : keyValueStorage.setItem(key, value),
                );
            } catch (error) {
                writes.slice(index).forEach((write) => write.markDirty());
                throw error;
            }
        }
    };

    return {
        defineTable,
        open,
        loadTable,
        /** Stores every edit made so far. After a failure the edits stay in memory, and the next call retries them. */
        flush: () => runExclusively(writeDirtyChunks),
    };
};
