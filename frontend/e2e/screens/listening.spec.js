import { getButton, selectInSheet } from "../support/controls.js";
import { openEpisode, openPlayer, openShow, subscribeToShow } from "../support/listening.js";
import { expect, test } from "../support/test.js";

const LONG_TITLE =
    "Episode 212: The surprisingly long history of the workbench, with listener questions and a visit to the sawmill";

/** Loads the sample library with three queued episodes, and two partly played ones of which one is current. */
const loadListeningHistory = async (app) => {
    await app.loadSampleLibrary();
    return app.evaluate(async ({ services: { library, itemLists, playback, queue } }) => {
        const getEpisode = (title, index) => {
            const { id } = library.feeds.getAll().find((feed) => feed.title === title);
            return itemLists.listItems({ type: "feed", id })[index];
        };
        const currentEpisode = getEpisode("Night Signal", 0);
        library.items.update(getEpisode("Slow Simmer", 1).key, { playPositionSec: 420 }, "user");
        await playback.setPlayed(getEpisode("Night Signal", 2).key, true);
        for (const title of ["Load Bearing", "The Early Ferry", "Wild Acre"]) {
            await queue.addLast(getEpisode(title, 1).key);
        }
        await playback.play(currentEpisode.key, { positionSec: Math.round(currentEpisode.durationSec * 0.4) });
        await playback.pause();
        return currentEpisode.key;
    });
};

for (const [route, heading, name] of [
    ["/podcasts", "No podcasts yet", "podcasts-empty"],
    ["/downloads", "No downloads", "downloads-empty"],
    ["/player", "Nothing playing", "player-empty"],
    ["/episode/deleted", "Episode not found", "episode-missing"],
]) {
    test(`empty listening screen: ${heading}`, async ({ app, page }) => {
        await app.open(route);
        await expect(page.getByRole("heading", { name: heading })).toBeVisible();
        await app.captureScreen(name);
    });
}

test("Podcasts tab", async ({ app, page }) => {
    await loadListeningHistory(app);
    await app.open("/podcasts");
    await expect(page.getByRole("heading", { name: "Queue" })).toBeVisible();
    await app.captureScreen("podcasts");

    await getButton(page.getByTestId("queue"), /^More actions/)
        .nth(1)
        .click();
    await app.captureScreen("podcasts-queue-menu");
    await selectInSheet(page, "Close");

    await getButton(page, /^Wild Acre, \d/).scrollIntoViewIfNeeded();
    await app.captureScreen("podcasts-shows");
});

test("show", async ({ app, page }) => {
    await loadListeningHistory(app);
    await openShow(app, "Night Signal");
    await expect(page.getByRole("heading", { name: "Episodes", exact: true })).toBeVisible();
    await app.captureScreen("show");

    await getButton(page, "Podcast settings").click();
    await page.getByRole("switch", { name: "Custom speed" }).click();
    await app.captureScreen("show-settings");
});

test("episode", async ({ app, page }) => {
    const itemKey = await loadListeningHistory(app);
    await app.open(`/episode/${itemKey}`);
    await expect(page.getByRole("heading", { name: "Chapters" })).toBeVisible();
    await app.captureScreen("episode");
    await page.locator("iframe").scrollIntoViewIfNeeded();
    await app.captureScreen("episode-notes");
});

test("Player", async ({ app, page }) => {
    await loadListeningHistory(app);
    await app.open("/player");
    await expect(getButton(page, /^Chapters, /)).toBeVisible();
    await app.captureScreen("player");

    await getButton(page, "Show queue").click();
    await app.captureScreen("player-queue");
});

test("Player while it waits or fails", async ({ app, page }) => {
    await loadListeningHistory(app);
    await app.open("/player");
    await expect(getButton(page, /^Chapters, /)).toBeVisible();
    // These states are too brief to capture, so they are written to the store.
    const setPlaybackState = (state) =>
        app.evaluate(({ services }, fields) => services.playback.store.setState(fields), state);
    await setPlaybackState({ status: "buffering", silenceRemoval: true, silenceStatus: "preparing" });
    await app.captureScreen("player-buffering");
    await setPlaybackState({ status: "paused", silenceStatus: "failed", silenceError: { code: "silence-too-large" } });
    await app.captureScreen("player-silence-failed");
});

test("Player sheets", async ({ app, page }) => {
    await loadListeningHistory(app);
    await app.open("/player");
    const sheets = [
        [/^Playback speed/, "player-speed"],
        [/^Chapters, /, "player-chapters"],
        ["Sleep timer", "player-sleep-timer"],
    ];
    for (const [buttonName, name] of sheets) {
        await getButton(page, buttonName).click();
        await app.captureScreen(name);
        await selectInSheet(page, "Close");
    }
});

test("Player with a long title, its options on, and offline", async ({ app, page, site }) => {
    await subscribeToShow({ app, site }, [{ title: LONG_TITLE, durationSec: 600, pauseSec: 5 }]);
    await openEpisode(app, LONG_TITLE);
    await getButton(page, "Play").click();
    await openPlayer(page);
    await page.getByRole("switch", { name: "Silence Removal" }).click();
    await expect(page.getByText(/Time saved: [1-9]/)).toBeVisible({ timeout: 30_000 });
    await getButton(page, "Pause").click();
    await app.evaluate(async ({ services: { playback } }) => {
        playback.setSleepTimer({ minutes: 15 });
        await playback.setSpeed(1.4);
    });
    await app.captureScreen("player-options");

    await page.getByRole("switch", { name: "Silence Removal" }).click();
    await app.goOffline();
    await app.reload();
    await getButton(page, "Play").click();
    await expect(page.getByRole("alert")).toContainText("Can't play offline");
    await app.captureScreen("player-offline");

    await getButton(page, "More actions").click();
    await selectInSheet(page, "Show notes");
    await app.captureScreen("episode-offline");
});

test("downloads", async ({ app, page, site }) => {
    const titles = ["Sharpening by hand", "A bench for a small room", "Reading the grain"];
    const urls = await subscribeToShow(
        { app, site },
        titles.map((title) => ({ title, durationSec: 300 })),
    );
    site.setRoute(urls[1], { audio: { durationSec: 300 }, bytesPerSecond: 100_000 });
    site.setRoute(urls[2], { status: 404 });
    await app.evaluate(async ({ services: { library, downloads } }) => {
        for (const item of library.items.getAll()) await downloads.download(item.key);
    });
    await app.open("/downloads");
    await expect(page.getByText("1 episode on this device")).toBeVisible();
    await expect(page.getByText(/Downloading · [1-9]/)).toBeVisible();
    await getButton(page, `Pause download, ${titles[1]}`).click();
    await app.captureScreen("downloads");

    await getButton(page, new RegExp(`^${titles[1]}, `)).click();
    await app.captureScreen("episode-download");
});
