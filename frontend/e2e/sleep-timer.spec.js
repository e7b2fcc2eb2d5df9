import { getButton, selectInSheet } from "./support/controls.js";
import { getPlaybackState, openPlayer, openShow, selectEpisodeAction, subscribeToShow } from "./support/listening.js";
import { expect, test } from "./support/test.js";

test.beforeEach(async ({ app, page, site }) => {
    await subscribeToShow({ app, site }, [{ title: "Planes", durationSec: 32 }, { title: "Chisels" }]);
    await openShow(app);
    await selectEpisodeAction(page, "Chisels", "Add to queue");
    await getButton(page, "Play Planes").click();
    await openPlayer(page);
    await getButton(page, "Sleep timer").click();
});

test("a timer counts down and can be turned off", async ({ page }) => {
    await selectInSheet(page, "5 min");
    await getButton(page, /^Sleep timer, Pauses in 4:5\d$/).click();
    await selectInSheet(page, "Turn off timer");
    await expect(getButton(page, "Sleep timer")).toBeVisible();
    await expect(getButton(page, "Pause")).toBeVisible();
});

test("playback pauses when the timer expires", async ({ app, page }) => {
    await selectInSheet(page, "5 min");
    // The shortest preset is too long to wait for, so the timer is shortened to about one second.
    await app.evaluate(({ services }) => services.playback.setSleepTimer({ minutes: 0.02 }));
    await expect(getButton(page, "Play")).toBeVisible();
    await expect(getButton(page, "Sleep timer")).toBeVisible();
});

test("End of episode cues the next episode without playing it", async ({ app, page }) => {
    await selectInSheet(page, "End of episode");
    await getButton(page, "Forward 30 seconds").click();
    await expect(page.getByRole("heading", { name: "Chisels" })).toBeVisible();
    expect(await getPlaybackState(app)).toMatchObject({ status: "paused", positionSec: 0, sleepTimer: null });
});
