// The playback service on the preview's audio adapters: a real audio element and the real silence core.
import { buildRssFeed } from "../dev/fixtures/buildFeeds.js";
import { expect, test } from "./support/test.js";

const FEED_URL = "https://audio-check.example/feed.xml";
const AUDIO_URL = "https://audio-check.example/episode.wav";

const subscribeToEpisode = async (app, site, audioRoute) => {
    const items = [{ title: "Episode", audio: { url: AUDIO_URL, type: "audio/wav" } }];
    site.setRoute(FEED_URL, { body: buildRssFeed({ title: "Show", items }) });
    site.setRoute(AUDIO_URL, audioRoute);
    await app.subscribe(FEED_URL);
    return app.evaluate(({ services }) => services.library.items.getAll()[0].key);
};

const playEpisode = (app, itemKey) => app.evaluate(({ services }, key) => services.playback.play(key), itemKey);

const expectPlaybackField = (app, name) =>
    expect.poll(() => app.evaluate(({ services }, field) => services.playback.store.getState()[field], name), {
        timeout: 40_000,
    });

const getErrorCode = ({ services }) => services.playback.store.getState().error?.code;

test("the real core shortens 5 s pauses, and time saved increases", async ({ app, site }) => {
    const itemKey = await subscribeToEpisode(app, site, { audio: { durationSec: 60, pauseSec: 5 } });
    await app.evaluate(({ services }) => services.playback.setSilenceRemoval(true));
    await playEpisode(app, itemKey);
    await expectPlaybackField(app, "silenceStatus").toBe("active");
    await expectPlaybackField(app, "timeSavedSec").toBeGreaterThan(9);
    await expectPlaybackField(app, "durationSec").toBeCloseTo(60, 1);
});

test("an episode plays to its end and is marked played", async ({ app, site }) => {
    const itemKey = await subscribeToEpisode(app, site, { audio: { durationSec: 2 } });
    await playEpisode(app, itemKey);
    await expectPlaybackField(app, "status").toBe("idle");
    expect(await app.evaluate(({ services }, key) => services.library.items.get(key).read, itemKey)).toBe(true);
});

test("an undecodable file gives its own error", async ({ app, site }) => {
    await playEpisode(app, await subscribeToEpisode(app, site, { body: "noise", contentType: "audio/wav" }));
    await expect.poll(() => app.evaluate(getErrorCode)).toBe("playback-unsupported");
});

test("an interrupted download resumes with a Range request, and plays offline", async ({ app, site }) => {
    const audio = { durationSec: 30 };
    const itemKey = await subscribeToEpisode(app, site, { audio, dropAfterBytes: 200_000, bytesPerSecond: 400_000 });
    const download = () => app.evaluate(({ services }, key) => services.downloads.download(key), itemKey);
    const getStatus = () => app.evaluate(({ services }, key) => services.downloads.getDownload(key).status, itemKey);
    await download();
    await expect.poll(getStatus).toBe("failed");
    site.setRoute(AUDIO_URL, { audio });
    await download();
    await expect.poll(getStatus).toBe("done");
    expect(site.getRequests(AUDIO_URL).at(-1).headers.range).toMatch(/^bytes=[1-9]\d*-$/);
    await app.goOffline();
    await playEpisode(app, itemKey);
    await expectPlaybackField(app, "positionSec").toBeGreaterThan(1);
    await expectPlaybackField(app, "durationSec").toBeCloseTo(30, 1);
});
