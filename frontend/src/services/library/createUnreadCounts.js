import { isCountedAsUnread } from "./records";

/** Keeps each feed's unread count in its own table, so that the Feeds tab renders before items have loaded. */
export const createUnreadCounts = ({ library, duplicateIndex }) => {
    const table = library.defineTable({ name: "unreadCounts", keyField: "feedId" });

    const getUnreadCount = (feedId) => table.get(feedId)?.count ?? 0;

    const setUnreadCount = (feedId, count) => {
        if (count === 0) table.remove(feedId);
        else if (count !== getUnreadCount(feedId)) table.put({ feedId, count });
    };

    library.items.subscribe(({ previous, next }) => {
        const difference = Number(isCountedAsUnread(next)) - Number(isCountedAsUnread(previous));
        const { feedId } = next ?? previous;
        if (difference !== 0) setUnreadCount(feedId, getUnreadCount(feedId) + difference);
    });

    /** Returns the unread count of the unmuted feeds among `feeds`, counting an article in several feeds once. */
    const getUnreadTotal = (feeds) => {
        const feedIds = new Set(feeds.filter((feed) => !feed.muted).map((feed) => feed.id));
        const sum = [...feedIds].reduce((total, feedId) => total + getUnreadCount(feedId), 0);
        return sum - duplicateIndex.countRedundantUnreadCopies(feedIds);
    };

    return { table, getUnreadCount, getUnreadTotal, setUnreadCount };
};
