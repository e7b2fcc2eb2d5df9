import { buildRssFeed } from "../../dev/fixtures/buildFeeds.js";
import { HOUR_MS } from "../../dev/fixtures/durations.js";
import { LONG_PRESS_MS } from "./controls.js";

const SWIPE_STEP_COUNT = 8;

/** Serves a feed of `items` at https://<host>.example/feed.xml, subscribes to it and returns the route of its list. */
export const subscribeToItems = async ({ app, site }, { host, title, category = null, items }) => {
    const url = `https://${host}.example/feed.xml`;
    site.setRoute(url, { body: buildRssFeed({ title, items }) });
    await app.subscribe({ url, category });
    return getFeedRoute(app, url);
};

export const getFeedRoute = async (app, url) => {
    const feedId = await app.evaluate(
        ({ services }, feedUrl) => services.library.feeds.getAll().find((feed) => feed.url === feedUrl).id,
        url,
    );
    return `/items?scope=feed&id=${feedId}`;
};

/** Returns items titled "Story 1" onward, newest first, published `hourOffsets` hours ago. */
export const buildStories = (hourOffsets) =>
    hourOffsets.map((hourOffset, index) => ({
        id: `story-${index + 1}`,
        title: `Story ${index + 1}`,
        summary:
            "The council met on Tuesday evening and agreed on a plan for the harbor, the ferry and the old market.",
        publishedAt: Date.now() - hourOffset * HOUR_MS,
    }));

export const getRows = (page) => page.getByTestId("item-row").filter({ visible: true });

export const getRow = (page, title) => getRows(page).filter({ has: page.getByText(title, { exact: true }) });

/** Returns the titles of the mounted rows from top to bottom. Recycling makes the document order arbitrary. */
export const getRowTitles = (page) =>
    getRows(page).evaluateAll((rows) =>
        rows
            .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
            .map((row) => row.querySelector('[data-testid="item-title"]').textContent),
    );

/** Returns the sorted titles of the stored items that are read. */
export const getReadTitles = (app) =>
    app.evaluate(({ services }) =>
        services.library.items
            .getAll()
            .filter((item) => item.read)
            .map((item) => item.title)
            .sort(),
    );

/** Drags a finger from the center of `row` by `dx` and `dy`. Returns `endTouch(type = "touchEnd")`. */
export const dragRow = async (row, { dx, dy = 0 }) => {
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    const session = await row.page().context().newCDPSession(row.page());
    const dispatchTouch = (type, touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
    for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
        const fraction = step / SWIPE_STEP_COUNT;
        const point = { x: x + width / 2 + dx * fraction, y: y + height / 2 + dy * fraction };
        await dispatchTouch(step === 0 ? "touchStart" : "touchMove", [point]);
    }
    return (type = "touchEnd") => dispatchTouch(type, []);
};

export const swipeRow = async (row, distances) => {
    const endTouch = await dragRow(row, distances);
    await endTouch();
};

export const openRowMenu = (row) => row.click({ delay: LONG_PRESS_MS });

export const scrollList = (page, offset) =>
    page
        .getByTestId("item-list")
        .filter({ visible: true })
        .evaluate((list, top) => {
            list.scrollTop = top;
        }, offset);
