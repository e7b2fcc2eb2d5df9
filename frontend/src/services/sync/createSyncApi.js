import { parseISO } from "date-fns/parseISO";
import createClient from "openapi-fetch";

import { createAppError } from "../../utils/createAppError";
import { parseDate } from "../feeds/parsing/parseDate";
import { parseRetryAfter } from "../network/createStatusError";

/** @typedef {import("./generated/api").paths} Paths */
/** @typedef {import("./generated/api").components["schemas"]} Schemas */

const REQUEST_TIMEOUT_MS = 15_000;

const ERROR_CODES_BY_SERVER_CODE = {
    "unknown-data-set": "sync-key-unknown",
    "data-set-deleted": "sync-deleted",
    "clock-skew": "sync-clock-skew",
    "quota-exceeded": "sync-quota-exceeded",
    "rate-limited": "sync-rate-limited",
    "not-found": "sync-wrong-server",
};

/** @param {Schemas["ErrorResponse"] | string | undefined} body A proxy or another site can answer with any text. */
const createResponseError = ({ status, headers }, body, now) => {
    const isOtherSite = !body?.code && status < 500 && status !== 413 && status !== 429;
    const code = ERROR_CODES_BY_SERVER_CODE[body?.code] ?? (isOtherSite ? "sync-wrong-server" : "sync-server-error");
    return createAppError(code, `The sync server answered with status ${status}`, {
        status,
        retryAfter: parseRetryAfter(headers.get("retry-after"), now),
        serverTime: parseISO(body?.serverTime ?? "").getTime(),
        rejectedIds: body?.code ? (body.errors ?? []).map((error) => error.recordId).filter(Boolean) : [],
    });
};

const isPullResponse = (data) =>
    Array.isArray(data?.records) && typeof data.nextSince === "string" && typeof data.generationId === "string";

const getServerTime = ({ headers }) => {
    const isoDate = parseDate(headers.get("date"));
    return isoDate ? parseISO(isoDate).getTime() : null;
};

/** The HTTP calls of one data set. `signal` cancels them all. A result also has `serverTime`, which can be null. */
export const createSyncApi = ({ adapters, connectivity }, { serverUrl, token, signal }) => {
    /** @type {import("openapi-fetch").Client<Paths>} */
    const client = createClient({ baseUrl: serverUrl, headers: { Authorization: `Bearer ${token}` } });

    const sendRequest = async (request, requestSignal) =>
        adapters.fetch(request.url, {
            method: request.method,
            headers: request.headers,
            body: request.method === "POST" ? await request.text() : undefined,
            credentials: "omit",
            // A redirect would take the token to another address.
            redirect: "manual",
            signal: requestSignal,
        });

    const callServer = async (callClient, isExpectedResult) => {
        connectivity.assertOnline();
        if (signal?.aborted) throw createAppError("sync-cancelled", "The sync run was cancelled");
        const controller = new AbortController();
        const abortRequest = () => controller.abort();
        const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
        signal?.addEventListener("abort", abortRequest);
        try {
            const result = await callClient({ fetch: (request) => sendRequest(request, controller.signal) });
            if (result.response.ok && isExpectedResult(result)) {
                return { ...result.data, serverTime: getServerTime(result.response) };
            }
            throw createResponseError(result.response, result.error, adapters.clock.getTime());
        } catch (cause) {
            if (cause.isAppError) throw cause;
            const failureCode = cause.name === "SyntaxError" ? "sync-wrong-server" : "sync-unreachable";
            // On Android, an abort resolves `text()` with the partial body, so a timeout can be a SyntaxError.
            const code = controller.signal.aborted ? "sync-timeout" : failureCode;
            throw createAppError(code, `The sync request failed: ${cause.message}`, { cause });
        } finally {
            clearTimeout(timer);
            signal?.removeEventListener("abort", abortRequest);
        }
    };

    return {
        /** @type {(query: { since?: string, limit: number }) => Promise<Schemas["PullResponse"]>} */
        pullRecords: (query) =>
            callServer(
                (options) => client.GET("/sync/pull", { ...options, params: { query } }),
                ({ data }) => isPullResponse(data),
            ),
        /** @type {(records: Schemas["SyncRecord"][]) => Promise<Schemas["PushResponse"]>} */
        pushRecords: (records) =>
            callServer(
                (options) => client.POST("/sync/push", { ...options, body: { records } }),
                ({ data }) => Number.isInteger(data?.acceptedCount),
            ),
        deleteRecords: () =>
            callServer(
                (options) => client.DELETE("/sync", options),
                ({ response }) => response.status === 204,
            ),
    };
};
