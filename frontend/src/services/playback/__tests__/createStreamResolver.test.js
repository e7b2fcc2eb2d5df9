import { createListeningHarness } from "../../../../dev/testing/createListeningHarness";
import { getAudioUrl } from "../../../../dev/testing/testShow";
import { removeAnalyticsPrefixes } from "../removeAnalyticsPrefixes";

const PREFIXED_URL = "https://pdst.fm/e/media.example/0.mp3";
const PRIVATE_FEED_URL = "https://member:secret@show.example/feed.xml";
const PRIVATE_AUDIO_URL = "https://show.example/0.mp3";
const AUTHORIZATION = `Basic ${Buffer.from("member:secret").toString("base64")}`;

describe("removeAnalyticsPrefixes", () => {
    test.each([
        ["https://dts.podtrac.com/redirect.mp3/cdn.example/a.mp3", "https://cdn.example/a.mp3"],
        ["http://www.podtrac.com/pts/redirect.mp3/cdn.example/a.mp3?id=1", "http://cdn.example/a.mp3?id=1"],
        ["https://dts.podtrac.com/redirect.mp3/chrt.fm/track/9E/pdst.fm/e/cdn.example/a", "https://cdn.example/a"],
        ["https://op3.dev/e,pg=7a2d-8656/cdn.example/b/a.mp3", "https://cdn.example/b/a.mp3"],
        ["https://op3.dev/e/http://cdn.example/a.mp3", "http://cdn.example/a.mp3"],
        ["https://tracking.swap.fm/track/k3y/cdn.example/a.mp3", "https://cdn.example/a.mp3"],
    ])("%s leads to %s", (url, expectedUrl) => expect(removeAnalyticsPrefixes(url)).toBe(expectedUrl));

    test.each([
        "https://cdn.example/pdst.fm/e/other.example/a.mp3",
        "https://notpdst.fm/e/cdn.example/a.mp3",
        "https://media.blubrry.com/show/episode.mp3",
        "https://pdst.fm/e?target=/cdn.example/a.mp3",
    ])("%s is unchanged", (url) => expect(removeAnalyticsPrefixes(url)).toBe(url));
});

describe("analytics prefixes", () => {
    const createPrefixedHarness = () => createListeningHarness({ episodes: [{ url: PREFIXED_URL }] });

    test("the prefix host gets no request when the direct URL works", async () => {
        const { keys, playFor, adapters, player } = await createPrefixedHarness();
        adapters.addAudio(getAudioUrl(0), { durationSec: 600 });
        await playFor(keys[0], 1);
        expect(player.getState().uri).toBe(getAudioUrl(0));
        expect(adapters.fetch.requests.map((request) => request.url)).not.toContain(PREFIXED_URL);
    });

    test.each([
        ["is refused", { status: 403 }],
        ["cannot be decoded", { body: "noise" }],
    ])("the original URL plays when the direct one %s", async (_name, response) => {
        const { keys, playFor, adapters, player, getState } = await createPrefixedHarness();
        adapters.fetch.setResponse(getAudioUrl(0), response);
        await playFor(keys[0], 1);
        expect(player.getState().uri).toBe(PREFIXED_URL);
        expect(getState().status).toBe("playing");
    });
});

test("resolving a stream does not read the body of a server that ignores Range", async () => {
    const { keys, services, adapters } = await createListeningHarness();
    const readChunk = jest.fn(() => ({ done: true }));
    adapters.fetch.setResponse(getAudioUrl(0), { chunks: { [Symbol.iterator]: () => ({ next: readChunk }) } });
    adapters.downloader.holdTransfers();
    await services.downloads.download(keys[0]);
    await adapters.player.advanceTime(0);
    expect(adapters.downloader.transfers).toHaveLength(1);
    expect(readChunk).not.toHaveBeenCalled();
});

describe("feed credentials", () => {
    const createPrivateHarness = () =>
        createListeningHarness({ feedUrl: PRIVATE_FEED_URL, episodes: [{ url: PRIVATE_AUDIO_URL }, {}] });

    test("go to an episode on the feed's origin", async () => {
        const { keys, playFor, player } = await createPrivateHarness();
        await playFor(keys[0], 1);
        expect(player.getState().headers.Authorization).toBe(AUTHORIZATION);
    });

    test("do not go to another origin, directly or through a redirect", async () => {
        const { keys, playFor, adapters, services, player } = await createPrivateHarness();
        adapters.fetch.setResponse(PRIVATE_AUDIO_URL, { status: 302, headers: { location: getAudioUrl(1) } });
        await services.downloads.download(keys[1]);
        await playFor(keys[0], 1);
        const requests = adapters.fetch.requests.filter((request) => request.url === getAudioUrl(1));
        expect(player.getState().uri).toBe(getAudioUrl(1));
        expect(requests.map((request) => request.headers.authorization)).toEqual(Array(4).fill(undefined));
    });
});
