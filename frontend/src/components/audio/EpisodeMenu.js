import { useDownloadActions } from "../../hooks/useDownloadActions";
import { useEpisodeActions } from "../../hooks/useEpisodeActions";
import { useFeed, useItem } from "../../hooks/useLibrary";
import { getEpisodeTitle } from "../../services/playback/getEpisodeTitle";
import { ActionMenuSheet } from "../common/ActionMenuSheet";

/** The actions on the episode `itemKey`, between `firstActions` and `lastActions`. It is hidden while `itemKey` is null. */
export const EpisodeMenu = ({ itemKey, firstActions = [], lastActions = [], onClose }) => {
    const item = useItem(itemKey);
    const feed = useFeed(item?.feedId);
    const { toggleQueued, playNext, togglePlayed, toggleSaved, share } = useEpisodeActions(item) ?? {};
    const { transferAction, removeAction } = useDownloadActions(itemKey);
    const episodeActions = [playNext, toggleQueued, transferAction, removeAction, togglePlayed, toggleSaved, share];

    return (
        <ActionMenuSheet
            isVisible={Boolean(item)}
            title={item && getEpisodeTitle(item)}
            subtitle={feed?.title}
            actions={[...firstActions, ...episodeActions, ...lastActions].filter((action) => !action?.isDisabled)}
            onClose={onClose}
        />
    );
};
