import { useRouter } from "expo-router";
import { useWindowDimensions, View } from "react-native";
import { RADII } from "../../../constants/theme";
import { useFeed } from "../../../hooks/useLibrary";
import { getEpisodeTitle } from "../../../services/playback/getEpisodeTitle";
import { formatLongDate } from "../../../utils/formatDate";
import { formatDuration } from "../../../utils/formatDuration";
import { joinDetails } from "../../../utils/joinText";
import { getShowHref } from "../../../utils/routeHrefs";
import { AppText } from "../../common/AppText";
import { Icon } from "../../common/Icon";
import { Touchable } from "../../common/Touchable";
import { EpisodeArtwork } from "../EpisodeArtwork";

const ARTWORK_WIDTH_RATIO = 0.42;
const MAX_ARTWORK_SIZE = 240;

export const EpisodeSummary = ({ item }) => {
    const router = useRouter();
    const feed = useFeed(item.feedId);
    const artworkSize = Math.min(MAX_ARTWORK_SIZE, useWindowDimensions().width * ARTWORK_WIDTH_RATIO);
    const durationText = item.durationSec > 0 && formatDuration(item.durationSec);

    return (
        <View className="items-center">
            <EpisodeArtwork item={item} size={artworkSize} radius={RADII.card} />
            <AppText role="heading" variant="headline" className="mt-4 max-w-full text-center">
                {getEpisodeTitle(item)}
            </AppText>
            <Touchable
                role="link"
                label={feed?.title}
                disabled={!feed?.isSubscribed}
                onPress={() => router.navigate(getShowHref(item.feedId))}
                className="-my-1.5 min-h-touch max-w-full flex-row items-center gap-0.5"
            >
                <AppText weight="medium" color="accentText" numberOfLines={2} className="shrink text-center">
                    {feed?.title}
                </AppText>
                {feed?.isSubscribed && <Icon name="chevron-forward" size={15} color="accentText" />}
            </Touchable>
            <AppText variant="secondary" color="textMuted" className="text-center">
                {joinDetails(formatLongDate(item.publishedAt), durationText, item.read && "Played")}
            </AppText>
        </View>
    );
};
