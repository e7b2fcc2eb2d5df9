import { getButton } from "../support/controls.js";
import { getRows } from "../support/itemRows.js";
import { expect, test } from "../support/test.js";

const MIN_TOAST_TIMEOUT_MS = 3500;

// States that are too brief to capture, or that need a failing device, are written to their store.
const setLifecycleState = (app, state) =>
    app.evaluate(({ services }, fields) => services.lifecycle.store.setState(fields), state);

/** Keeps toasts visible. Playwright's clock would also stop the short timers that rendering and axe need. */
const disableToastTimeouts = (page) =>
    page.evaluate((minTimeoutMs) => {
        const startTimer = window.setTimeout;
        window.setTimeout = (callback, timeoutMs, ...callbackArguments) =>
            timeoutMs >= minTimeoutMs ? 0 : startTimer(callback, timeoutMs, ...callbackArguments);
    }, MIN_TOAST_TIMEOUT_MS);

for (const [route, label, screenName] of [
    ["/items?scope=unread", "Loading items", "list-loading"],
    ["/podcasts", "Loading episodes", "podcasts-loading"],
    ["/reader?key=unknown", "Loading article", "reader-skeleton"],
]) {
    test(`skeleton: ${label}`, async ({ app, page }) => {
        await app.open(route);
        await app.evaluate(({ services }) => services.start());
        await setLifecycleState(app, { areItemsLoaded: false });
        await expect(page.getByRole("progressbar", { name: label })).toBeVisible();
        await app.captureScreen(screenName);
    });
}

for (const [route, heading, screenName] of [
    ["/no-such-screen", "This link leads nowhere", "not-found"],
    ["/items?scope=feed&id=deleted", "List not found", "list-missing"],
    ["/edit-feed/deleted", "Feed not found", "edit-feed-missing"],
]) {
    test(`missing content: ${heading}`, async ({ app, page }) => {
        await app.open(route);
        await expect(page.getByRole("heading", { name: heading })).toBeVisible();
        await app.captureScreen(screenName);
    });
}

test("storage banners", async ({ app, page }) => {
    await app.loadSampleLibrary();
    await app.evaluate(async ({ services: { library } }) => {
        await library.flush();
        library.statusStore.setState({ corruptValueCount: 1 });
    });
    await expect(page.getByText("Part of your library was damaged")).toBeVisible();
    await app.captureScreen("banner-damaged-data");

    await getButton(page, "Dismiss").click();
    await app.evaluate(({ adapters }) => {
        adapters.keyValueStorage.setItem = () => Promise.reject(new Error("No space left on device"));
    });
    await disableToastTimeouts(page);
    await getButton(page, "Collapse News").click();
    await expect(page.getByText("Couldn't save your changes").first()).toBeVisible();
    await app.captureScreen("banner-storage-error");
});

test("start-up failure", async ({ app, page }) => {
    await app.evaluate(({ services }) => services.start());
    await setLifecycleState(app, { phase: "failed", startupError: { code: "read-failed" } });
    await expect(page.getByText("Couldn't open your library")).toBeVisible();
    await app.captureScreen("startup-failure");
});

test("recovery from a rendering error", async ({ app, page }) => {
    await app.loadSampleLibrary();
    await app.evaluate(({ services }) => {
        services.unreadCounts.getUnreadTotal = () => {
            throw new Error("Injected rendering error");
        };
    });
    await getButton(page, /^All Unread/).click();
    await expect(page.getByText("Dogear couldn't show this screen")).toBeVisible();
    await app.captureScreen("recovery");
});

test("toast with Undo", async ({ app, page }) => {
    await app.loadSampleLibrary();
    await app.open("/items?scope=unread");
    await expect(getRows(page).first()).toBeVisible();
    await disableToastTimeouts(page);
    await getButton(page, "Mark as read").click();
    await getButton(page, "Older than a day").click();
    await expect(getButton(page, "Undo")).toBeVisible();
    await app.captureScreen("toast-undo");
});

test("other accents", async ({ app, page }) => {
    await app.loadSampleLibrary();
    await app.evaluate(({ services }) => services.settings.setSetting("accent", "blue"));
    await app.captureScreen("accent-blue");

    await app.open("/settings/appearance");
    await page.getByRole("radio", { name: "Amber" }).click();
    await app.captureScreen("accent-amber");
});
