import { getFingerprint } from "../../utils/getFingerprint";

// An entry has at most 16 ASCII characters, so two lists of this many fit in one storage value.
const MAX_ENTRY_COUNT = 30_000;

const parseEntries = (text) => new Map(text ? text.split(" ").map((entry) => entry.split(":")) : []);

const serializeEntries = (entries) =>
    Array.from(entries, (entry) => entry.join(":"))
        .slice(-MAX_ENTRY_COUNT)
        .join(" ");

/** Fingerprints what identifies `item` when its id changes. It is empty for an item without enclosure and link. */
const getContentFingerprint = ({ enclosureUrl, link, title }) =>
    enclosureUrl || link ? getFingerprint(enclosureUrl ?? `${link}\n${title}`) : "";

/** Adds `item`, stored or not, to the `deleted` or `skipped` Map `entries`. */
export const addDroppedEntry = (entries, item) => entries.set(getFingerprint(item.id), getContentFingerprint(item));

/**
 * Remembers the items that the keep limit dropped, so that they do not return as new ones: `deleted` items were stored
 * once, `skipped` ones never were. Both are Maps from the fingerprint of an id to that of the item's content.
 */
export const createDroppedIds = ({ library: { droppedIds: table } }) => {
    const getEntries = (feedId) => ({
        deleted: parseEntries(table.get(feedId)?.deleted),
        skipped: parseEntries(table.get(feedId)?.skipped),
    });

    const setEntries = (feedId, { deleted, skipped }) => {
        const record = { feedId, deleted: serializeEntries(deleted), skipped: serializeEntries(skipped) };
        if (table.get(feedId)) table.update(feedId, record);
        else if (deleted.size + skipped.size > 0) table.put(record);
    };

    /**
     * Resolves to `getDropReason(item)`: "deleted", "skipped" or null for an item of `listedItems`. Like a stored item,
     * an entry whose id the feed no longer lists is matched by content, once.
     */
    const createDropReasonFinder = async (feedId, listedItems, yieldIfDue) => {
        if (!table.get(feedId)) return () => null;
        const fingerprintsById = new Map();
        for (const [index, { id }] of listedItems.entries()) {
            if (index % 100 === 0) await yieldIfDue();
            fingerprintsById.set(id, getFingerprint(id));
        }
        const listedFingerprints = new Set(fingerprintsById.values());
        const { deleted, skipped } = getEntries(feedId);
        const reasonsByContent = new Map();
        for (const [reason, entries] of Object.entries({ skipped, deleted })) {
            entries.forEach(
                (content, id) => content && !listedFingerprints.has(id) && reasonsByContent.set(content, reason),
            );
        }
        return (item) => {
            if (deleted.has(fingerprintsById.get(item.id))) return "deleted";
            if (skipped.has(fingerprintsById.get(item.id))) return "skipped";
            const content = getContentFingerprint(item);
            const reason = reasonsByContent.get(content) ?? null;
            reasonsByContent.delete(content);
            return reason;
        };
    };

    return { getEntries, setEntries, createDropReasonFinder };
};
