import { act } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildRssFeed } from "../fixtures/buildFeeds";
import { getAudioUrl } from "./createListeningHarness";
import { renderWithFeeds } from "./feedScreenHelpers";

const SETTLE_MS = 500;
const DAY_MS = 86_400_000;
const LATEST_EPISODE_TIME = Date.UTC(2027, 0, 9, 12);

export const SHOW_TITLE = "Workshop";

/**
 * Renders the app subscribed to one podcast. An episode is `{ title, durationSec = 600, cuts }` and any other item
 * field of `buildRssFeed`. `prepare` and `getRoute` receive `{ adapters, services, feedId, keys }`; `keys` are the item
 * keys in the order of `episodes`.
 */
export const renderListeningApp = async ({
    episodes = [{ title: "Planes" }, { title: "Chisels" }, { title: "Saws" }],
    prepare,
    getRoute,
} = {}) => {
    const items = episodes.map(({ durationSec = 600, cuts: _cuts, ...fields }, index) => ({
        id: `episode-${index}`,
        publishedAt: LATEST_EPISODE_TIME - index * DAY_MS,
        audio: { url: getAudioUrl(index), durationSec, type: "audio/mpeg" },
        ...fields,
    }));
    const response = { body: buildRssFeed({ title: SHOW_TITLE, description: "Hand tools, weekly.", items }) };
    const context = {};

    const app = await renderWithFeeds([{ title: SHOW_TITLE, response }], {
        route: "/podcasts",
        prepare: async ({ adapters, services }) => {
            const storedItems = services.library.items.getAll();
            const keys = items.map(({ id }) => storedItems.find((item) => item.id === id).key);
            Object.assign(context, { adapters, services, keys, feedId: services.library.feeds.getAll()[0].id });
            items.forEach(({ audio }, index) => adapters.addAudio(audio.url, { ...audio, cuts: episodes[index].cuts }));
            await prepare?.(context);
        },
    });
    if (getRoute) await act(() => router.push(getRoute(context)));

    return {
        ...context,
        getPathname: () => app.getPathname(),
        getPlaybackState: context.services.playback.store.getState,
        getQueueTitles: () => context.services.queue.listItems().map((item) => item.title),
    };
};

/** Runs an asynchronous `action` of a service or a fake adapter to completion under fake timers. */
export const completeAction = (action) =>
    act(async () => {
        const actionPromise = action();
        await jest.advanceTimersByTimeAsync(SETTLE_MS);
        await actionPromise;
    });
