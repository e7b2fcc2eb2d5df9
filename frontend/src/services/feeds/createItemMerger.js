import { createYielder } from "../../utils/createYielder";
import { getFingerprint } from "../../utils/getFingerprint";
import { cleanImageUrl, cleanLinkUrl } from "../content/cleanUrl";
import { summarizeHtml } from "../content/summarizeHtml";
import { createItemRecord } from "../library/records";
import { normalizeText } from "../search/matchText";
import { serializeArticle } from "../storage/createArticleFiles";
import { createStoredItemFinder } from "./matchStoredItems";

const MAX_SUMMARY_LENGTH = 160;
const MAX_TITLE_LENGTH = 500;
const MAX_AUTHOR_LENGTH = 200;

/** Shortens `text` to `maxLength` code units without splitting a surrogate pair. */
const truncateText = (text, maxLength) =>
    text?.length > maxLength ? `${text.slice(0, maxLength - 1).replace(/[\s\ud800-\udbff]$/, "")}…` : text;

/** An item without a date, or with a future one, gets `firstSeenAt`. */
const getPublishedAt = (parsedItem, firstSeenAt) =>
    parsedItem.publishedAt ? Math.min(new Date(parsedItem.publishedAt).getTime(), firstSeenAt) : firstSeenAt;

/** Keeps the first item of each id, with its audio as the only enclosure and the publisher's own link. */
const selectStorableItems = (parsedItems) => {
    const itemsById = new Map();
    for (const item of parsedItems) {
        if (itemsById.has(item.id)) continue;
        itemsById.set(item.id, { ...item, link: item.originalLink ?? item.link, enclosureUrl: item.audioUrl });
    }
    return [...itemsById.values()];
};

const getContentFields = (parsedItem) => {
    const { text, imageUrl } = summarizeHtml(parsedItem.excerptHtml ?? "", parsedItem.baseUrl);
    const fields = {
        title: truncateText(parsedItem.title ?? "", MAX_TITLE_LENGTH),
        link: parsedItem.link ? cleanLinkUrl(parsedItem.link) : null,
        author: truncateText(parsedItem.author, MAX_AUTHOR_LENGTH),
        summary: truncateText(text, MAX_SUMMARY_LENGTH),
        imageUrl: (parsedItem.imageUrl && cleanImageUrl(parsedItem.imageUrl, parsedItem.baseUrl)) ?? imageUrl,
        textLength: text.length,
        enclosureUrl: parsedItem.enclosureUrl,
        durationSec: parsedItem.durationSec,
    };
    return { fields, bodyText: normalizeText(text) };
};

/** Merges a parsed feed into the stored items of a feed. */
export const createItemMerger = ({ adapters: { clock }, library, keepLimit, filters, textIndex, duplicateIndex }) => {
    const { articleFiles, items } = library;

    /** Returns the entries to store, each `{ parsedItem, storedItem?, publishedAt?, read? }`, and the dropped ids. */
    const planMerge = async (feed, parsedItems, yieldIfDue) => {
        const findStoredItem = createStoredItemFinder(items.getPartition(feed.id), parsedItems);
        const previous = keepLimit.getDroppedIds(feed.id);
        const dropped = { deleted: new Set(), skipped: new Set() };
        const now = clock.getTime();
        const storedEntries = [];
        const newEntries = [];
        for (const [index, parsedItem] of parsedItems.entries()) {
            if (index % 100 === 0) await yieldIfDue();
            const storedItem = findStoredItem(parsedItem);
            if (storedItem) {
                storedEntries.push({ parsedItem, storedItem });
                continue;
            }
            const fingerprint = getFingerprint(parsedItem.id);
            const wasDeleted = previous.deleted.has(fingerprint);
            const wasDropped = wasDeleted || previous.skipped.has(fingerprint);
            const dropEntry = () => dropped[wasDeleted ? "deleted" : "skipped"].add(fingerprint);
            if (wasDropped && !feed.isBackfillPending) {
                dropEntry();
                continue;
            }
            // Subtracting `index` keeps items without dates in document order.
            const firstSeenAt =
                (wasDropped && !parsedItem.publishedAt ? feed.subscribedAt - parsedItems.length : now) - index;
            newEntries.push({
                parsedItem,
                publishedAt: getPublishedAt(parsedItem, firstSeenAt),
                read: wasDeleted,
                dropEntry,
            });
        }
        const excessEntries = new Set(keepLimit.getExcessEntries(feed.id, newEntries));
        for (const entry of excessEntries) entry.dropEntry?.();
        return { entries: [...storedEntries, ...newEntries.filter((entry) => !excessEntries.has(entry))], dropped };
    };

    /** Writes the entry's article file and returns its changed fields, or null when the item is unchanged. */
    const writeEntryContent = async (key, { parsedItem, storedItem }) => {
        const { excerptHtml, baseUrl, chapters, chaptersUrl, title, link, enclosureUrl, imageUrl, author } = parsedItem;
        // The file name changes with the content, so `metadata` makes it change for any edit of the item.
        const metadata = getFingerprint(JSON.stringify([title, link, enclosureUrl, imageUrl, author]));
        const article = serializeArticle(key, { html: excerptHtml ?? "", baseUrl, chapters, chaptersUrl, metadata });
        if (storedItem?.excerptFile === article.fileName) return null;
        await articleFiles.writeArticle(article);
        const { fields, bodyText } = getContentFields(parsedItem);
        return { fields: { ...fields, excerptFile: article.fileName }, bodyText };
    };

    const insertItem = (fields) => {
        items.put(createItemRecord(fields));
        const isReadElsewhere = duplicateIndex.getDuplicates(items.get(fields.key)).some((copy) => copy.read);
        if (isReadElsewhere) items.update(fields.key, { read: true });
    };

    /**
     * Writes the article files, edits the items in memory and returns the keys of the inserted ones.
     * Call it inside `library.withFeedLock`, then flush.
     */
    const mergeItems = async (feed, parsedItems) => {
        const yieldIfDue = createYielder();
        const getFilterIds = filters.createItemMatcher();
        const { entries, dropped } = await planMerge(feed, selectStorableItems(parsedItems), yieldIfDue);
        const newTexts = {};
        const edits = [];
        for (const entry of entries) {
            const key = entry.storedItem?.key ?? library.createItemKey();
            const content = await writeEntryContent(key, entry);
            const changes = { id: entry.parsedItem.id, ...content?.fields };
            if (content) {
                newTexts[changes.excerptFile] = content.bodyText;
                changes.filterIds = getFilterIds(changes.title, content.bodyText);
            }
            edits.push({ ...entry, key, changes });
            await yieldIfDue();
        }

        for (const [index, { key, changes, storedItem, publishedAt, read }] of edits.entries()) {
            if (storedItem) items.update(key, changes);
            else insertItem({ key, feedId: feed.id, publishedAt, read, ...changes });
            if (index % 100 === 99) await yieldIfDue();
        }
        keepLimit.setDroppedIds(feed.id, dropped);
        keepLimit.applyKeepLimit(feed.id);
        if (Object.keys(newTexts).length > 0) await textIndex.loadFeedTexts(feed.id, newTexts);
        return edits.filter((edit) => !edit.storedItem).map((edit) => edit.key);
    };

    return { mergeItems };
};
