import { createAppError } from "../../utils/createAppError";
import { guardWrite } from "./guardWrite";

const SCHEMA_VERSION_KEY = "schemaVersion";

/**
 * `MIGRATIONS[n]` is an async function of the adapters that converts stored data from version n + 1 to n + 2.
 * It must be idempotent, because an interrupted migration runs again.
 */
const MIGRATIONS = [];

/** Brings stored data to the current schema version. Data of a newer or unknown version is refused unchanged. */
export const migrateSchema = async (adapters, migrations = MIGRATIONS) => {
    const { keyValueStorage } = adapters;
    const currentVersion = migrations.length + 1;
    const storeVersion = (version) =>
        guardWrite(SCHEMA_VERSION_KEY, keyValueStorage.setItem(SCHEMA_VERSION_KEY, String(version)));
    const storedValue = await keyValueStorage.getItem(SCHEMA_VERSION_KEY);
    if (storedValue === null) return storeVersion(currentVersion);

    const storedVersion = Number(storedValue);
    if (!Number.isInteger(storedVersion) || storedVersion < 1) {
        throw createAppError("read-failed", `schemaVersion ${JSON.stringify(storedValue)} is not a positive integer`);
    }
    if (storedVersion > currentVersion) {
        throw createAppError("newer-schema", `schemaVersion ${storedVersion} is greater than ${currentVersion}`);
    }
    for (let version = storedVersion; version < currentVersion; version++) {
        await migrations[version - 1](adapters);
        await storeVersion(version + 1);
    }
};
