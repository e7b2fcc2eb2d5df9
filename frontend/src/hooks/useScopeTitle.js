import { useCategories, useFeed, useFilters } from "./useLibrary";

/** Returns the title of the list `scope`, or null when the scope is unknown or its subject has been deleted. */
export const useScopeTitle = ({ type, id }) => {
    const feed = useFeed(id);
    const category = useCategories().find((candidate) => candidate.id === id);
    const filter = useFilters().find((candidate) => candidate.id === id);

    if (type === "unread") return "All Unread";
    if (type === "saved") return "Saved";
    if (type === "feed" && feed?.isSubscribed) return feed.title;
    if (type === "category") return id === null ? "Uncategorized" : (category?.name ?? null);
    if (type === "filter" && filter) return `Hidden by “${filter.term}”`;
    return null;
};
