import { useRouter } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { RADII, SPACING } from "../../../constants/theme";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { useUnreadCount } from "../../../hooks/useLibrary";
import { getShowHref } from "../../../utils/routeHrefs";
import { AppText } from "../../common/AppText";
import { Artwork } from "../../common/Artwork";
import { CountBadge } from "../../common/CountBadge";
import { SectionHeader } from "../../common/SectionHeader";
import { Touchable } from "../../common/Touchable";

const PHONE_COLUMN_COUNT = 3;
const LARGE_TEXT_COLUMN_COUNT = 2;
const MIN_WIDE_TILE_SIZE = 124;
const COLUMN_GAP = 12;

const getTileSize = (contentWidth, minColumnCount) => {
    const gridWidth = contentWidth - 2 * SPACING.gutter + COLUMN_GAP;
    const columnCount = Math.max(minColumnCount, Math.floor(gridWidth / (MIN_WIDE_TILE_SIZE + COLUMN_GAP)));
    return Math.floor(gridWidth / columnCount - COLUMN_GAP);
};

const ShowTile = memo(function ShowTile({ feed, size }) {
    const router = useRouter();
    const unplayedCount = useUnreadCount(feed.id);

    return (
        <Touchable
            label={unplayedCount > 0 ? `${feed.title}, ${unplayedCount} unplayed` : feed.title}
            onPress={() => router.navigate(getShowHref(feed.id))}
            className="gap-1.5"
            style={{ width: size }}
        >
            <Artwork url={feed.iconUrl} title={feed.title} size={size} radius={RADII.button} />
            <AppText variant="caption" weight="medium" color="textSecondary" numberOfLines={2}>
                {feed.title}
            </AppText>
            {unplayedCount > 0 && (
                <View className="absolute -right-2 -top-2 rounded-full bg-background p-0.5">
                    <CountBadge count={unplayedCount} isFilled />
                </View>
            )}
        </Touchable>
    );
});

export const ShowGrid = ({ feeds, contentWidth }) => {
    const tileSize = getTileSize(contentWidth, useIsLargeText() ? LARGE_TEXT_COLUMN_COUNT : PHONE_COLUMN_COUNT);

    return (
        <View className="gap-2 px-4">
            <SectionHeader title="Shows" />
            <View className="flex-row flex-wrap" style={{ columnGap: COLUMN_GAP, rowGap: SPACING.md }}>
                {feeds.map((feed) => (
                    <ShowTile key={feed.id} feed={feed} size={tileSize} />
                ))}
            </View>
        </View>
    );
};
