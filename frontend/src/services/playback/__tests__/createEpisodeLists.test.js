import { createListeningHarness } from "../../../../dev/testing/createListeningHarness";

const getKeys = (items) => items.map((item) => item.key);

test("of the episodes from before subscribing, only the latest is new", async () => {
    const { keys, services } = await createListeningHarness();
    expect(getKeys(services.episodeLists.listNewEpisodes())).toEqual([keys[0]]);
});

test("every episode published since subscribing is new", async () => {
    const { keys, feedId, services, getItem } = await createListeningHarness();
    services.library.feeds.update(feedId, { subscribedAt: getItem(keys[1]).publishedAt });
    expect(getKeys(services.episodeLists.listNewEpisodes())).toEqual([keys[0], keys[1]]);
});

test("playing the latest episode does not make an older one new", async () => {
    const { keys, services, playback } = await createListeningHarness();
    services.episodeLists.listNewEpisodes();
    await playback.setPlayed(keys[0], true);
    expect(services.episodeLists.listNewEpisodes()).toEqual([]);
});

test("a muted show has no new episodes", async () => {
    const { feedId, services } = await createListeningHarness();
    await services.subscriptions.updateFeed(feedId, { muted: true });
    expect(services.episodeLists.listNewEpisodes()).toEqual([]);
});

test("continue listening has the partly played episodes, most recently played first", async () => {
    const { keys, services, playback, playFor } = await createListeningHarness();
    for (const key of keys) await playFor(key, 5);
    await playback.pause();
    await playback.setPlayed(keys[1], true);
    expect(getKeys(services.episodeLists.listContinueListening())).toEqual([keys[2], keys[0]]);
});
