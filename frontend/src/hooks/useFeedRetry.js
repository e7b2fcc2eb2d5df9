import { useServices } from "./AppContext";
import { usePendingAction } from "./useAction";
import { useAppStatus } from "./useAppStatus";
import { useToast } from "./useToast";

/** Returns the `{ isLoading, isDisabled, onPress }` props of a control that refreshes the failing `feed`. */
export const useFeedRetry = (feed) => {
    const { refresh } = useServices();
    const { showMessage } = useToast();
    const [runAction, isLoading] = usePendingAction();
    const isDisabled = useAppStatus((status) => !status.isOnline);

    const retryFeed = async () => {
        await refresh.refreshFeed(feed.id);
        showMessage(`${feed.title} is working again`);
    };

    return { isLoading, isDisabled, onPress: () => runAction(retryFeed) };
};
