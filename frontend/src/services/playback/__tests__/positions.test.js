import { createListeningHarness } from "../../../../dev/testing/createListeningHarness";

test("after the process is killed, the episode, queue and a position at most 5 s old return, paused", async () => {
    const { keys, playFor, services, restart } = await createListeningHarness();
    await services.queue.addLast(keys[2]);
    await services.queue.addLast(keys[1]);
    await playFor(keys[0], 14);
    const { getState, getQueueKeys, player } = await restart();
    expect(getState()).toMatchObject({ itemKey: keys[0], status: "paused", positionSec: 10, durationSec: 600 });
    expect(getQueueKeys()).toEqual([keys[2], keys[1]]);
    expect(player.loads).toEqual([]);
});

test("a seek while paused survives a restart", async () => {
    const { keys, playFor, playback, restart } = await createListeningHarness();
    await playFor(keys[0], 2);
    await playback.pause();
    await playback.seekTo(200);
    expect((await restart()).getState().positionSec).toBe(200);
});

test("the 5 s save writes one small value", async () => {
    const { keys, playFor, player, adapters } = await createListeningHarness();
    await playFor(keys[0], 1);
    const setItem = jest.spyOn(adapters.keyValueStorage, "setItem");
    await player.advanceTime(20);
    expect(setItem.mock.calls.map(([key]) => key)).toEqual(Array(4).fill("playback/all/0"));
    expect(setItem.mock.calls[0][1].length).toBeLessThan(200);
});

test("the item's position is a user edit once a minute, on pause and on a change of episode", async () => {
    const { keys, playFor, playback, services } = await createListeningHarness();
    const edits = [];
    services.library.items.subscribe(({ previous, next, origin }) => {
        if (previous.playPositionSec !== next.playPositionSec) edits.push([next.playPositionSec, origin]);
    });
    await playFor(keys[0], 70);
    await playback.pause();
    await playFor(keys[0], 5);
    await playFor(keys[1], 0);
    expect(edits).toEqual([60, 70, 75].map((positionSec) => [positionSec, "user"]));
});

test("playback continues on a full disk", async () => {
    const { keys, playFor, adapters, services, getState } = await createListeningHarness();
    adapters.writeFaults.fillDisk();
    await playFor(keys[0], 11);
    expect(getState()).toMatchObject({ status: "playing", positionSec: 11 });
    expect(services.library.statusStore.getState().writeError.code).toBe("write-failed");
});

describe("changes from another device", () => {
    test("a position, played mark or queue entry does not move the playing episode", async () => {
        const { keys, playFor, player, services, getState } = await createListeningHarness();
        await playFor(keys[0], 5);
        services.library.items.update(keys[0], { playPositionSec: 300, read: true }, "sync");
        services.library.queue.put({ itemKey: keys[1], sortIndex: 0 }, "sync");
        await player.advanceTime(1);
        expect(getState()).toMatchObject({ itemKey: keys[0], positionSec: 6 });
    });

    test("a position is not overwritten by an episode that has stayed paused", async () => {
        const { keys, playFor, playback, services, getItem } = await createListeningHarness();
        await playFor(keys[0], 5);
        await playback.pause();
        services.library.items.update(keys[0], { playPositionSec: 300 }, "sync");
        await playback.stop();
        expect(getItem(keys[0]).playPositionSec).toBe(300);
    });

    test("a restored episode that has not been resumed takes the position", async () => {
        const { keys, playFor, restart } = await createListeningHarness();
        await playFor(keys[0], 5);
        const { services, getState } = await restart();
        services.library.items.update(keys[0], { playPositionSec: 300 }, "sync");
        expect(getState().positionSec).toBe(300);
    });
});
