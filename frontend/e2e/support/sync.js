import { getButton, getField } from "./controls.js";
import { expect } from "./test.js";

export const openSyncSettings = (device) => device.open("/settings/sync");

/** Creates a key on `first` and joins it on `second`, through the server at `serverUrl`. */
export const pairDevices = async (first, second, serverUrl) => {
    for (const device of [first, second]) device.config.syncServerUrl = serverUrl;
    await openSyncSettings(first);
    await getButton(first.page, "Create a sync key").click();
    await getButton(first.page, /^Add a device/).click();
    await getButton(first.page, "Copy key").click();
    const syncKey = await first.evaluate(({ adapters }) => adapters.clipboard.getText());

    await openSyncSettings(second);
    await getButton(second.page, "I have a key").click();
    await getField(second.page, "Sync key").fill(syncKey);
    await getButton(second.page, "Join").click();
    await expect(second.page.getByRole("dialog")).toContainText(serverUrl);
    await getButton(second.page, "Join and merge").click();
    await expect(second.page.getByText("Sync is on")).toBeVisible();
};

export const syncNow = async (device) => {
    await openSyncSettings(device);
    await getButton(device.page, "Sync now").click();
    await device.evaluate(({ services }) => services.sync.waitUntilIdle());
    await expect(device.page.getByText("Sync is on")).toBeVisible();
};
