import { buildHomePage } from "../dev/fixtures/buildPages.js";
import { getButton, getField } from "./support/controls.js";
import { buildStoryFeed, enterLogin, findFeed, openFeedEditor } from "./support/feedActions.js";
import { expect, test } from "./support/test.js";

const FEED_URL = "https://members.example/feed.xml";
const OTHER_URL = "https://elsewhere.example/feed.xml";
const LOGIN = { username: "reader", password: "open-sesame" };

const serveFeed = (site, url, itemCount, credentials) =>
    site.setRoute(url, { body: buildStoryFeed("Letter", itemCount), credentials });

const getAuthorizations = (site, url) => site.getRequests(url).map(({ headers }) => headers.authorization);

const changeAddress = async (page, address) => {
    await page.getByRole("button", { name: "Address and password" }).click();
    await getField(page, "Address").fill(address);
    await getButton(page, "Update feed").click();
};

test("a new address keeps the feed's items and their state", async ({ app, page, site }) => {
    serveFeed(site, FEED_URL, 3);
    serveFeed(site, OTHER_URL, 5);
    await app.subscribe(FEED_URL);
    await app.evaluate(({ services }) => services.itemStates.setRead([services.library.items.getAll()[0].key], true));

    await openFeedEditor(page, "Letter, 2 unread");
    await changeAddress(page, OTHER_URL);

    await expect(getButton(page, "Address and password, elsewhere.example/feed.xml")).toBeVisible();
    await getButton(page, "Back").click();
    await expect(getButton(page, "Letter, 4 unread")).toBeVisible();
});

test("an address without a feed changes nothing", async ({ app, page, site }) => {
    serveFeed(site, FEED_URL, 3);
    await app.subscribe(FEED_URL);

    await openFeedEditor(page, "Letter");
    await changeAddress(page, OTHER_URL);

    await expect(page.getByRole("alert")).toContainText("not found");
    await getButton(page, "Close").click();
    await expect(getButton(page, "Address and password, members.example/feed.xml")).toBeVisible();
});

test("a failing feed is listed with its error until a retry succeeds", async ({ app, page, site }) => {
    serveFeed(site, FEED_URL, 3);
    await app.subscribe(FEED_URL);
    site.setRoute(FEED_URL, { status: 404 });

    await getButton(page, "Refresh").click();
    await expect(getButton(page, "Letter, 3 unread, couldn't refresh")).toBeVisible();
    await getButton(page, "Review").click();
    await expect(page.getByText("The address was not found on the site.")).toBeVisible();
    serveFeed(site, FEED_URL, 3);
    await getButton(page, "Retry Letter").click();

    await expect(page.getByText("All feeds are working")).toBeVisible();
});

test("a protected feed asks for its password and refreshes after a restart", async ({ app, page, site }) => {
    serveFeed(site, FEED_URL, 3, LOGIN);
    await app.open("/add-feed");
    await findFeed(page, FEED_URL);
    await expect(page.getByRole("alert")).toContainText("needs a password");
    await enterLogin(page, { ...LOGIN, password: "wrong" });
    await getButton(page, "Find feed").click();
    await expect(page.getByRole("alert")).toContainText("didn't accept");
    await enterLogin(page, LOGIN);
    await getButton(page, "Find feed").click();
    await getButton(page, "Subscribe").click();
    await expect(getButton(page, "Letter, 3 unread")).toBeVisible();

    serveFeed(site, FEED_URL, 4, LOGIN);
    await app.open("/");
    await getButton(page, "Refresh").click();

    await expect(getButton(page, "Letter, 4 unread")).toBeVisible();
});

test("a password in the address enters neither the library nor an export", async ({ app, page, site }) => {
    serveFeed(site, FEED_URL, 3, LOGIN);
    await app.open("/add-feed");
    await findFeed(page, "https://reader:open-sesame@members.example/feed.xml");
    await getButton(page, "Subscribe").click();
    await expect(getButton(page, "Letter, 3 unread")).toBeVisible();

    const texts = await app.evaluate(async ({ adapters: { keyValueStorage, sharing }, services }) => {
        await services.opmlTransfer.exportOpml();
        const entries = await keyValueStorage.multiGet(await keyValueStorage.getAllKeys());
        return [JSON.stringify(entries), sharing.sharedFiles[0].text];
    });

    for (const text of texts) {
        expect(text).toContain(FEED_URL);
        expect(text).not.toContain(LOGIN.password);
    }
});

test("a password does not follow a redirect to another host", async ({ app, page, site }) => {
    site.setRoute(FEED_URL, { redirectTo: OTHER_URL });
    serveFeed(site, OTHER_URL, 3);
    await app.open("/add-feed");

    await findFeed(page, "https://reader:open-sesame@members.example/feed.xml");

    await expect(getButton(page, "Subscribe")).toBeVisible();
    expect(getAuthorizations(site, FEED_URL)).toEqual([expect.stringMatching(/^Basic /)]);
    expect(getAuthorizations(site, OTHER_URL)).toEqual([undefined]);
});

test("a page's password is not sent to a feed that it lists on another host", async ({ app, page, site }) => {
    const feeds = [
        { url: FEED_URL, title: "Here" },
        { url: OTHER_URL, title: "There" },
    ];
    site.setRoute("https://members.example/", { body: buildHomePage({ title: "Home", feeds }), credentials: LOGIN });
    serveFeed(site, OTHER_URL, 3);
    await app.open("/add-feed");
    await findFeed(page, "members.example");
    await enterLogin(page, LOGIN);
    await getButton(page, "Find feed").click();

    await page.getByRole("button", { name: "There" }).click();

    await expect(getButton(page, "Subscribe")).toBeVisible();
    expect(getAuthorizations(site, OTHER_URL)).toEqual([undefined]);
});

test("a feed without a password on this device asks for it", async ({ app, page, site }) => {
    serveFeed(site, FEED_URL, 3, LOGIN);
    await app.subscribe({ url: FEED_URL, title: "Letter" });

    await openFeedEditor(page, "Letter");
    await getButton(page, "Enter password").click();
    await enterLogin(page, LOGIN);
    await getButton(page, "Update feed").click();

    await expect(getButton(page, "Enter password")).toBeHidden();
    await getButton(page, "Back").click();
    await expect(getButton(page, "Letter, 3 unread")).toBeVisible();
});
