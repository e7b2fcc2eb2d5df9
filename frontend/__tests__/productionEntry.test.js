// The native modules must exist before the libraries that look them up are imported.
import { nativeFetch, nativeModules } from "../dev/testing/installFakeNativeModules";
import { device, emitNativeEvent } from "../dev/testing/installFakeTrackPlayer";
import "../dev/testing/setUpNativeWind";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen, waitFor } from "@testing-library/react-native";
import { AppRegistry, NativeModules, Platform } from "react-native";

import { createFakeAdapters } from "../dev/fakes/createFakeAdapters";
import { buildRssFeed } from "../dev/fixtures/buildFeeds";
import { createServices } from "../src/services/createServices";

jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-file-system/legacy", () => ({ readDirectoryAsync: async () => [] }));
// Jest has no `require.context`, so Expo Router's test implementation lists the same directory.
jest.mock("../src/routeContext", () => ({
    routeContext: require("expo-router/testing-library").getMockContext(`${__dirname}/../app`),
}));

const FEED_URL = "https://show.example/feed.xml";
const AUDIO_URL = "https://media.example/first.mp3";
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const TASK_RESULT_SUCCESS = 1;
const WAIT_OPTIONS = { timeout: 60_000 };
const FIRST_EPISODE = { id: "first", title: "First episode", audio: { url: AUDIO_URL, durationSec: 600 } };
const SECOND_EPISODE = { id: "second", title: "Second episode" };

const buildResponse = (items) => ({ body: buildRssFeed({ title: "The Show", items }) });

/** Stores what a run of the app one week ago left: one podcast, paused in its only episode. */
const storePreviousRun = async () => {
    const adapters = createFakeAdapters({ keyValueStorage: AsyncStorage });
    adapters.clock.setTime(Date.now() - WEEK_MS);
    adapters.addAudio(AUDIO_URL, { durationSec: 600 });
    adapters.fetch.setResponse(FEED_URL, buildResponse([FIRST_EPISODE]));
    const { start, subscriptions, library, playback } = createServices(adapters);
    await start();
    await subscriptions.subscribeToUrl({ url: FEED_URL });
    await playback.play(library.items.getAll()[0].key);
    await playback.pause();
    await library.flush();
};

const readStoredText = async () => (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();

// The entry runs once, as in one process on a phone.
beforeAll(async () => {
    await storePreviousRun();
    nativeFetch.setResponse(FEED_URL, buildResponse([SECOND_EPISODE, FIRST_EPISODE]));
    nativeFetch.setResponse(AUDIO_URL, { body: "audio" });
    jest.spyOn(AppRegistry, "registerComponent");
    require("../index");
});

// A pause cancels the stall timer.
afterAll(() => emitNativeEvent("remote-pause"));

test("the background task refreshes and stores a due feed with no component mounted", async () => {
    const { ExpoBackgroundTask, ExpoTaskManager } = nativeModules;
    await waitFor(() => expect(ExpoBackgroundTask.registerTaskAsync).toHaveBeenCalled(), WAIT_OPTIONS);
    const [taskName] = ExpoBackgroundTask.registerTaskAsync.mock.lastCall;

    emitNativeEvent(ExpoTaskManager.EVENT_NAME, { executionInfo: { eventId: "event", taskName } });

    await waitFor(() => expect(ExpoTaskManager.notifyTaskFinishedAsync).toHaveBeenCalled(), WAIT_OPTIONS);
    expect(ExpoTaskManager.notifyTaskFinishedAsync).toHaveBeenCalledWith(taskName, {
        eventId: "event",
        result: TASK_RESULT_SUCCESS,
    });
    expect(await readStoredText()).toContain(SECOND_EPISODE.title);
});

test("the playback service resumes the last episode with no component mounted, and keeps running", async () => {
    // On iOS the library starts the service itself.
    if (Platform.OS === "android") AppRegistry.startHeadlessTask(1, "TrackPlayer", {});

    emitNativeEvent("remote-play");

    await waitFor(() => expect(device.playWhenReady).toBe(true), WAIT_OPTIONS);
    expect(device.track.url).toBe(AUDIO_URL);
    expect(NativeModules.HeadlessJsTaskSupport.notifyTaskFinished).not.toHaveBeenCalled();
});

test("the root component shows the Feeds tab with the stored library", async () => {
    const [, getRootComponent] = AppRegistry.registerComponent.mock.calls.findLast(([name]) => name === "main");
    const RootComponent = getRootComponent();

    await render(<RootComponent />);

    expect(await screen.findByRole("tab", { name: "Feeds", selected: true }, WAIT_OPTIONS)).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: /^The Show/ }, WAIT_OPTIONS)).toBeOnTheScreen();
});
