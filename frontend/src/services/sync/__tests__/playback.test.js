import { createPairedDevices, installFakeTimers, SHOW_URL } from "./setUpDevices";

installFakeTimers();

const startPlaying = async (device) => {
    device.adapters.addAudio(`${SHOW_URL}/Pilot.mp3`, { durationSec: 600 });
    await device.playback.play(device.getItem("Pilot").key);
};

test("a pulled position does not move the playing episode", async () => {
    const { phone, tablet, syncDevices } = await createPairedDevices();
    await startPlaying(phone);
    await phone.adapters.player.advanceTime(10);
    await tablet.editItem("Pilot", { playPositionSec: 300 });
    await syncDevices(tablet, phone);
    expect(phone.adapters.player.getState()).toMatchObject({ isPlaying: true, positionSec: 10 });
});

describe("an episode that is paused here and continued on another device", () => {
    const createContinuedEpisode = async () => {
        const harness = await createPairedDevices();
        const { phone, tablet, syncDevices } = harness;
        await startPlaying(phone);
        await phone.adapters.player.advanceTime(10);
        await phone.playback.pause();
        await syncDevices(phone, tablet);
        await tablet.editItem("Pilot", { playPositionSec: 300 });
        await syncDevices(tablet, phone);
        return harness;
    };

    test("resumes at the other device's position", async () => {
        const { phone } = await createContinuedEpisode();
        await phone.playback.resume();
        await phone.adapters.player.advanceTime(1);
        expect(phone.adapters.player.getState().positionSec).toBe(301);
    });

    test("does not push its earlier position after a restart", async () => {
        const { phone, tablet, syncDevices } = await createContinuedEpisode();
        await phone.restart();
        await phone.playback.stop();
        await syncDevices(phone, tablet);
        expect(tablet.getItem("Pilot").playPositionSec).toBe(300);
    });
});

test("a position is pushed once a minute while playing, and on pause", async () => {
    const { phone, tablet } = await createPairedDevices();
    const countPushes = () =>
        phone.adapters.fetch.requests.filter(({ body }) => body?.includes("playbackPosition")).length;
    await startPlaying(phone);
    for (let step = 0; step < 30; step++) {
        await phone.adapters.player.advanceTime(5);
        await jest.advanceTimersByTimeAsync(5000);
    }
    expect(countPushes()).toBe(2);
    await phone.playback.pause();
    await jest.advanceTimersByTimeAsync(3000);
    await phone.waitUntilIdle();
    await tablet.runSync();
    expect(tablet.getItem("Pilot").playPositionSec).toBe(150);
});
