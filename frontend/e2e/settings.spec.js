import { readFile } from "node:fs/promises";

import { buildOpml } from "../dev/fixtures/buildOpml.js";
import { getButton } from "./support/controls.js";
import { buildStoryFeed } from "./support/feedActions.js";
import { addFilter, importOpmlFile } from "./support/settings.js";
import { expect, test } from "./support/test.js";

const NEWS_URL = "https://harbour.example/feed.xml";
const SPORT_URL = "https://regatta.example/feed.xml";

test.beforeEach(({ site }) => {
    site.setRoute(NEWS_URL, { body: buildStoryFeed("Harbour", 3) });
    site.setRoute(SPORT_URL, { body: buildStoryFeed("Regatta", 2) });
});

test("appearance choices survive a restart", async ({ app, page }) => {
    await app.open("/settings/appearance");
    await page.getByRole("radio", { name: "Dark" }).click();
    await page.getByRole("radio", { name: "Teal" }).click();
    await page.getByRole("switch", { name: "Compact mode" }).click();
    await page.getByRole("slider", { name: "Font size" }).press("ArrowRight");

    await app.open("/settings/appearance");

    await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
    await expect(page.getByRole("radio", { name: "Teal" })).toBeChecked();
    await expect(page.getByRole("switch", { name: "Compact mode" })).toBeChecked();
    await expect(page.getByRole("slider", { name: "Font size" })).toHaveAttribute("aria-valuenow", "19");
});

test("a deleted filter returns with Undo", async ({ app, page }) => {
    await app.open("/settings/filters");
    await addFilter(page, "tide");
    await getButton(page, "Delete tide").click();
    await expect(page.getByText("No filters")).toBeVisible();

    await getButton(page, "Undo").click();

    await expect(getButton(page, "Delete tide")).toBeVisible();
});

test.describe("categories", () => {
    test.beforeEach(async ({ app }) => {
        await app.subscribe({ url: NEWS_URL, category: "News" }, { url: SPORT_URL, category: "Sport" });
        await app.open("/settings/categories");
    });

    test("a renamed category shows its new name on Feeds", async ({ app, page }) => {
        await getButton(page, "News, 1 feed").click();
        await getButton(page, "Rename").click();
        await page.getByRole("textbox", { name: "Name" }).fill("Local");
        await getButton(page, "Save").click();
        await expect(getButton(page, "Local, 1 feed")).toBeVisible();
        await app.open("/");
        await expect(getButton(page, "Collapse Local")).toBeVisible();
    });

    test("a name that another category has is refused", async ({ page }) => {
        await getButton(page, "New category").click();
        await page.getByRole("textbox", { name: "Name" }).fill("sport");
        await getButton(page, "Add").click();
        await expect(page.getByText("You already have a category with this name.")).toBeVisible();
    });

    test("Feeds follows the new order of categories", async ({ app, page }) => {
        await getButton(page, "Move Sport up").click();
        await app.open("/");
        await expect(page.getByRole("button", { name: /^Collapse/ }).first()).toHaveAccessibleName("Collapse Sport");
    });

    test("the feeds of a deleted category move to Uncategorized", async ({ app, page }) => {
        await getButton(page, "News, 1 feed").click();
        await getButton(page, "Delete").click();
        await expect(page.getByText("Delete News?")).toBeVisible();
        await getButton(page, "Delete").click();
        await expect(getButton(page, "News, 1 feed")).toHaveCount(0);
        await app.open("/");
        await expect(getButton(page, "Uncategorized, 3 unread")).toBeVisible();
    });
});

test.describe("OPML", () => {
    test("an import reports added, duplicate and unreachable feeds", async ({ app, page }) => {
        await app.subscribe(NEWS_URL);
        await app.open("/settings");
        const urls = [NEWS_URL, SPORT_URL, "https://gone.example/feed.xml"];

        await importOpmlFile(page, buildOpml(urls.map((url) => ({ url, title: "Feed" }))));

        await expect(
            page.getByText("Added 2 feeds. Skipped 1 you already had. 1 couldn't refresh").first(),
        ).toBeVisible();
    });

    test("a file that is not OPML is refused with its cause", async ({ app, page }) => {
        await app.open("/settings");
        await importOpmlFile(page, "Shopping list");
        await expect(page.getByText("This file isn't an OPML feed list.")).toBeVisible();
    });

    test("an export imports to the same list on another device", async ({ app, page, openDevice }) => {
        await app.subscribe({ url: NEWS_URL, title: 'Tides & "Ships" <daily>', category: "News" });
        await app.open("/settings");
        const downloadPromise = page.waitForEvent("download");
        await getButton(page, "Export OPML").click();
        const opml = await readFile(await (await downloadPromise).path(), "utf8");
        const second = await openDevice();
        await second.open("/");

        await importOpmlFile(second.page, opml, "Import an OPML file");

        await expect(getButton(second.page, 'Tides & "Ships" <daily>, 3 unread')).toBeVisible();
        await expect(getButton(second.page, "News, 3 unread")).toBeVisible();
    });
});
