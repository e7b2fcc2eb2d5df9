import { ApiError, RATE_LIMIT_WINDOW_MS } from "./protocol.js";

/** Returns countRequest(key, nowMs), which throws once `key` exceeds `limit` requests in a fixed window. */
export const createRateLimiter = (scope, limit) => {
    const windowByKey = new Map();

    return (key, nowMs) => {
        if (!(windowByKey.get(key)?.endsAtMs > nowMs)) {
            windowByKey.set(key, { endsAtMs: nowMs + RATE_LIMIT_WINDOW_MS, requestCount: 0 });
        }
        const currentWindow = windowByKey.get(key);
        currentWindow.requestCount += 1;
        if (currentWindow.requestCount > limit) {
            throw new ApiError("rate-limited", `The limit of ${limit} requests per minute per ${scope} is exceeded.`, {
                limit,
                headers: { "Retry-After": String(Math.ceil((currentWindow.endsAtMs - nowMs) / 1000)) },
            });
        }
    };
};
