import { addDroppedEntry } from "./createDroppedIds";
import { createStoredItemFinder } from "./matchStoredItems";

const ITEMS_PER_STEP = 100;

/** An item without a date, or with a future one, gets `firstSeenAt`. */
const getPublishedAt = (listedItem, firstSeenAt) =>
    listedItem.publishedAt ? Math.min(new Date(listedItem.publishedAt).getTime(), firstSeenAt) : firstSeenAt;

/** Decides which of the items that a feed lists are stored already, which are new, and which the keep limit drops. */
export const createMergePlanner = ({ adapters: { clock }, library, keepLimit, droppedIds }) => {
    /**
     * Resolves to `{ entries, dropped }`: the entries to store, each `{ listedItem, storedItem }` or
     * `{ listedItem, publishedAt, read }`, and the feed's next dropped ids.
     */
    const planMerge = async (feed, listedItems, yieldIfDue) => {
        const findStoredItem = createStoredItemFinder(library.items.getPartition(feed.id), listedItems);
        const getDropReason = await droppedIds.createDropReasonFinder(feed.id, listedItems, yieldIfDue);
        const dropped = { deleted: new Map(), skipped: new Map() };
        const now = clock.getTime();
        const storedEntries = [];
        const newEntries = [];
        for (const [index, listedItem] of listedItems.entries()) {
            if (index % ITEMS_PER_STEP === 0) await yieldIfDue();
            const storedItem = findStoredItem(listedItem);
            if (storedItem) {
                storedEntries.push({ listedItem, storedItem });
                continue;
            }
            // A backfilled item keeps its entry until the next merge, in case this one is interrupted.
            const dropReason = getDropReason(listedItem);
            if (dropReason) addDroppedEntry(dropped[dropReason], listedItem);
            if (dropReason && !feed.isBackfillPending) continue;
            // Subtracting `index` keeps items without dates in document order, and backfilled ones below the others.
            const isUndatedBackfill = dropReason && !listedItem.publishedAt;
            const firstSeenAt = (isUndatedBackfill ? feed.subscribedAt - listedItems.length : now) - index;
            const publishedAt = getPublishedAt(listedItem, firstSeenAt);
            newEntries.push({ listedItem, publishedAt, read: dropReason === "deleted" });
        }

        const excessEntries = new Set(keepLimit.getExcessEntries(feed.id, newEntries));
        const keptEntries = [];
        for (const [index, entry] of newEntries.entries()) {
            if (index % ITEMS_PER_STEP === 0) await yieldIfDue();
            if (!excessEntries.has(entry)) keptEntries.push(entry);
            else if (!entry.read) addDroppedEntry(dropped.skipped, entry.listedItem);
        }
        return { entries: [...storedEntries, ...keptEntries], dropped };
    };

    return { planMerge };
};
