import { millisecondsInDay } from "date-fns/constants";
import { useAdapters } from "../../hooks/AppContext";
import { useBulkRead } from "../../hooks/useBulkRead";
import { isAggregateScope } from "../../services/library/createItemLists";
import { ActionMenuSheet } from "../common/ActionMenuSheet";

export const MarkReadSheet = ({ scope, items, ...sheetProps }) => {
    const { clock } = useAdapters();
    const markItemsRead = useBulkRead(scope);

    const markOlderItemsRead = (dayCount) => {
        const cutoffTime = clock.getTime() - dayCount * millisecondsInDay;
        return markItemsRead(items.filter((item) => item.publishedAt < cutoffTime));
    };

    return (
        <ActionMenuSheet
            title="Mark as read"
            subtitle={isAggregateScope(scope) && "Skips queued, downloaded and started episodes."}
            actions={[
                { label: "All items", icon: "checkmark-done", onPress: () => markItemsRead(items) },
                { label: "Older than a day", icon: "time-outline", onPress: () => markOlderItemsRead(1) },
                { label: "Older than a week", icon: "calendar-outline", onPress: () => markOlderItemsRead(7) },
            ]}
            {...sheetProps}
        />
    );
};
