import { createServer } from "node:http";
import path from "node:path";

import { build } from "esbuild";

import { CONFIG_PATH, PROXY_PATH, SERVICE_WORKER_PATH } from "../preview/previewProtocol.mjs";
import { createProxy } from "./createProxy.mjs";
import { listenOnLoopback } from "./listenOnLoopback.mjs";

const bundleServiceWorker = async () => {
    const entryPoint = path.join(import.meta.dirname, "../preview/serviceWorker.js");
    const { outputFiles } = await build({ entryPoints: [entryPoint], bundle: true, write: false });
    return outputFiles[0].text;
};

// Checking Host defeats DNS rebinding; checking Origin keeps other sites in the same browser from using the proxy.
const isOwnRequest = ({ headers: { host, origin }, socket: { localPort } }) =>
    [`127.0.0.1:${localPort}`, `localhost:${localPort}`].includes(host) &&
    (origin === undefined || origin === `http://${host}`);

/**
 * The preview's origin: its `config`, its service worker and its proxy (see `createProxy` for `proxyOptions`). Every
 * other request goes to `serveApp`, and WebSocket upgrades go to `upgradeApp`.
 */
export const startPreviewServer = async ({ port, config, serveApp, upgradeApp, ...proxyOptions }) => {
    const serviceWorkerSource = await bundleServiceWorker();
    const handlers = {
        [PROXY_PATH]: createProxy(proxyOptions),
        [CONFIG_PATH]: (_request, response) =>
            response.writeHead(200, { "content-type": "application/json" }).end(JSON.stringify(config)),
        [SERVICE_WORKER_PATH]: (_request, response) =>
            response.writeHead(200, { "content-type": "text/javascript" }).end(serviceWorkerSource),
    };

    const server = createServer((request, response) => {
        if (!isOwnRequest(request)) return response.writeHead(403).end("Host or Origin is not the preview's");
        return (handlers[request.url] ?? serveApp)(request, response);
    });
    server.on("upgrade", (request, socket, head) => {
        if (upgradeApp && isOwnRequest(request)) upgradeApp(request, socket, head);
        else socket.destroy();
    });
    return listenOnLoopback(server, port);
};
