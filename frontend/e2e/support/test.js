import { test as baseTest, expect } from "@playwright/test";

import { startFixtureServer } from "../../dev/server/startFixtureServer.mjs";
import { createDevice } from "./createDevice.js";

const closeDevice = (device) => {
    device.close();
    expect.soft(device.pageErrors, "uncaught errors in the page").toEqual([]);
};

/**
 * Playwright's `test` with three fixtures: `site` (this test's own fixture site), `app` (the device behind `page`) and
 * `openDevice()` (a further device on the same site).
 */
export const test = baseTest.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    fixtureServer: async ({}, provide) => {
        const fixtureServer = await startFixtureServer();
        await provide(fixtureServer);
        fixtureServer.close();
    },
    site: ({ fixtureServer }, provide) => provide(fixtureServer.site),
    app: async ({ page, fixtureServer }, provide) => {
        const device = await createDevice({ page, fixtureServer });
        await provide(device);
        closeDevice(device);
    },
    openDevice: async ({ browser, fixtureServer }, provide) => {
        const devices = [];
        await provide(async () => {
            const context = await browser.newContext();
            const device = await createDevice({ page: await context.newPage(), fixtureServer });
            devices.push(device);
            return device;
        });
        for (const device of devices) {
            await device.page.context().close();
            closeDevice(device);
        }
    },
});

export { expect };
