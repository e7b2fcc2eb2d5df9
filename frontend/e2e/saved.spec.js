import { buildStories, getRow, getRowTitles, subscribeToItems, swipeRow } from "./support/itemRows.js";
import { expect, test } from "./support/test.js";

const saveStories = async ({ app, site }, titles) => {
    const items = buildStories([1, 2, 3]);
    await app.open(await subscribeToItems({ app, site }, { host: "gazette", title: "Gazette", items }));
    for (const title of titles) {
        await swipeRow(getRow(app.page, title), { dx: -130 });
        await expect(getRow(app.page, title)).toHaveAccessibleName(/Saved/);
    }
    await app.page.getByRole("button", { name: "Back" }).click();
    await app.page.getByRole("tab", { name: "Saved" }).click();
    await app.page.waitForURL("**/saved");
};

test("Saved lists the newest saved first, also after a restart", async ({ app, page, site }) => {
    await saveStories({ app, site }, ["Story 2", "Story 1", "Story 3"]);

    await app.reload();

    await expect.poll(() => getRowTitles(page)).toEqual(["Story 3", "Story 1", "Story 2"]);
});

test("Undo returns an unsaved item to its position", async ({ app, page, site }) => {
    await saveStories({ app, site }, ["Story 2", "Story 1", "Story 3"]);
    await swipeRow(getRow(page, "Story 1"), { dx: -130 });
    await expect.poll(() => getRowTitles(page)).toEqual(["Story 3", "Story 2"]);

    await page.getByRole("button", { name: "Undo" }).click();

    await expect.poll(() => getRowTitles(page)).toEqual(["Story 3", "Story 1", "Story 2"]);
    await expect.poll(async () => (await getRow(page, "Story 1").boundingBox()).x).toBe(0);
});

test("unsaving the last item shows the empty state", async ({ app, page, site }) => {
    await saveStories({ app, site }, ["Story 2"]);

    await swipeRow(getRow(page, "Story 2"), { dx: -130 });

    await expect(page.getByText("Nothing saved")).toBeVisible();
});
