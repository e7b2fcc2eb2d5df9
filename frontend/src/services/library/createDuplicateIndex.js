import { isCountedAsUnread, isEpisode } from "./records";

const getArticleLink = (item) => (item && !isEpisode(item) ? item.link : null);

/** Finds the same article in different feeds by its cleaned link. */
export const createDuplicateIndex = ({ library: { items } }) => {
    // Most links belong to one item. Only the others get a Set.
    const itemKeyByLink = new Map();
    const itemKeysBySharedLink = new Map();
    // An overlap is `{ feedIds, linkCount }`: the number of articles that are unread in exactly these feeds.
    const overlapsByFeedIds = new Map();
    const overlapByLink = new Map();

    /** Returns the items with `link`, or none when one feed repeats it: such a link does not identify an article. */
    const getCopies = (link) => {
        const copies = [];
        for (const key of itemKeysBySharedLink.get(link) ?? []) {
            const item = items.get(key);
            if (copies.some((copy) => copy.feedId === item.feedId)) return [];
            copies.push(item);
        }
        return copies;
    };

    const updateOverlap = (link) => {
        if (overlapByLink.has(link)) overlapByLink.get(link).linkCount--;
        overlapByLink.delete(link);
        const unreadCopies = getCopies(link).filter(isCountedAsUnread);
        if (unreadCopies.length < 2) return;
        const feedIds = unreadCopies.map((item) => item.feedId).sort();
        const overlap = overlapsByFeedIds.get(feedIds.join()) ?? { feedIds, linkCount: 0 };
        overlap.linkCount++;
        overlapsByFeedIds.set(feedIds.join(), overlap);
        overlapByLink.set(link, overlap);
    };

    const indexItem = (item) => {
        const link = getArticleLink(item);
        if (!link) return;
        const otherKey = itemKeyByLink.get(link);
        if (otherKey === undefined) return void itemKeyByLink.set(link, item.key);
        itemKeysBySharedLink.set(link, (itemKeysBySharedLink.get(link) ?? new Set([otherKey])).add(item.key));
        updateOverlap(link);
    };

    const unindexItem = (item) => {
        const link = getArticleLink(item);
        const itemKeys = itemKeysBySharedLink.get(link);
        if (!itemKeys) return void itemKeyByLink.delete(link);
        itemKeys.delete(item.key);
        const [remainingKey] = itemKeys;
        itemKeyByLink.set(link, remainingKey);
        if (itemKeys.size === 1) itemKeysBySharedLink.delete(link);
        updateOverlap(link);
    };

    items.subscribe(({ previous, next }) => {
        const link = getArticleLink(next);
        if (link !== getArticleLink(previous)) {
            unindexItem(previous);
            indexItem(next);
        } else if (itemKeysBySharedLink.has(link)) {
            updateOverlap(link);
        }
    });

    /** Returns the copies of `item` in other feeds. */
    const getDuplicates = (item) => getCopies(getArticleLink(item)).filter((copy) => copy.key !== item.key);

    /** Returns all but the earliest of each article's copies that satisfy `isIncluded`. */
    const getRedundantCopies = (isIncluded) =>
        [...itemKeysBySharedLink.keys()].flatMap((link) =>
            getCopies(link)
                .filter(isIncluded)
                .sort((first, second) => first.publishedAt - second.publishedAt)
                .slice(1),
        );

    /** Counts the redundant unread copies among the Set `feedIds`, in a time that does not grow with the items. */
    const countRedundantUnreadCopies = (feedIds) => {
        let count = 0;
        for (const overlap of overlapsByFeedIds.values()) {
            count += overlap.linkCount * Math.max(0, overlap.feedIds.filter((id) => feedIds.has(id)).length - 1);
        }
        return count;
    };

    return { indexItem, getDuplicates, getRedundantCopies, countRedundantUnreadCopies };
};
