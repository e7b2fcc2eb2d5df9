import { FlatList, View } from "react-native";
import { SPACING } from "../../../constants/theme";
import { useContinueListening } from "../../../hooks/usePlayback";
import { Card } from "../../common/Card";
import { SectionHeader } from "../../common/SectionHeader";
import { EpisodeRow } from "../EpisodeRow";
import { PlayButton } from "../PlayButton";

const MAX_CARD_WIDTH = 338;
const CARD_GAP = 12;
const CONTENT_STYLE = { gap: CARD_GAP, paddingHorizontal: SPACING.gutter };

/** A carousel of the partly played episodes. The edge of the next card stays visible to show that it scrolls. */
export const ContinueListening = ({ contentWidth, onOpen, onOpenMenu }) => {
    const items = useContinueListening();
    if (items.length === 0) return null;

    const fullWidth = contentWidth - 2 * SPACING.gutter;
    const cardWidth = items.length === 1 ? fullWidth : Math.min(MAX_CARD_WIDTH, fullWidth - SPACING.md);

    const renderCard = ({ item }) => (
        <Card style={{ width: cardWidth }}>
            <EpisodeRow
                itemKey={item.key}
                artworkSize={72}
                trailing={<PlayButton item={item} className="ml-2" />}
                onOpen={onOpen}
                onOpenMenu={onOpenMenu}
                className="grow py-1.5"
            />
        </Card>
    );

    return (
        <View testID="continue-listening" className="gap-1">
            <SectionHeader title="Continue listening" className="px-4" />
            <FlatList
                horizontal
                data={items}
                renderItem={renderCard}
                initialNumToRender={3}
                snapToInterval={cardWidth + CARD_GAP}
                decelerationRate="fast"
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={CONTENT_STYLE}
            />
        </View>
    );
};
