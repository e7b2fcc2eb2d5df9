import { createYielder } from "../../utils/createYielder";
import { getFingerprint } from "../../utils/getFingerprint";
import { truncateText } from "../../utils/truncateText";
import { cleanImageUrl } from "../content/cleanUrl";
import { summarizeHtml } from "../content/summarizeHtml";
import { createItemRecord } from "../library/records";
import { normalizeForMatching } from "../search/matchText";
import { serializeArticle } from "../storage/createArticleFiles";
import { listStorableItems } from "./listStorableItems";

const MAX_SUMMARY_LENGTH = 160;
const EDITS_PER_STEP = 50;
// A flush serializes its chunks in one task, so a large merge flushes at this interval.
const EDITS_PER_FLUSH = 500;

/** The file name changes with the content, and `metadata` makes it change with any other edit of the item. */
const serializeExcerpt = (key, listedItem) => {
    const { excerptHtml, baseUrl, chapters, chaptersUrl, title, link, author, imageUrl } = listedItem;
    const fields = [title, link, author, imageUrl, listedItem.enclosureUrl, listedItem.durationSec];
    const metadata = getFingerprint(JSON.stringify(fields));
    return serializeArticle(key, { html: excerptHtml, baseUrl, chapters, chaptersUrl, metadata });
};

/** The duration that the player has measured overrides the feed's. */
const getDurationSec = (listedItem, storedItem) => {
    if (storedItem?.enclosureUrl !== listedItem.enclosureUrl) return listedItem.durationSec;
    const wasPlayed = storedItem.playPositionSec > 0 || Boolean(storedItem.lastPlayedAt);
    return wasPlayed
        ? (storedItem.durationSec ?? listedItem.durationSec)
        : (listedItem.durationSec ?? storedItem.durationSec);
};

/** Returns the changes to the full text of the edited `storedItem`, given its next `fields`. */
const getFullTextChanges = (storedItem, fields, isFeedTextLonger) => {
    const notFetched = { fullTextState: "none", fullTextFailureCount: 0 };
    if (isFeedTextLonger) return { ...notFetched, fullFile: null };
    const isOutdated = ["link", "summary", "textLength"].some((name) => storedItem[name] !== fields[name]);
    // The earlier text stays readable until it is replaced. A saved article keeps the text that the user saved.
    return isOutdated && !(storedItem.saved && storedItem.fullFile) ? notFetched : {};
};

/** Merges a parsed feed into the stored items of a feed. */
export const createItemMerger = (dependencies) => {
    const { library, mergePlanner, keepLimit, droppedIds, filters, textIndex, duplicateIndex } = dependencies;
    const { articleFiles, items } = library;

    /** Writes the entry's article file if the item is new or edited, and returns the changes to its record. */
    const writeContent = async (key, { listedItem, storedItem }, getFilterIds) => {
        const { id, title, link, author, enclosureUrl, baseUrl } = listedItem;
        const article = serializeExcerpt(key, listedItem);
        if (storedItem?.excerptFile === article.fileName) return { changes: { id } };
        await articleFiles.writeArticle(article);

        const { text, imageUrl } = summarizeHtml(listedItem.excerptHtml, baseUrl);
        const feedText = normalizeForMatching(text);
        const fullText = storedItem?.fullFile ? await textIndex.readArticleText(storedItem.fullFile) : undefined;
        const isFeedTextLonger = fullText !== undefined && feedText.length >= fullText.length;
        const changes = {
            id,
            title,
            link,
            author,
            enclosureUrl,
            summary: truncateText(text, MAX_SUMMARY_LENGTH),
            imageUrl:
                cleanImageUrl(listedItem.imageUrl, baseUrl) ?? imageUrl ?? (fullText ? storedItem.imageUrl : null),
            textLength: text.length,
            durationSec: getDurationSec(listedItem, storedItem),
            excerptFile: article.fileName,
            filterIds: getFilterIds(title, fullText && !isFeedTextLonger ? `${feedText}\n${fullText}` : feedText),
        };
        if (storedItem) Object.assign(changes, getFullTextChanges(storedItem, changes, isFeedTextLonger));
        return { changes, feedText };
    };

    /** Returns one edit per entry. After a failure it deletes the files that it wrote, so a full disk gets no fuller. */
    const prepareEdits = async (entries, yieldIfDue) => {
        const getFilterIds = filters.createItemMatcher();
        const edits = [];
        try {
            for (const entry of entries) {
                const key = entry.storedItem?.key ?? library.createItemKey();
                edits.push({ ...entry, key, ...(await writeContent(key, entry, getFilterIds)) });
                await yieldIfDue();
            }
            return edits;
        } catch (error) {
            for (const { changes } of edits) {
                if (changes.excerptFile) await articleFiles.deleteIfUnreferenced(changes.excerptFile);
            }
            throw error;
        }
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
        const listedItems = await listStorableItems(parsedItems, yieldIfDue);
        const { entries, dropped } = await mergePlanner.planMerge(feed, listedItems, yieldIfDue);
        const edits = await prepareEdits(entries, yieldIfDue);

        for (const [index, { key, changes, feedText, storedItem, publishedAt, read }] of edits.entries()) {
            if (storedItem) items.update(key, changes);
            else insertItem({ key, feedId: feed.id, publishedAt, read, ...changes });
            if (feedText !== undefined) textIndex.addText(feed.id, changes.excerptFile, feedText);
            if ((index + 1) % EDITS_PER_FLUSH === 0) await library.flush();
            if ((index + 1) % EDITS_PER_STEP === 0) await yieldIfDue();
        }
        // A document without items is usually a transient fault of the site, and must not erase the dropped ids.
        if (listedItems.length > 0) droppedIds.setEntries(feed.id, dropped);
        keepLimit.applyKeepLimit(feed.id);
        if (edits.some((edit) => edit.feedText !== undefined)) await textIndex.loadFeedTexts(feed.id);
        return edits.filter((edit) => !edit.storedItem).map((edit) => edit.key);
    };

    return { mergeItems };
};
