import { createFakeAdapters } from "../../../dev/fakes/createFakeAdapters";
import { excludeFromBackup } from "../backupExclusion";
import { createDeviceAdapters } from "../createDeviceAdapters";

jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-webview", () => ({}));
jest.mock("expo-constants", () => ({ expoConfig: { version: "1.0.0", extra: { syncServerUrl: "" } } }));
jest.mock("../audio/createAudioAdapters", () => ({ createAudioAdapters: () => ({}) }));
jest.mock("../../../dev/fakes/audio/createFakeAudioAdapters", () => ({ createFakeAudioAdapters: () => ({}) }));
jest.mock("../backupExclusion", () => ({ excludeFromBackup: jest.fn() }));
jest.mock("../notifier", () => ({ notifier: {} }));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

afterEach(flushPromises);

test("the phone has every adapter that the fakes have", () => {
    const { writeFaults: _writeFaults, ...fakeAdapters } = createFakeAdapters();
    expect(Object.keys(createDeviceAdapters()).sort()).toEqual(
        [...Object.keys(fakeAdapters), "Image", "WebView"].sort(),
    );
});

test("articles, text and downloads are excluded from the backup", async () => {
    excludeFromBackup.mockClear();
    const { fileStorage } = createDeviceAdapters();
    await flushPromises();
    expect(excludeFromBackup.mock.calls.flat()).toEqual(["articles", "text", "downloads"].map(fileStorage.getUri));
});
