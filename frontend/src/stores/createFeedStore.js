import { compareFeeds } from "../services/library/groupFeeds";
import { createDerivedStore } from "./createDerivedStore";

const hasSameSortKey = (first, second) =>
    first.title === second.title && first.favorite === second.favorite && first.sortIndex === second.sortIndex;

const insertSorted = (sortedFeeds, feed) => {
    let start = 0;
    let end = sortedFeeds.length;
    while (start < end) {
        const middle = (start + end) >> 1;
        if (compareFeeds(sortedFeeds[middle], feed) <= 0) start = middle + 1;
        else end = middle;
    }
    sortedFeeds.splice(start, 0, feed);
};

/** The subscribed feeds in display order. Collation is slow on Hermes, so only a feed that may have moved is compared. */
export const createFeedStore = ({ library, lifecycle }) =>
    createDerivedStore([lifecycle.store, library.feeds], ({ feeds: previousFeeds } = { feeds: [] }) => {
        const feeds = previousFeeds
            .map((feed) => library.feeds.get(feed.id))
            .filter((feed, index) => feed?.isSubscribed && hasSameSortKey(feed, previousFeeds[index]));
        const subscribedFeeds = library.getSubscribedFeeds();
        if (feeds.length < subscribedFeeds.length) {
            const unmovedFeeds = new Set(feeds);
            subscribedFeeds.filter((feed) => !unmovedFeeds.has(feed)).forEach((feed) => insertSorted(feeds, feed));
        }
        return { feeds };
    });
