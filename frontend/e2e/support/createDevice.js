import sirv from "sirv";

import { startPreviewServer } from "../../dev/server/startPreviewServer.mjs";
import { captureScreen } from "./captureScreen.js";

const OFFLINE_KEY = "dogear-e2e-offline";

// Runs in the page. The browser's own offline mode would also block the app's bundle, which a phone has installed.
const installOnlineOverride = (offlineKey) => {
    if (window !== window.top || location.protocol !== "http:") return;
    Object.defineProperty(navigator, "onLine", { get: () => localStorage.getItem(offlineKey) !== "true" });
};

/** One installation of the app: a page with its own storage, preview server, network state and request log. */
export const createDevice = async ({ page, fixtureServer }) => {
    const config = { syncServerUrl: "https://sync.example", isTest: true };
    const requests = [];
    const browserRequestUrls = [];
    const pageErrors = [];
    let isOffline = false;

    const server = await startPreviewServer({
        config,
        fixtureServer,
        allowsRemoteHosts: false,
        serveApp: sirv(process.env.E2E_BUILD_DIRECTORY, { single: true }),
        onRequest: (request) => {
            requests.push(request);
            if (isOffline) throw new Error("The device is offline");
        },
    });

    await page.addInitScript(installOnlineOverride, OFFLINE_KEY);
    page.on("pageerror", (error) => pageErrors.push(error.stack || error.message));
    page.on("request", (request) => browserRequestUrls.push(request.url()));

    const isOpen = () => page.url().startsWith(server.url);
    const flushWrites = () => page.evaluate(() => window.dogearPreview.services.library.flush());

    const open = async (route = "/") => {
        if (isOpen()) await flushWrites();
        await page.goto(new URL(route, server.url).href);
        await page.waitForFunction(() => window.dogearPreview && document.getElementById("root").innerText !== "");
    };

    const evaluate = async (pageFunction, argument) => {
        if (!isOpen()) await open();
        const preview = await page.evaluateHandle(() => window.dogearPreview);
        return preview.evaluate(pageFunction, argument);
    };

    const setOffline = (nextIsOffline) => {
        isOffline = nextIsOffline;
        return evaluate(
            (_preview, [key, value]) => {
                localStorage.setItem(key, value);
                window.dispatchEvent(new Event(value ? "offline" : "online"));
            },
            [OFFLINE_KEY, isOffline],
        );
    };

    return {
        page,
        /** What the app reads at its next start. */
        config,
        /** Every request that reached the proxy, as `{ url, method, headers }`. */
        requests,
        pageErrors,
        /** Starts the app at `route`. If it is running, this is a restart after its writes have completed. */
        open,
        reload: () => open(page.url()),
        /** Runs `pageFunction({ adapters, services }, argument)` in the page, opening the app first if needed. */
        evaluate,
        /** Subscribes to each of `feeds`: a URL or `{ url, title, category }`. */
        subscribe: (...feeds) =>
            evaluate(
                ({ services }, entries) => services.subscriptions.importFeeds(entries),
                feeds.map((feed) => ({
                    title: null,
                    category: null,
                    ...(typeof feed === "string" ? { url: feed } : feed),
                })),
            ),
        loadSampleLibrary: () => evaluate((preview) => preview.loadSampleLibrary()),
        goOffline: () => setOffline(true),
        goOnline: () => setOffline(false),
        /** The distinct remote URLs requested so far by `fetch`, images, audio and the reader's iframe. */
        getRequestedUrls: () => {
            const urls = new Set([...requests.map(({ url }) => url), ...browserRequestUrls]);
            return [...urls].filter((url) => /^https?:/.test(url) && !url.startsWith(server.url));
        },
        captureScreen: (name) => captureScreen(page, name),
        close: server.close,
    };
};
