import { Buffer } from "node:buffer";

import { createWriteFaults } from "./createWriteFaults";

const MAX_VALUE_BYTES = 1024 * 1024;
// Equals the AsyncStorage_db_size_in_MB Gradle property of the Android build.
const MAX_TOTAL_BYTES = 512 * 1024 * 1024;

/** In-memory AsyncStorage with Android's size limits. Tests may read and edit `values` and `stats` directly. */
export const createFakeKeyValueStorage = ({
    writeFaults = createWriteFaults(),
    maxTotalBytes = MAX_TOTAL_BYTES,
} = {}) => {
    const values = new Map();
    const byteCounts = new Map();
    const stats = { readCount: 0, writeCount: 0, writtenBytes: 0 };
    let totalBytes = 0;

    const readValue = (key) => {
        stats.readCount += 1;
        return values.get(key) ?? null;
    };

    return {
        values,
        stats,
        getItem: async (key) => readValue(key),
        multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
        getAllKeys: async () => [...values.keys()],
        setItem: async (key, value) => {
            if (typeof value !== "string") throw new TypeError(`The value of "${key}" must be a string`);
            const byteCount = Buffer.byteLength(value);
            if (byteCount > MAX_VALUE_BYTES) {
                throw new Error(`The value of "${key}" has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`);
            }
            const nextTotalBytes = totalBytes - (byteCounts.get(key) ?? 0) + byteCount;
            if (nextTotalBytes > maxTotalBytes) {
                throw new Error(`Database is full: writing "${key}" exceeds maxTotalBytes=${maxTotalBytes}`);
            }
            writeFaults.checkWrite({ storageName: "keyValueStorage", operation: "write", key });
            values.set(key, value);
            byteCounts.set(key, byteCount);
            totalBytes = nextTotalBytes;
            stats.writeCount += 1;
            stats.writtenBytes += byteCount;
        },
        removeItem: async (key) => {
            writeFaults.checkWrite({ storageName: "keyValueStorage", operation: "delete", key });
            totalBytes -= byteCounts.get(key) ?? 0;
            values.delete(key);
            byteCounts.delete(key);
            stats.writeCount += 1;
        },
    };
};
