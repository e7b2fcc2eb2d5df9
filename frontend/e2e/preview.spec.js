// The preview adapters and the harness itself: every other flow relies on them.
import { expect, test } from "./support/test.js";

const RESOURCE_URL = "https://site.example/resource";
const IMAGE_URL = "https://images.example/sample.svg";

const fetchInApp = (app, url, init) =>
    app.evaluate(
        async ({ adapters }, request) => {
            const response = await adapters.fetch(request.url, request.init);
            return { status: response.status, location: response.headers.get("location"), text: await response.text() };
        },
        { url, init },
    );

const seekAndGetDuration = (url) =>
    new Promise((resolve, reject) => {
        const audio = Object.assign(new Audio(url), { currentTime: 15 });
        audio.addEventListener("seeked", () => resolve(audio.duration));
        audio.addEventListener("error", () => reject(new Error(audio.error.message)));
    });

test("fetch exposes a redirect instead of following it", async ({ app, site }) => {
    site.setRoute(RESOURCE_URL, { status: 301, redirectTo: "https://moved.example/" });
    expect(await fetchInApp(app, RESOURCE_URL)).toMatchObject({ status: 301, location: "https://moved.example/" });
});

test("fetch passes a conditional request and its 304", async ({ app, site }) => {
    site.setRoute(RESOURCE_URL, { body: "content", etag: '"1"' });
    const response = await fetchInApp(app, RESOURCE_URL, { headers: { "If-None-Match": '"1"' } });
    expect(response).toMatchObject({ status: 304, text: "" });
});

test("fetch sends the caller's User-Agent and none of the browser's headers", async ({ app, site }) => {
    await fetchInApp(app, RESOURCE_URL, { headers: { "User-Agent": "Dogear" } });
    const [{ headers }] = site.getRequests(RESOURCE_URL);
    expect(headers["user-agent"]).toBe("Dogear");
    expect(Object.keys(headers).filter((name) => /^(cookie|origin|referer)$/.test(name))).toEqual([]);
});

test("fetch fails when the connection drops in the body", async ({ app, site }) => {
    site.setRoute(RESOURCE_URL, { body: "x".repeat(1000), dropAfterBytes: 10 });
    await expect(fetchInApp(app, RESOURCE_URL)).rejects.toThrow("TypeError");
});

test("an offline device stays offline after a restart", async ({ app }) => {
    await app.goOffline();
    await app.reload();
    expect(await app.evaluate(({ adapters }) => adapters.network.getState())).toMatchObject({ isOnline: false });
    await expect(fetchInApp(app, IMAGE_URL)).rejects.toThrow("offline");
});

test("stored values and files survive a restart", async ({ app }) => {
    await app.evaluate(({ adapters }) => adapters.secretStorage.setSecret("key", "value"));
    await app.evaluate(({ adapters }) => adapters.cacheStorage.writeText("notes/a.txt", "café"));
    await app.reload();
    expect(await app.evaluate(({ adapters }) => adapters.secretStorage.getSecret("key"))).toBe("value");
    expect(await app.evaluate(({ adapters }) => adapters.cacheStorage.readText("notes/a.txt"))).toBe("café");
});

test("a second device has its own storage", async ({ app, openDevice }) => {
    await app.evaluate(({ adapters }) => adapters.secretStorage.setSecret("key", "value"));
    const secondDevice = await openDevice();
    expect(await secondDevice.evaluate(({ adapters }) => adapters.secretStorage.getSecret("key"))).toBeNull();
});

test("an image in an iframe loads from the fixture site and is logged", async ({ app, page }) => {
    await app.open();
    await page.evaluate((srcdoc) => {
        document.body.append(Object.assign(document.createElement("iframe"), { srcdoc }));
    }, `<img src="${IMAGE_URL}">`);
    await expect(page.frameLocator("iframe").locator("img")).not.toHaveJSProperty("naturalWidth", 0);
    expect(app.getRequestedUrls()).toEqual([IMAGE_URL]);
});

test("audio can seek from a fixture URL and from a stored file", async ({ app, page }) => {
    const remoteUrl = "https://audio.example/sample.wav?duration=20";
    const fileUri = await app.evaluate(async ({ adapters: { fetch, cacheStorage } }, url) => {
        await cacheStorage.writeBytes("sample.wav", await (await fetch(url)).bytes());
        return cacheStorage.getUri("sample.wav");
    }, remoteUrl);
    expect(await page.evaluate(seekAndGetDuration, remoteUrl)).toBeCloseTo(20);
    expect(await page.evaluate(seekAndGetDuration, fileUri)).toBeCloseTo(20);
});

test("under tests the proxy refuses a host that is not on its allowlist", async ({ app, fixtureServer }) => {
    // An alias of this test's own fixture server, so that a broken check reaches nothing else.
    const url = `http://[::ffff:127.0.0.1]:${fixtureServer.port}/`;
    await expect(fetchInApp(app, url)).rejects.toThrow("neither a fixture nor loopback");
});

for (const headers of [{ Origin: "https://other.example" }, { Host: "other.example" }]) {
    test(`the preview server refuses a foreign ${Object.keys(headers)[0]}`, async ({ app, page, request }) => {
        await app.open();
        expect((await request.get(page.url(), { headers })).status()).toBe(403);
    });
}
