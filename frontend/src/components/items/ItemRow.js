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
import { getRowLabel } from "./describeItem";
import { ItemRowContent } from "./ItemRowContent";
import { SwipeableRow } from "./SwipeableRow";

const SEPARATOR_STYLE = { position: "absolute", bottom: 0, left: SPACING.xl, right: 0 };

/** Lies over the row instead of inside its Touchable, so that it is a separate accessibility element. */
const PlayControl = ({ item, isCompact }) => (
    <View
        pointerEvents="box-none"
        className={`absolute inset-y-0 justify-center ${isCompact ? "right-2" : "right-3.5 pt-5"}`}
    >
        <PlayButton item={item} size={isCompact ? 28 : 40} />
    </View>
);

const SubscribedRow = ({ listedItem, now, query, isCompact, showsSource, onOpen, onOpenMenu, setScrollEnabled }) => {
    // A deleted item remains listed until the list is rebuilt.
    const item = useItem(listedItem.key) ?? listedItem;
    const feed = useFeed(item.feedId);
    const excerpt = useSearchExcerpt(item, query);
    const getItemActions = useItemActions();

    const { read, save } = getItemActions(item);
    const actions = { read, save, longpress: { label: "More actions", onPress: () => onOpenMenu(item.key) } };
    const contentProps = { item, feed, now, excerpt, query, isCompact, showsSource };

    return (
        <SwipeableRow recyclingKey={item.key} leftAction={read} rightAction={save} setScrollEnabled={setScrollEnabled}>
            <Touchable
                testID="item-row"
                label={getRowLabel(contentProps)}
                feedback="highlight"
                accessibilityActions={Object.entries(actions).map(([name, { label }]) => ({ name, label }))}
                onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]?.onPress()}
                onPress={() => onOpen(item)}
                onLongPress={actions.longpress.onPress}
            >
                <ItemRowContent {...contentProps} />
            </Touchable>
            {isEpisode(item) && <PlayControl item={item} isCompact={isCompact} />}
            <Divider style={SEPARATOR_STYLE} />
        </SwipeableRow>
    );
};

/** A list row. It subscribes to its own item, so a change to that item renders no other row. */
export const ItemRow = memo(SubscribedRow);
