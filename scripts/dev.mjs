// Starts the sync server, Metro for the phone's development build, and the browser preview.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { createProxyServer } from "http-proxy-3";

import { listenOnLoopback } from "../frontend/dev/server/listenOnLoopback.mjs";
import { startFixtureServer } from "../frontend/dev/server/startFixtureServer.mjs";
import { startPreviewServer } from "../frontend/dev/server/startPreviewServer.mjs";
import {
    FRONTEND_DIRECTORY,
    getExpoCommand,
    getExpoEnvironment,
    POETRY_RUN,
    ROOT_DIRECTORY,
    runCommand,
} from "./support/commands.mjs";

const POLL_INTERVAL_MS = 250;

const childProcesses = new Set();
let isStopping = false;

const terminateChildProcesses = () => childProcesses.forEach((childProcess) => childProcess.kill("SIGTERM"));

const stopAll = async (exitCode) => {
    if (isStopping) return;
    isStopping = true;
    const exits = [...childProcesses].map((childProcess) => once(childProcess, "exit"));
    terminateChildProcesses();
    await Promise.all(exits);
    process.exit(exitCode);
};

const startProcess = ([program, ...args], { onExit, ...options }) => {
    const childProcess = spawn(program, args, options);
    childProcesses.add(childProcess);
    childProcess.on("exit", (exitCode) => {
        childProcesses.delete(childProcess);
        if (!isStopping) onExit(exitCode ?? 1);
    });
};

// loadEnvFile never overrides a variable that is already set.
const loadEnvironment = () =>
    [".env", ".env.example"]
        .map((fileName) => path.join(ROOT_DIRECTORY, fileName))
        .filter(existsSync)
        .forEach((filePath) => process.loadEnvFile(filePath));

const startSyncServer = ({ SYNC_SERVER_HOST, SYNC_SERVER_PORT }) => {
    const reportUnavailable = () => console.warn("The sync server is not running. The app works without sync.");
    if (!runCommand([...POETRY_RUN, "flask", "prepare-database"])) return reportUnavailable();
    const address = `${SYNC_SERVER_HOST}:${SYNC_SERVER_PORT}`;
    startProcess([...POETRY_RUN, "gunicorn", "app:create_app()", "--bind", address, "--workers", "1", "--reload"], {
        cwd: ROOT_DIRECTORY,
        stdio: ["ignore", "inherit", "inherit"],
        onExit: reportUnavailable,
    });
};

const startMetro = (args, stdio) =>
    startProcess(getExpoCommand("start", ...args), {
        cwd: FRONTEND_DIRECTORY,
        env: { ...getExpoEnvironment(), BROWSER: "none" },
        stdio,
        onExit: stopAll,
    });

const findFreePort = async () => {
    const { port, close } = await listenOnLoopback(createServer());
    close();
    return port;
};

const waitUntilReachable = async (url) => {
    while (!(await fetch(url).catch(() => null))) await sleep(POLL_INTERVAL_MS);
};

// The preview server is the page's origin and forwards the app's own requests to the preview's Metro.
const startPreview = async ({ PREVIEW_PORT, SYNC_SERVER_PORT }) => {
    const metroPort = await findFreePort();
    const metroUrl = `http://localhost:${metroPort}`;
    const metroProxy = createProxyServer({ target: metroUrl });
    // Closing a tab resets its connections. `connection` is the response, or the socket of a WebSocket.
    metroProxy.on("error", (_error, _request, connection) => connection?.destroy());
    const { url } = await startPreviewServer({
        port: Number(PREVIEW_PORT),
        config: { syncServerUrl: `http://127.0.0.1:${SYNC_SERVER_PORT}`, isTest: false },
        fixtureServer: await startFixtureServer(),
        allowsRemoteHosts: true,
        serveApp: (request, response) => metroProxy.web(request, response),
        upgradeApp: (request, socket, head) => metroProxy.ws(request, socket, head),
    });
    // Its standard output is dropped because it advertises `metroUrl`, where the preview does not work.
    startMetro(["dev", "--web", "--localhost", "--port", String(metroPort)], ["ignore", "ignore", "inherit"]);
    await waitUntilReachable(`${metroUrl}/status`);
    return url;
};

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stopAll(0));
process.on("exit", terminateChildProcesses);

try {
    loadEnvironment();
    startSyncServer(process.env);
    console.log(`\nBrowser preview: ${await startPreview(process.env)}\n`);
    // This Metro owns the terminal, for its QR code and key commands.
    startMetro(["--dev-client", "--port", process.env.METRO_PORT], "inherit");
} catch (error) {
    console.error(error.message);
    await stopAll(1);
}
