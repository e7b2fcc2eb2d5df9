import { useRouter } from "expo-router";
import { View } from "react-native";
import { SKIP_FORWARD_SEC } from "../../constants/playback";
import { MAX_BAR_FONT_SCALE } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFeed } from "../../hooks/useLibrary";
import { useCurrentEpisode, usePlayback } from "../../hooks/usePlayback";
import { useTransportControls } from "../../hooks/useTransportControls";
import { getEpisodeTitle } from "../../services/playback/getEpisodeTitle";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";
import { ProgressBar } from "../common/ProgressBar";
import { Touchable } from "../common/Touchable";
import { EpisodeArtwork } from "./EpisodeArtwork";
import { PlayButton } from "./PlayButton";

const PROGRESS_STEP_COUNT = 500;

// Quantizing the selection avoids renders for movements of less than a pixel.
const selectProgress = ({ positionSec, durationSec }) =>
    durationSec > 0 ? Math.round((positionSec / durationSec) * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT : 0;

const ProgressLine = () => <ProgressBar progress={usePlayback(selectProgress)} height={2} />;

const MiniPlayerBar = ({ item, bottomInset }) => {
    const router = useRouter();
    const feed = useFeed(item.feedId);
    const { skipForward } = useTransportControls();
    const isBuffering = usePlayback((state) => state.status === "buffering");
    const errorMessage = usePlayback((state) => state.error && getErrorMessage(state.error));
    useAnnouncement(errorMessage);

    const title = getEpisodeTitle(item);
    const subtitle = errorMessage ?? (isBuffering ? "Buffering…" : feed?.title);

    return (
        <View
            testID="mini-player"
            className="bg-card"
            style={{ marginBottom: -bottomInset, paddingBottom: bottomInset }}
        >
            <ProgressLine />
            <View className="w-full max-w-content flex-row items-center self-center pr-2">
                <Touchable
                    label={`Open player, ${title}, ${subtitle}`}
                    onPress={() => router.navigate("/player")}
                    className="min-h-[68px] flex-1 flex-row items-center gap-3 py-2 pl-4 pr-2"
                >
                    <EpisodeArtwork item={item} size={48} />
                    <View className="flex-1">
                        <AppText weight="semibold" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                            {title}
                        </AppText>
                        <AppText
                            variant="secondary"
                            color={errorMessage ? "danger" : "textMuted"}
                            numberOfLines={1}
                            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                        >
                            {subtitle}
                        </AppText>
                    </View>
                </Touchable>
                <PlayButton item={item} isTitleInLabel={false} />
                <IconButton
                    icon={`material:fast-forward-${SKIP_FORWARD_SEC}`}
                    iconSize={26}
                    label={`Forward ${SKIP_FORWARD_SEC} seconds`}
                    onPress={skipForward}
                />
            </View>
        </View>
    );
};

/** The bar of the current episode. Its background extends `bottomInset` into the parent's safe area padding. */
export const MiniPlayer = ({ bottomInset }) => {
    const item = useCurrentEpisode();
    return item ? <MiniPlayerBar item={item} bottomInset={bottomInset} /> : null;
};
