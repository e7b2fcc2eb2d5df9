import pLimit from "p-limit";

import { createAppError } from "../../utils/createAppError";
import { compareNewestFirst, isCountedAsUnread, isEpisode } from "../library/records";
import { normalizeText } from "../search/matchText";
import { serializeArticle } from "../storage/createArticleFiles";
import { escapeHtml } from "./escapeHtml";
import { extractArticle, MAX_PAGE_BYTES } from "./extractArticle";
import { summarizeHtml } from "./summarizeHtml";

const MIN_COMPLETE_TEXT_LENGTH = 500;
const MAX_ATTEMPT_COUNT = 2;
const MAX_METERED_PREFETCH_COUNT = 50;
const PREFETCH_CONCURRENCY = 2;

export const canFetchFullText = (item) => Boolean(item?.link?.startsWith("http")) && !isEpisode(item);

/** Fetches the full text of articles whose feed gives only an excerpt, and reads an item's stored content. */
export const createFullText = ({ library, httpClient, connectivity, filters }) => {
    const { articleFiles, feeds, items } = library;
    const fetchesByItemKey = new Map();
    const limitPrefetch = pLimit(PREFETCH_CONCURRENCY);

    /** True when the feed's text is an excerpt, or its file is missing, and the feed has full-article fetch on. */
    const isExcerptOnly = (item) =>
        canFetchFullText(item) &&
        Boolean(feeds.get(item.feedId)?.fullTextFetch) &&
        (item.textLength < MIN_COMPLETE_TEXT_LENGTH || item.excerptFile === null);

    const storeArticle = (itemKey, feedId, content) =>
        library.withFeedLock(feedId, async () => {
            const item = items.get(itemKey);
            if (!item) return;
            const { text, imageUrl } = summarizeHtml(content.html, content.baseUrl);
            const isLongerThanFeedText = item.excerptFile === null || text.length > item.textLength;
            if (isLongerThanFeedText) {
                const article = serializeArticle(itemKey, content);
                await articleFiles.writeArticle(article);
                const filterIds = item.filterIds ?? filters.createItemMatcher()(item.title, normalizeText(text));
                items.update(itemKey, { fullFile: article.fileName, imageUrl: item.imageUrl ?? imageUrl, filterIds });
            }
            items.update(itemKey, { fullTextState: "done", fullTextFailureCount: 0 });
        });

    const fetchAndStoreArticle = async ({ key, feedId, link, fullTextState, fullTextFailureCount }) => {
        items.update(key, { fullTextState: "pending" });
        try {
            const page = await httpClient.fetchResource({ url: link, maxBytes: MAX_PAGE_BYTES });
            const article = await extractArticle(page);
            if (!article) throw createAppError("no-article", "The page has no extractable article");
            await storeArticle(key, feedId, { html: article.html, baseUrl: page.url });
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
        if (!fetchesByItemKey.has(itemKey)) {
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

    const needsPrefetch = (item) =>
        item?.fullTextState === "none" && (item.saved || isCountedAsUnread(item)) && isExcerptOnly(item);

    let prefetchRunId = 0;

    /** Fetches unread and saved excerpts, newest first. A later call takes over from an earlier one. */
    const prefetchArticles = async () => {
        const runId = ++prefetchRunId;
        const candidates = items.getAll().filter(needsPrefetch).sort(compareNewestFirst);
        let nextIndex = 0;
        const canContinue = () =>
            runId === prefetchRunId &&
            connectivity.isOnline() &&
            nextIndex < Math.min(candidates.length, connectivity.isMetered() ? MAX_METERED_PREFETCH_COUNT : Infinity);
        const runWorker = async () => {
            while (canContinue()) {
                const { key } = candidates[nextIndex++];
                if (!needsPrefetch(items.get(key))) continue;
                await ensureFullText(key);
                // The state stays "none" only after a local failure, which the next article would meet too.
                if (items.get(key)?.fullTextState === "none") return;
            }
        };
        await Promise.all(Array.from({ length: PREFETCH_CONCURRENCY }, () => limitPrefetch(runWorker)));
    };

    items.subscribe(({ previous, next }) => {
        if (next?.saved && previous?.saved === false) Promise.resolve(next.key).then(ensureFullText);
    });

    /**
     * Returns the unsanitized `{ html, baseUrl, isFullText, chapters?, chaptersUrl? }` of `item`: its full text, unless
     * `prefersFeedText`; else the feed's text; else, when the files are missing, its summary.
     */
    const readContent = async (item, { prefersFeedText = false } = {}) => {
        const fullContent = prefersFeedText ? null : await articleFiles.readArticle(item.fullFile);
        if (fullContent) return { ...fullContent, isFullText: true };
        const feedContent = await articleFiles.readArticle(item.excerptFile);
        return {
            ...(feedContent ?? { html: `<p>${escapeHtml(item.summary)}</p>`, baseUrl: item.link }),
            isFullText: false,
        };
    };

    return { isExcerptOnly, fetchFullText, ensureFullText, prefetchArticles, readContent };
};
