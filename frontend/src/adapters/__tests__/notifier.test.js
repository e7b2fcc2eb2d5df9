import { requireNativeModule } from "expo";

import { notifier } from "../notifier";

jest.mock("expo", () => {
    const nativeModules = { LocalNotifications: { requestPermission: jest.fn(), showNotification: jest.fn() } };
    return { requireNativeModule: (name) => nativeModules[name] };
});

const nativeModule = requireNativeModule("LocalNotifications");

test("requestPermission reports a refusal", async () => {
    nativeModule.requestPermission.mockResolvedValue(false);

    await expect(notifier.requestPermission()).resolves.toBe(false);
});

test("showNotification passes its fields in the order of the native function's parameters", async () => {
    await notifier.showNotification({ link: "dogear://feed/1", body: "3 new articles", title: "News", id: "feed-1" });

    expect(nativeModule.showNotification).toHaveBeenCalledWith("feed-1", "News", "3 new articles", "dogear://feed/1");
});
