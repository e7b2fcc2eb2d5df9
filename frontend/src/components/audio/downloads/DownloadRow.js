import { useDownloadActions } from "../../../hooks/useDownloadActions";
import { useItem } from "../../../hooks/useLibrary";
import { getEpisodeTitle } from "../../../services/playback/getEpisodeTitle";
import { formatBytes } from "../../../utils/formatNumber";
import { joinDetails } from "../../../utils/joinText";
import { IconButton } from "../../common/IconButton";
import { EpisodeRow } from "../EpisodeRow";
import { describeDownload, describeProgress } from "../episodeText";
import { PlayButton } from "../PlayButton";

const getRowStatus = (item, download) => {
    if (download.status === "done") {
        return { text: joinDetails(formatBytes(download.byteCount), describeProgress(item)), progress: null };
    }
    const isError = download.status === "failed";
    return { text: describeDownload(download), progress: isError ? null : download.progress, isError };
};

export const DownloadRow = ({ itemKey, onOpen, onOpenMenu }) => {
    const item = useItem(itemKey);
    const { download, transferAction, removeAction } = useDownloadActions(itemKey);
    if (!item || !download) return null;

    const getButtonProps = (action) => ({ ...action, label: `${action.label}, ${getEpisodeTitle(item)}` });
    const buttons = (
        <>
            <IconButton {...getButtonProps(removeAction)} iconSize={20} color="textMuted" />
            {transferAction ? (
                <IconButton {...getButtonProps(transferAction)} variant="filled" />
            ) : (
                <PlayButton item={item} />
            )}
        </>
    );

    return (
        <EpisodeRow
            itemKey={itemKey}
            status={getRowStatus(item, download)}
            trailing={buttons}
            onOpen={onOpen}
            onOpenMenu={onOpenMenu}
        />
    );
};
