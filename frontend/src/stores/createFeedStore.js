import { compareFeeds } from "../services/library/groupFeeds";
import { findPartitionIndex } from "../utils/findPartitionIndex";
import { createDerivedStore } from "./createDerivedStore";

const hasSameSortKey = (first, second) =>
    first.title === second.title && first.favorite === second.favorite && first.sortIndex === second.sortIndex;

const insertSorted = (sortedFeeds, feed) => {
    const index = findPartitionIndex(sortedFeeds, (otherFeed) => compareFeeds(otherFeed, feed) <= 0);
    sortedFeeds.splice(index, 0, feed);
};

/**
 * The subscribed feeds in display order. A refresh changes every feed in turn and collation is slow on Hermes, so an
 * update touches only the changed feeds, and compares only those that may have moved.
 */
export const createFeedStore = ({ library, lifecycle }) => {
    const listedFeedsById = new Map();
    const changedFeedIds = new Set();

    // Loading a table emits no change.
    const markAllChanged = () => {
        for (const { id } of [...listedFeedsById.values(), ...library.feeds.getAll()]) changedFeedIds.add(id);
    };
    markAllChanged();
    lifecycle.store.subscribe(markAllChanged);
    library.feeds.subscribe(({ key }) => changedFeedIds.add(key));

    const applyChange = (feeds, feedId) => {
        const previous = listedFeedsById.get(feedId);
        const next = library.feeds.get(feedId);
        listedFeedsById.delete(feedId);
        if (next?.isSubscribed) listedFeedsById.set(feedId, next);
        if (previous && next?.isSubscribed && hasSameSortKey(previous, next)) {
            feeds[feeds.indexOf(previous)] = next;
            return;
        }
        if (previous) feeds.splice(feeds.indexOf(previous), 1);
        if (next?.isSubscribed) insertSorted(feeds, next);
    };

    return createDerivedStore([lifecycle.store, library.feeds], (previousState) => {
        const feeds = previousState?.feeds.slice() ?? [];
        for (const feedId of changedFeedIds) applyChange(feeds, feedId);
        changedFeedIds.clear();
        return { feeds };
    });
};
