import { buildRssFeed } from "../dev/fixtures/buildFeeds.js";
import { buildArticlePage, buildHomePage, buildParagraphs } from "../dev/fixtures/buildPages.js";
import { startFlaskServer } from "../dev/syncServer/startFlaskServer.mjs";
import { getButton, selectTab } from "./support/controls.js";
import { findFeed } from "./support/feedActions.js";
import { getRow } from "./support/itemRows.js";
import { getEpisodeRow, getPlaybackState } from "./support/listening.js";
import { getReaderFrame, scrollToArticle } from "./support/reader.js";
import { pairDevices, syncNow } from "./support/sync.js";
import { expect, test } from "./support/test.js";

const SITE_URL = "https://gazette.example/";
const FEED_URL = "https://gazette.example/feed.xml";
const ARTICLE_URL = "https://gazette.example/harbor";
const ICON_URL = "https://gazette.example/icon.png";
const SHOW_URL = "https://radio.example/feed.xml";
const AUDIO_URL = "https://audio.example/pilot.wav";
const PHOTO_URL = "https://photos.example/harbor.png";
const COVER_URL = "https://photos.example/cover.png";
const SOURCE_URLS = [SITE_URL, FEED_URL, ARTICLE_URL, ICON_URL, SHOW_URL, AUDIO_URL, PHOTO_URL, COVER_URL];

const CLOSING_SENTENCE = "This closing sentence appears only on the site, and never in the feed.";
const IMAGE_ROUTE = {
    contentType: "image/png",
    bodyBase64: "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==",
};
// Each element would contact a host outside SOURCE_URLS. The test's proxy and browser can reach none of these hosts.
const TRACKERS_HTML = `
    <img src="https://metrics.example/pixel.gif" width="1" height="1">
    <img src="https://stats.wp.com/banner.gif" width="300" height="200">
    <script src="https://metrics.example/tag.js"></script>
    <link rel="stylesheet" href="https://metrics.example/style.css">
    <p style="background: url(https://metrics.example/background.png)">Styled text.</p>
    <iframe src="https://metrics.example/frame"></iframe>
    <iframe src="https://www.youtube.com/embed/abcdefghijk"></iframe>
    <video src="https://metrics.example/clip.mp4" poster="https://metrics.example/poster.png" autoplay></video>`;
const BODY_HTML = `${buildParagraphs(4)}<img src="${PHOTO_URL}" alt="The harbor">${TRACKERS_HTML}${buildParagraphs(2)}`;

/** Serves a publication and a podcast whose every response sets a cookie. */
const serveSources = (site) => {
    const articles = [
        { title: "Harbor plan", url: `${ARTICLE_URL}?utm_source=feed`, html: `<p>An excerpt.</p>${TRACKERS_HTML}` },
        { title: "Market day", html: BODY_HTML },
    ];
    const episode = {
        title: "Pilot",
        html: BODY_HTML,
        audio: { url: "https://dts.podtrac.com/redirect.wav/audio.example/pilot.wav", durationSec: 30 },
    };
    const routes = {
        [SITE_URL]: { body: buildHomePage({ title: "Gazette", feeds: [{ url: FEED_URL }], iconUrl: ICON_URL }) },
        [FEED_URL]: { body: buildRssFeed({ title: "Gazette", siteUrl: SITE_URL, items: articles }) },
        [ARTICLE_URL]: {
            body: buildArticlePage({ title: "Harbor plan", html: `${BODY_HTML}<p>${CLOSING_SENTENCE}</p>` }),
        },
        [SHOW_URL]: { body: buildRssFeed({ title: "Coast Radio", imageUrl: COVER_URL, items: [episode] }) },
        [AUDIO_URL]: { audio: { durationSec: 30 } },
        [ICON_URL]: IMAGE_ROUTE,
        [PHOTO_URL]: IMAGE_ROUTE,
        [COVER_URL]: IMAGE_ROUTE,
    };
    const headers = { "set-cookie": "visitor=1234; Path=/; Max-Age=86400; Secure; SameSite=None" };
    for (const [url, route] of Object.entries(routes)) site.setRoute(url, { ...route, headers });
};

