import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { RADII } from "../../../constants/theme";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { getEpisodeTitle } from "../../../services/playback/getEpisodeTitle";
import { AppText } from "../../common/AppText";
import { EpisodeArtwork } from "../EpisodeArtwork";
import { PlaybackErrorBanner } from "../PlaybackErrorBanner";
import { ChapterButton } from "./ChapterButton";
import { Scrubber } from "./Scrubber";
import { SilenceRemovalPill, SilenceRemovalStatus } from "./SilenceRemoval";
import { SpeedPill } from "./SpeedPill";
import { TransportControls } from "./TransportControls";

const ARTWORK_WIDTH_RATIO = 0.78;
const MAX_ARTWORK_SIZE = 480;
const SHORT_WINDOW_HEIGHT = 700;

/** Takes the height that the controls leave. The artwork is out of the layout flow, so it cannot enlarge its frame. */
const FlexibleArtwork = ({ item, maxSize }) => {
    const [frameHeight, setFrameHeight] = useState(0);

    return (
        <View
            className="min-h-24 grow items-center justify-center"
            style={{ maxHeight: maxSize }}
            onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
        >
            {frameHeight > 0 && (
                <EpisodeArtwork item={item} size={Math.floor(frameHeight)} radius={RADII.card} className="absolute" />
            )}
        </View>
    );
};

/** The artwork and the controls of the current episode `item`. It scrolls only when large text requires it. */
export const NowPlaying = ({ item, feed }) => {
    const { width, height } = useWindowDimensions();
    const isLargeText = useIsLargeText();
    const isShort = height < SHORT_WINDOW_HEIGHT;

    return (
        <ScrollView
            contentContainerClassName={`w-full max-w-[528px] grow justify-center self-center px-6 ${isShort ? "gap-2 pb-2" : "gap-6 pb-2"}`}
            alwaysBounceVertical={false}
        >
            <FlexibleArtwork item={item} maxSize={Math.min(MAX_ARTWORK_SIZE, width * ARTWORK_WIDTH_RATIO)} />
            <View className={isShort ? "pt-1" : "pt-2"}>
                <AppText role="heading" variant="heading" numberOfLines={isLargeText ? 4 : 2} className="text-center">
                    {getEpisodeTitle(item)}
                </AppText>
                <AppText color="textSecondary" numberOfLines={isLargeText ? 2 : 1} className="mt-0.5 text-center">
                    {feed?.title}
                </AppText>
                <ChapterButton />
                <PlaybackErrorBanner itemKey={item.key} className="mt-2" />
                <Scrubber />
            </View>
            <TransportControls item={item} />
            <View className="gap-0.5">
                <View className="flex-row flex-wrap justify-center gap-2">
                    <SpeedPill feed={feed} />
                    <SilenceRemovalPill />
                </View>
                <SilenceRemovalStatus />
            </View>
        </ScrollView>
    );
};
