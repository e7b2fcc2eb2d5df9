import { useMemo, useState } from "react";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { useAdapters } from "../../hooks/AppContext";
import { usePagedItems } from "../../hooks/usePagedItems";
import { useQueue } from "../../hooks/usePlayback";
import { useQueueActions } from "../../hooks/useQueueActions";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Pill } from "../common/Pill";
import { SectionHeader } from "../common/SectionHeader";
import { EpisodeMenu } from "./EpisodeMenu";
import { EpisodeRow } from "./EpisodeRow";
import { describeQueue } from "./episodeText";
import { PagingButton } from "./PagingButton";
import { getQueueMoveActions } from "./queueMoveActions";

// Screen readers use the row's move actions instead.
const DragHandle = () => (
    <Sortable.Handle>
        <View aria-hidden testID="drag-handle" className="h-16 w-touch items-center justify-center">
            <Icon name="reorder-two" size={22} color="textMuted" />
        </View>
    </Sortable.Handle>
);

/** The queue, reorderable by dragging. `scrollRef` is an animated ref of the scroll view that contains it. */
export const QueueSection = ({ scrollRef, initialCount, onOpen }) => {
    const { haptics } = useAdapters();
    const items = useQueue();
    const queueActions = useQueueActions();
    const itemKeys = useMemo(() => items.map((item) => item.key), [items]);
    const paging = usePagedItems(itemKeys, initialCount);
    const [menuItemKey, setMenuItemKey] = useState(null);

    const getMoveActions = (itemKey) =>
        getQueueMoveActions(queueActions, itemKey, itemKeys.indexOf(itemKey), itemKeys.length);

    const renderRow = ({ item: itemKey }) => (
        <EpisodeRow
            itemKey={itemKey}
            artworkSize={48}
            dragHandle={<DragHandle />}
            actions={[
                ...getMoveActions(itemKey),
                { label: "Remove from queue", onPress: () => queueActions.remove(itemKey) },
            ]}
            onOpen={onOpen}
            onOpenMenu={setMenuItemKey}
        />
    );

    const handleDragEnd = ({ key, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) queueActions.move(key, toIndex);
    };

    return (
        <View testID="queue">
            <SectionHeader
                title="Queue"
                action={
                    items.length > 0 && (
                        <Pill label="Clear" accessibilityLabel="Clear queue" onPress={queueActions.clear} />
                    )
                }
                className="px-4"
            />
            <AppText variant="secondary" color="textMuted" className="-mt-1.5 px-4 pb-1">
                {items.length > 0 ? describeQueue(items) : "Episodes that you add to the queue play one after another."}
            </AppText>
            {items.length > 0 && (
                <Sortable.Grid
                    customHandle
                    data={paging.visibleItems}
                    renderItem={renderRow}
                    scrollableRef={scrollRef}
                    overDrag="vertical"
                    dragActivationDelay={0}
                    // Activation is asynchronous even without a delay, and by default a quick first move cancels it.
                    dragActivationFailOffset={Infinity}
                    activeItemScale={1.02}
                    enableActiveItemSnap={false}
                    onDragStart={() => haptics.triggerImpact()}
                    onDragEnd={handleDragEnd}
                />
            )}
            <PagingButton paging={paging} listLabel="queue" />
            <EpisodeMenu
                itemKey={menuItemKey}
                firstActions={getMoveActions(menuItemKey)}
                onClose={() => setMenuItemKey(null)}
            />
        </View>
    );
};
