import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { createAppError } from "../../utils/createAppError";
import { createYielder } from "../../utils/createYielder";
import { createWholeWordMatcher, normalizeForMatching } from "../search/matchText";
import { parseField } from "./fieldRules";
import { isFiltered } from "./records";

/** Returns a string that is equal for two filters exactly when they are duplicates. */
export const getFilterIdentity = ({ term, matchTitle, matchBody }) =>
    `${matchTitle}/${matchBody}/${normalizeForMatching(term)}`;

/** Keeps `filterIds` of every item equal to the ids of the keyword filters that match it, or null for none. */
export const createFilters = ({ adapters: { random }, library, settings, textIndex }) => {
    const { feeds, filters, items } = library;
    const progressStore = createStore(() => ({ progress: null }));
    const runExclusively = pLimit(1);
    let revision = 0;

    // The flag is stored before the filter, so that the next start-up completes an interrupted `applyFilters`.
    filters.subscribe(() => {
        revision++;
        settings.putSetting("areFiltersApplied", false);
    });

    /** Returns `getFilterIds(title, bodyText)` for the current filters. `bodyText` is normalized. */
    const createItemMatcher = () => {
        const matchers = filters.getAll().map((filter) => ({ ...filter, test: createWholeWordMatcher(filter.term) }));
        if (matchers.length === 0) return () => null;
        return (title, bodyText) => {
            const titleText = normalizeForMatching(title);
            const matches = matchers.filter(
                ({ matchTitle, matchBody, test }) => (matchTitle && test(titleText)) || (matchBody && test(bodyText)),
            );
            return matches.length > 0 ? matches.map((filter) => filter.id) : null;
        };
    };

    const applyFiltersToFeed = async (feedId, yieldIfDue) => {
        const getFilterIds = createItemMatcher();
        const hasBodyFilter = filters.getAll().some((filter) => filter.matchBody);
        const getBodyText = hasBodyFilter ? await textIndex.loadFeedTexts(feedId) : () => "";
        for (const [index, item] of items.getPartition(feedId).entries()) {
            const filterIds = getFilterIds(item.title, getBodyText(item));
            if (filterIds?.join() !== item.filterIds?.join()) items.update(item.key, { filterIds });
            if (index % 20 === 0) await yieldIfDue();
        }
        await library.flush();
    };

    /** Matches all items again if the filters have changed since the last complete run. */
    const applyFilters = () =>
        runExclusively(async () => {
            await library.waitForItems();
            if (settings.getSetting("areFiltersApplied")) return;
            const startRevision = revision;
            const yieldIfDue = createYielder();
            // A feed without items is included: its first fetch may be under way, with the earlier filters.
            const feedIds = feeds.getAll().map((feed) => feed.id);
            try {
                for (const [index, feedId] of feedIds.entries()) {
                    progressStore.setState({ progress: index / feedIds.length });
                    await library.withFeedLock(feedId, () => applyFiltersToFeed(feedId, yieldIfDue));
                    await yieldIfDue();
                }
                if (revision === startRevision) await settings.setSetting("areFiltersApplied", true);
            } finally {
                progressStore.setState({ progress: null });
            }
        });

    const addFilter = async ({ term: termText, matchTitle = true, matchBody = true }) => {
        const term = parseField("filterTerm", termText);
        const identity = getFilterIdentity({ term, matchTitle, matchBody });
        if (filters.getAll().map(getFilterIdentity).includes(identity)) {
            throw createAppError("duplicate-filter", `A filter for ${JSON.stringify(term)} exists`);
        }
        filters.put({ id: random.createUuid(), term, matchTitle, matchBody }, "user");
        await library.flush();
        await applyFilters();
    };

    const deleteFilter = async (filterId) => {
        filters.remove(filterId, "user");
        await library.flush();
        await applyFilters();
    };

    /** Returns a Map from filter id to the number of items that the filter hides. */
    const countHiddenItems = () => {
        const counts = new Map();
        const hiddenItems = library.getSubscribedFeeds().flatMap(({ id }) => items.getPartition(id).filter(isFiltered));
        for (const filterId of hiddenItems.flatMap((item) => item.filterIds)) {
            counts.set(filterId, (counts.get(filterId) ?? 0) + 1);
        }
        return counts;
    };

    return { progressStore, createItemMatcher, applyFilters, addFilter, deleteFilter, countHiddenItems };
};
