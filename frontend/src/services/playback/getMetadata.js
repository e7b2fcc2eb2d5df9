import { formatClockTime } from "../../utils/formatDuration";
import { joinDetails } from "../../utils/joinText";
import { getEpisodeTitle } from "./getEpisodeTitle";

/** Returns what the lock screen and the car show. Android has only two lines, so `artist` holds the remaining time. */
export const getMetadata = (library, { itemKey, remainingSec }) => {
    const item = library.items.get(itemKey);
    const showTitle = library.feeds.get(item.feedId)?.title ?? "";
    const remainingText = remainingSec === null ? null : `${formatClockTime(remainingSec)} left`;
    return {
        title: getEpisodeTitle(item),
        artist: joinDetails(remainingText, showTitle),
        album: showTitle,
    };
};
