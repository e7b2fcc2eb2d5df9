import { memo } from "react";
import { useWindowDimensions, View } from "react-native";
import { useAdapters } from "../../hooks/AppContext";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useFeed, useItem } from "../../hooks/useLibrary";
import { useDownload, useIsQueued } from "../../hooks/usePlayback";
import { getEpisodeTitle } from "../../services/playback/getEpisodeTitle";
import { isPartlyPlayed } from "../../services/playback/isPartlyPlayed";
import { formatShortDate } from "../../utils/formatDate";
import { joinDetails, joinLabelParts } from "../../utils/joinText";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { ProgressBar } from "../common/ProgressBar";
import { Touchable } from "../common/Touchable";
import { EpisodeArtwork } from "./EpisodeArtwork";
import { describeProgress, getPlayedFraction } from "./episodeText";
import { PlayButton } from "./PlayButton";

const NARROW_WIDTH = 360;

const useEpisodeBadges = (itemKey, isInQueueList) => {
    const isQueued = useIsQueued(itemKey);
    const isDownloaded = useDownload(itemKey)?.status === "done";
    return [
        isQueued && !isInQueueList && { label: "In the queue", icon: "material:playlist-check" },
        isDownloaded && { label: "Downloaded", icon: "arrow-down-circle" },
    ].filter(Boolean);
};

/** The source and the status share a line when they fit. A progress bar always gets its own line. */
const Details = ({ source, text, isError, progress, badges }) => (
    <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {Boolean(source) && (
            <AppText variant="caption" weight="medium" color="textSecondary" numberOfLines={1} className="shrink">
                {source}
            </AppText>
        )}
        <View className={`shrink flex-row items-center gap-1.5 ${progress === null ? "" : "w-full"}`}>
            {progress !== null && <ProgressBar progress={progress} className="min-w-6 max-w-24 flex-1" />}
            <AppText variant="caption" color={isError ? "danger" : "textMuted"} isTabular className="shrink">
                {text}
            </AppText>
            {badges.map(({ icon }) => (
                <Icon key={icon} name={icon} size={15} color="accentText" />
            ))}
        </View>
    </View>
);

/**
 * An episode in a list. `onOpen(item)` handles a press and `onOpenMenu(itemKey)` a long press. `status`
 * (`{ text, progress, isError }`) replaces the listening progress, and `trailing` the menu and play buttons.
 * `actions` (`{ label, onPress }`) are offered to screen readers.
 */
export const EpisodeRow = memo(function EpisodeRow({
    itemKey,
    hasShowTitle = true,
    artworkSize = 56,
    dragHandle,
    status,
    trailing,
    actions = [],
    onOpen,
    onOpenMenu,
    className = "bg-background",
}) {
    const { clock } = useAdapters();
    const item = useItem(itemKey);
    const feed = useFeed(item?.feedId);
    const badges = useEpisodeBadges(itemKey, Boolean(dragHandle));
    const isLargeText = useIsLargeText();
    const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
    if (!item) return null;

    const title = getEpisodeTitle(item);
    const source = hasShowTitle && feed?.title;
    const dateText = !(source && isPartlyPlayed(item)) && formatShortDate(item.publishedAt, clock.getTime());
    const rowStatus = status ?? {
        text: joinDetails(dateText, describeProgress(item)),
        progress: getPlayedFraction(item),
    };
    const openMenu = () => onOpenMenu(itemKey);
    const rowActions = [...actions, { label: "More actions", onPress: openMenu }];
    const hasArtwork = !isLargeText && !(isNarrow && dragHandle);

    return (
        <View className={`flex-row items-center pr-3.5 ${className}`}>
            {dragHandle}
            <Touchable
                label={joinLabelParts([title, source, rowStatus.text, ...badges.map(({ label }) => label)])}
                accessibilityActions={rowActions.map(({ label }) => ({ name: label, label }))}
                onAccessibilityAction={({ nativeEvent }) =>
                    rowActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
                }
                onPress={() => onOpen(item)}
                onLongPress={openMenu}
                className={`flex-1 flex-row items-center gap-3 self-stretch py-3 ${dragHandle ? "pl-0" : "pl-4"}`}
            >
                {hasArtwork && <EpisodeArtwork item={item} size={isNarrow ? 48 : artworkSize} />}
                <View className="flex-1">
                    <AppText
                        weight={item.read ? "regular" : "semibold"}
                        color={item.read ? "textMuted" : "text"}
                        numberOfLines={isLargeText ? 4 : 2}
                    >
                        {title}
                    </AppText>
                    <Details source={source} {...rowStatus} badges={status ? [] : badges} />
                </View>
            </Touchable>
            {trailing ?? (
                <>
                    <IconButton
                        icon="ellipsis-vertical"
                        iconSize={18}
                        color="textMuted"
                        label={`More actions for ${title}`}
                        onPress={openMenu}
                    />
                    <PlayButton item={item} variant={item.read ? "filled" : "primary"} />
                </>
            )}
        </View>
    );
});
