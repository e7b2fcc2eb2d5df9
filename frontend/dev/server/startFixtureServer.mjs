import { createServer } from "node:http";

import { createFixtureSite } from "../fixtures/createFixtureSite.js";
import { handleRemoveSilence } from "../preview/audio/handleRemoveSilence.mjs";
import { REMOVE_SILENCE_URL } from "../preview/audio/silenceProtocol.mjs";
import { listenOnLoopback } from "./listenOnLoopback.mjs";

/** Serves a new fixture site the way an HTTP proxy does: the request target is the absolute URL. */
export const startFixtureServer = async (siteOptions) => {
    const site = createFixtureSite(siteOptions);
    const server = createServer(async (request, response) => {
        if (!URL.canParse(request.url)) return response.writeHead(400).end("The request target must be absolute");
        if (request.url.startsWith(`${REMOVE_SILENCE_URL}?`)) return handleRemoveSilence(request, response);
        try {
            await site.handleRequest(request.url, request, response);
        } catch (error) {
            console.error(`Fixture route ${request.url} failed:`, error);
            response.destroy();
        }
    });
    return { site, ...(await listenOnLoopback(server)) };
};
