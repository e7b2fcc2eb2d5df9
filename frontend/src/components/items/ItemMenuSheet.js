import { useRouter } from "expo-router";
import { useBulkRead } from "../../hooks/useBulkRead";
import { useItemActions } from "../../hooks/useItemActions";
import { useFeed, useItem } from "../../hooks/useLibrary";
import { getScopeHref } from "../../utils/listScope";
import { ActionMenuSheet } from "../common/ActionMenuSheet";
import { getItemTitle } from "./describeItem";

/** The long-press menu of the item `itemKey` among the `items` of `scope`. It is hidden while `itemKey` is null. */
export const ItemMenuSheet = ({ itemKey, items, scope, onClose }) => {
    const router = useRouter();
    const item = useItem(itemKey);
    const feed = useFeed(item?.feedId);
    const getItemActions = useItemActions();
    const markItemsRead = useBulkRead(scope);

    const listActions = () => {
        const index = items.findIndex(({ key }) => key === itemKey);
        return [
            ...Object.values(getItemActions(item)).map(({ label, icon, onPress }) => ({ label, icon, onPress })),
            index > 0 && {
                label: "Mark above as read",
                icon: "arrow-up",
                onPress: () => markItemsRead(items.slice(0, index)),
            },
            index !== -1 &&
                index < items.length - 1 && {
                    label: "Mark below as read",
                    icon: "arrow-down",
                    onPress: () => markItemsRead(items.slice(index + 1)),
                },
            scope.type !== "feed" &&
                feed?.isSubscribed && {
                    label: "Go to feed",
                    icon: "newspaper-outline",
                    onPress: () => router.push(getScopeHref("/items", { type: "feed", id: feed.id })),
                },
        ];
    };

    return (
        <ActionMenuSheet
            isVisible={Boolean(item)}
            title={item && getItemTitle(item)}
            subtitle={feed?.title}
            actions={item ? listActions() : []}
            onClose={onClose}
        />
    );
};
