import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";

import { createSyncServer } from "./createSyncServer.js";

/** Serves createSyncServer(options) on an ephemeral loopback port. */
export const startMemoryServer = async (options) => {
    const syncServer = createSyncServer(options);
    const httpServer = createServer(async (request, response) => {
        try {
            const body = await buffer(request);
            const result = await syncServer.fetch(`http://127.0.0.1${request.url}`, {
                method: request.method,
                headers: request.headers,
                body: request.method === "POST" ? body : undefined,
            });
            response.writeHead(result.status, Object.fromEntries(result.headers)).end(await result.text());
        } catch (error) {
            console.error(error);
            response.destroy();
        }
    });
    await once(httpServer.listen(0, "127.0.0.1"), "listening");

    return {
        url: `http://127.0.0.1:${httpServer.address().port}`,
        syncServer,
        stop: async () => {
            httpServer.close();
            httpServer.closeAllConnections();
            await once(httpServer, "close");
        },
    };
};
