import { getTestEpisode } from "../dev/fixtures/testEpisodes.js";
import { buildRssFeed } from "../dev/fixtures/buildFeeds.js";
import {
    buildStories,
    dragRow,
    getReadTitles,
    getRow,
    getRows,
    getRowTitles,
    openRowMenu,
    scrollList,
    subscribeToItems,
    swipeRow,
} from "./support/itemRows.js";
import { expect, test } from "./support/test.js";

const FEED_URL = "https://gazette.example/feed.xml";

const createStories = (count) => buildStories(Array.from({ length: count }, (_, index) => index / 100));

const openFeed = async ({ app, site }, items) => {
    await app.open(await subscribeToItems({ app, site }, { host: "gazette", title: "Gazette", items }));
    await expect(getRow(app.page, "Story 1")).toBeVisible();
};

const enableMarkReadOnScroll = (app) =>
    app.evaluate(({ services }) => services.settings.setSetting("markReadOnScroll", true));

/** Scrolls an unscrolled list until the top half of the row `title` is above the viewport. */
const scrollIntoRow = async (page, title) => {
    const listBox = await page.getByTestId("item-list").boundingBox();
    const rowBox = await getRow(page, title).boundingBox();
    await scrollList(page, rowBox.y - listBox.y + rowBox.height / 2);
};

test("acceptance check 10: scrolling past 5 items marks those 5 as read", async ({ app, page, site }) => {
    await enableMarkReadOnScroll(app);
    await openFeed({ app, site }, createStories(20));

    await scrollIntoRow(page, "Story 6");

    await expect(page.getByText("15 unread")).toBeVisible();
    expect(await getReadTitles(app)).toEqual(["Story 1", "Story 2", "Story 3", "Story 4", "Story 5"]);
});

test("scrolling past an episode leaves it unread", async ({ app, page, site }) => {
    const items = createStories(20);
    items[1].audio = getTestEpisode();
    await enableMarkReadOnScroll(app);
    await openFeed({ app, site }, items);

    await scrollIntoRow(page, "Story 4");

    await expect.poll(() => getReadTitles(app)).toEqual(["Story 1", "Story 3"]);
});

test("items that arrive above a scrolled list stay unread and do not move it", async ({ app, page, site }) => {
    const items = buildStories(Array.from({ length: 20 }, (_, index) => 0.1 + index / 100));
    await enableMarkReadOnScroll(app);
    await openFeed({ app, site }, items);
    await scrollIntoRow(page, "Story 3");
    await expect(page.getByText("18 unread")).toBeVisible();

    const newItems = [1, 2, 3].map((number) => ({
        id: `new-${number}`,
        title: "New",
        publishedAt: Date.now() - number,
    }));
    site.setRoute(FEED_URL, { body: buildRssFeed({ title: "Gazette", items: [...newItems, ...items] }) });
    await app.evaluate(({ services }) => services.refresh.refreshAutomaticFeeds());
    await expect(page.getByText("21 unread")).toBeVisible();
    await getRow(page, "Story 5").hover();
    await page.mouse.wheel(0, (await getRow(page, "Story 5").boundingBox()).height);

    await expect.poll(() => getReadTitles(app)).toEqual(["Story 1", "Story 2", "Story 3"]);
});

test("items of a new day come into view at the top of the list", async ({ app, page, site }) => {
    const items = buildStories(Array.from({ length: 20 }, (_, index) => 50 + index));
    await openFeed({ app, site }, items);

    const newItem = { id: "new", title: "New", publishedAt: Date.now() - 1000 };
    site.setRoute(FEED_URL, { body: buildRssFeed({ title: "Gazette", items: [newItem, ...items] }) });
    await app.evaluate(({ services }) => services.refresh.refreshAutomaticFeeds());

    await expect(getRow(page, "New")).toBeInViewport({ ratio: 1 });
});

test("a swipe to the right toggles read without opening the item", async ({ app, page, site }) => {
    await openFeed({ app, site }, createStories(3));

    await swipeRow(getRow(page, "Story 2"), { dx: 130 });
    await expect.poll(() => getReadTitles(app)).toEqual(["Story 2"]);

    await swipeRow(getRow(page, "Story 2"), { dx: 130 });
    await expect(getRow(page, "Story 2")).toHaveAccessibleName(/^Unread/);
    await expect(page).toHaveURL(/\/items/);
});

