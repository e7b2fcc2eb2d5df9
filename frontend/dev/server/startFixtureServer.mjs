import { createServer } from "node:http";

import { createFixtureSite } from "../fixtures/createFixtureSite.js";
import { listenOnLoopback } from "./listenOnLoopback.mjs";

/** Serves a new fixture site the way an HTTP proxy does: the request target is the absolute URL. */
export const startFixtureServer = async (siteOptions) => {
    const site = createFixtureSite(siteOptions);
    const server = createServer(async (request, response) => {
        if (!URL.canParse(request.url)) return response.writeHead(400).end("The request target must be absolute");
        try {
            await site.handleRequest(request.url, request, response);
        } catch (error) {
            console.error(`Fixture route ${request.url} failed:`, error);
            response.destroy();
        }
    });
    return { site, ...(await listenOnLoopback(server)) };
};
