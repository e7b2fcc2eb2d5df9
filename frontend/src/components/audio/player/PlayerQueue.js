import { View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { SPACING } from "../../../constants/theme";
import { Card } from "../../common/Card";
import { SectionHeader } from "../../common/SectionHeader";
import { EpisodeRow } from "../EpisodeRow";
import { PlayButton } from "../PlayButton";
import { QueueSection } from "../QueueSection";

const INITIAL_ENTRY_COUNT = 20;
const CONTENT_STYLE = { gap: SPACING.md, paddingBottom: SPACING.xl };

/** The current episode `item` and the queue, shown in the player instead of the artwork and the controls. */
export const PlayerQueue = ({ item, onOpen, onOpenMenu }) => {
    const scrollRef = useAnimatedRef();

    return (
        <Animated.ScrollView ref={scrollRef} contentContainerStyle={CONTENT_STYLE}>
            <View className="gap-1 px-4">
                <SectionHeader title="Now playing" />
                <Card>
                    <EpisodeRow
                        itemKey={item.key}
                        trailing={<PlayButton item={item} className="ml-2" />}
                        onOpen={onOpen}
                        onOpenMenu={onOpenMenu}
                        className="py-1"
                    />
                </Card>
            </View>
            <QueueSection scrollRef={scrollRef} initialCount={INITIAL_ENTRY_COUNT} onOpen={onOpen} />
        </Animated.ScrollView>
    );
};
