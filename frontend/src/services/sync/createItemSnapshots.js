import { summarizeHtml } from "../content/summarizeHtml";
import { createStoredItemFinder } from "../feeds/matchStoredItems";
import { createFeedRecord, createItemRecord } from "../library/records";
import { normalizeText } from "../search/matchText";
import { serializeArticle } from "../storage/createArticleFiles";
import { createRecordKey, parseRecordKey, pickFields } from "./recordTypes";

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
const SOURCE_FIELDS = ["url", "title", "kind", "subscribedAt"];

/**
 * A snapshot is `{ item, source, excerpt?, fullText? }`: what a device needs to show an item that it has not fetched.
 * It travels inside a `savedItem` payload and is never stored in the ledger.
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
        const article = serializeArticle(itemKey, content);
        await articleFiles.writeArticle(article);
        return article.fileName;
    };

    /** Adds the item `itemId` to the feed `feedId`, unless it is there. Its states follow from the ledger. */
    const insertItem = (feedId, itemId, { item, excerpt, fullText }) =>
        library.withFeedLock(feedId, async () => {
            if (itemFinder.findItem(feeds.get(feedId), itemId)) return;
            const key = library.createItemKey();
            const content = fullText ?? excerpt;
            const bodyText = content ? summarizeHtml(content.html, content.baseUrl).text : item.summary;
            const fields = {
                ...pickFields(item, ITEM_FIELDS),
                excerptFile: await writeContent(key, excerpt),
                fullFile: await writeContent(key, fullText),
                fullTextState: fullText ? "done" : "none",
                filterIds: filters.createItemMatcher()(item.title, normalizeText(bodyText)),
            };
            items.put(createItemRecord({ ...fields, key, feedId, id: itemId }), "sync");
        });

    /** The feed's own record can be on a later page. Until it arrives, the feed counts as deleted. */
    const addSourceFeed = (syncKey, source) => {
        const fields = { ...pickFields(source, SOURCE_FIELDS), id: random.createUuid(), syncKey, isSubscribed: false };
        const feed = createFeedRecord(fields);
        feeds.put(feed, "sync");
        return feed;
    };

    /** Makes the `savedItem` entry at `recordKey` take effect on a device that has no item with its id. */
    const applySnapshot = async (recordKey, snapshot) => {
        const entry = ledger.getEntry(ledger.resolveKey(recordKey));
        const { type, id: syncKey, itemId } = parseRecordKey(entry.key);
        const feed = itemFinder.findFeed(syncKey);
        if (itemFinder.findItem(feed, itemId)) return;

        const listedItem = { ...snapshot.item, id: itemId };
        const itemWithOtherId = feed && createStoredItemFinder(items.getPartition(feed.id), [listedItem])(listedItem);
        if (itemWithOtherId) ledger.copyVersion(entry, createRecordKey(type, syncKey, itemWithOtherId.id));
        else if (entry.value.saved)
            await insertItem((feed ?? addSourceFeed(syncKey, snapshot.source)).id, itemId, snapshot);
    };

    return { readSnapshot, insertItem, applySnapshot };
};
