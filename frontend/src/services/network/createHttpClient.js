import { toBase64 } from "@exodus/bytes/base64.js";
import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";

import { createAppError } from "../../utils/createAppError";
import { MAX_URL_LENGTH } from "../content/cleanUrl";
import { createStatusError } from "./createStatusError";

export const USER_AGENT = "Dogear/1.0 (feed reader)";
const IDLE_TIMEOUT_MS = 15_000;
const TOTAL_TIMEOUT_MS = 120_000;
// A request that has been idle for this long was suspended with the app, or its timer would have ended it.
const SUSPENSION_THRESHOLD_MS = 2 * IDLE_TIMEOUT_MS;
const MAX_REDIRECT_COUNT = 10;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const PERMANENT_REDIRECT_STATUSES = [301, 308];

const parseHttpUrl = (text, baseUrl) => {
    const url = new URL(text, baseUrl);
    if (url.protocol !== "http:" && url.protocol !== "https:") {
        throw createAppError("unsupported-scheme", `URL scheme "${url.protocol}" is not http: or https:`);
    }
    url.username = "";
    url.password = "";
    if (url.href.length > MAX_URL_LENGTH) {
        throw createAppError("invalid-url", `URL exceeds ${MAX_URL_LENGTH} characters`);
    }
    return url;
};

/** Credentials go only to the origin that they were entered for, or to the https version of it. */
export const canSendCredentials = (credentials, url) =>
    Boolean(credentials) &&
    [credentials.origin, credentials.origin.replace(/^http:/, "https:")].includes(new URL(url).origin);

export const getAuthorizationHeaders = (credentials, url) => {
    if (!canSendCredentials(credentials, url)) return {};
    const { username, password } = credentials;
    return { Authorization: `Basic ${toBase64(utf8fromStringLoose(`${username}:${password}`))}` };
};

/** Returns the header `name` if it can be stored and sent back: Android refuses a header value that is not ASCII. */
const getValidator = (response, name) => /^[ -~]{1,1024}$/.exec(response.headers.get(name) ?? "")?.[0] ?? null;

const readBody = async (response, maxBytes, onProgress) => {
    const createSizeError = () => createAppError("too-large", `Response body exceeds ${maxBytes} bytes`, { maxBytes });
    const contentLength = Number(response.headers.get("content-length"));
    if (contentLength > maxBytes) throw createSizeError();
    const reader = response.body?.getReader();
    const chunks = [];
    let byteCount = 0;
    for (let result = await reader?.read(); result && !result.done; result = await reader.read()) {
        onProgress();
        chunks.push({ offset: byteCount, bytes: result.value });
        byteCount += result.value.length;
        if (byteCount > maxBytes) throw createSizeError();
    }
    // Expo's fetch on Android ends the stream without an error when the connection fails before the first read.
    if (byteCount < contentLength && !response.headers.get("content-encoding")) {
        throw new Error(`Response body ended after ${byteCount} of ${contentLength} bytes`);
    }
    const body = new Uint8Array(byteCount);
    for (const { offset, bytes } of chunks) body.set(bytes, offset);
    return body;
};

/** The one boundary for GET requests to feeds and sites: no cookies, checked redirects, timeouts and size limits. */
export const createHttpClient = ({ adapters, connectivity }) => {
    const followRedirects = async (request, signal, onProgress) => {
        const { url: requestUrl, headers, credentials, maxBytes, skipsBody, isUrlAllowed = () => true } = request;
        let url = parseHttpUrl(requestUrl);
        let permanentUrl = url;
        for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
            if (!isUrlAllowed(url.href)) throw createAppError("url-not-allowed", "isUrlAllowed refused the URL");
            const response = await adapters.fetch(url.href, {
                headers: { "User-Agent": USER_AGENT, ...headers, ...getAuthorizationHeaders(credentials, url.href) },
                credentials: "omit",
                redirect: "manual",
                signal,
            });
            onProgress();
            const location = response.headers.get("location");
            if (REDIRECT_STATUSES.includes(response.status) && location) {
                const isPermanent = url === permanentUrl && PERMANENT_REDIRECT_STATUSES.includes(response.status);
                url = parseHttpUrl(location, url.href);
                if (isPermanent) permanentUrl = url;
                continue;
            }
            const isNotModified = response.status === 304;
            if (!response.ok && !isNotModified) throw createStatusError(response, adapters.clock.getTime());
            return {
                isNotModified,
                url: url.href,
                permanentUrl: permanentUrl.href,
                contentType: response.headers.get("content-type"),
                etag: getValidator(response, "etag"),
                lastModified: getValidator(response, "last-modified"),
                bytes: isNotModified || skipsBody ? new Uint8Array() : await readBody(response, maxBytes, onProgress),
            };
        }
        throw createAppError("too-many-redirects", `More than ${MAX_REDIRECT_COUNT} redirects`);
    };

    const sendRequest = async (request) => {
        connectivity.assertOnline();
        const controller = new AbortController();
        const abortRequest = () => controller.abort();
        const totalTimer = setTimeout(abortRequest, TOTAL_TIMEOUT_MS);
        let idleTimer;
        let lastProgressAt;
        const restartIdleTimer = () => {
            lastProgressAt = adapters.clock.getTime();
            clearTimeout(idleTimer);
            idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
        };
        try {
            restartIdleTimer();
            return await followRedirects(request, controller.signal, restartIdleTimer);
        } catch (error) {
            if (error.isAppError) throw error;
            const code = controller.signal.aborted ? "timeout" : "unreachable";
            const wasSuspended = adapters.clock.getTime() - lastProgressAt > SUSPENSION_THRESHOLD_MS;
            await connectivity.updateState();
            connectivity.assertOnline();
            throw createAppError(code, `Request failed: ${error.message}`, { cause: error, wasSuspended });
        } finally {
            clearTimeout(totalTimer);
            clearTimeout(idleTimer);
            // Releases the connections of bodies that were not read.
            abortRequest();
        }
    };

    /**
     * Fetches `{ url, maxBytes, headers?, credentials?, skipsBody?, isUrlAllowed? }`. `isUrlAllowed(url)` is asked
     * before every request, redirects included. In the result, `url` is the final URL, and `permanentUrl` the last one
     * that was reached through permanent redirects alone. A request that the app's suspension broke is sent again.
     */
    const fetchResource = (request) =>
        sendRequest(request).catch((error) => (error.wasSuspended ? sendRequest(request) : Promise.reject(error)));

    return { fetchResource };
};
