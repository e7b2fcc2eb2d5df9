import { getButton, selectInSheet } from "./support/controls.js";
import { getPlaybackState, openEpisode, openPlayer, subscribeToShow } from "./support/listening.js";
import { expect, test } from "./support/test.js";

const CHAPTERS_URL = "https://workshop.example/chapters.json";
const CHAPTERS = [
    { startSec: 0, title: "Welcome" },
    { startSec: 60, title: "Sharpening" },
    { startSec: 120, title: "Questions" },
];

const openEpisodeWith = async ({ app, site }, fields) => {
    await subscribeToShow({ app, site }, [{ title: "Planes", durationSec: 300, ...fields }]);
    await openEpisode(app, "Planes");
};

test("a Podlove chapter starts the episode, and the Player moves between chapters", async ({ app, page, site }) => {
    await openEpisodeWith({ app, site }, { chapters: CHAPTERS });
    await getButton(page, "Sharpening, 1:00").click();
    await openPlayer(page);
    await getButton(page, "Chapters, Sharpening").click();
    await selectInSheet(page, "Questions, 2:00");

    await expect(getButton(page, "Chapters, Questions")).toBeVisible();
    await expect(page.getByTestId("elapsed-time")).toHaveText(/^2:0\d$/);
});

test("chapters load from a Podcasting 2.0 file", async ({ app, page, site }) => {
    const chapters = CHAPTERS.map(({ startSec, title }) => ({ startTime: startSec, title }));
    site.setRoute(CHAPTERS_URL, { body: JSON.stringify({ version: "1.2.0", chapters }) });
    await openEpisodeWith({ app, site }, { chaptersUrl: CHAPTERS_URL });
    await getButton(page, "Questions, 2:00").click();
    await expect(getButton(page, "Questions, 2:00, current chapter")).toBeVisible();
});

test("a malformed chapter file is reported and the episode still plays", async ({ app, page, site }) => {
    site.setRoute(CHAPTERS_URL, { body: '{"chapters": [' });
    await openEpisodeWith({ app, site }, { chaptersUrl: CHAPTERS_URL });
    await expect(page.getByText("This episode's chapter list is damaged.")).toBeVisible();
    await getButton(page, "Play").click();
    await expect.poll(async () => (await getPlaybackState(app)).positionSec).toBeGreaterThan(0);
});

test("a timestamp in the show notes plays from that time", async ({ app, page, site }) => {
    await openEpisodeWith({ app, site }, { html: "<p>The jig is explained at 2:30.</p>" });
    await page.frameLocator("iframe").getByRole("link", { name: "2:30" }).click();
    await openPlayer(page);
    await expect(page.getByTestId("elapsed-time")).toHaveText(/^2:3\d$/);
});
