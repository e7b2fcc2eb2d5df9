import { pickFields } from "../../utils/recordFields";
import { summarizeHtml } from "../content/summarizeHtml";
import { createStoredItemFinder } from "../feeds/matchStoredItems";
import { createFeedRecord, createItemRecord } from "../library/records";
import { normalizeForMatching } from "../search/matchText";
import { serializeLongArticle } from "../storage/createArticleFiles";
import { createRecordKey, ITEM_TYPES, parseRecordKey } from "./recordTypes";

const ITEM_FIELDS = [
    "title",
    "link",
    "author",
    "summary",
    "imageUrl",
    "textLength",
    "publishedAt",
    "enclosureUrl",
    "durationSec",
];
const SOURCE_FIELDS = ["url", "title", "kind", "subscribedAt", "isSubscribed"];

/**
 * A snapshot is `{ item, source, excerpt?, fullText? }`: what a device needs to show an item that it has not fetched.
 * It is sent inside the payload of a type that has `keepsItem`, and is never stored in the ledger.
 */
export const createItemSnapshots = ({ adapters: { random }, library, filters, ledger, itemFinder }) => {
    const { articleFiles, feeds, items } = library;

    const readSnapshot = async (item, { includesContent }) => ({
        item: pickFields(item, ITEM_FIELDS),
        source: pickFields(feeds.get(item.feedId), SOURCE_FIELDS),
        ...(includesContent && {
            excerpt: await articleFiles.readArticle(item.excerptFile),
            fullText: await articleFiles.readArticle(item.fullFile),
        }),
    });

    const writeContent = async (itemKey, content) => {
        if (!content) return null;
        const article = await serializeLongArticle(itemKey, content);
        await articleFiles.writeArticle(article);
        return article.fileName;
    };

    const insertItem = async (feedId, itemId, { item, excerpt, fullText }) => {
        const key = library.createItemKey();
        const content = fullText ?? excerpt;
        const bodyText = content ? summarizeHtml(content.html, content.baseUrl).text : item.summary;
        const fields = {
            ...pickFields(item, ITEM_FIELDS),
            excerptFile: await writeContent(key, excerpt),
            fullFile: await writeContent(key, fullText),
            fullTextState: fullText ? "done" : "none",
            filterIds: filters.createItemMatcher()(item.title, normalizeForMatching(bodyText)),
        };
        items.put(createItemRecord({ ...fields, key, feedId, id: itemId }), "sync");
        return key;
    };

    const addMissingContent = async ({ key, excerptFile, fullFile }, { excerpt, fullText }) => {
        if (excerpt && !excerptFile) items.update(key, { excerptFile: await writeContent(key, excerpt) }, "sync");
        if (fullText && !fullFile) {
            items.update(key, { fullFile: await writeContent(key, fullText), fullTextState: "done" }, "sync");
        }
    };

    /**
     * Adds the item `itemId` to the feed `feedId`, or gives the stored one the content that it lacks, and returns its key.
     * The states of an added item follow from the ledger.
     */
    const storeItem = (feedId, itemId, snapshot) =>
        library.withFeedLock(feedId, async () => {
            const storedItem = itemFinder.findItem(feeds.get(feedId), itemId);
            if (!storedItem) return insertItem(feedId, itemId, snapshot);
            await addMissingContent(storedItem, snapshot);
            return storedItem.key;
        });

    /** The feed's own record can be on a later page. Until it arrives, the snapshot's `source` describes the feed. */
    const addSourceFeed = (syncKey, source) => {
        const feed = createFeedRecord({ ...pickFields(source, SOURCE_FIELDS), id: random.createUuid(), syncKey });
        feeds.put(feed, "sync");
        return feed;
    };

    const findItemWithOtherId = (feed, listedItem) => {
        if (!feed) return undefined;
        // A show can repeat a title and a link, so an episode must also agree in its audio or its date.
        const canMatch = (item) =>
            item.enclosureUrl === listedItem.enclosureUrl || item.publishedAt === listedItem.publishedAt;
        return createStoredItemFinder(items.getPartition(feed.id).filter(canMatch), [listedItem])(listedItem);
    };

    /** Makes the entry at `recordKey` take effect on a device that lacks its item, or the item's content. */
    const applySnapshot = async (recordKey, snapshot) => {
        const entry = ledger.getEntry(ledger.resolveKey(recordKey));
        const { type, id: syncKey, itemId } = parseRecordKey(entry.key);
        const feed = itemFinder.findFeed(syncKey);
        const item = itemFinder.findItem(feed, itemId) ?? findItemWithOtherId(feed, { ...snapshot.item, id: itemId });
        if (item) ledger.copyVersion(entry, createRecordKey(type, syncKey, item.id));

        // A deleted feed keeps only its saved items.
        const canStore = type === "savedItem" || (feed ?? snapshot.source).isSubscribed;
        if (!canStore || !ITEM_TYPES[type].keepsItem(entry.value)) return;
        await storeItem((feed ?? addSourceFeed(syncKey, snapshot.source)).id, item?.id ?? itemId, snapshot);
    };

    return { readSnapshot, storeItem, applySnapshot };
};
