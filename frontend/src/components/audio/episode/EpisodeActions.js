import { View } from "react-native";
import { useDownloadActions } from "../../../hooks/useDownloadActions";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { useIsQueued } from "../../../hooks/usePlayback";
import { AppText } from "../../common/AppText";
import { Card } from "../../common/Card";
import { Icon } from "../../common/Icon";
import { IconButton } from "../../common/IconButton";
import { ProgressBar } from "../../common/ProgressBar";
import { Touchable } from "../../common/Touchable";
import { describeDownload } from "../episodeText";

const ActionTile = ({ label, icon, isActive = false, ...touchableProps }) => {
    const color = isActive ? "accentText" : "text";
    const widthClass = useIsLargeText() ? "w-1/2" : "w-1/4";

    return (
        <Touchable
            label={label}
            feedback="highlight"
            className={`items-center gap-1 px-1 py-3 ${widthClass}`}
            {...touchableProps}
        >
            <Icon name={icon} size={24} color={color} />
            <AppText variant="caption" weight="medium" color={color} className="text-center">
                {label}
            </AppText>
        </Touchable>
    );
};

const DownloadStatus = ({ download, transferAction }) => {
    const isDone = download.status === "done";
    const hasFailed = download.status === "failed";

    return (
        <View className="min-h-touch flex-row items-center gap-3 border-t border-border py-1 pl-4 pr-2">
            {isDone && <Icon name="arrow-down-circle" size={18} color="accentText" />}
            <View className="flex-1 gap-1.5 py-1.5">
                <AppText variant="secondary" color={hasFailed ? "danger" : "textSecondary"} isTabular>
                    {describeDownload(download)}
                </AppText>
                {!isDone && download.progress !== null && (
                    <ProgressBar label="Download progress" progress={download.progress} />
                )}
            </View>
            {transferAction && <IconButton variant="filled" size={36} {...transferAction} />}
        </View>
    );
};

/** The secondary actions of the episode `item` and the state of its download. `actions` is from `useEpisodeActions`. */
export const EpisodeActions = ({ item, actions }) => {
    const isQueued = useIsQueued(item.key);
    const { download, transferAction, removeAction } = useDownloadActions(item.key);

    return (
        <Card>
            <View className="flex-row flex-wrap">
                <ActionTile {...actions.toggleQueued} isActive={isQueued} />
                <ActionTile {...actions.playNext} />
                <ActionTile {...(removeAction ?? transferAction)} />
                <ActionTile
                    {...actions.togglePlayed}
                    label={item.read ? "Mark unplayed" : "Mark played"}
                    isActive={item.read}
                />
            </View>
            {download && <DownloadStatus download={download} transferAction={transferAction} />}
        </Card>
    );
};
