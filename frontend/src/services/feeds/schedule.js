import { addMinutes } from "date-fns/addMinutes";
import { differenceInMinutes } from "date-fns/differenceInMinutes";

const BASE_BACKOFF_MINUTES = 5;
const MAX_BACKOFF_MINUTES = 24 * 60;

/** No delay exceeds a day, so a `time` beyond that was computed before the device's clock was set back. */
const isPending = (time, now) => time > now && time <= addMinutes(now, MAX_BACKOFF_MINUTES).getTime();

/** True while the site's Retry-After time has not passed. */
export const isRetryDeferred = (feed, now) => isPending(feed.retryAfter, now);

/** True when a scheduled refresh must fetch `feed`. A manual feed is due only until its first successful fetch. */
export const isFeedDue = (feed, now) => {
    if (isRetryDeferred(feed, now) || isPending(feed.backoffUntil, now)) return false;
    if (feed.lastFetchedAt === null) return true;
    // The absolute value keeps a feed refreshing after the device's clock has been set back.
    return feed.refreshMinutes > 0 && Math.abs(differenceInMinutes(now, feed.lastFetchedAt)) >= feed.refreshMinutes;
};

/** Returns the end of the backoff period, which doubles with each consecutive failure. */
export const getBackoffUntil = (failureCount, now) =>
    addMinutes(now, Math.min(BASE_BACKOFF_MINUTES * 2 ** (failureCount - 1), MAX_BACKOFF_MINUTES)).getTime();
