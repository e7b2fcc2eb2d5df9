import { getButton } from "./support/controls.js";
import { buildStoryFeed, openFeedEditor } from "./support/feedActions.js";
import { expect, test } from "./support/test.js";

const FEED_URL = "https://gazette.example/feed.xml";

const getSwitch = (page) => page.getByRole("switch", { name: "Notifications" });

const getNotifications = (app) => app.evaluate(({ adapters }) => adapters.notifier.notifications);

const refreshWithTwoNewItems = async (page, site) => {
    site.setRoute(FEED_URL, { body: buildStoryFeed("Gazette", 5) });
    await getButton(page, "Refresh").click();
    await expect(getButton(page, "Gazette, 5 unread")).toBeVisible();
    await expect(page.getByText("Updated just now")).toBeVisible();
};

test.beforeEach(async ({ app, site }) => {
    site.setRoute(FEED_URL, { body: buildStoryFeed("Gazette", 3) });
    await app.subscribe(FEED_URL);
});

test("notifications are off by default", async ({ app, page, site }) => {
    await refreshWithTwoNewItems(page, site);

    expect(await getNotifications(app)).toEqual([]);
});

test("new items give one notification, which opens the feed", async ({ app, page, site }) => {
    await openFeedEditor(page, "Gazette");
    await getSwitch(page).click();
    await getButton(page, "Save").click();

    await refreshWithTwoNewItems(page, site);

    const notifications = await getNotifications(app);
    expect(notifications).toMatchObject([{ title: "Gazette: 2 new", body: expect.stringContaining("Story 5") }]);
    await app.open(notifications[0].link.replace("dogear://", "/"));
    await expect(page.getByText("Story 5", { exact: true })).toBeVisible();
});

test("a refused permission is explained, and the switch stays off", async ({ app, page }) => {
    await app.evaluate(({ adapters }) => {
        adapters.notifier.isPermissionGranted = false;
    });
    await openFeedEditor(page, "Gazette");

    await getSwitch(page).click();

    await expect(page.getByText("Allow them in your phone's settings")).toBeVisible();
    await expect(getSwitch(page)).not.toBeChecked();
});
