import { useEffect, useMemo, useState } from "react";
import { createQueryMatcher, normalizeForMatching } from "../services/search/matchText";
import { useServices } from "./AppContext";
import { useItemList } from "./useItemList";
import { useFeeds } from "./useLibrary";

const DEBOUNCE_MS = 120;

/**
 * Searches the list `scope` for `query`. `result` is null or `{ searchKey, query, items, error }`; it grows as matches
 * are found, and belongs to the previous query until the current one reports. `progress` runs from 0 to 1. `feeds` are
 * the feeds whose title matches, in a search of the whole library.
 */
export const useItemSearch = (scope, query) => {
    const { search } = useServices();
    const { items, listKey } = useItemList(scope);
    const subscribedFeeds = useFeeds();
    const [result, setResult] = useState(null);
    const [attemptCount, setAttemptCount] = useState(0);
    const searchKey = [listKey, attemptCount, query].join();
    if (query === "" && result !== null) setResult(null);

    useEffect(() => {
        if (query === "" || !items) return undefined;
        const controller = new AbortController();
        const reportResult = (fields) => {
            if (controller.signal.aborted) return;
            // When new items repeat a finished search, its partial results would shorten the visible list.
            const isRedundant = (previous) =>
                previous?.searchKey === searchKey && previous.progress === 1 && fields.progress < 1;
            setResult((previous) => (isRedundant(previous) ? previous : { searchKey, query, ...fields }));
        };
        const startSearch = () =>
            search
                .searchItems({
                    query,
                    items,
                    signal: controller.signal,
                    onResults: (matchingItems, progress) => reportResult({ items: matchingItems, progress }),
                })
                .catch((error) => reportResult({ items: [], progress: 1, error }));
        const timeoutId = setTimeout(startSearch, DEBOUNCE_MS);
        return () => {
            clearTimeout(timeoutId);
            controller.abort();
        };
    }, [search, items, query, searchKey]);

    const feedQuery = scope.type === "all" ? result?.query : undefined;
    const feeds = useMemo(() => {
        if (!feedQuery) return [];
        const isMatch = createQueryMatcher(feedQuery);
        return subscribedFeeds.filter((feed) => isMatch(normalizeForMatching(feed.title)));
    }, [subscribedFeeds, feedQuery]);

    return {
        result,
        feeds,
        progress: result?.searchKey === searchKey ? result.progress : 0,
        retrySearch: () => setAttemptCount((count) => count + 1),
    };
};