const browseDiscover = async (page) => {
    await selectTab(page, "Discover");
    await page.getByRole("button", { name: "Technology" }).click();
    await expect(getButton(page, "Add Ars Technica")).toBeVisible();
    await getButton(page, "Back").click();
    await page.getByRole("searchbox").fill("wired");
    await expect(getButton(page, "Add Wired")).toBeVisible();
    await selectTab(page, "Feeds");
};

const addFeed = async (page, address) => {
    await getButton(page, "Add feed").click();
    await findFeed(page, address);
    await getButton(page, "Subscribe").click();
};

const readArticles = async (page) => {
    await getButton(page, /^Gazette, /).click();
    await getRow(page, "Harbor plan").click();
    await expect(getReaderFrame(page).getByText(CLOSING_SENTENCE)).toBeVisible();
    await getButton(page, "Save").click();
    await scrollToArticle(page, "Market day");
    await getButton(page, "Back").click();
    await getButton(page, "Back").click();
};

const playAndDownloadEpisode = async (app) => {
    const { page } = app;
    await selectTab(page, "Podcasts");
    await getEpisodeRow(page, "Pilot").click();
    await expect(page.frameLocator('iframe[title="Show notes"]').getByText("Styled text.")).toBeVisible();
    await getButton(page, "Play").click();
    await expect.poll(async () => (await getPlaybackState(app)).positionSec).toBeGreaterThan(0);
    await getButton(page, "Download").click();
    await expect(page.getByText(/^Downloaded · /)).toBeVisible();
};

let server;

test.beforeAll(async () => {
    server = await startFlaskServer();
});

test.afterAll(() => server.stop());

test("a fresh install contacts no host, also while Discover is browsed", async ({ app, page }) => {
    await app.open("/");
    await browseDiscover(page);
    for (const name of ["Podcasts", "Saved", "Settings"]) await selectTab(page, name);

    expect(app.getRequestedUrls()).toEqual([]);
});

test("normal use contacts only the sources, their media and the sync server, without cookie or referrer", async ({
    app,
    page,
    site,
    openDevice,
}) => {
    test.slow();
    serveSources(site);
    // The proxy does not see the referrer that the browser gives the requests of a web view.
    const webViewRequests = [];
    page.on("request", (request) => {
        if (!request.serviceWorker() && request.frame() !== page.mainFrame()) webViewRequests.push(request);
    });
    const tablet = await openDevice();

    await app.open("/");
    await addFeed(page, "gazette.example");
    await addFeed(page, SHOW_URL);
    await getButton(page, "Refresh").click();
    await browseDiscover(page);
    await readArticles(page);
    await playAndDownloadEpisode(app);
    await pairDevices(app, tablet, server.url);
    await syncNow(app);
    await syncNow(tablet);
    await tablet.open("/saved");
    await getRow(tablet.page, "Harbor plan").click();
    await expect(getReaderFrame(tablet.page).getByText(CLOSING_SENTENCE)).toBeVisible();

    const requestedUrls = new Set([...app.getRequestedUrls(), ...tablet.getRequestedUrls()]);
    const sourceUrls = [...requestedUrls].filter((url) => !url.startsWith(`${server.url}/sync`));
    expect(sourceUrls.sort()).toEqual(SOURCE_URLS.toSorted());

    const requests = [...app.requests, ...tablet.requests, ...site.getRequests()];
    expect(requests.filter(({ headers }) => headers.cookie || headers.referer)).toEqual([]);
    expect(await page.context().cookies()).toEqual([]);

    const photoRequests = webViewRequests.filter((request) => request.url() === PHOTO_URL);
    expect(photoRequests).not.toEqual([]);
    expect(photoRequests.map((request) => request.headers().referer).filter(Boolean)).toEqual([]);
});
