import { TEST_SYNC_KEY } from "../../dev/testSyncKey.js";
import { getButton } from "../support/controls.js";
import { expect, test } from "../support/test.js";

const SERVER_URL = "https://sync.example";

/** Makes the fixture site answer at SERVER_URL like a server with an empty data set. */
const serveEmptyDataSet = (site) => {
    const page = { records: [], nextSince: "1970-01-01T00:00:00Z", hasMore: false, generationId: "1" };
    site.setRoute(`${SERVER_URL}/sync/pull`, { body: JSON.stringify(page) });
    site.setRoute(`${SERVER_URL}/sync/push`, { body: JSON.stringify({ acceptedCount: 0 }) });
};

const turnOnSync = async ({ app, page, site }) => {
    serveEmptyDataSet(site);
    await app.open("/settings/sync");
    await getButton(page, "Create a sync key").click();
    await expect(page.getByText("Sync is on")).toBeVisible();
};

test("sync set-up and joining", async ({ app, page }) => {
    await app.open("/settings/sync");
    await expect(page.getByText("One library, every device")).toBeVisible();
    await app.captureScreen("sync-setup");

    await getButton(page, "I have a key").click();
    await page.getByRole("textbox", { name: "Sync key" }).fill(TEST_SYNC_KEY.replace("V", "W"));
    await getButton(page, "Join").click();
    await expect(page.getByText("That key has a typo")).toBeVisible();
    await app.captureScreen("sync-join-mistyped");
});

test("sync by a join link, and without its key", async ({ app, page, site }) => {
    serveEmptyDataSet(site);
    await app.open(`/join-sync?key=${TEST_SYNC_KEY}&server=${SERVER_URL}`);
    await getButton(page, "Join").click();
    await expect(page.getByText("Join this sync?")).toBeVisible();
    await app.captureScreen("sync-join-confirmation");

    await getButton(page, "Join and merge").click();
    await expect(page.getByText("Sync is on")).toBeVisible();
    await app.evaluate(({ adapters }) => adapters.secretStorage.deleteSecret("sync-key"));
    await app.open("/settings/sync");
    await expect(page.getByText("no longer has its sync key")).toBeVisible();
    await app.captureScreen("sync-key-missing");
});

test("sync on", async ({ app, page, site }) => {
    await turnOnSync({ app, page, site });
    await app.captureScreen("sync-on");

    await page.getByRole("button", { name: "Add a device" }).click();
    await app.captureScreen("sync-key");
    await getButton(page, "Close").click();

    const progress = { direction: "push", completedCount: 1500, totalCount: 4210 };
    await app.evaluate(({ services }, state) => services.sync.runStore.setState(state), { isSyncing: true, progress });
    await expect(page.getByRole("progressbar", { name: "Sync progress" })).toBeVisible();
    await app.captureScreen("sync-progress");
});

test("sync paused and off", async ({ app, page, site }) => {
    await turnOnSync({ app, page, site });
    site.setRoute(`${SERVER_URL}/sync/pull`, { status: 503 });
    await getButton(page, "Sync now").click();
    await expect(page.getByRole("heading", { name: "Sync paused" })).toBeVisible();
    await app.captureScreen("sync-paused");

    await page.getByRole("switch", { name: "Sync this device" }).click();
    await expect(page.getByText("Sync is off")).toBeVisible();
    await app.captureScreen("sync-off");

    await getButton(page, "Delete data on the server").click();
    await app.captureScreen("sync-delete-confirmation");
});
