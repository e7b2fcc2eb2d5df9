import { getTestEpisode } from "../dev/fixtures/testEpisodes.js";
import { buildStories, getReadTitles, getRow, openRowMenu, subscribeToItems, swipeRow } from "./support/itemRows.js";
import { expect, test } from "./support/test.js";

const openFeed = async ({ app, site }) => {
    const items = buildStories([1, 2, 30, 200]);
    await app.open(await subscribeToItems({ app, site }, { host: "gazette", title: "Gazette", items }));
    await expect(getRow(app.page, "Story 1")).toBeVisible();
};

const markAsRead = async (page, actionName) => {
    await page.getByRole("button", { name: "Mark as read" }).click();
    await page.getByRole("button", { name: actionName }).click();
};

for (const [actionName, expectedTitles] of [
    ["All items", ["Story 1", "Story 2", "Story 3", "Story 4"]],
    ["Older than a day", ["Story 3", "Story 4"]],
    ["Older than a week", ["Story 4"]],
]) {
    test(`"${actionName}" marks only its items`, async ({ app, page, site }) => {
        await openFeed({ app, site });

        await markAsRead(page, actionName);

        await expect.poll(() => getReadTitles(app)).toEqual(expectedTitles);
    });
}

for (const [actionName, expectedTitles] of [
    ["Mark above as read", ["Story 1"]],
    ["Mark below as read", ["Story 3", "Story 4"]],
]) {
    test(`"${actionName}" excludes the pressed row`, async ({ app, page, site }) => {
        await openFeed({ app, site });

        await openRowMenu(getRow(page, "Story 2"));
        await page.getByRole("button", { name: actionName }).click();

        await expect.poll(() => getReadTitles(app)).toEqual(expectedTitles);
    });
}

test("Undo restores only the items that were unread", async ({ app, page, site }) => {
    await openFeed({ app, site });
    await swipeRow(getRow(page, "Story 2"), { dx: 130 });
    await markAsRead(page, "All items");
    await expect(page.getByText("3 items marked as read")).toBeVisible();

    await page.getByRole("button", { name: "Undo" }).click();

    await expect.poll(() => getReadTitles(app)).toEqual(["Story 2"]);
});

test("All Unread skips queued, downloaded and partly played episodes", async ({ app, page, site }) => {
    const items = buildStories([1, 2, 3, 4]).map((item) => ({
        ...item,
        audio: getTestEpisode({ name: item.id, durationSec: 10 }),
    }));
    await subscribeToItems({ app, site }, { host: "radio", title: "Radio", items });
    await app.open("/items?scope=unread");
    await expect(getRow(page, "Story 1")).toBeVisible();
    await app.evaluate(async ({ services: { itemLists, library, queue, downloads } }) => {
        const [queued, downloaded, started] = itemLists.listItems({ type: "unread" });
        await queue.addLast(queued.key);
        await downloads.download(downloaded.key);
        library.items.update(started.key, { playPositionSec: 4 }, "user");
    });

    await markAsRead(page, "All items");

    await expect(page.getByText("1 item marked as read")).toBeVisible();
    expect(await getReadTitles(app)).toEqual(["Story 4"]);
});
