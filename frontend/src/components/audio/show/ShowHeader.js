import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { RADII } from "../../../constants/theme";
import { useUnreadCount } from "../../../hooks/useLibrary";
import { formatCount } from "../../../utils/formatNumber";
import { AppText } from "../../common/AppText";
import { Artwork } from "../../common/Artwork";
import { IconButton } from "../../common/IconButton";
import { Pill } from "../../common/Pill";
import { SectionHeader } from "../../common/SectionHeader";
import { Touchable } from "../../common/Touchable";

const COVER_WIDTH_RATIO = 0.48;
const MAX_COVER_SIZE = 240;
const COLLAPSED_LINE_COUNT = 3;

const Description = ({ text }) => {
    const [isExpanded, setIsExpanded] = useState(false);

    return (
        <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} className="min-h-touch pt-2">
            <AppText
                variant="secondary"
                color="textSecondary"
                numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
                className="text-center"
            >
                {text}
            </AppText>
        </Touchable>
    );
};

export const ShowHeader = ({ feed, notice, onOpenSettings, onOpenList }) => {
    const coverSize = Math.min(MAX_COVER_SIZE, useWindowDimensions().width * COVER_WIDTH_RATIO);
    const unplayedCount = useUnreadCount(feed.id);

    return (
        <View className="gap-2 px-4">
            <View className="max-w-[560px] items-center self-center">
                <Artwork url={feed.iconUrl} title={feed.title} size={coverSize} radius={RADII.card} />
                <AppText role="heading" variant="headline" numberOfLines={3} className="mt-4 text-center">
                    {feed.title}
                </AppText>
                {Boolean(feed.author) && feed.author !== feed.title && (
                    <AppText weight="medium" color="textSecondary" numberOfLines={2} className="text-center">
                        {feed.author}
                    </AppText>
                )}
                {Boolean(feed.description) && <Description text={feed.description} />}
            </View>
            <Pill icon="options-outline" label="Podcast settings" onPress={onOpenSettings} className="self-center" />
            {notice && <View className="-mx-4">{notice}</View>}
            <SectionHeader
                title="Episodes"
                detail={unplayedCount > 0 ? `${formatCount(unplayedCount)} unplayed` : null}
                action={<IconButton icon="filter" label="Sort, filter and mark played" onPress={onOpenList} />}
            />
        </View>
    );
};
