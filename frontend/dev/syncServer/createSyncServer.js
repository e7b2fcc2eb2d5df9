import { randomUUID } from "node:crypto";

import { createRateLimiter } from "./createRateLimiter.js";
import { cloneDataSet, createDataSet, loadPage, serializeRecord, storeRecords } from "./dataSet.js";
import { parsePullQuery, parsePushBody } from "./parseRequest.js";
import { ApiError, MEBIBYTE } from "./protocol.js";

const METHOD_BY_PATH = { "/health": "GET", "/sync": "DELETE", "/sync/pull": "GET", "/sync/push": "POST" };

const cloneDataSets = (dataSetByToken) =>
    new Map(Array.from(dataSetByToken, ([token, dataSet]) => [token, cloneDataSet(dataSet)]));

const checkRoute = (method, pathname) => {
    const allowedMethod = METHOD_BY_PATH[pathname];
    if (!allowedMethod) throw new ApiError("not-found", "The requested URL was not found on the server.");
    if (method !== allowedMethod) {
        throw new ApiError("method-not-allowed", `Use ${allowedMethod}.`, { headers: { Allow: allowedMethod } });
    }
};

const parseToken = (authorization) => {
    const match = /^Bearer ([0-9a-f]{64})$/i.exec(authorization);
    if (match) return match[1].toLowerCase();
    throw new ApiError("unauthorized", "Authorization must be 'Bearer' followed by 64 hexadecimal characters.", {
        headers: { "WWW-Authenticate": "Bearer" },
    });
};

const createJsonResponse = ({ status = 200, headers, body }) =>
    new Response(JSON.stringify(body), { status, headers: { "Content-Type": "application/json", ...headers } });

/**
 * The sync API in memory. Rate limits are off by default, since a test's clock may stand still.
 * All callers share one client address.
 */
export const createSyncServer = ({
    clock = { getTime: Date.now },
    maxDataSetBytes = 256 * MEBIBYTE,
    tokenRequestsPerMinute = Infinity,
    addressRequestsPerMinute = Infinity,
} = {}) => {
    const countAddressRequest = createRateLimiter("address", addressRequestsPerMinute);
    const countTokenRequest = createRateLimiter("token", tokenRequestsPerMinute);
    let dataSetByToken = new Map();

    const findDataSet = (token) => {
        const dataSet = dataSetByToken.get(token);
        if (dataSet?.isDeleted) throw new ApiError("data-set-deleted", "The data set of this token was deleted.");
        return dataSet;
    };

    const pushRecords = (token, records, nowMs) => {
        const dataSet = findDataSet(token) ?? createDataSet();
        const acceptedCount = storeRecords(dataSet, records, { nowMs, maxDataSetBytes });
        dataSetByToken.set(token, dataSet);
        return createJsonResponse({ body: { acceptedCount } });
    };

    const pullRecords = (token, query, nowMs) => {
        const dataSet = findDataSet(token);
        if (!dataSet) throw new ApiError("unknown-data-set", "No data set exists for this token.");
        const headers = { Date: new Date(nowMs).toUTCString() };
        return createJsonResponse({ headers, body: loadPage(dataSet, { ...query, nowMs }) });
    };

    const deleteRecords = (token) => {
        dataSetByToken.set(token, { ...findDataSet(token), recordById: new Map(), isDeleted: true });
        return new Response(null, { status: 204 });
    };

    const routeRequest = ({ method, url, headers }, body) => {
        const { pathname, searchParams } = new URL(url);
        checkRoute(method, pathname);
        if (pathname === "/health") return createJsonResponse({ body: { status: "ok" } });

        const token = parseToken(headers.get("Authorization"));
        const nowMs = clock.getTime();
        countAddressRequest("local", nowMs);
        countTokenRequest(token, nowMs);
        if (method === "GET") return pullRecords(token, parsePullQuery(searchParams), nowMs);
        if (method === "DELETE") return deleteRecords(token);
        return pushRecords(token, parsePushBody(body, headers.get("Content-Type"), nowMs), nowMs);
    };

    return {
        /** WHATWG fetch. The origin of the URL is ignored. */
        fetch: async (input, init) => {
            const request = new Request(input, init);
            request.signal.throwIfAborted();
            const body = await request.text();
            try {
                return routeRequest(request, body);
            } catch (error) {
                if (error instanceof ApiError) return createJsonResponse(error);
                throw error;
            }
        },

        createSnapshot: () => cloneDataSets(dataSetByToken),

        /** Restores a backup and then acts as `flask finish-restore`. A snapshot can be restored repeatedly. */
        restoreSnapshot: (snapshot) => {
            dataSetByToken = cloneDataSets(snapshot);
            for (const dataSet of dataSetByToken.values()) dataSet.generationId = randomUUID();
        },

        /** Returns the records of all data sets, as a dump of the database would show them. */
        listRecords: () =>
            [...dataSetByToken.values()].flatMap(({ recordById }) => Array.from(recordById.values(), serializeRecord)),
    };
};
