import { createAppError } from "../../utils/createAppError";
import { parseDate } from "../feeds/parsing/parseDate";

const MAX_RETRY_DELAY_MS = 24 * 60 * 60 * 1000;

const ERROR_CODES_BY_STATUS = {
    401: "password-required",
    403: "blocked",
    404: "not-found",
    410: "not-found",
    429: "rate-limited",
    451: "blocked",
};

/** Returns the time that a Retry-After `value` (seconds or an HTTP date) names, at most a day ahead, or null. */
export const parseRetryAfter = (value, now) => {
    if (!value) return null;
    const retryTime = /^\d+$/.test(value) ? now + Number(value) * 1000 : new Date(parseDate(value)).getTime();
    return retryTime > now ? Math.min(retryTime, now + MAX_RETRY_DELAY_MS) : null;
};

export const createStatusError = ({ status, headers }, now) =>
    createAppError(ERROR_CODES_BY_STATUS[status] ?? "http-error", `Response status is ${status}`, {
        status,
        retryAfter: parseRetryAfter(headers.get("retry-after"), now),
    });
