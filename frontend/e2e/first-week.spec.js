import { buildOpml } from "../dev/fixtures/buildOpml.js";
import { getBulkFeedUrl } from "../dev/fixtures/bulkFeeds.js";
import { SAMPLE_FEEDS } from "../dev/fixtures/sampleFeeds.js";
import { startFlaskServer } from "../dev/syncServer/startFlaskServer.mjs";
import { getButton, selectInSheet, selectTab } from "./support/controls.js";
import { openFeedEditor } from "./support/feedActions.js";
import { getRow, getRowTitles } from "./support/itemRows.js";
import { getMiniPlayer, getPlaybackState, openPlayer } from "./support/listening.js";
import { getHeadline } from "./support/reader.js";
import { addFilter, importOpmlFile } from "./support/settings.js";
import { pairDevices, syncNow } from "./support/sync.js";
import { expect, test } from "./support/test.js";

const FEED_COUNT = 200;
const BULK_FEED_COUNT = FEED_COUNT - SAMPLE_FEEDS.length - 1;
const FETCH_TIMEOUT_MS = 120_000;
const MAX_MOUNTED_ROW_COUNT = 40;
const ARTICLE_TITLE = "Software that works in a tunnel";
const EPISODE_TITLE = "Why is the night sky dark?";

const OPML = buildOpml([
    ...SAMPLE_FEEDS,
    { url: "https://gone.example/feed.xml", title: "Closed Blog" },
    ...Array.from({ length: BULK_FEED_COUNT }, (_, index) => ({
        url: `${getBulkFeedUrl(index + 1)}?items=3`,
        title: `Feed ${index + 1}`,
        category: `Group ${(index % 10) + 1}`,
    })),
]);

const goBack = (page) => getButton(page, "Back").click();

const getAllUnreadButton = (page) => getButton(page, /^All Unread/);

const readUnreadTotal = async (page) =>
    Number((await getAllUnreadButton(page).getAttribute("aria-label")).replace(/\D/g, ""));

const expectUnreadTotal = (page, expectedTotal, options) =>
    expect.poll(() => readUnreadTotal(page), options).toBe(expectedTotal);

let server;

test.beforeAll(async () => {
    server = await startFlaskServer();
});

test.afterAll(() => server.stop());

test("a new user imports 200 feeds, uses them, and continues on a second device", async ({ app, page, openDevice }) => {
    test.setTimeout(300_000);
    let unreadTotal;

    await test.step("import", async () => {
        await app.open("/");
        await importOpmlFile(page, OPML, "Import an OPML file");
        await expect(page.getByText("Added 200 feeds. 1 couldn't refresh")).toBeVisible({ timeout: FETCH_TIMEOUT_MS });
        unreadTotal = await readUnreadTotal(page);
        expect(unreadTotal).toBeGreaterThan(BULK_FEED_COUNT * 3);
    });

    await test.step("organize", async () => {
        await getButton(page, "Review").click();
        await getButton(page, /^Closed Blog, /).click();
        await getButton(page, "Delete feed").click();
        await selectInSheet(page, "Delete");
        await getButton(page, "Done").click();
        await openFeedEditor(page, "Harbor Ledger");
        await page.getByRole("switch", { name: "Muted" }).click();
        await getButton(page, "Save").click();
        await expectUnreadTotal(page, (unreadTotal -= 5));
    });

    await test.step("read", async () => {
        await getAllUnreadButton(page).click();
        await getRow(page, "Feed 1 story 1").click();
        await expect(getHeadline(page, "Feed 1 story 1")).toBeVisible();
        await expect(page.getByRole("progressbar", { name: "Loading article" })).toBeHidden();
        expect(await page.getByTestId("item-row").count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
        await goBack(page);
        await goBack(page);
        await expectUnreadTotal(page, (unreadTotal -= 1));
    });

    await test.step("filter", async () => {
        await selectTab(page, "Settings");
        await getButton(page, /^Keyword Filters/).click();
        await addFilter(page, "story 3");
        await expect(page.getByText(`Hides ${BULK_FEED_COUNT} items`)).toBeVisible();
        await goBack(page);
        await selectTab(page, "Feeds");
        await expectUnreadTotal(page, (unreadTotal -= BULK_FEED_COUNT));
    });

    await test.step("search and save", async () => {
        await getButton(page, "Search").click();
        await page.getByRole("searchbox").filter({ visible: true }).fill("tunnel software");
        await getRow(page, ARTICLE_TITLE).click();
        await expect(getHeadline(page, ARTICLE_TITLE)).toBeVisible();
        await expect(page.getByRole("progressbar", { name: "Loading article" })).toBeHidden();
        await getButton(page, "Save").click();
        await goBack(page);
        await goBack(page);
        await expectUnreadTotal(page, (unreadTotal -= 1));
    });

    await test.step("listen", async () => {
        await selectTab(page, "Podcasts");
        await getButton(page, `Play ${EPISODE_TITLE}`).click();
        await expect.poll(async () => (await getPlaybackState(app)).positionSec).toBeGreaterThan(0);
        await openPlayer(page);
        await getButton(page, "Forward 30 seconds").click();
        await getButton(page, "Pause").click();
    });

    await test.step("restart offline", async () => {
        await app.goOffline();
        await app.open("/");
        await expectUnreadTotal(page, unreadTotal);
        await getButton(getMiniPlayer(page), /^Play/).click();
        await expect(getMiniPlayer(page)).toContainText("Can't play offline");
        await selectTab(page, "Saved");
        await getRow(page, ARTICLE_TITLE).click();
        await expect(getHeadline(page, ARTICLE_TITLE)).toBeVisible();
        await goBack(page);
        await app.goOnline();
        await expect(getMiniPlayer(page)).not.toContainText("Can't play offline");
    });

    await test.step("pair a second device", async () => {
        const tablet = await openDevice();
        await pairDevices(app, tablet, server.url);
        await syncNow(app);
        await syncNow(tablet);
        await goBack(tablet.page);
        await expectUnreadTotal(tablet.page, unreadTotal, { timeout: FETCH_TIMEOUT_MS });
        await selectTab(tablet.page, "Podcasts");
        await expect(tablet.page.getByTestId("continue-listening")).toContainText(EPISODE_TITLE);
        await selectTab(tablet.page, "Saved");
        await expect.poll(() => getRowTitles(tablet.page)).toEqual([ARTICLE_TITLE]);
    });
});
