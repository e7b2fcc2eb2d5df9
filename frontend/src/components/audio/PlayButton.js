import { useEpisodeStatus } from "../../hooks/usePlayback";
import { useTransportControls } from "../../hooks/useTransportControls";
import { isActiveStatus } from "../../services/playback/createPlaybackStore";
import { getEpisodeTitle } from "../../services/playback/getEpisodeTitle";
import { IconButton } from "../common/IconButton";

/** The round button that plays or pauses the episode `item`. Remaining props go to the IconButton. */
export const PlayButton = ({ item, isTitleInLabel = true, ...buttonProps }) => {
    const status = useEpisodeStatus(item.key);
    const { togglePlayback } = useTransportControls();
    const isActive = isActiveStatus(status);
    const commandLabel = isActive ? "Pause" : "Play";

    return (
        <IconButton
            variant="primary"
            icon={isActive ? "material:pause" : "material:play"}
            label={isTitleInLabel ? `${commandLabel} ${getEpisodeTitle(item)}` : commandLabel}
            isLoading={status === "buffering"}
            onPress={() => togglePlayback(item.key)}
            {...buttonProps}
        />
    );
};
