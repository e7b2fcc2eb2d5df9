import { createAppError } from "../../utils/createAppError";
import { forgetArticleFiles } from "../library/forgetArticleFiles";
import { isEpisode } from "../library/records";
import { normalizeForMatching } from "../search/matchText";
import { serializeArticle } from "../storage/createArticleFiles";
import { escapeHtml } from "./escapeHtml";
import { extractArticle, MAX_PAGE_BYTES } from "./extractArticle";
import { summarizeHtml } from "./summarizeHtml";

export const MIN_COMPLETE_TEXT_LENGTH = 500;
const MAX_ATTEMPT_COUNT = 2;

export const canFetchFullText = (item) => Boolean(item?.link?.startsWith("http")) && !isEpisode(item);

/** Fetches the full text of articles whose feed gives only an excerpt, and reads an item's stored content. */
export const createFullText = ({ library, httpClient, filters, textIndex, connectivity }) => {
    const { articleFiles, feeds, items } = library;
    const fetchesByItemKey = new Map();

    /** True when the feed's text is an excerpt, or its file is missing, and the feed has full-article fetch on. */
    const isExcerptOnly = (item) =>
        canFetchFullText(item) &&
        Boolean(feeds.get(item.feedId)?.fullTextFetch) &&
        (item.textLength < MIN_COMPLETE_TEXT_LENGTH || item.excerptFile === null);

    const storeArticle = async (itemKey, link, content) => {
        const item = items.get(itemKey);
        // A refresh may have deleted the item or changed its link since the request began.
        if (item?.link !== link) return items.update(itemKey, { fullTextState: "none" });
        const { text, imageUrl } = summarizeHtml(content.html, content.baseUrl);
        const isLongerThanFeedText = item.excerptFile === null || text.length > item.textLength;
        if (isLongerThanFeedText) {
            const article = serializeArticle(itemKey, content);
            await articleFiles.writeArticle(article);
            const fullText = normalizeForMatching(text);
            const feedText = item.filterIds ? await textIndex.readArticleText(item.excerptFile) : "";
            const filterIds = filters.createItemMatcher()(item.title, `${feedText ?? ""}\n${fullText}`);
            textIndex.addText(item.feedId, article.fileName, fullText);
            items.update(itemKey, { fullFile: article.fileName, imageUrl: item.imageUrl ?? imageUrl, filterIds });
        }
        items.update(itemKey, { fullTextState: "done", fullTextFailureCount: 0 });
    };

    const fetchAndStoreArticle = async ({ key, feedId, link, fullTextState, fullTextFailureCount }) => {
        items.update(key, { fullTextState: "pending" });
        try {
            const page = await httpClient.fetchResource({ url: link, maxBytes: MAX_PAGE_BYTES });
            const article = await extractArticle(page);
            if (!article) throw createAppError("no-article", "The page has no extractable article");
            const content = { html: article.html, baseUrl: page.url, trackerCount: article.trackerCount };
            await library.withFeedLock(feedId, () => storeArticle(key, link, content));
        } catch (error) {
            const isLocalFailure = error.code === "offline" || error.code === "write-failed";
            const failure = { fullTextState: "failed", fullTextFailureCount: fullTextFailureCount + 1 };
            items.update(key, isLocalFailure ? { fullTextState } : failure);
            throw error;
        } finally {
            await library.flush();
        }
    };

    /** "Load full article": fetches any article, whatever its state. Rejects with the cause of a failure. */
    const fetchFullText = async (itemKey) => {
        connectivity.assertOnline();
        if (items.get(itemKey) && !fetchesByItemKey.has(itemKey)) {
            const promise = fetchAndStoreArticle(items.get(itemKey));
            fetchesByItemKey.set(
                itemKey,
                promise.finally(() => fetchesByItemKey.delete(itemKey)),
            );
        }
        await fetchesByItemKey.get(itemKey);
    };

    /** Fetches the full text if it is missing and an attempt is left. The item's `fullTextState` tells the outcome. */
    const ensureFullText = async (itemKey) => {
        const item = items.get(itemKey);
        const isMissing = isExcerptOnly(item) && item.fullTextState !== "done";
        if (isMissing && item.fullTextFailureCount < MAX_ATTEMPT_COUNT) await fetchFullText(itemKey).catch(() => {});
    };

    items.subscribe(({ previous, next }) => {
        if (next?.saved && previous?.saved === false) Promise.resolve(next.key).then(ensureFullText);
    });

    /** Resolves to null when `fileName` cannot be read. A missing or damaged file is forgotten; an I/O error may pass. */
    const readArticleIfPossible = async (itemKey, fileName) => {
        try {
            const content = await articleFiles.readArticle(fileName);
            if (fileName && !content) forgetArticleFiles(library, itemKey, [fileName]);
            return content;
        } catch {
            return null;
        }
    };

    /**
     * Returns the unsanitized `{ html, baseUrl, isFullText, chapters?, chaptersUrl? }` of `item`: its full text, unless
     * `prefersFeedText`; else the feed's text; else, when neither can be read, its summary.
     */
    const readContent = async (item, { prefersFeedText = false } = {}) => {
        const fullContent = prefersFeedText ? null : await readArticleIfPossible(item.key, item.fullFile);
        if (fullContent) return { ...fullContent, isFullText: true };
        const feedContent = await readArticleIfPossible(item.key, item.excerptFile);
        return {
            ...(feedContent ?? { html: `<p>${escapeHtml(item.summary)}</p>`, baseUrl: item.link }),
            isFullText: false,
        };
    };

    return { isExcerptOnly, fetchFullText, ensureFullText, readContent };
};
