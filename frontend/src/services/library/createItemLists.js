import { compareNewestFirst, isFiltered } from "./records";

const NO_KEYS = new Set();

/** True for a scope that merges several feeds, and so leaves out muted feeds and repeated articles. */
export const isAggregateScope = (scope) => scope.type === "unread" || scope.type === "category";

/**
 * A scope names a list: `{ type: "unread" }`, `{ type: "feed", id }`, `{ type: "category", id }` (a null `id` for
 * Uncategorized), `{ type: "filter", id }` (the items that it hides), `{ type: "saved" }` or `{ type: "all" }`.
 */
export const createItemLists = ({ library, duplicateIndex }) => {
    const { categories, feeds, items } = library;

    /** Returns the id of the category of `feed`, or null. Sync can leave `categoryId` naming a deleted category. */
    const getCategoryId = (feed) => categories.get(feed.categoryId)?.id ?? null;

    const getScopeFeeds = (scope) => {
        if (scope.type === "saved" || scope.type === "all") return feeds.getAll();
        const subscribedFeeds = library.getSubscribedFeeds();
        if (scope.type === "filter") return subscribedFeeds;
        if (scope.type === "feed") return subscribedFeeds.filter((feed) => feed.id === scope.id);
        const unmutedFeeds = subscribedFeeds.filter((feed) => !feed.muted);
        return scope.type === "unread" ? unmutedFeeds : unmutedFeeds.filter((feed) => getCategoryId(feed) === scope.id);
    };

    const getScopePredicate = (scope) => {
        if (scope.type === "saved") return (item) => item.saved;
        if (scope.type === "filter") return (item) => isFiltered(item) && item.filterIds.includes(scope.id);
        if (scope.type === "all") {
            // An item of a deleted feed that has been unsaved stays stored for Undo.
            const subscribedFeedIds = new Set(library.getSubscribedFeeds().map((feed) => feed.id));
            return (item) => item.saved || (!isFiltered(item) && subscribedFeedIds.has(item.feedId));
        }
        return (item) => !isFiltered(item);
    };

    /** Returns the items of `scope` in display order. Items in `retainedKeys` stay in an unread list once read. */
    const listItems = (
        scope,
        { isUnreadOnly = scope.type === "unread", isOldestFirst, retainedKeys = NO_KEYS } = {},
    ) => {
        const isInScope = getScopePredicate(scope);
        const isListed = isUnreadOnly
            ? (item) => (!item.read || retainedKeys.has(item.key)) && isInScope(item)
            : isInScope;
        const feedIds = new Set(getScopeFeeds(scope).map((feed) => feed.id));
        const isDeduplicated = isAggregateScope(scope) || scope.type === "all";
        const isIncluded = (item) => feedIds.has(item.feedId) && isListed(item);
        const copies = new Set(isDeduplicated ? duplicateIndex.getRedundantCopies(isIncluded) : []);
        const listedItems = [];
        for (const feedId of feedIds) {
            for (const item of items.getPartition(feedId)) {
                if (isListed(item) && !copies.has(item)) listedItems.push(item);
            }
        }
        listedItems.sort(
            scope.type === "saved" ? (first, second) => second.savedAt - first.savedAt : compareNewestFirst,
        );
        return isOldestFirst ? listedItems.reverse() : listedItems;
    };

    return { getScopeFeeds, listItems };
};
