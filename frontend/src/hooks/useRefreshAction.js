import { useServices } from "./AppContext";
import { usePendingAction } from "./useAction";

/** Returns `[refreshFeeds, isRefreshing]` for the user's refresh of every non-manual feed. */
export const useRefreshAction = () => {
    const { refresh } = useServices();
    const [runAction, isRefreshing] = usePendingAction();
    return [() => runAction(() => refresh.refreshAutomaticFeeds()), isRefreshing];
};
