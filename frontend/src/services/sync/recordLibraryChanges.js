import {
    COLLECTION_TYPES,
    createRecordKey,
    FETCHED_FEED_FIELDS,
    isAlias,
    ITEM_TYPE_NAMES,
    ITEM_TYPES,
    pickFields,
} from "./recordTypes";

const hasChanged = (previous, next, fieldNames) => fieldNames.some((name) => previous?.[name] !== next?.[name]);

/** Records each user edit of the library in `ledger`, in the same synchronous step. */
export const recordLibraryChanges = ({ library: { categories, feeds, filters, items, queue }, ledger }) => {
    const getItemRecordKey = (type, item) => createRecordKey(type, feeds.get(item.feedId).syncKey, item.id);

    const recordCollection = (type, table, idField) =>
        table.subscribe(({ previous, next, origin }) => {
            const { fieldNames } = COLLECTION_TYPES[type];
            if (origin !== "user" || !hasChanged(previous, next, fieldNames)) return;
            const key = createRecordKey(type, (next ?? previous)[idField]);
            ledger.recordUserEdit(key, next ? pickFields(next, fieldNames) : null);
        });

    recordCollection("category", categories, "id");
    recordCollection("filter", filters, "id");
    recordCollection("feed", feeds, "syncKey");

    feeds.subscribe(({ previous, next, origin }) => {
        if (origin !== "app" || !previous || !next || !ledger.isLoaded()) return;
        const changedNames = FETCHED_FEED_FIELDS.filter((name) => previous[name] !== next[name]);
        const entry = changedNames.length > 0 && ledger.getEntry(createRecordKey("feed", next.syncKey));
        if (!entry || isAlias(entry)) return;
        ledger.setFetchedFields(entry.key, { ...entry.fetchedFields, ...pickFields(next, changedNames) });
    });

    /** A device that first fetches the item after its guid has changed knows it by the new id alone. */
    const copyStatesToNewId = (previous, next) => {
        for (const type of ITEM_TYPE_NAMES) {
            const entry = ledger.getEntry(ledger.resolveKey(getItemRecordKey(type, previous)));
            if (entry) ledger.copyVersion(entry, ledger.resolveKey(getItemRecordKey(type, next)));
        }
    };

    items.subscribe(({ previous, next, origin }) => {
        if (!previous || !next) return;
        if (previous.id !== next.id && ledger.isLoaded()) copyStatesToNewId(previous, next);
        if (origin !== "user") return;
        for (const type of ITEM_TYPE_NAMES) {
            const { fieldNames, getValue } = ITEM_TYPES[type];
            if (hasChanged(previous, next, fieldNames)) {
                ledger.recordUserEdit(getItemRecordKey(type, next), getValue(next));
            }
        }
    });

    queue.subscribe(({ key, next, origin }) => {
        const item = items.get(key);
        if (origin !== "user" || !item) return;
        ledger.recordUserEdit(getItemRecordKey("queueEntry", item), next ? { sortIndex: next.sortIndex } : null);
    });
};
