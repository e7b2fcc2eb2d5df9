import { hasChangedFields, pickFields } from "../../utils/recordFields";
import {
    COLLECTION_TYPES,
    createRecordKey,
    FETCHED_FEED_FIELDS,
    isAlias,
    ITEM_TYPE_NAMES,
    ITEM_TYPES,
} from "./recordTypes";

/** Records each user edit of the library in `ledger`, in the same synchronous step. */
export const recordLibraryChanges = ({ library: { categories, feeds, filters, items, queue }, ledger }) => {
    const getItemRecordKey = (type, item) => createRecordKey(type, feeds.get(item.feedId).syncKey, item.id);

    const recordCollection = (type, table, idField) =>
        table.subscribe(({ previous, next, origin }) => {
            const { fieldNames } = COLLECTION_TYPES[type];
            if (origin !== "user" || !hasChangedFields(previous, next, fieldNames)) return;
            const key = createRecordKey(type, (next ?? previous)[idField]);
            ledger.recordUserEdit(key, next ? pickFields(next, fieldNames) : null);
        });

    recordCollection("category", categories, "id");
    recordCollection("filter", filters, "id");
    recordCollection("feed", feeds, "syncKey");

    feeds.subscribe(({ next }) => next && ledger.setFeedId(createRecordKey("feed", next.syncKey), next.id));

    feeds.subscribe(({ previous, next, origin }) => {
        if (origin !== "app" || !previous || !next || !ledger.isLoaded()) return;
        const changedNames = FETCHED_FEED_FIELDS.filter((name) => previous[name] !== next[name]);
        const entry = changedNames.length > 0 && ledger.getEntry(createRecordKey("feed", next.syncKey));
        if (!entry || isAlias(entry)) return;
        ledger.setFetchedFields(entry.key, { ...entry.fetchedFields, ...pickFields(next, changedNames) });
    });

    /** Pushes the save again, now with the full text. One millisecond replaces the earlier push but no later edit. */
    const recordFullText = (item) => {
        const entry = ledger.getEntry(ledger.resolveKey(getItemRecordKey("savedItem", item)));
        if (entry) ledger.putPending({ ...entry, updatedAt: entry.updatedAt + 1 }, "user");
    };

    items.subscribe(({ previous, next, origin }) => {
        if (!previous || !next) return;
        if (origin === "app" && next.saved && next.fullFile && !previous.fullFile) recordFullText(next);
        if (origin !== "user") return;
        for (const type of ITEM_TYPE_NAMES) {
            const { fieldNames, getValue } = ITEM_TYPES[type];
            if (hasChangedFields(previous, next, fieldNames)) {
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
