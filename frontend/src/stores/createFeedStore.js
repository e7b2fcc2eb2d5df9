import { compareFeeds } from "../services/library/groupFeeds";
import { createDerivedStore } from "./createDerivedStore";

const hasSameSortKey = (first, second) =>
    first.title === second.title && first.favorite === second.favorite && first.sortIndex === second.sortIndex;

/** The subscribed feeds in display order. Collation is slow on Hermes, so it sorts only when the order can change. */
export const createFeedStore = ({ library, lifecycle }) =>
    createDerivedStore([lifecycle.store, library.feeds], ({ feeds: previousFeeds } = { feeds: [] }) => {
        const subscribedFeeds = library.getSubscribedFeeds();
        const feeds = previousFeeds.map((feed) => library.feeds.get(feed.id));
        const isOrderUnchanged =
            feeds.length === subscribedFeeds.length &&
            feeds.every((feed, index) => feed?.isSubscribed && hasSameSortKey(feed, previousFeeds[index]));
        return { feeds: isOrderUnchanged ? feeds : subscribedFeeds.sort(compareFeeds) };
    });
