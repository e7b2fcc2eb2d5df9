import { useAppStore, useServices } from "./AppContext";

/** The subscribed feeds, favorites first. */
export const useFeeds = () => useAppStore("feeds", (state) => state.feeds);

/** The feed `feedId`, which may be a deleted feed that still has saved items, or undefined. */
export const useFeed = (feedId) => {
    const { library } = useServices();
    return useAppStore("feeds", () => library.feeds.get(feedId));
};

export const useCategories = () => useAppStore("categories", (state) => state.categories);

export const useFilters = () => useAppStore("filters", (state) => state.filters);

/** The item `itemKey`, or undefined. The component renders again only when this item changes. */
export const useItem = (itemKey) => {
    const { library } = useServices();
    return useAppStore("items", () => library.items.get(itemKey));
};

export const useUnreadCount = (feedId) => {
    const { unreadCounts } = useServices();
    return useAppStore("unreadCounts", () => unreadCounts.getUnreadCount(feedId));
};

export const useUnreadTotal = (feeds) => {
    const { unreadCounts } = useServices();
    return useAppStore("unreadCounts", () => unreadCounts.getUnreadTotal(feeds));
};
