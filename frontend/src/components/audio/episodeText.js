import { isPartlyPlayed } from "../../services/playback/isPartlyPlayed";
import { formatDuration } from "../../utils/formatDuration";
import { formatBytes, formatQuantity } from "../../utils/formatNumber";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { joinDetails } from "../../utils/joinText";

const WAITING_TEXTS = {
    queued: "Waiting to download",
    "waiting-for-wifi": "Waiting for Wi-Fi",
    "waiting-for-network": "Waiting for a connection",
};

export const formatSpeed = (speed) => `${speed.toFixed(1)}×`;

const getTimeLeftSec = (item) =>
    Math.max(0, (item.durationSec ?? 0) - (isPartlyPlayed(item) ? item.playPositionSec : 0));

/** The share of the episode that has been played, from 0 to 1. Null unless it is partly played and has a duration. */
export const getPlayedFraction = (item) =>
    isPartlyPlayed(item) && item.durationSec > 0 ? item.playPositionSec / item.durationSec : null;

/** "38 min", "12 min left" or "Played". Null when the duration is unknown. */
export const describeProgress = (item) => {
    if (item.read) return "Played";
    if (!item.durationSec) return null;
    return isPartlyPlayed(item) ? `${formatDuration(getTimeLeftSec(item))} left` : formatDuration(item.durationSec);
};

/** "3 episodes · 1 h 5 min left". */
export const describeQueue = (items) => {
    const timeLeftSec = items.reduce((totalSec, item) => totalSec + getTimeLeftSec(item), 0);
    return joinDetails(
        formatQuantity(items.length, "episode"),
        timeLeftSec > 0 && `${formatDuration(timeLeftSec)} left`,
    );
};

export const describeDownload = ({ status, progress, byteCount, error }) => {
    const amountText = progress === null ? formatBytes(byteCount) : `${Math.floor(progress * 100)}%`;
    if (status === "done") return joinDetails("Downloaded", formatBytes(byteCount));
    if (status === "downloading") return joinDetails("Downloading", amountText);
    if (status === "paused") return joinDetails("Paused", amountText);
    return status === "failed" ? getErrorMessage(error) : WAITING_TEXTS[status];
};
