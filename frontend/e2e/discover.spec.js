import { getButton } from "./support/controls.js";
import { buildStoryFeed } from "./support/feedActions.js";
import { expect, test } from "./support/test.js";

// The fixture site answers for this directory entry.
const ENTRY_URL = "https://arstechnica.com/feed/";

test("acceptance check 2: Add turns to Added, and the feed appears with its count", async ({ app, page, site }) => {
    site.setRoute(ENTRY_URL, { body: buildStoryFeed("Ars Technica - All content", 7) });
    await app.open("/discover");

    await page.getByRole("button", { name: "Technology" }).click();
    await getButton(page, "Add Ars Technica").click();

    await expect(getButton(page, "Added Ars Technica")).toContainText("Added");
    await getButton(page, "Back").click();
    await page.getByRole("tab", { name: "Feeds" }).click();
    await expect(getButton(page, "Ars Technica, 7 unread")).toBeVisible();
});

test("an entry that has moved is still Added after a restart", async ({ app, page, site }) => {
    site.setRoute(ENTRY_URL, { status: 301, redirectTo: "https://moved.example/feed.xml" });
    site.setRoute("https://moved.example/feed.xml", { body: buildStoryFeed("Moved", 1) });
    await app.open("/topic/technology");
    await getButton(page, "Add Ars Technica").click();
    await expect(getButton(page, "Added Ars Technica")).toHaveAttribute("aria-busy", "false");

    await app.reload();

    await expect(getButton(page, "Added Ars Technica")).toBeVisible();
});

test("a failed Add shows the cause and creates no feed", async ({ app, page, site }) => {
    site.setRoute(ENTRY_URL, { status: 403 });
    await app.open("/topic/technology");

    await getButton(page, "Add Ars Technica").click();

    await expect(page.getByRole("alert")).toContainText("blocked by the site");
    await getButton(page, "Back").click();
    await expect(page.getByText("No feeds yet")).toBeVisible();
});

test("the directory is searched offline", async ({ app, page }) => {
    await app.open("/discover");
    await app.goOffline();

    await page.getByRole("searchbox").fill("TECHNICA");

    await expect(getButton(page, "Add Ars Technica")).toBeDisabled();
    await expect(getButton(page, "Add Wired")).toBeHidden();
});
