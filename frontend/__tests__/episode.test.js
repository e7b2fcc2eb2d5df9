import { fireEvent, screen } from "@testing-library/react-native";
import { completeAction, findButton, pressControl } from "../dev/testing/interactions";
import { renderListeningApp } from "../dev/testing/renderListeningApp";

const renderEpisode = (options) => renderListeningApp({ getRoute: ({ keys }) => `/episode/${keys[0]}`, ...options });

const renderDownloads = (prepare) => renderListeningApp({ getRoute: () => "/downloads", prepare });

const holdTransfers = ({ adapters }) => adapters.downloader.holdTransfers();

describe("the Episode screen", () => {
    it("resumes a partly played episode at its position", async () => {
        const { adapters } = await renderEpisode({
            prepare: ({ services, keys }) => services.library.items.update(keys[0], { playPositionSec: 240 }, "user"),
        });
        await pressControl("Resume · 6 min left");
        expect(adapters.player.getState()).toMatchObject({ isPlaying: true, positionSec: 240 });
    });

    it("puts the episode first in the queue with Play next", async () => {
        const app = await renderEpisode({ prepare: ({ services, keys }) => services.queue.addLast(keys[1]) });
        await pressControl("Play next");
        expect(app.getQueueTitles()).toEqual(["Planes", "Chisels"]);
    });

    it("marks the episode as played only on request", async () => {
        const { services, keys } = await renderEpisode();
        expect(services.library.items.get(keys[0]).read).toBe(false);
        await pressControl("Mark played");
        expect(services.library.items.get(keys[0]).read).toBe(true);
    });

    it("saves the episode", async () => {
        const { services, keys } = await renderEpisode();
        await pressControl("Save");
        expect(services.library.items.get(keys[0]).saved).toBe(true);
    });

    it("shares the episode's page without tracking parameters", async () => {
        const episodes = [{ title: "Planes", url: "https://workshop.example/planes?utm_source=feed" }];
        const { adapters } = await renderEpisode({ episodes });
        await pressControl("Share");
        expect(adapters.sharing.sharedLinks).toEqual([{ url: "https://workshop.example/planes", title: "Planes" }]);
    });

    it("plays from a timestamp in the show notes", async () => {
        const { adapters } = await renderEpisode({ episodes: [{ title: "Planes", html: "<p>2:05 Sharpening</p>" }] });
        const notesView = await screen.findByTestId("web-view");
        await completeAction(() => fireEvent(notesView, "message", JSON.stringify({ type: "seek", seconds: 125 })));
        expect(adapters.player.getState()).toMatchObject({ isPlaying: true, positionSec: 125 });
    });

    it("shows the progress of a download", async () => {
        const { adapters } = await renderEpisode({ prepare: holdTransfers });
        await pressControl("Download");
        await completeAction(() => adapters.downloader.transfers.at(-1).reportProgress(0.5));
        expect(screen.getByText(/Downloading · (49|50)%/)).toBeOnTheScreen();
    });

    it("explains a full disk and offers a retry", async () => {
        const { adapters } = await renderEpisode({ prepare: holdTransfers });
        await pressControl("Download");
        await completeAction(() => adapters.downloader.transfers.at(-1).fail("disk-full"));
        expect(screen.getByText(/There isn't enough space/)).toBeOnTheScreen();
        expect(await findButton("Retry download")).toBeOnTheScreen();
    });

    it("downloads on mobile data only after Download now", async () => {
        await renderEpisode({ prepare: ({ adapters }) => adapters.network.setState({ isMetered: true }) });
        await pressControl("Download");
        expect(screen.getByText("Waiting for Wi-Fi")).toBeOnTheScreen();
        await pressControl("Download now");
        expect(await screen.findByText(/^Downloaded/)).toBeOnTheScreen();
    });

    it("explains that an unknown episode is gone", async () => {
        await renderListeningApp({ getRoute: () => "/episode/unknown" });
        expect(await screen.findByText("Episode not found")).toBeOnTheScreen();
    });
});

describe("the Downloads screen", () => {
    it("deletes all downloads after a confirmation", async () => {
        const { services, keys } = await renderDownloads();
        await completeAction(() => Promise.all(keys.map((key) => services.downloads.download(key))));
        expect(await screen.findByText("3 episodes on this device")).toBeOnTheScreen();
        await pressControl("Delete all");
        expect(services.downloads.listKeys()).toHaveLength(3);
        await pressControl("Delete");
        expect(await screen.findByText("No downloads")).toBeOnTheScreen();
    });

    it.each([
        ["Wi-Fi only", "downloadOnWifiOnly", false],
        ["Download the queue", "downloadQueue", true],
        ["Delete when played", "deleteDownloadWhenPlayed", false],
    ])("stores the %s switch", async (label, settingName, expectedValue) => {
        const { services } = await renderDownloads();
        await pressControl(label, "switch");
        expect(services.settings.getSetting(settingName)).toBe(expectedValue);
    });
});
