import { useRouter } from "expo-router";
import { useState } from "react";
import { useAppStore, useServices } from "../../hooks/AppContext";
import { useFeeds } from "../../hooks/useLibrary";
import { useListOptions } from "../../hooks/useListOptions";
import { formatCount, formatQuantity } from "../../utils/formatNumber";
import { getScopeHref } from "../../utils/listScope";
import { DetailHeader } from "../common/DetailHeader";
import { IconButton } from "../common/IconButton";
import { ListOptionsSheet } from "./ListOptionsSheet";
import { MarkReadSheet } from "./MarkReadSheet";

const useScopeUnreadCount = (scope) => {
    const { itemLists, unreadCounts } = useServices();
    // Muting or moving a feed changes the feeds of the scope without changing any count.
    useFeeds();
    return useAppStore("unreadCounts", () =>
        scope.type === "feed"
            ? unreadCounts.getUnreadCount(scope.id)
            : unreadCounts.getUnreadTotal(itemLists.getScopeFeeds(scope)),
    );
};

/** The header of the list `scope`, with its menus. It subscribes to the unread count, so that the list need not. */
export const ItemListHeader = ({ scope, title, items, isRefreshing, onRefresh, onEditFeed }) => {
    const router = useRouter();
    const unreadCount = useScopeUnreadCount(scope);
    const { isUnreadOnly, isOldestFirst } = useListOptions(scope);
    const [visibleSheet, setVisibleSheet] = useState(null);
    const closeSheet = () => setVisibleSheet(null);
    const hasCustomOptions = isOldestFirst || (isUnreadOnly && scope.type !== "unread");

    const getSubtitle = () => {
        if (isRefreshing) return "Refreshing…";
        if (!items) return "Loading…";
        if (scope.type === "filter") return formatQuantity(items.length, "item");
        return unreadCount > 0 ? `${formatCount(unreadCount)} unread` : "No unread items";
    };

    const actions = (
        <>
            <IconButton
                icon="search-outline"
                label="Search"
                onPress={() => router.push(getScopeHref("/search", scope))}
            />
            <IconButton
                icon="checkmark-circle-outline"
                label="Mark as read"
                isDisabled={!items?.length}
                onPress={() => setVisibleSheet("markRead")}
            />
            <IconButton
                icon="options-outline"
                label="List options"
                variant={hasCustomOptions ? "tinted" : "plain"}
                onPress={() => setVisibleSheet("options")}
            />
        </>
    );

    return (
        <>
            <DetailHeader title={title} subtitle={getSubtitle()} actions={actions} />
            <MarkReadSheet scope={scope} items={items} isVisible={visibleSheet === "markRead"} onClose={closeSheet} />
            <ListOptionsSheet
                scope={scope}
                isVisible={visibleSheet === "options"}
                onRefresh={onRefresh}
                onEditFeed={onEditFeed}
                onClose={closeSheet}
            />
        </>
    );
};
