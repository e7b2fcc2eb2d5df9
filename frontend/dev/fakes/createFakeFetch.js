import { createFakeResponse, normalizeHeaders, raceWithAbort } from "./createFakeResponse";

const describeRequest = async (input, init) => {
    const source = typeof input === "string" ? { url: input } : input;
    return {
        url: source.url,
        method: init.method ?? source.method ?? "GET",
        headers: normalizeHeaders(init.headers ?? source.headers),
        body: init.body ?? (await source.text?.()) ?? null,
        signal: init.signal ?? source.signal,
    };
};

/**
 * A fetch that never follows redirects and records every request in `fetch.requests`.
 *
 * A responder is `{ status, headers, body | chunks }`, an Error to reject with, or a function from the request to
 * either; the function may be async, and one that never settles simulates a stalled server. A URL without a responder
 * fails like an unreachable host, and so does every URL while `network` is offline.
 */
export const createFakeFetch = ({ network } = {}) => {
    const responders = new Map();
    const requests = [];
    let defaultResponder = (request) => new TypeError(`Network request failed: no response is set for ${request.url}`);

    const fetch = async (input, init = {}) => {
        const request = await describeRequest(input, init);
        requests.push(request);
        if (network && !(await network.getState()).isOnline) throw new TypeError("Network request failed: offline");

        const responder = responders.get(request.url) ?? defaultResponder;
        const pendingResult = typeof responder === "function" ? responder(request) : responder;
        const result = await raceWithAbort(pendingResult, request.signal);
        if (result instanceof Error) throw result;
        return createFakeResponse(result, request);
    };

    return Object.assign(fetch, {
        requests,
        setResponse: (url, responder) => {
            responders.set(url, responder);
        },
        setDefaultResponse: (responder) => {
            defaultResponder = responder;
        },
    });
};
