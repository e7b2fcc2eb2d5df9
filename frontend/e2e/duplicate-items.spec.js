import { buildParagraphs } from "../dev/fixtures/buildPages.js";
import { getReadTitles, getRow, getRowTitles, subscribeToItems, swipeRow } from "./support/itemRows.js";
import { expect, test } from "./support/test.js";

/** Subscribes to two feeds that link the same article, and returns the route of the feed with the later copy. */
const subscribeToCopies = async ({ app, site }) => {
    const createItems = (title, query, ageMs) => [
        {
            title,
            url: `https://wire.example/bridge${query}`,
            html: buildParagraphs(4),
            publishedAt: Date.now() - ageMs,
        },
    ];
    await subscribeToItems({ app, site }, { host: "wire", title: "Wire", items: createItems("Original", "", 120_000) });
    const items = createItems("Copy", "?utm_source=digest", 60_000);
    return subscribeToItems({ app, site }, { host: "digest", title: "Digest", items });
};

test("an article in two feeds appears and counts once in All Unread", async ({ app, page, site }) => {
    await subscribeToCopies({ app, site });

    await app.open("/items?scope=unread");

    await expect.poll(() => getRowTitles(page)).toEqual(["Original"]);
    await expect(page.getByRole("main").getByText("1 unread", { exact: true })).toBeVisible();
});

test("each feed's own list keeps its copy", async ({ app, page, site }) => {
    await app.open(await subscribeToCopies({ app, site }));

    await expect.poll(() => getRowTitles(page)).toEqual(["Copy"]);
});

test("reading one copy marks both", async ({ app, page, site }) => {
    await subscribeToCopies({ app, site });
    await app.open("/items?scope=unread");

    await swipeRow(getRow(page, "Original"), { dx: 130 });

    await expect.poll(() => getReadTitles(app)).toEqual(["Copy", "Original"]);
});
