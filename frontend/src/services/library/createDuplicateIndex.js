import { isEpisode } from "./records";

const getArticleLink = (item) => (item && !isEpisode(item) ? item.link : null);

/** Finds the same article in different feeds by its cleaned link. */
export const createDuplicateIndex = ({ library: { items } }) => {
    const itemKeysByLink = new Map();
    const sharedLinks = new Set();

    const indexItem = (item) => {
        const link = getArticleLink(item);
        if (!link) return;
        const itemKeys = itemKeysByLink.get(link);
        if (!itemKeys) return void itemKeysByLink.set(link, [item.key]);
        itemKeys.push(item.key);
        sharedLinks.add(link);
    };

    const unindexItem = (item) => {
        const link = getArticleLink(item);
        if (!link) return;
        const itemKeys = itemKeysByLink.get(link).filter((key) => key !== item.key);
        if (itemKeys.length > 0) itemKeysByLink.set(link, itemKeys);
        else itemKeysByLink.delete(link);
        if (itemKeys.length < 2) sharedLinks.delete(link);
    };

    items.subscribe(({ previous, next }) => {
        if (getArticleLink(previous) === getArticleLink(next)) return;
        unindexItem(previous);
        indexItem(next);
    });

    /** Returns the items with `link`, or none when one feed repeats it: such a link does not identify an article. */
    const getCopies = (link) => {
        const itemsByFeedId = new Map();
        for (const key of itemKeysByLink.get(link)) {
            const item = items.get(key);
            if (itemsByFeedId.has(item.feedId)) return [];
            itemsByFeedId.set(item.feedId, item);
        }
        return [...itemsByFeedId.values()];
    };

    /** Returns the copies of `item` in other feeds. */
    const getDuplicates = (item) => {
        const link = getArticleLink(item);
        return sharedLinks.has(link) ? getCopies(link).filter((copy) => copy.key !== item.key) : [];
    };

    /** Returns all but the earliest of each article's copies that satisfy `isIncluded`. */
    const getRedundantCopies = (isIncluded) =>
        [...sharedLinks].flatMap((link) =>
            getCopies(link)
                .filter(isIncluded)
                .sort((first, second) => first.publishedAt - second.publishedAt)
                .slice(1),
        );

    return { indexItem, getDuplicates, getRedundantCopies };
};
