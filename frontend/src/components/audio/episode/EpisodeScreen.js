import { ScrollView, View } from "react-native";
import { useEpisodeActions } from "../../../hooks/useEpisodeActions";
import { useFeed, useItem } from "../../../hooks/useLibrary";
import { useEpisodeStatus } from "../../../hooks/usePlayback";
import { useTransportControls } from "../../../hooks/useTransportControls";
import { isEpisode } from "../../../services/library/records";
import { isActiveStatus } from "../../../services/playback/createPlaybackStore";
import { getEpisodeTitle } from "../../../services/playback/getEpisodeTitle";
import { isPartlyPlayed } from "../../../services/playback/isPartlyPlayed";
import { joinDetails } from "../../../utils/joinText";
import { Button } from "../../common/Button";
import { IconButton } from "../../common/IconButton";
import { SectionHeader } from "../../common/SectionHeader";
import { NotesView } from "../../reader/NotesView";
import { CoverScreen } from "../CoverScreen";
import { getArtworkUrl } from "../EpisodeArtwork";
import { describeProgress } from "../episodeText";
import { PlaybackErrorBanner } from "../PlaybackErrorBanner";
import { UnavailableScreen } from "../UnavailableScreen";
import { EpisodeActions } from "./EpisodeActions";
import { EpisodeChapters } from "./EpisodeChapters";
import { EpisodeSummary } from "./EpisodeSummary";

const MainButton = ({ item }) => {
    const status = useEpisodeStatus(item.key);
    const { togglePlayback } = useTransportControls();
    const isActive = isActiveStatus(status);
    const playLabel = isPartlyPlayed(item) ? joinDetails("Resume", describeProgress(item)) : "Play";

    return (
        <Button
            icon={isActive ? "material:pause" : "material:play"}
            label={isActive ? "Pause" : playLabel}
            onPress={() => togglePlayback(item.key)}
        />
    );
};

const EpisodePage = ({ item }) => {
    const feed = useFeed(item.feedId);
    const actions = useEpisodeActions(item);
    const { play } = useTransportControls();

    const playFrom = (positionSec) => play(item.key, { positionSec });
    const headerActions = (
        <>
            <IconButton {...actions.toggleSaved} color={item.saved ? "accentText" : "text"} />
            <IconButton {...actions.share} />
        </>
    );

    return (
        <CoverScreen title={getEpisodeTitle(item)} artworkUrl={getArtworkUrl(item, feed)} actions={headerActions}>
            {(onScroll) => (
                <ScrollView contentContainerClassName="gap-4 px-4 pb-8" scrollEventThrottle={32} onScroll={onScroll}>
                    <EpisodeSummary item={item} />
                    <View className="w-full max-w-[480px] gap-3 self-center">
                        <MainButton item={item} />
                        <PlaybackErrorBanner itemKey={item.key} />
                        <EpisodeActions item={item} actions={actions} />
                    </View>
                    <EpisodeChapters item={item} onSeek={playFrom} />
                    <NotesView item={item} header={<SectionHeader title="Show notes" />} onSeek={playFrom} />
                </ScrollView>
            )}
        </CoverScreen>
    );
};

export const EpisodeScreen = ({ itemKey }) => {
    const item = useItem(itemKey);
    if (item && isEpisode(item)) return <EpisodePage key={itemKey} item={item} />;
    return <UnavailableScreen title="Episode not found" message="It's no longer in your library." />;
};
