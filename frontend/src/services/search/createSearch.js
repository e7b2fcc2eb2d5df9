import { createYielder } from "../../utils/createYielder";
import { createQueryMatcher, normalizeText } from "./matchText";

const REPORT_INTERVAL_MS = 50;

export const createSearch = ({ adapters: { clock }, library, textIndex }) => {
    /**
     * Searches the title, feed name and text of `items` for every word of `query`. Calls
     * `onResults(matchingItems, progress)` as matches are found, in the order of `items`; the last call has
     * `progress` 1. Aborting `signal` stops the search.
     */
    const searchItems = async ({ query, items, signal, onResults }) => {
        const isMatch = createQueryMatcher(query);
        const yieldIfDue = createYielder();
        const matchingIndexes = [];
        const remainingIndexesByFeedId = new Map();
        const feedTitles = new Map(library.feeds.getAll().map((feed) => [feed.id, normalizeText(feed.title)]));
        const getHeading = (item) => `${normalizeText(item.title)}\n${feedTitles.get(item.feedId)}`;
        let reportedAt = -Infinity;

        const reportResults = (progress) => {
            reportedAt = clock.getTime();
            const matchingItems = Array.from(Uint32Array.from(matchingIndexes).sort(), (index) => items[index]);
            onResults(matchingItems, progress);
        };

        const reportIfDue = (progress) => {
            if (matchingIndexes.length > 0 && clock.getTime() - reportedAt >= REPORT_INTERVAL_MS) {
                reportResults(progress);
            }
        };

        // Headings are in memory, so their matches appear before any file is read.
        for (const [index, item] of items.entries()) {
            if (isMatch(getHeading(item))) matchingIndexes.push(index);
            else if (remainingIndexesByFeedId.has(item.feedId)) remainingIndexesByFeedId.get(item.feedId).push(index);
            else remainingIndexesByFeedId.set(item.feedId, [index]);
            if (index % 500 !== 499) continue;
            reportIfDue(0);
            await yieldIfDue();
            if (signal?.aborted) return;
        }

        for (const [feedIndex, [feedId, indexes]] of [...remainingIndexesByFeedId].entries()) {
            reportIfDue(feedIndex / remainingIndexesByFeedId.size);
            const getBodyText = await library.withFeedLock(feedId, () => textIndex.loadFeedTexts(feedId));
            for (const index of indexes) {
                if (isMatch(`${getHeading(items[index])}\n${getBodyText(items[index])}`)) matchingIndexes.push(index);
            }
            await yieldIfDue();
            if (signal?.aborted) return;
        }
        reportResults(1);
    };

    return { searchItems };
};
