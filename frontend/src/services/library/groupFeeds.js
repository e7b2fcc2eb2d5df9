const titleCollator = new Intl.Collator(undefined, { sensitivity: "base", numeric: true });

/** Orders feeds with favorites first, then by `sortIndex` and title. */
export const compareFeeds = (first, second) =>
    second.favorite - first.favorite ||
    first.sortIndex - second.sortIndex ||
    titleCollator.compare(first.title, second.title);

/** Returns `[{ categoryId, name, feeds }]` in the order of `categories`, without empty groups, Uncategorized last. */
export const groupFeeds = (feeds, categories) => {
    const groups = new Map(categories.map(({ id, name }) => [id, { categoryId: id, name, feeds: [] }]));
    groups.set(null, { categoryId: null, name: "Uncategorized", feeds: [] });
    for (const feed of feeds) (groups.get(feed.categoryId) ?? groups.get(null)).feeds.push(feed);
    return [...groups.values()].filter((group) => group.feeds.length > 0);
};
