import { daysInWeek, millisecondsInMinute } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

// Every `time` and `now` parameter is in milliseconds since the epoch.

/** "Jan 5", or "Jan 5, 2024" when the year differs from that of `now`. */
export const formatShortDate = (time, now) => format(time, isSameYear(time, now) ? "MMM d" : "MMM d, yyyy");

/** "January 5, 2024". */
export const formatLongDate = (time) => format(time, "MMMM d, yyyy");

/** "just now", "6 min ago", "3 h ago", "2 d ago", then a short date. */
export const formatRelativeTime = (time, now) => {
    const minutes = Math.floor((now - time) / millisecondsInMinute);
    const hours = Math.floor(minutes / 60);
    if (hours < -24) return formatShortDate(time, now);
    if (minutes < 1) return "just now";
    if (hours < 1) return `${minutes} min ago`;
    if (hours < 24) return `${hours} h ago`;
    // Calendar days keep the result consistent with formatDayHeading.
    const days = Math.max(1, differenceInCalendarDays(now, time));
    return days < daysInWeek ? `${days} d ago` : formatShortDate(time, now);
};

/** The short form of `formatRelativeTime`: "6 min", "3 h" or "2 d". */
export const formatAge = (time, now) => formatRelativeTime(time, now).replace(/^just | ago$/, "");

/** "Today", "Yesterday", a weekday within the last week, then "January 5" or "January 5, 2024". */
export const formatDayHeading = (time, now) => {
    const days = differenceInCalendarDays(now, time);
    if (days === 0) return "Today";
    if (days === 1) return "Yesterday";
    if (days > 1 && days < daysInWeek) return format(time, "EEEE");
    return isSameYear(time, now) ? format(time, "MMMM d") : formatLongDate(time);
};
