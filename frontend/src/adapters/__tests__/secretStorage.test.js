import { setItemAsync } from "expo-secure-store";
import { secretStorage } from "../secretStorage";

jest.mock("expo-secure-store", () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device", setItemAsync: jest.fn() }));

test("a secret is readable after the first unlock, on this device only", async () => {
    await secretStorage.setSecret("sync-key", "value");
    expect(setItemAsync).toHaveBeenCalledWith("sync-key", "value", { keychainAccessible: "this-device" });
});
