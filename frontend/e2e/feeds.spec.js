import { buildBulkFeed, getBulkFeedUrl } from "../dev/fixtures/bulkFeeds.js";
import { getButton, getField } from "./support/controls.js";
import { buildStoryFeed, openFeedEditor, pickOption } from "./support/feedActions.js";
import { expect, test } from "./support/test.js";

const GAZETTE_URL = "https://gazette.example/feed.xml";
const ALMANAC_URL = "https://almanac.example/feed.xml";

const subscribeToTwoFeeds = async (app, site) => {
    site.setRoute(GAZETTE_URL, { body: buildStoryFeed("Gazette", 10) });
    site.setRoute(ALMANAC_URL, { body: buildStoryFeed("Almanac", 4) });
    await app.subscribe({ url: GAZETTE_URL, category: "News" }, { url: ALMANAC_URL, category: "News" });
};

test("acceptance check 1: a fresh install offers Discover and Add by URL", async ({ app, page }) => {
    await app.open();

    await expect(page.getByRole("heading", { name: "No feeds yet" })).toBeVisible();
    await getButton(page, "Add by URL").click();
    await expect(page.getByRole("heading", { name: "Add Feed" })).toBeVisible();
    await getButton(page, "Back").click();
    await getButton(page, "Discover").click();
    await expect(page.getByRole("tab", { name: "Discover", selected: true })).toBeVisible();
});

test("acceptance check 7: a keep limit of 25 leaves the 25 newest items and the saved one", async ({
    app,
    page,
    site,
}) => {
    site.setRoute(GAZETTE_URL, { body: buildStoryFeed("Gazette", 40), etag: '"1"' });
    await app.subscribe(GAZETTE_URL);
    await app.evaluate(({ services: { library, itemStates } }) =>
        itemStates.setSaved(library.items.getAll().find(({ title }) => title === "Story 2").key, true),
    );

    await openFeedEditor(page, "Gazette, 40 unread");
    await pickOption(page, "Keep limit", /^25 items/);
    await getButton(page, "Save").click();
    await getButton(page, "Refresh").click();

    await expect(getButton(page, "Gazette, 26 unread")).toBeVisible();
    await app.open("/");
    const titles = await app.evaluate(async ({ services: { library } }) => {
        await library.waitForItems();
        return library.items.getAll().map(({ title }) => title);
    });
    const newestTitles = Array.from({ length: 25 }, (_, index) => `Story ${index + 16}`);
    expect(titles.sort()).toEqual(["Story 2", ...newestTitles].sort());
});

test("acceptance check 8: muting a feed lowers All Unread and shows the muted icon", async ({ app, page, site }) => {
    await subscribeToTwoFeeds(app, site);
    await expect(getButton(page, "All Unread, 14 unread")).toBeVisible();

    await openFeedEditor(page, "Gazette");
    await page.getByRole("switch", { name: "Muted" }).click();
    await getButton(page, "Save").click();

    await expect(getButton(page, "All Unread, 4 unread")).toBeVisible();
    await expect(getButton(page, "Gazette, 10 unread, muted").getByTestId("muted-icon")).toBeVisible();
});

test("edits and collapsed categories survive a restart", async ({ app, page, site }) => {
    await subscribeToTwoFeeds(app, site);
    await openFeedEditor(page, "Gazette");
    await getField(page, "Title").fill("Evening Gazette");
    await getButton(page, "Category, News").click();
    await getButton(page, "New category…").click();
    await getField(page, "Name").fill("Local");
    await getButton(page, "Add category").click();
    await getButton(page, "Save").click();
    await getButton(page, "Collapse News").click();

    await app.open("/");

    await expect(getButton(page, "Local, 10 unread")).toBeVisible();
    await expect(getButton(page, "Evening Gazette, 10 unread")).toBeVisible();
    await expect(getButton(page, "Almanac, 4 unread")).toBeHidden();
    await getButton(page, "Expand News").click();
    await expect(getButton(page, "Almanac, 4 unread")).toBeVisible();
});

test("leaving Edit Feed with unsaved edits asks first", async ({ app, page, site }) => {
    await subscribeToTwoFeeds(app, site);
    await openFeedEditor(page, "Gazette");
    await getField(page, "Title").fill("Draft");

    await getButton(page, "Back").click();
    await getButton(page, "Keep editing").click();
    await expect(getField(page, "Title")).toHaveValue("Draft");
    await getButton(page, "Back").click();
    await getButton(page, "Discard").click();

    await expect(getButton(page, "Gazette, 10 unread")).toBeVisible();
});

test("a deleted feed stays deleted after a restart", async ({ app, page, site }) => {
    await subscribeToTwoFeeds(app, site);
    await openFeedEditor(page, "Gazette");
    await getField(page, "Title").fill("Unsaved");

    await getButton(page, "Delete feed").click();
    await getButton(page, "Delete").click();

    await expect(getButton(page, "All Unread, 4 unread")).toBeVisible();
    await app.open("/");
    await expect(getButton(page, "Almanac, 4 unread")).toBeVisible();
    await expect(page.getByRole("button", { name: "Gazette" })).toBeHidden();
});

test("a refresh shows its progress, and a slow feed delays no other", async ({ app, page, site }) => {
    await subscribeToTwoFeeds(app, site);
    site.setRoute(GAZETTE_URL, { body: buildStoryFeed("Gazette", 12) });
    site.setRoute(ALMANAC_URL, { body: buildStoryFeed("Almanac", 4), stallAfterBytes: 10 });

    await getButton(page, "Refresh").click();

    await expect(getButton(page, "Gazette, 12 unread")).toBeVisible();
    await expect(page.getByText("Refreshing 2 of 2…")).toBeVisible();
});

test("a long feed list renders only the rows near the viewport", async ({ app, page, site }) => {
    const urls = Array.from({ length: 120 }, (_, index) => getBulkFeedUrl(index + 1));
    urls.forEach((url, index) => site.setRoute(url, { body: buildBulkFeed(index + 1, { itemCount: 1 }) }));
    await app.subscribe(...urls);

    await expect(getButton(page, "All Unread, 120 unread")).toBeVisible();
    expect(await page.getByRole("button", { name: ", 1 unread" }).count()).toBeLessThan(60);
});