test("a swipe gives one haptic impact when it reaches its action", async ({ app, page, site }) => {
    await openFeed({ app, site }, createStories(3));

    await dragRow(getRow(page, "Story 2"), { dx: 130 });

    await expect.poll(() => app.evaluate(({ adapters }) => adapters.haptics.impactCount)).toBe(1);
});

test("a swipe keeps an episode in the queue, and Mark as played removes it", async ({ app, page, site }) => {
    await openFeed({ app, site }, [{ ...createStories(1)[0], audio: getTestEpisode() }]);
    await app.evaluate(({ services }) => services.queue.addLast(services.library.items.getAll()[0].key));
    const getQueueLength = () => app.evaluate(({ services }) => services.library.queue.getAll().length);

    await swipeRow(getRow(page, "Story 1"), { dx: 130 });
    await expect(getRow(page, "Story 1")).toHaveAccessibleName(/Played/);
    expect(await getQueueLength()).toBe(1);

    await swipeRow(getRow(page, "Story 1"), { dx: 130 });
    await openRowMenu(getRow(page, "Story 1"));
    await page.getByRole("button", { name: "Mark as played" }).click();
    await expect.poll(getQueueLength).toBe(0);
});

test("a swipe to the left saves the item", async ({ app, page, site }) => {
    await openFeed({ app, site }, createStories(3));

    await swipeRow(getRow(page, "Story 2"), { dx: -130 });

    await expect(getRow(page, "Story 2")).toHaveAccessibleName(/Saved/);
});

test("short, cancelled and vertical drags change nothing", async ({ app, page, site }) => {
    await openFeed({ app, site }, createStories(20));

    await swipeRow(getRow(page, "Story 1"), { dx: 60 });
    const endTouch = await dragRow(getRow(page, "Story 2"), { dx: 130 });
    await endTouch("touchCancel");
    await swipeRow(getRow(page, "Story 5"), { dx: 100, dy: -300 });

    await expect(getRow(page, "Story 1")).not.toBeInViewport();
    expect(await getReadTitles(app)).toEqual([]);
});

test("a swipe on a recycled row acts on the item that it now shows", async ({ app, page, site }) => {
    await openFeed({ app, site }, createStories(100));
    await swipeRow(getRow(page, "Story 1"), { dx: 130 });

    await expect(async () => {
        await scrollList(page, 100_000);
        await expect(getRow(page, "Story 100")).toBeInViewport({ timeout: 500 });
    }).toPass();
    await swipeRow(getRow(page, "Story 99"), { dx: 130 });

    await expect.poll(() => getReadTitles(app)).toEqual(["Story 1", "Story 99"]);
    expect(await getRows(page).count()).toBeLessThan(40);
});

test("a read row stays in All Unread until the list is refreshed", async ({ app, page, site }) => {
    await subscribeToItems({ app, site }, { host: "gazette", title: "Gazette", items: createStories(2) });
    await app.open("/items?scope=unread");
    await openRowMenu(getRow(page, "Story 1"));
    await page.getByRole("dialog").getByRole("button", { name: "Mark as read" }).click();
    await expect(page.getByText("1 unread")).toBeVisible();
    expect(await getRowTitles(page)).toEqual(["Story 1", "Story 2"]);

    await page.getByRole("button", { name: "List options" }).click();
    await page.getByRole("button", { name: "Refresh" }).click();

    await expect.poll(() => getRowTitles(page)).toEqual(["Story 2"]);
});

test("Retry clears a feed's error and keeps its items", async ({ app, page, site }) => {
    const items = createStories(2);
    await openFeed({ app, site }, items);
    site.setRoute(FEED_URL, { status: 404 });
    await page.getByRole("button", { name: "List options" }).click();
    await page.getByRole("button", { name: "Refresh" }).click();
    await expect(page.getByText("Couldn't refresh", { exact: true })).toBeVisible();

    site.setRoute(FEED_URL, { body: buildRssFeed({ title: "Gazette", items }) });
    await page.getByRole("button", { name: "Retry" }).click();

    await expect(page.getByText("Couldn't refresh", { exact: true })).toBeHidden();
    await expect(getRows(page)).toHaveCount(2);
});
