import { buildStories, getRow, getRowTitles, subscribeToItems, swipeRow } from "./support/itemRows.js";
import { expect, test } from "./support/test.js";

const subscribeToGazette = ({ app, site }) =>
    subscribeToItems(
        { app, site },
        { host: "gazette", title: "Gazette", category: "News", items: buildStories([1, 3, 5]) },
    );

const toggleOption = async (page, name) => {
    await page.getByRole("button", { name: "List options" }).click();
    await page.getByRole("switch", { name }).click();
    await page.getByRole("button", { name: "Close" }).click();
};

test("a category's timeline merges its feeds and no others", async ({ app, page, site }) => {
    const createItems = (title) => [{ ...buildStories([2])[0], title }];
    await subscribeToGazette({ app, site });
    await subscribeToItems(
        { app, site },
        { host: "post", title: "Post", category: "News", items: createItems("Vote") },
    );
    await subscribeToItems(
        { app, site },
        { host: "oven", title: "Oven", category: "Food", items: createItems("Soup") },
    );

    await page.getByRole("button", { name: "News, 4 unread" }).click();

    await expect.poll(() => getRowTitles(page)).toEqual(["Story 1", "Vote", "Story 2", "Story 3"]);
});

test("Unread only hides read items", async ({ app, page, site }) => {
    await app.open(await subscribeToGazette({ app, site }));
    await swipeRow(getRow(page, "Story 2"), { dx: 130 });

    await toggleOption(page, "Unread only");

    await expect.poll(() => getRowTitles(page)).toEqual(["Story 1", "Story 3"]);
});

test("Oldest first is remembered for its own list only", async ({ app, page, site }) => {
    await app.open(await subscribeToGazette({ app, site }));

    await toggleOption(page, "Oldest first");

    await app.reload();
    await expect.poll(() => getRowTitles(page)).toEqual(["Story 3", "Story 2", "Story 1"]);
    await app.open("/items?scope=unread");
    await expect.poll(() => getRowTitles(page)).toEqual(["Story 1", "Story 2", "Story 3"]);
});
