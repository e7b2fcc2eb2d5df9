import { act, renderHook } from "@testing-library/react-native";

import { createListeningHarness } from "../../../dev/testing/createListeningHarness";
import { createListeningStores } from "../../stores/createListeningStores";
import { AppContext } from "../AppContext";
import { useDownload, useEpisodeStatus, useNewEpisodes, useQueue } from "../usePlayback";

const renderListeningHook = async ({ services }, useValue) => {
    const context = { services, stores: createListeningStores(services) };
    const wrapper = ({ children }) => <AppContext.Provider value={context}>{children}</AppContext.Provider>;
    return (await renderHook(useValue, { wrapper })).result;
};

test("useQueue follows edits and omits the episode that has started", async () => {
    const harness = await createListeningHarness();
    const { keys, services, playFor } = harness;
    const result = await renderListeningHook(harness, useQueue);
    await act(() => Promise.all(keys.map(services.queue.addLast)));
    await act(() => playFor(keys[1], 0));
    expect(result.current.map((item) => item.key)).toEqual([keys[0], keys[2]]);
});

test("useDownload follows a transfer", async () => {
    const harness = await createListeningHarness();
    const { keys, services, adapters, player } = harness;
    const result = await renderListeningHook(harness, () => useDownload(keys[0]));
    adapters.downloader.holdTransfers();
    await act(() => services.downloads.download(keys[0]).then(() => player.advanceTime(0)));
    await act(() => adapters.downloader.transfers[0].reportProgress(0.25));
    expect(result.current).toMatchObject({ status: "downloading", progress: 0.25 });
});

test("position updates render neither rows nor lists", async () => {
    const harness = await createListeningHarness();
    const { keys, playFor, player } = harness;
    await playFor(keys[0], 1);
    const onRender = jest.fn();
    await renderListeningHook(harness, () =>
        onRender(useEpisodeStatus(keys[0]), useQueue(), useNewEpisodes(), useDownload(keys[0])),
    );
    await act(() => player.advanceTime(20));
    expect(onRender).toHaveBeenCalledTimes(1);
});
