const splitSeconds = (totalSeconds) => {
    const wholeSeconds = Number.isFinite(totalSeconds) ? Math.max(0, Math.floor(totalSeconds)) : 0;
    return {
        hours: Math.floor(wholeSeconds / 3600),
        minutes: Math.floor(wholeSeconds / 60) % 60,
        seconds: wholeSeconds % 60,
    };
};

const padNumber = (number) => String(number).padStart(2, "0");

/** "45 s", "38 min", "1 h 5 min" or "2 h". From one minute up, rounds to the nearest minute. */
export const formatDuration = (totalSeconds) => {
    const roundedSeconds = totalSeconds >= 60 ? Math.round(totalSeconds / 60) * 60 : totalSeconds;
    const { hours, minutes, seconds } = splitSeconds(roundedSeconds);
    if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
    return minutes > 0 ? `${minutes} min` : `${seconds} s`;
};

/** A playback position: "4:05" or "1:02:03". */
export const formatClockTime = (totalSeconds) => {
    const { hours, minutes, seconds } = splitSeconds(totalSeconds);
    return hours > 0 ? `${hours}:${padNumber(minutes)}:${padNumber(seconds)}` : `${minutes}:${padNumber(seconds)}`;
};
