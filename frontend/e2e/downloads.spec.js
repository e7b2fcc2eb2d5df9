import { getButton, selectInSheet } from "./support/controls.js";
import { getPlaybackState, openEpisode, selectEpisodeAction, subscribeToShow } from "./support/listening.js";
import { expect, test } from "./support/test.js";

const AUDIO = { durationSec: 30 };
const EPISODE = { title: "Planes", ...AUDIO };
const SLOW_ROUTE = { audio: AUDIO, bytesPerSecond: 50_000, etag: '"1"' };

const downloadEpisode = async ({ app, site }) => {
    await subscribeToShow({ app, site }, [EPISODE]);
    await openEpisode(app, "Planes");
    await getButton(app.page, "Download").click();
    await expect(app.page.getByText("Downloaded · 960 KB")).toBeVisible();
};

test("a downloaded episode plays offline after a restart", async ({ app, page, site }) => {
    await downloadEpisode({ app, site });
    await app.goOffline();
    await app.open("/downloads");
    await expect(page.getByText("1 episode on this device")).toBeVisible();
    await getButton(page, "Play Planes").click();
    await expect.poll(async () => (await getPlaybackState(app)).positionSec).toBeGreaterThan(0);
});

test("a download shows its progress, pauses and resumes", async ({ app, page, site }) => {
    const [audioUrl] = await subscribeToShow({ app, site }, [EPISODE]);
    site.setRoute(audioUrl, SLOW_ROUTE);
    await openEpisode(app, "Planes");
    await getButton(page, "Download").click();
    await expect(page.getByText(/^Downloading · [1-9]/)).toBeVisible();
    await getButton(page, "Pause download").click();
    await expect(page.getByText(/^Paused · [1-9]/)).toBeVisible();

    site.setRoute(audioUrl, { audio: AUDIO, etag: SLOW_ROUTE.etag });
    await getButton(page, "Resume download").click();
    await expect(page.getByText("Downloaded · 960 KB")).toBeVisible();
    expect(site.getRequests(audioUrl).at(-1).headers.range).toMatch(/^bytes=[1-9]/);
});

test("a canceled download leaves nothing behind", async ({ app, page, site }) => {
    const [audioUrl] = await subscribeToShow({ app, site }, [EPISODE]);
    site.setRoute(audioUrl, SLOW_ROUTE);
    await openEpisode(app, "Planes");
    await getButton(page, "Download").click();
    await expect(page.getByText(/^Downloading · [1-9]/)).toBeVisible();
    await getButton(page, "Cancel download").click();

    await expect(getButton(page, "Download")).toBeVisible();
    await expect.poll(() => app.evaluate(({ adapters }) => adapters.fileStorage.listFiles("downloads"))).toEqual([]);
});

test("an interrupted download says so and can be retried", async ({ app, page, site }) => {
    const [audioUrl] = await subscribeToShow({ app, site }, [EPISODE]);
    site.setRoute(audioUrl, { audio: AUDIO, dropAfterBytes: 200_000 });
    await openEpisode(app, "Planes");
    await getButton(page, "Download").click();
    await expect(page.getByText("The download was interrupted.")).toBeVisible();

    site.setRoute(audioUrl, { audio: AUDIO });
    await getButton(page, "Retry download").click();
    await expect(page.getByText("Downloaded · 960 KB")).toBeVisible();
});

test("a played episode's download is deleted", async ({ app, page, site }) => {
    await downloadEpisode({ app, site });
    await getButton(page, "Mark played").click();
    await expect(getButton(page, "Download")).toBeVisible();
});

test("Download the queue fetches queued episodes, and Delete all frees the space", async ({ app, page, site }) => {
    await subscribeToShow({ app, site }, [EPISODE]);
    await app.open("/podcasts");
    await selectEpisodeAction(page, "Planes", "Add to queue");
    await getButton(page, "Downloads").click();
    await page.getByRole("switch", { name: "Download the queue" }).click();
    await expect(page.getByText("1 episode on this device")).toBeVisible();

    await getButton(page, "Delete all").click();
    await selectInSheet(page, "Delete");
    await expect(page.getByText("No downloads")).toBeVisible();
});
