import { isEpisode } from "../../services/library/records";
import { formatRelativeTime } from "../../utils/formatDate";
import { formatDuration } from "../../utils/formatDuration";

/** Microblog items have no title, so their text takes its position. */
export const getItemTitle = (item) => item.title || item.summary || "Untitled";

export const isPartlyPlayed = (item) => !item.read && item.playPositionSec > 0 && item.durationSec > 0;

/** "38 min", "12 min left" once started, or "" when the feed gives no duration. */
export const formatEpisodeLength = (item) => {
    if (isPartlyPlayed(item)) return `${formatDuration(item.durationSec - item.playPositionSec)} left`;
    return item.durationSec ? formatDuration(item.durationSec) : "";
};

/** Returns the accessible name of the row of `item`. */
export const getItemLabel = (item, feed, now) =>
    [
        getItemTitle(item),
        feed?.title,
        formatRelativeTime(item.publishedAt, now),
        isEpisode(item) && formatEpisodeLength(item),
        !item.read && "unread",
        item.saved && "saved",
    ]
        .filter(Boolean)
        .join(", ");
