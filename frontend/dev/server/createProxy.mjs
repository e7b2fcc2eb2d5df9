import http from "node:http";
import https from "node:https";
import { pipeline } from "node:stream";
import { buffer } from "node:stream/consumers";

import { decodeEnvelope, encodeEnvelope, ENVELOPE_HEADER } from "../preview/previewProtocol.mjs";

const LOOPBACK_HOSTNAMES = ["127.0.0.1", "localhost"];

const sendResponse = (upstreamResponse, response) => {
    const { "set-cookie": _cookies, "content-encoding": contentEncoding, ...headers } = upstreamResponse.headers;
    response.writeHead(200, {
        [ENVELOPE_HEADER]: encodeEnvelope({ status: upstreamResponse.statusCode, headers }),
        "content-type": "application/octet-stream",
        ...(contentEncoding && { "content-encoding": contentEncoding }),
    });
    response.flushHeaders();
    // On an error, pipeline destroys `response`, so that the page sees the dropped connection.
    pipeline(upstreamResponse, response, () => {});
};

/**
 * The server side of `fetchThroughProxy`. Fixture URLs go to `fixtureServer`; other hosts than loopback are refused
 * unless `allowsRemoteHosts` is set. `onRequest` sees every request and may throw to fail it.
 */
export const createProxy = ({ fixtureServer, allowsRemoteHosts, onRequest }) => {
    const openUpstreamRequest = (url, options) => {
        if (url.protocol !== "http:" && url.protocol !== "https:") {
            throw new Error(`Protocol ${url.protocol} is not supported`);
        }
        if (fixtureServer.site.canHandle(url.href)) {
            return http.request(fixtureServer.url, { ...options, path: url.href });
        }
        if (!allowsRemoteHosts && !LOOPBACK_HOSTNAMES.includes(url.hostname)) {
            throw new Error(`Host ${url.hostname} is neither a fixture nor loopback`);
        }
        return (url.protocol === "https:" ? https : http).request(url, options);
    };

    return async (request, response) => {
        const sendFailure = (error) => {
            if (response.headersSent) response.destroy();
            else response.writeHead(502, { "content-type": "text/plain" }).end(error.message);
        };
        try {
            const { url, method, headers } = decodeEnvelope(request.headers[ENVELOPE_HEADER]);
            onRequest?.({ url, method, headers });
            const body = await buffer(request);
            const upstreamRequest = openUpstreamRequest(new URL(url), {
                method,
                headers: { "accept-encoding": "gzip", ...headers },
                agent: false,
            });
            upstreamRequest.on("response", (upstreamResponse) => sendResponse(upstreamResponse, response));
            upstreamRequest.on("error", sendFailure);
            response.on("close", () => upstreamRequest.destroy());
            upstreamRequest.end(body);
        } catch (error) {
            sendFailure(error);
        }
    };
};
