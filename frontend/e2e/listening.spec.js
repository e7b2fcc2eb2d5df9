import { TEST_PODCAST_URL } from "../dev/fixtures/testEpisodes.js";
import { getButton, selectInSheet } from "./support/controls.js";
import {
    getEpisodeRow,
    getMiniPlayer,
    getPlaybackState,
    openEpisode,
    openPlayer,
    openShow,
    subscribeToShow,
} from "./support/listening.js";
import { expect, test } from "./support/test.js";

const getPositionSec = async (app) => (await getPlaybackState(app)).positionSec;

test("an episode plays from Podcasts through the mini player to the Player, and survives a restart", async ({
    app,
    page,
    site,
}) => {
    await subscribeToShow({ app, site }, [{ title: "Planes", durationSec: 300 }]);
    await page.getByRole("tab", { name: "Podcasts" }).click();
    await getEpisodeRow(page, "Planes").click();
    await getButton(page, "Play").click();
    await expect(getMiniPlayer(page)).toContainText("Planes");

    await openPlayer(page);
    await expect(page.getByTestId("elapsed-time")).toHaveText(/^0:0[1-9]$/);
    await getButton(page, "Forward 30 seconds").click();
    await getButton(page, "Pause").click();
    await expect(page.getByTestId("elapsed-time")).toHaveText(/^0:[34]\d$/);
    const pausedSec = Math.floor(await getPositionSec(app));

    await app.open("/podcasts");
    await expect(page.getByTestId("continue-listening")).toContainText("Planes");
    await openPlayer(page);
    expect(Math.floor(await getPositionSec(app))).toBe(pausedSec);
    await getButton(page, "Play").click();
    await expect.poll(() => getPositionSec(app)).toBeGreaterThan(pausedSec + 1);
});

test("the scrubber seeks and the speed shortens the remaining time", async ({ app, page, site }) => {
    await subscribeToShow({ app, site }, [{ title: "Planes", durationSec: 600 }]);
    await openEpisode(app, "Planes");
    await getButton(page, "Play").click();
    await openPlayer(page);
    await getButton(page, "Pause").click();

    await page.getByRole("slider", { name: "Position" }).click();
    await expect(page.getByTestId("elapsed-time")).toHaveText(/^(4:5|5:0)\d$/);
    await getButton(page, /^Playback speed/).click();
    await getButton(page, "2.0×").click();
    await selectInSheet(page, "Close");
    await expect(page.getByTestId("remaining-time")).toHaveText(/^−2:[23]\d$/);
});

test("acceptance check 9: time saved increases on an episode with 5 s pauses", async ({ app, page }) => {
    await app.subscribe(TEST_PODCAST_URL);
    await openShow(app, "Sound Check");
    await getButton(page, "Play Long pauses").click();
    await openPlayer(page);
    await page.getByRole("switch", { name: "Silence Removal" }).click();

    const getSavedSec = async () => Number((await page.getByText(/^Time saved/).textContent()).match(/\d+/)[0]);
    await expect.poll(getSavedSec, { timeout: 20_000 }).toBeGreaterThan(0);
    const firstSavedSec = await getSavedSec();
    await expect.poll(getSavedSec, { timeout: 20_000 }).toBeGreaterThan(firstSavedSec);
});

test("a dead URL shows its cause, and Retry plays once it is back", async ({ app, page, site }) => {
    const [audioUrl] = await subscribeToShow({ app, site }, [{ title: "Planes" }]);
    site.setRoute(audioUrl, { status: 404 });
    await openEpisode(app, "Planes");
    await getButton(page, "Play").click();
    await expect(page.getByRole("alert")).toContainText("The address was not found on the site.");

    site.deleteRoute(audioUrl);
    await getButton(page, "Retry").click();
    await expect.poll(() => getPositionSec(app)).toBeGreaterThan(0);
    await expect(page.getByRole("alert")).toBeHidden();
});

test("an undecodable file shows a clear message", async ({ app, page, site }) => {
    const [audioUrl] = await subscribeToShow({ app, site }, [{ title: "Planes" }]);
    site.setRoute(audioUrl, { contentType: "audio/mpeg", body: "not audio ".repeat(500) });
    await openEpisode(app, "Planes");
    await getButton(page, "Play").click();
    await expect(page.getByRole("alert")).toContainText("damaged or in a format that can't be played");
});

test("an episode that is not downloaded can't play offline", async ({ app, page, site }) => {
    await subscribeToShow({ app, site }, [{ title: "Planes" }]);
    await app.open("/podcasts");
    await app.goOffline();
    await getButton(page, "Play Planes").click();
    await expect(getMiniPlayer(page)).toContainText("Can't play offline");

    await openPlayer(page);
    await app.goOnline();
    await expect(getButton(page, "Retry")).toBeHidden();
    await getButton(page, "Play").click();
    await expect.poll(() => getPositionSec(app)).toBeGreaterThan(0);
});

test("the Player's menu leads to the show, and Back does not return to the Player", async ({ app, page, site }) => {
    await subscribeToShow({ app, site }, [{ title: "Planes" }]);
    await app.open("/podcasts");
    await getButton(page, "Play Planes").click();
    await openPlayer(page);
    await getButton(page, "More actions").click();
    await selectInSheet(page, "Go to podcast");
    await expect(page).toHaveURL(/\/show\//);

    await getButton(page, "Back").click();
    await expect(page).toHaveURL(/\/podcasts$/);
});
