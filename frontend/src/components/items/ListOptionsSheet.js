import { useAppStatus } from "../../hooks/useAppStatus";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useListOptions } from "../../hooks/useListOptions";
import { Row } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { SwitchRow } from "../common/SwitchRow";

/** The options and commands of the list `scope`. Only the list of a feed passes `onEditFeed`. */
export const ListOptionsSheet = ({ scope, isVisible, onRefresh, onEditFeed, onClose }) => {
    const { isUnreadOnly, isOldestFirst, setOption } = useListOptions(scope);
    const isOnline = useAppStatus((status) => status.isOnline);
    const { deferAction, runDeferredAction } = useDeferredAction();

    const selectAction = (action) => {
        deferAction(action);
        onClose();
    };

    return (
        <Sheet
            title="List options"
            isVisible={isVisible}
            isPadded={false}
            onClose={onClose}
            onHidden={runDeferredAction}
        >
            {scope.type !== "unread" && (
                <SwitchRow
                    title="Unread only"
                    icon="filter"
                    hasSeparator={false}
                    value={isUnreadOnly}
                    onValueChange={(value) => setOption("isUnreadOnly", value)}
                />
            )}
            <SwitchRow
                title="Oldest first"
                icon="swap-vertical"
                hasSeparator={false}
                value={isOldestFirst}
                onValueChange={(value) => setOption("isOldestFirst", value)}
            />
            <Row
                title="Refresh"
                icon="refresh"
                hasSeparator={false}
                value={isOnline ? null : "Offline"}
                isDisabled={!isOnline}
                onPress={() => selectAction(onRefresh)}
            />
            {onEditFeed && (
                <Row
                    title="Edit feed"
                    icon="create-outline"
                    hasSeparator={false}
                    onPress={() => selectAction(onEditFeed)}
                />
            )}
        </Sheet>
    );
};
