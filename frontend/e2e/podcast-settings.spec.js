import { TEST_PODCAST_URL } from "../dev/fixtures/testEpisodes.js";
import { getButton, selectInSheet } from "./support/controls.js";
import { getPlaybackState, openPlayer, openShow, subscribeToShow } from "./support/listening.js";
import { expect, test } from "./support/test.js";

test("speed, Silence Removal and intro skip apply to their podcast only", async ({ app, page, site }) => {
    await app.subscribe(TEST_PODCAST_URL);
    await subscribeToShow({ app, site }, [{ title: "Planes" }]);
    await openShow(app);
    await getButton(page, "Podcast settings").click();
    await page.getByRole("switch", { name: "Custom speed" }).click();
    await getButton(page, "Increase speed").click();
    await page.getByRole("radio", { name: "On" }).click();
    for (const expectedText of ["0:05", "0:10", "0:15"]) {
        await getButton(page, "Increase intro skip").click();
        await expect(page.getByRole("dialog")).toContainText(expectedText);
    }
    await selectInSheet(page, "Close");

    await app.reload();
    await getButton(page, "Play Planes").click();
    expect((await getPlaybackState(app)).positionSec).toBeGreaterThanOrEqual(15);
    await openPlayer(page);
    await expect(getButton(page, "Playback speed, 1.1×")).toBeVisible();
    await expect(page.getByRole("switch", { name: "Silence Removal" })).toBeChecked();

    await openShow(app, "Sound Check");
    await getButton(page, "Play Short episode").click();
    await openPlayer(page);
    await expect(getButton(page, "Playback speed, 1.0×")).toBeVisible();
    await expect(page.getByRole("switch", { name: "Silence Removal" })).not.toBeChecked();
});

test("Keep all episodes loads the back catalog into a virtualized list", async ({ app, page, site }) => {
    const episodes = Array.from({ length: 130 }, (_, index) => ({ title: `Part ${130 - index}` }));
    await subscribeToShow({ app, site }, episodes);
    await openShow(app);
    await expect(page.getByText("100 unplayed")).toBeVisible();

    await getButton(page, "Podcast settings").click();
    await page.getByRole("switch", { name: "Keep all episodes" }).click();
    await selectInSheet(page, "Close");
    await expect(page.getByText("130 unplayed")).toBeVisible();
    expect(await getButton(page, /^Play Part/).count()).toBeLessThan(40);
});
