import { getButton } from "../support/controls.js";
import { enterLogin, buildStoryFeed, findFeed, openFeedEditor } from "../support/feedActions.js";
import { expect, test } from "../support/test.js";

const LONG_TITLE = "The Quarterly Proceedings of the Society for Coastal Navigation, Lighthouses and Tide Tables";
const LOGIN = { username: "reader", password: "secret" };

const subscribeToIrregularFeeds = async (app, site) => {
    site.setRoute("https://coastal.example/feed.xml", { body: buildStoryFeed(LONG_TITLE, 100) });
    site.setRoute("https://members.example/feed.xml", { body: buildStoryFeed("Members", 3), credentials: LOGIN });
    const category = "Long reads for slow weekend mornings";
    await app.subscribe(
        { url: "https://coastal.example/feed.xml", category },
        { url: "https://members.example/feed.xml", title: "Members' Letter", category },
        { url: "https://gone.example/feed.xml", title: "Garden Almanac" },
        { url: "https://test-podcast.example/feed.xml" },
    );
    await app.evaluate(({ services: { library, subscriptions } }) =>
        subscriptions.updateFeed(library.getSubscribedFeeds()[0].id, { muted: true, favorite: true }),
    );
};

test("Feeds, empty", async ({ app }) => {
    await app.open();
    await app.captureScreen("feeds-empty");
});

test("Feeds", async ({ app, page }) => {
    await app.loadSampleLibrary();
    await expect(page.getByText("Updated just now")).toBeVisible();
    await app.captureScreen("feeds");
    await getButton(page, "Collapse News").click();
    await app.goOffline();
    await app.captureScreen("feeds-offline");
});

test("Feeds, refreshing and failing", async ({ app, page, site }) => {
    await subscribeToIrregularFeeds(app, site);
    await app.captureScreen("feeds-warnings");
    site.setRoute("https://gone.example/feed.xml", { body: "x".repeat(1000), bytesPerSecond: 10 });
    await getButton(page, "Refresh").click();
    await app.captureScreen("feeds-refreshing");
    await getButton(page, "Review").click();
    await app.captureScreen("failing-feeds");
});

test("Failing Feeds, empty", async ({ app }) => {
    await app.open("/failing-feeds");
    await app.captureScreen("failing-feeds-empty");
});

test("Add Feed", async ({ app, page }) => {
    await app.open("/add-feed");
    await app.captureScreen("add-feed");
    await findFeed(page, "meridian.example");
    await expect(page.getByText("several feeds")).toBeVisible();
    await app.captureScreen("add-feed-choices");
    await page.getByRole("button", { name: "meridian.example" }).first().click();
    await expect(getButton(page, "Subscribe")).toBeVisible();
    await app.captureScreen("add-feed-preview");
});

test("Add Feed, loading and errors", async ({ app, page, site }) => {
    site.setRoute("https://slow.example/", { body: "x".repeat(1000), bytesPerSecond: 10 });
    site.setRoute("https://members.example/", { body: buildStoryFeed("Members", 3), credentials: LOGIN });
    await app.open("/add-feed");
    await findFeed(page, "slow.example");
    await app.captureScreen("add-feed-loading");
    await findFeed(page, "example text");
    await app.captureScreen("add-feed-invalid");
    await findFeed(page, "members.example");
    await enterLogin(page, LOGIN);
    await app.captureScreen("add-feed-password");
});

test("Edit Feed", async ({ app, page }) => {
    await app.loadSampleLibrary();
    await openFeedEditor(page, "Harbor Ledger");
    await page.getByRole("switch", { name: "Favorite" }).click();
    await app.captureScreen("edit-feed");
    await page.getByRole("button", { name: "Category, " }).click();
    await app.captureScreen("edit-feed-category");
    await getButton(page, "Close").click();
    await getButton(page, "Delete feed").click();
    await app.captureScreen("edit-feed-delete");
});

test("Edit Feed, failing", async ({ app, page, site }) => {
    await subscribeToIrregularFeeds(app, site);
    await openFeedEditor(page, "Members' Letter");
    await app.captureScreen("edit-feed-error");
    await getButton(page, "Enter password").click();
    await app.captureScreen("edit-feed-source");
});

test("Discover", async ({ app, page }) => {
    await app.open("/discover");
    await app.captureScreen("discover");
    await page.getByRole("searchbox").fill("space");
    await app.captureScreen("discover-search");
    await page.getByRole("searchbox").fill("zzzz");
    await app.captureScreen("discover-no-matches");
});

test("Discover, a topic", async ({ app, page, site }) => {
    site.setRoute("https://arstechnica.com/feed/", { body: buildStoryFeed("Ars Technica", 3) });
    site.setRoute("https://www.wired.com/feed/rss", { status: 403 });
    await app.open("/topic/technology");
    await getButton(page, "Add Ars Technica").click();
    await getButton(page, "Add Wired").click();
    await expect(page.getByRole("alert")).toBeVisible();
    await app.captureScreen("discover-topic");
});
