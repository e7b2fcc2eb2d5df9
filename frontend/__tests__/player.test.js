import { fireEvent, screen } from "@testing-library/react-native";
import { completeAction, findButton, pressControl } from "../dev/testing/interactions";
import { renderListeningApp } from "../dev/testing/renderListeningApp";

const playFirstEpisode = async ({ adapters, services, keys }) => {
    await services.playback.play(keys[0], { positionSec: 58 });
    await adapters.player.advanceTime(2);
};

const renderPlayer = (options) =>
    renderListeningApp({ prepare: playFirstEpisode, getRoute: () => "/player", ...options });

describe("the mini player", () => {
    it("appears when an episode starts and opens the player", async () => {
        const app = await renderListeningApp();
        expect(screen.queryByTestId("mini-player")).toBeNull();
        await pressControl("Play Planes");
        await pressControl(/^Open player, Planes/);
        expect(app.getPathname()).toBe("/player");
    });

    it("states that an episode cannot play offline", async () => {
        await renderListeningApp({ prepare: ({ adapters }) => adapters.network.setState({ isOnline: false }) });
        await pressControl("Play Planes");
        expect(await findButton("Open player, Planes, Can't play offline")).toBeOnTheScreen();
    });
});

describe("the player", () => {
    it("skips back 15 and forward 30 seconds", async () => {
        await renderPlayer();
        await pressControl("Back 15 seconds");
        expect(screen.getByTestId("elapsed-time")).toHaveTextContent("0:45");
        await pressControl("Forward 30 seconds");
        expect(screen.getByTestId("elapsed-time")).toHaveTextContent("1:15");
    });

    it("pauses with haptic feedback", async () => {
        const { adapters } = await renderPlayer();
        const triggerImpact = jest.spyOn(adapters.haptics, "triggerImpact");
        await pressControl("Pause");
        expect(adapters.player.getState().isPlaying).toBe(false);
        expect(triggerImpact).toHaveBeenCalledTimes(1);
    });

    it("seeks when a screen reader adjusts the scrubber", async () => {
        const { adapters } = await renderPlayer();
        const scrubber = screen.getByRole("adjustable", { name: "Position" });
        await completeAction(() =>
            fireEvent(scrubber, "accessibilityAction", { nativeEvent: { actionName: "increment" } }),
        );
        expect(adapters.player.getState().positionSec).toBe(75);
        expect(scrubber).toHaveAccessibilityValue({ text: "1:15 of 10:00" });
    });

    it("shows the remaining time at the chosen speed", async () => {
        await renderPlayer();
        await pressControl("Playback speed, 1.0×");
        await pressControl("2.0×");
        await pressControl("Close");
        expect(screen.getByTestId("remaining-time")).toHaveTextContent("−4:30");
    });

    it("changes the speed in steps of 0.1", async () => {
        const { adapters } = await renderPlayer();
        await pressControl("Playback speed, 1.0×");
        await pressControl("Decrease speed");
        expect(adapters.player.getState().speed).toBe(0.9);
    });

    it("shows buffering", async () => {
        const { adapters } = await renderPlayer();
        await completeAction(() => adapters.player.setBuffering(true));
        expect(screen.getByText("Buffering…")).toBeOnTheScreen();
    });

    it("retries a failed episode at its position", async () => {
        const { adapters } = await renderPlayer();
        // The first failure of a stream that has played only reloads it.
        await completeAction(() => adapters.player.failPlayback("playback-unsupported"));
        await completeAction(() => adapters.player.failPlayback("playback-unsupported"));
        expect(screen.getByText(/audio is damaged/)).toBeOnTheScreen();
        await pressControl("Retry");
        expect(adapters.player.getState()).toMatchObject({ isPlaying: true, positionSec: 60 });
    });

    it("shows Preparing… and then why silence removal failed", async () => {
        const { adapters } = await renderPlayer();
        adapters.silenceProcessor.holdJobs();
        await pressControl("Silence Removal", "switch");
        expect(screen.getByText("Preparing…")).toBeOnTheScreen();
        await completeAction(() => adapters.silenceProcessor.jobs.at(-1).fail("silence-decode"));
        expect(screen.getByText("Silence can't be removed from this kind of audio.")).toBeOnTheScreen();
    });

    it("counts the sleep timer down", async () => {
        const { adapters } = await renderPlayer();
        await pressControl("Sleep timer");
        await pressControl("5 min");
        await completeAction(() => adapters.player.advanceTime(10));
        expect(await findButton("Sleep timer, Pauses in 4:50")).toBeOnTheScreen();
    });

    it("seeks to a chapter and names it", async () => {
        const chapters = [
            { startSec: 0, title: "Welcome" },
            { startSec: 200, title: "Sharpening" },
        ];
        await renderPlayer({ episodes: [{ title: "Planes", chapters }] });
        await pressControl("Chapters, Welcome");
        await pressControl("Sharpening, 3:20");
        expect(await findButton("Chapters, Sharpening")).toBeOnTheScreen();
    });

    it("enables Next episode only when the queue has an entry", async () => {
        const { services, keys, getPlaybackState } = await renderPlayer();
        expect(await findButton("Next episode")).toBeDisabled();
        await completeAction(() => services.queue.addLast(keys[2]));
        await pressControl("Next episode");
        expect(getPlaybackState().itemKey).toBe(keys[2]);
    });

    it("closes, with the mini player, on Stop playback", async () => {
        const app = await renderPlayer();
        await pressControl("More actions");
        await pressControl("Stop playback");
        expect(app.getPathname()).toBe("/podcasts");
        expect(screen.queryByTestId("mini-player")).toBeNull();
    });
});
