import { createServices } from "../../src/services/createServices";
import { createFakeAudioAdapters } from "../fakes/audio/createFakeAudioAdapters";
import { flushPromises } from "../fakes/audio/fakeAudio";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { buildRssFeed } from "../fixtures/buildFeeds.js";
import { addEpisodeAudio, buildEpisodeItems, findItemKeys } from "./testShow";

const FEED_URL = "https://show.example/feed.xml";

const startApp = async (baseAdapters, silenceMode) => {
    const adapters = { ...baseAdapters, ...createFakeAudioAdapters(baseAdapters, { silenceMode }) };
    const services = createServices(adapters);
    await services.start();
    await services.lifecycle.waitForScheduledWork();
    const { library, playback } = services;
    const { player } = adapters;
    return {
        adapters,
        services,
        playback,
        player,
        getState: playback.store.getState,
        getItem: library.items.get,
        getQueueKeys: () => services.queue.listItems().map((item) => item.key),
        /** Starts the episode `itemKey` and plays it for `seconds`. */
        playFor: async (itemKey, seconds, options) => {
            await playback.play(itemKey, options);
            await player.advanceTime(seconds);
        },
        /** Starts the app again on the same storage. Nothing is flushed first, as when the process is killed. */
        restart: () => flushPromises().then(() => startApp(baseAdapters, silenceMode)),
    };
};

/**
 * Starts the real services on fake adapters, subscribed to one podcast. `keys` are its item keys, newest first.
 * `episodes` are those of `buildEpisodeItems`.
 */
export const createListeningHarness = async ({ episodes = [{}, {}, {}], silenceMode, feedUrl = FEED_URL } = {}) => {
    const baseAdapters = createFakeAdapters();
    addEpisodeAudio(baseAdapters, episodes);
    const items = buildEpisodeItems(episodes, baseAdapters.clock.getTime());
    const body = buildRssFeed({ title: "The Show", imageUrl: "https://show.example/cover.png", items });
    baseAdapters.fetch.setResponse(FEED_URL, { body });

    const app = await startApp(baseAdapters, silenceMode);
    const { library, subscriptions } = app.services;
    await subscriptions.subscribe((await subscriptions.previewFeed(feedUrl)).download);
    const [{ id: feedId }] = library.feeds.getAll();
    return { ...app, feedId, keys: findItemKeys(library, items) };
};
