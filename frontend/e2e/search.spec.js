import { buildParagraphs } from "../dev/fixtures/buildPages.js";
import { HOUR_MS } from "../dev/fixtures/durations.js";
import { getTestEpisode } from "../dev/fixtures/testEpisodes.js";
import { getRow, getRowTitles, subscribeToItems, swipeRow } from "./support/itemRows.js";
import { expect, test } from "./support/test.js";

/** Subscribes to a publication and a podcast, and returns the route of the publication's list. */
const subscribeToFeeds = async ({ app, site }) => {
    const addDates = (firstHour, items) =>
        items.map((item, index) => ({
            id: item.title,
            publishedAt: Date.now() - (firstHour + index) * HOUR_MS,
            ...item,
        }));
    const episodes = addDates(5, [
        { title: "Night shift", html: "<p>A visit to a lighthouse.</p>", audio: getTestEpisode() },
    ]);
    const articles = addDates(1, [
        { title: "Lighthouse for sale", html: "<p>Sea views.</p>" },
        { title: "A long walk", html: `${buildParagraphs(6)}<p>It ended at the old lighthouse on the cape.</p>` },
        { title: "Learning C++ (slowly)", html: "<p>Pointers first.</p>" },
    ]);
    await subscribeToItems({ app, site }, { host: "radio", title: "Coast Radio", items: episodes });
    return subscribeToItems({ app, site }, { host: "gazette", title: "Gazette", items: articles });
};

const enterQuery = (page, query) => page.getByRole("searchbox").filter({ visible: true }).fill(query);

test("search finds titles, article text and show notes offline", async ({ app, page, site }) => {
    await subscribeToFeeds({ app, site });
    await app.goOffline();
    await page.getByRole("button", { name: "Search", exact: true }).click();

    await enterQuery(page, "LIGHTHOUSE");

    await expect.poll(() => getRowTitles(page)).toEqual(["Lighthouse for sale", "A long walk", "Night shift"]);
    await expect(getRow(page, "A long walk").getByTestId("search-match")).toHaveText("lighthouse");
});

test("search starts within the current list and widens to everywhere", async ({ app, page, site }) => {
    await app.open(await subscribeToFeeds({ app, site }));
    await page.getByRole("button", { name: "Search", exact: true }).click();
    await enterQuery(page, "lighthouse");
    await expect(page.getByText("2 results", { exact: true })).toBeVisible();

    await page.getByRole("radio", { name: "Everywhere" }).click();

    await expect(page.getByText("3 results", { exact: true })).toBeVisible();
});

test("search text is literal", async ({ app, page, site }) => {
    await subscribeToFeeds({ app, site });
    await app.open("/search");

    await enterQuery(page, "c++ (");
    await expect.poll(() => getRowTitles(page)).toEqual(["Learning C++ (slowly)"]);

    await enterQuery(page, ".*");
    await expect(page.getByText("No results")).toBeVisible();
});

test("a matching feed is listed and opens", async ({ app, page, site }) => {
    await subscribeToFeeds({ app, site });
    await app.open("/search");
    await enterQuery(page, "coast");

    await page.getByRole("button", { name: "Coast Radio, Podcast" }).click();

    await expect(page.getByRole("heading", { name: "Coast Radio" })).toBeVisible();
});

test("search in Saved covers only saved items", async ({ app, page, site }) => {
    await app.open(await subscribeToFeeds({ app, site }));
    await swipeRow(getRow(page, "A long walk"), { dx: -130 });
    await expect(getRow(page, "A long walk")).toHaveAccessibleName(/Saved/);
    await app.open("/saved");
    await page.getByRole("button", { name: "Search Saved" }).click();

    await enterQuery(page, "lighthouse");

    await expect(page.getByText("1 result", { exact: true })).toBeVisible();
    expect(await getRowTitles(page)).toEqual(["A long walk"]);
});

test("search in Discover finds a feed of the directory", async ({ app, page }) => {
    const title = "Ars Technica";
    await app.open("/discover");

    await enterQuery(page, title.toLowerCase());

    await expect(page.getByText(title, { exact: true }).first()).toBeVisible();
    await expect(page.getByText("Sports", { exact: true })).toBeHidden();
});
