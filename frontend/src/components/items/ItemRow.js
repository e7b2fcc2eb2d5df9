import { memo } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { SPACING } from "../../constants/theme";
import { useItemActions } from "../../hooks/useItemActions";
import { useFeed, useItem } from "../../hooks/useLibrary";
import { useSearchExcerpt } from "../../hooks/useSearchExcerpt";
import { isEpisode } from "../../services/library/records";
import { PlayButton } from "../audio/PlayButton";
import { Touchable } from "../common/Touchable";
import { getItemLabel } from "./describeItem";
import { ItemRowContent } from "./ItemRowContent";
import { SwipeableRow } from "./SwipeableRow";

const SEPARATOR_STYLE = { position: "absolute", bottom: 0, left: SPACING.xl, right: 0 };

/** A list row. It subscribes to its own item, so a change to that item renders no other row. */
export const ItemRow = memo(function ItemRow({
    listedItem,
    now,
    query,
    onOpen,
    onOpenMenu,
    setScrollEnabled,
    ...contentProps
}) {
    // A deleted item remains listed until the list is rebuilt.
    const item = useItem(listedItem.key) ?? listedItem;
    const feed = useFeed(item.feedId);
    const excerpt = useSearchExcerpt(item, query);
    const { read, save } = useItemActions()(item);
    const actions = { read, save, longpress: { label: "More actions", onPress: () => onOpenMenu(item.key) } };

    return (
        <SwipeableRow recyclingKey={item.key} leftAction={read} rightAction={save} setScrollEnabled={setScrollEnabled}>
            <Touchable
                testID="item-row"
                label={getItemLabel(item, feed, now)}
                feedback="highlight"
                accessibilityActions={Object.entries(actions).map(([name, { label }]) => ({ name, label }))}
                onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]?.onPress()}
                onPress={() => onOpen(item)}
                onLongPress={actions.longpress.onPress}
            >
                <ItemRowContent item={item} feed={feed} now={now} excerpt={excerpt} query={query} {...contentProps} />
            </Touchable>
            {isEpisode(item) && (
                <View
                    pointerEvents="box-none"
                    className={`absolute inset-y-0 justify-center ${contentProps.isCompact ? "right-2.5" : "right-3.5 pt-5"}`}
                >
                    <PlayButton item={item} size={contentProps.isCompact ? 32 : 40} />
                </View>
            )}
            <Divider style={SEPARATOR_STYLE} />
        </SwipeableRow>
    );
});
