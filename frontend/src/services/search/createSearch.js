import { createYielder } from "../../utils/createYielder";
import { createQueryMatcher, normalizeForMatching } from "./matchText";

const REPORT_INTERVAL_MS = 50;
const HEADINGS_PER_STEP = 500;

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
        const feedTitles = new Map(library.feeds.getAll().map((feed) => [feed.id, normalizeForMatching(feed.title)]));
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
        const headings = [];
        for (let index = 0; index < items.length; index++) {
            const { title, feedId } = items[index];
            headings.push(`${normalizeForMatching(title)}\n${feedTitles.get(feedId)}`);
            if (isMatch(headings[index])) matchingIndexes.push(index);
            else if (remainingIndexesByFeedId.has(feedId)) remainingIndexesByFeedId.get(feedId).push(index);
            else remainingIndexesByFeedId.set(feedId, [index]);
            if ((index + 1) % HEADINGS_PER_STEP !== 0) continue;
            reportIfDue(0);
            await yieldIfDue();
            if (signal?.aborted) return;
        }
        reportIfDue(0);

        for (const [feedIndex, [feedId, indexes]] of [...remainingIndexesByFeedId].entries()) {
            const getBodyText = await library.withFeedLock(feedId, () => textIndex.loadFeedTexts(feedId));
            if (signal?.aborted) return;
            for (const index of indexes) {
                if (isMatch(headings[index], getBodyText(items[index]))) matchingIndexes.push(index);
            }
            reportIfDue(feedIndex / remainingIndexesByFeedId.size);
            await yieldIfDue();
        }
        reportResults(1);
    };

    return { searchItems };
};
