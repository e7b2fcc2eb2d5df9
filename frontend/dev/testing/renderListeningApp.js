import { act } from "@testing-library/react-native";
import { router } from "expo-router";
import { FAKE_START_TIME } from "../fakes/createFakeDeviceState";

import { buildRssFeed } from "../fixtures/buildFeeds";
import { renderWithFeeds } from "./feedScreenHelpers";
import { addEpisodeAudio, buildEpisodeItems, findItemKeys } from "./testShow";

export const SHOW_TITLE = "Workshop";

/**
 * Renders the app subscribed to one podcast. `episodes` are those of `buildEpisodeItems`. `prepare` and `getRoute`
 * receive `{ adapters, services, feedId, keys }`; `keys` are the item keys in the order of `episodes`.
 */
export const renderListeningApp = async ({
    episodes = [{ title: "Planes" }, { title: "Chisels" }, { title: "Saws" }],
    prepare,
    getRoute,
} = {}) => {
    const items = buildEpisodeItems(episodes, FAKE_START_TIME);
    const response = { body: buildRssFeed({ title: SHOW_TITLE, description: "Hand tools, weekly.", items }) };
    const context = {};

    const app = await renderWithFeeds([{ title: SHOW_TITLE, response }], {
        route: "/podcasts",
        prepare: async ({ adapters, services }) => {
            const keys = findItemKeys(services.library, items);
            Object.assign(context, { adapters, services, keys, feedId: services.library.feeds.getAll()[0].id });
            addEpisodeAudio(adapters, episodes);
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
