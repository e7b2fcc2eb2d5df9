import { buildHomePage } from "../dev/fixtures/buildPages.js";
import { getButton } from "./support/controls.js";
import { buildStoryFeed, findFeed, pickOption } from "./support/feedActions.js";
import { expect, test } from "./support/test.js";

const HOME_URL = "https://gazette.example/";
const FEED_URL = "https://gazette.example/feed.xml";
const SPORTS_URL = "https://gazette.example/sports.xml";

test.beforeEach(async ({ app, site }) => {
    site.setRoute(FEED_URL, { body: buildStoryFeed("Gazette", 5) });
    await app.open("/add-feed");
});

test("acceptance check 3: text that is no address is refused without a request", async ({ app, page }) => {
    await findFeed(page, "example text");

    await expect(page.getByText("Not a valid feed", { exact: true })).toBeVisible();
    expect(app.getRequestedUrls()).toEqual([]);
    await getButton(page, "Back").click();
    await expect(page.getByText("No feeds yet")).toBeVisible();
});

test("a feed is previewed with its three latest items, and survives a restart", async ({ app, page }) => {
    await findFeed(page, `  ${FEED_URL} `);

    await expect(page.getByRole("heading", { name: "Gazette" })).toBeVisible();
    await expect(page.getByText(/^Story \d$/)).toHaveText(["Story 5", "Story 4", "Story 3"]);
    await getButton(page, "Subscribe").click();
    await expect(getButton(page, "Gazette, 5 unread")).toBeVisible();
    await app.open("/");
    await expect(getButton(page, "Gazette, 5 unread")).toBeVisible();
});

test("subscribing from Discover opens the Feeds tab", async ({ app, page }) => {
    await app.open("/discover");
    await page.getByRole("searchbox").fill("zzzz");
    await getButton(page, "Add by URL").click();

    await findFeed(page, FEED_URL);
    await getButton(page, "Subscribe").click();

    await expect(page.getByRole("tab", { name: "Feeds", selected: true })).toBeVisible();
});

test("a site's name leads to its only feed", async ({ page, site }) => {
    site.setRoute(HOME_URL, { body: buildHomePage({ title: "Home", feeds: [{ url: FEED_URL, title: "All" }] }) });

    await findFeed(page, "gazette.example");

    await expect(page.getByText("Articles · gazette.example")).toBeVisible();
});

test("a page with several feeds offers a choice", async ({ page, site }) => {
    const feeds = [
        { url: FEED_URL, title: "Everything" },
        { url: SPORTS_URL, title: "Sports only" },
    ];
    site.setRoute(HOME_URL, { body: buildHomePage({ title: "Home", feeds }) });
    site.setRoute(SPORTS_URL, { body: buildStoryFeed("Gazette Sports", 2) });

    await findFeed(page, "gazette.example");
    await page.getByRole("button", { name: "Sports only" }).click();
    await getButton(page, "Subscribe").click();

    await expect(getButton(page, "Gazette Sports, 2 unread")).toBeVisible();
});

test("a podcast is recognized and filed under the chosen category", async ({ app, page }) => {
    await app.evaluate(({ services }) => services.categories.addCategory("Listening"));

    await findFeed(page, "test-podcast.example/feed.xml");
    await expect(page.getByText("Podcast · test-podcast.example")).toBeVisible();
    await pickOption(page, "Category", "Listening");
    await getButton(page, "Subscribe").click();

    await expect(getButton(page, "Listening, 3 unread")).toBeVisible();
});

test("an existing subscription says so", async ({ app, page }) => {
    await app.subscribe(FEED_URL);

    await findFeed(page, "http://gazette.example/feed.xml");

    await expect(page.getByRole("alert")).toContainText("You already subscribe to Gazette.");
    await expect(getButton(page, "Subscribe")).toBeHidden();
});

for (const { route, title, cause } of [
    { route: { status: 404 }, title: "Couldn't reach site", cause: "not found" },
    { route: { status: 403 }, title: "Couldn't reach site", cause: "blocked by the site" },
    { route: { body: "<rss/>", dropAfterBytes: 0 }, title: "Couldn't reach site", cause: "didn't answer" },
    { route: { body: "<html><p>Hello</p></html>" }, title: "Not a valid feed", cause: "No RSS, Atom or JSON feed" },
]) {
    test(`"${title}" gives the cause "${cause}"`, async ({ page, site }) => {
        site.setRoute(FEED_URL, route);

        await findFeed(page, FEED_URL);

        await expect(page.getByRole("alert")).toContainText(title);
        await expect(page.getByRole("alert")).toContainText(cause);
    });
}
