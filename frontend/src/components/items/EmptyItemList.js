import { useAppStatus } from "../../hooks/useAppStatus";
import { useListOptions } from "../../hooks/useListOptions";
import { EmptyState } from "../common/EmptyState";
import { ErrorState } from "../common/ErrorState";

/** Explains why the list `scope` has no items. `feedError` is the last refresh error of a feed's own list. */
export const EmptyItemList = ({ scope, feedError, isRefreshing, onRefresh, onEditFeed }) => {
    const { isUnreadOnly, setOption } = useListOptions(scope);
    const isOnline = useAppStatus((status) => status.isOnline);
    const refreshAction = { icon: "refresh", isLoading: isRefreshing, isDisabled: !isOnline, onPress: onRefresh };
    const showAllAction = isUnreadOnly &&
        scope.type !== "unread" && { label: "Show read items", onPress: () => setOption("isUnreadOnly", false) };

    if (feedError) {
        return (
            <ErrorState
                isInline
                title="Couldn't refresh"
                message={feedError}
                action={{ label: "Retry", ...refreshAction }}
                secondaryAction={{ label: "Edit feed", onPress: onEditFeed }}
            />
        );
    }
    if (scope.type === "filter" && !isUnreadOnly) {
        return (
            <EmptyState
                isInline
                icon="funnel-outline"
                title="Nothing hidden"
                message="Items that match this filter appear here instead of in your lists."
            />
        );
    }
    return (
        <EmptyState
            isInline
            icon={isUnreadOnly ? "checkmark-done" : "newspaper-outline"}
            title={isUnreadOnly ? "All caught up" : "No items yet"}
            message={isOnline ? "New items will appear here." : "New items appear once you're back online."}
            action={{ label: "Refresh", ...refreshAction }}
            secondaryAction={showAllAction}
        />
    );
};
