import { bytesToHex } from "@noble/hashes/utils.js";
import { createStore } from "zustand/vanilla";

import { createKeyedLimit } from "../../utils/createKeyedLimit";
import { createArticleFiles } from "../storage/createArticleFiles";
import { createDatabase } from "../storage/createDatabase";
import { createQuarantine } from "../storage/createQuarantine";

const ITEM_KEY_BYTE_COUNT = 8;

/** Creates the user's stored data: the tables and article files that every other service reads and edits. */
export const createLibrary = (adapters) => {
    const statusStore = createStore(() => ({ writeError: null, corruptValueCount: 0 }));
    const quarantine = createQuarantine(adapters, statusStore);
    const database = createDatabase(adapters, quarantine);
    const startupTables = [];
    const deferredTables = [];
    const retentionRules = [];

    /** Defines a table. One with `isDeferred` loads with the items, after the first screen has rendered. */
    const defineTable = ({ isDeferred = false, ...definition }) => {
        const table = database.defineTable(definition);
        (isDeferred ? deferredTables : startupTables).push(table);
        return table;
    };

    // A table is defined, and so written, before the tables that refer to it.
    const settings = defineTable({ name: "settings", keyField: "name" });
    const categories = defineTable({ name: "categories", keyField: "id" });
    const filters = defineTable({ name: "filters", keyField: "id" });
    const feeds = defineTable({ name: "feeds", keyField: "id" });
    const getFeedId = (record) => record.feedId;
    const droppedIds = defineTable({
        name: "droppedIds",
        keyField: "feedId",
        getPartitionId: getFeedId,
        isDeferred: true,
    });
    const items = defineTable({ name: "items", keyField: "key", getPartitionId: getFeedId, isDeferred: true });
    const queue = defineTable({ name: "queue", keyField: "itemKey" });
    const articleFiles = createArticleFiles({ fileStorage: adapters.fileStorage, items });

    const setWriteError = (writeError) => {
        if (writeError !== statusStore.getState().writeError) statusStore.setState({ writeError });
    };

    /** Stores every edit made so far. Rejects with "write-failed", which `statusStore` also reports. */
    const flush = async () => {
        try {
            setWriteError(await articleFiles.updateFilesAfter(database.flush));
        } catch (error) {
            setWriteError(error);
            throw error;
        }
    };

    const loadTables = async (tables) => {
        for (const table of tables) await database.loadTable(table);
    };

    const open = async () => {
        await database.open();
        await loadTables(startupTables);
    };

    /** True for an episode that is queued, partly played, or held by a retention rule (playing, downloaded). */
    const isInUse = (item) =>
        item.playPositionSec > 0 || queue.get(item.key) !== undefined || retentionRules.some((rule) => rule(item));

    let markItemsReady;
    const itemsReadyPromise = new Promise((resolve) => {
        markItemsReady = resolve;
    });

    return {
        settings,
        categories,
        filters,
        feeds,
        droppedIds,
        items,
        queue,
        articleFiles,
        statusStore,
        defineTable,
        /** Defines a table that start-up does not load. Its owner calls `loadTable` before the first edit. */
        defineOnDemandTable: database.defineTable,
        loadTable: database.loadTable,
        open,
        loadDeferredTables: () => loadTables(deferredTables),
        markItemsReady,
        /** Resolves once the deferred tables and their indexes are loaded. Await it before reading or editing items. */
        waitForItems: () => itemsReadyPromise,
        flush,
        retryWrites: flush,
        dismissCorruptValues: quarantine.dismissValues,
        /** While this is true, a file that looks unreferenced may belong to a quarantined value and must be kept. */
        hasQuarantinedValues: quarantine.hasValues,
        /** `(feedId, task)`: serializes the tasks that add, delete or rewrite the content of one feed's items. */
        withFeedLock: createKeyedLimit(1),
        createItemKey: () => bytesToHex(adapters.random.getRandomBytes(ITEM_KEY_BYTE_COUNT)),
        getSubscribedFeeds: () => feeds.getAll().filter((feed) => feed.isSubscribed),
        addRetentionRule: (rule) => retentionRules.push(rule),
        isInUse,
    };
};
