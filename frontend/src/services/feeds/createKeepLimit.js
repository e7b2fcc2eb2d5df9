import { getFingerprint } from "../../utils/getFingerprint";
import { compareNewestFirst, getKeepLimit } from "../library/records";

// Two lists of this many fingerprints fit in one storage value.
const MAX_FINGERPRINT_COUNT = 50_000;

const parseFingerprints = (text) => new Set(text ? text.split(" ") : []);

const serializeFingerprints = (fingerprints) => [...fingerprints].slice(-MAX_FINGERPRINT_COUNT).join(" ");

/**
 * Applies the keep limit, and remembers the ids that it dropped so that they do not return as new items:
 * `deleted` ones were stored once, `skipped` ones never were. Both are sets of id fingerprints.
 */
export const createKeepLimit = ({ library }) => {
    const { droppedIds, feeds, items } = library;

    const getDroppedIds = (feedId) => ({
        deleted: parseFingerprints(droppedIds.get(feedId)?.deleted),
        skipped: parseFingerprints(droppedIds.get(feedId)?.skipped),
    });

    const setDroppedIds = (feedId, { deleted, skipped }) => {
        const record = { feedId, deleted: serializeFingerprints(deleted), skipped: serializeFingerprints(skipped) };
        if (droppedIds.get(feedId)) droppedIds.update(feedId, record);
        else if (deleted.size + skipped.size > 0) droppedIds.put(record);
    };

    /** Returns those of the feed's stored items and `newEntries` (each with `publishedAt`) that exceed its limit. */
    const getExcessEntries = (feedId, newEntries = []) =>
        [...items.getPartition(feedId).filter((item) => !item.saved && !library.isInUse(item)), ...newEntries]
            .sort(compareNewestFirst)
            .slice(getKeepLimit(feeds.get(feedId)));

    /** Deletes the excess items of `feedId` in memory. */
    const applyKeepLimit = (feedId) => {
        const excessItems = getExcessEntries(feedId);
        if (excessItems.length === 0) return;
        const dropped = getDroppedIds(feedId);
        for (const item of excessItems) {
            dropped.deleted.add(getFingerprint(item.id));
            items.remove(item.key);
        }
        setDroppedIds(feedId, dropped);
    };

    return { getDroppedIds, setDroppedIds, getExcessEntries, applyKeepLimit };
};
