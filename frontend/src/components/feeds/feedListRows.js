const UNCATEGORIZED_KEY = "uncategorized";

/** Returns the value that identifies `group` in the "collapsedCategoryIds" setting. */
const getGroupKey = (group) => group.categoryId ?? UNCATEGORIZED_KEY;

/** Flattens the result of `groupFeeds` into the rows of a virtualized list, without the feeds of collapsed groups. */
export const buildFeedListRows = (groups, collapsedKeys) =>
    groups.flatMap((group) => {
        const groupKey = getGroupKey(group);
        const isCollapsed = collapsedKeys.includes(groupKey);
        const feedRows = (isCollapsed ? [] : group.feeds).map((feed) => ({
            type: "feed",
            key: feed.id,
            feed,
            isLast: feed === group.feeds.at(-1),
        }));
        return [{ type: "category", key: groupKey, group, isCollapsed }, ...feedRows];
    });
