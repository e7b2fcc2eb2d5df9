import { decodeEnvelope, encodeEnvelope, ENVELOPE_HEADER, PROXY_PATH } from "./previewProtocol.mjs";

const NULL_BODY_STATUSES = [204, 205, 304];

/** The preview's `fetch` adapter. Like the phone's, it ignores CORS, sends no cookies and follows no redirect. */
export const fetchThroughProxy = async (input, init = {}) => {
    const request = input instanceof Request ? input : null;
    const envelope = {
        url: request?.url ?? String(input),
        method: init.method ?? request?.method ?? "GET",
        headers: Object.fromEntries(new Headers(init.headers ?? request?.headers)),
    };
    const response = await fetch(PROXY_PATH, {
        method: "POST",
        headers: { [ENVELOPE_HEADER]: encodeEnvelope(envelope) },
        body: init.body ?? (await request?.arrayBuffer()),
        signal: init.signal ?? request?.signal,
    });
    if (!response.ok) throw new TypeError(`Network request failed: ${await response.text()}`);

    const { status, headers } = decodeEnvelope(response.headers.get(ENVELOPE_HEADER));
    return new Response(NULL_BODY_STATUSES.includes(status) ? null : response.body, { status, headers });
};
