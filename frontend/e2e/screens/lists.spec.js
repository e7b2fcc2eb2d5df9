import { HOUR_MS } from "../../dev/fixtures/durations.js";
import { dragRow, getFeedRoute, getRows, openRowMenu } from "../support/itemRows.js";
import { addFilter } from "../support/settings.js";
import { expect, test } from "../support/test.js";

const FEED_URL = "https://meridian.example/feed.xml";

/** Loads the sample library with some items read, some saved and one episode started. */
const loadUsedLibrary = async (app) => {
    await app.loadSampleLibrary();
    await app.evaluate(async ({ adapters, services: { itemLists, itemStates, library } }, hourMs) => {
        const items = itemLists.listItems({ type: "unread" });
        const episode = items.find((item) => item.enclosureUrl);
        library.items.update(episode.key, { playPositionSec: Math.round(episode.durationSec * 0.4) }, "user");
        for (const [index, item] of [items[1], episode, items[6], items[9], items[12], items[20]].entries()) {
            await itemStates.setSaved(item.key, true, adapters.clock.getTime() - index * 9 * hourMs);
        }
        await itemStates.setRead([items[6].key, items[12].key], true);
    }, HOUR_MS);
};

const openList = async (app, route) => {
    await app.open(route);
    await expect(getRows(app.page).first()).toBeVisible();
};

test("item list", async ({ app, page }) => {
    await loadUsedLibrary(app);
    await openList(app, "/items?scope=unread");
    await app.evaluate(({ services: { itemLists, itemStates } }) =>
        itemStates.setRead([itemLists.listItems({ type: "unread" })[2].key], true),
    );
    await app.captureScreen("list-unread");

    const endTouch = await dragRow(getRows(page).nth(1), { dx: -130 });
    await app.captureScreen("list-swipe");
    await endTouch("touchCancel");

    await app.evaluate(({ services }) => services.settings.setSetting("compact", true));
    await app.captureScreen("list-compact");
});

test("item list menus", async ({ app, page }) => {
    await loadUsedLibrary(app);
    await openList(app, await getFeedRoute(app, FEED_URL));
    for (const [buttonName, screenName] of [
        ["List options", "list-options"],
        ["Mark as read", "list-mark-read"],
    ]) {
        await page.getByRole("button", { name: buttonName, exact: true }).click();
        await app.captureScreen(screenName);
        await page.getByRole("button", { name: "Close" }).click();
    }
    await openRowMenu(getRows(page).nth(1));
    await app.captureScreen("list-item-menu");
});

test("item list of a feed", async ({ app, page, site }) => {
    await loadUsedLibrary(app);
    await openList(app, await getFeedRoute(app, "https://night-signal.example/feed.xml"));
    await app.goOffline();
    await app.captureScreen("list-podcast-offline");
    await app.goOnline();

    site.setRoute(FEED_URL, { status: 503 });
    await app.evaluate(({ services }) => services.refresh.refreshAutomaticFeeds().then(() => {}));
    await openList(app, await getFeedRoute(app, FEED_URL));
    await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
    await app.captureScreen("list-feed-error");
});

test("item list without items", async ({ app, page }) => {
    await app.open("/items?scope=unread");
    await expect(page.getByText("All caught up")).toBeVisible();
    await app.captureScreen("list-empty");

    await app.subscribe({ url: "https://gone.example/feed.xml", title: "The Evening Dispatch" });
    await app.open(await getFeedRoute(app, "https://gone.example/feed.xml"));
    await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
    await app.captureScreen("list-empty-error");
});

test("saved", async ({ app, page }) => {
    await app.open("/saved");
    await expect(page.getByText("Nothing saved")).toBeVisible();
    await app.captureScreen("saved-empty");

    await loadUsedLibrary(app);
    await openList(app, "/saved");
    await app.captureScreen("saved");
});

test("search", async ({ app, page }) => {
    await loadUsedLibrary(app);
    await app.open("/search?scope=unread");
    await app.captureScreen("search-start");

    await page.getByRole("searchbox").fill("zeppelin");
    await expect(page.getByText("No results")).toBeVisible();
    await app.captureScreen("search-no-results");

    await page.getByRole("button", { name: "Search everywhere" }).click();
    await page.getByRole("searchbox").fill("harbor");
    await expect(page.getByText(/^\d+ results$/)).toBeVisible();
    await expect(page.getByRole("button", { name: "Harbor Ledger, Feed" })).toBeInViewport();
    await app.captureScreen("search-results");
});

test("search in progress", async ({ app, page }) => {
    await loadUsedLibrary(app);
    await app.open("/search");
    // A search of the sample library ends too quickly to capture, so this one stays at its last partial report.
    await app.evaluate(({ services: { search } }) => {
        const { searchItems } = search;
        search.searchItems = (options) =>
            searchItems({ ...options, onResults: (items) => options.onResults(items, 0.6) });
    });
    await page.getByRole("searchbox").fill("river");
    await expect(page.getByRole("progressbar", { name: "Search progress" })).toBeVisible();
    await app.captureScreen("search-progress");
});

test("items that a filter hides", async ({ app, page }) => {
    await app.loadSampleLibrary();
    await app.open("/settings/filters");
    await addFilter(page, "council");
    await page.getByRole("button", { name: /^council, .* Hides [1-9]/ }).click();
    await expect(getRows(page).first()).toBeVisible();
    await app.captureScreen("list-filter");
});
