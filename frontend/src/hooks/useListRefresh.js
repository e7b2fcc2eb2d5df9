import { formatQuantity } from "../utils/formatNumber";
import { useServices } from "./AppContext";
import { usePendingAction } from "./useAction";
import { useToast } from "./useToast";

const describeResult = ({ newItemCount, errors }) => {
    const newItemsText = newItemCount > 0 ? formatQuantity(newItemCount, "new item") : "No new items";
    if (errors.length === 0) return newItemsText;
    return `${newItemsText}. Couldn't refresh ${formatQuantity(errors.length, "feed")}.`;
};

/** Returns `[refreshList, isRefreshing]` for the list `scope`. Only a feed's own list fetches a manual feed. */
export const useListRefresh = (scope) => {
    const { itemLists, refresh } = useServices();
    const { showMessage } = useToast();
    const [runAction, isRefreshing] = usePendingAction();

    const refreshScope = () =>
        scope.type === "feed"
            ? refresh.refreshFeed(scope.id)
            : refresh.refreshAutomaticFeeds(itemLists.getScopeFeeds(scope));

    return [() => runAction(async () => showMessage(describeResult(await refreshScope()))), isRefreshing];
};
