// Handles what the browser loads by itself (images and audio, also inside the reader's iframe): remote URLs go through
// the proxy, so that fixture hosts resolve, and file URIs are answered from IndexedDB.
import { get } from "idb-keyval";

import { openStore } from "./createPreviewStorage";
import { fetchThroughProxy } from "./fetchThroughProxy";
import { FILES_PATH } from "./previewProtocol.mjs";

const MAX_REDIRECT_COUNT = 10;

const fetchRemoteResource = async (request) => {
    let url = request.url;
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
        const response = await fetchThroughProxy(url, { headers: request.headers, signal: request.signal });
        const location = response.headers.get("location");
        if (response.ok || !location) return response;
        url = new URL(location, url).href;
    }
    return Response.error();
};

const readStoredFile = async (pathname, rangeHeader) => {
    const [storageName, ...segments] = pathname.slice(FILES_PATH.length + 1).split("/");
    const bytes = await get(decodeURIComponent(segments.join("/")), openStore(storageName));
    if (!bytes) return new Response(null, { status: 404 });

    const range = /^bytes=(\d+)-(\d*)$/.exec(rangeHeader ?? "");
    if (!range) return new Response(bytes);
    const startOffset = Number(range[1]);
    const part = bytes.subarray(startOffset, range[2] ? Number(range[2]) + 1 : undefined);
    return new Response(part, {
        status: 206,
        headers: {
            "content-length": part.length,
            "content-range": `bytes ${startOffset}-${startOffset + part.length - 1}/${bytes.length}`,
        },
    });
};

self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));
// A forced reload starts the page without a controller; the page then asks to be claimed.
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
    const { request } = event;
    const { origin, pathname } = new URL(request.url);
    if (origin !== self.location.origin) {
        event.respondWith(fetchRemoteResource(request).catch(() => Response.error()));
    } else if (pathname.startsWith(`${FILES_PATH}/`)) {
        event.respondWith(readStoredFile(pathname, request.headers.get("range")));
    }
});
