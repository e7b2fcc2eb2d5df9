import { defineConfig } from "@playwright/test";

import { findChromium } from "./support/findChromium.js";
import { PHONE_VIEWPORT } from "./support/viewports.js";

// Set by the first process that loads this file and inherited by its workers, so that concurrent runs stay apart.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
    globalSetup: ["./support/exportPreview.js", "./support/buildSilenceProgram.js"],
    outputDir: `test-results/${process.env.E2E_RUN_ID}`,
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    // A flow that passes only on its retry is listed as flaky in the report.
    retries: process.env.CI ? 1 : 0,
    reporter: "list",
    timeout: 60_000,
    expect: { timeout: 10_000 },
    use: {
        viewport: PHONE_VIEWPORT,
        hasTouch: true,
        locale: "en-US",
        timezoneId: "UTC",
        permissions: ["clipboard-read", "clipboard-write"],
        actionTimeout: 15_000,
        screenshot: "only-on-failure",
        launchOptions: {
            executablePath: findChromium(),
            args: [
                // The browser itself can reach nothing but loopback.
                "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
                "--no-proxy-server",
                "--autoplay-policy=no-user-gesture-required",
            ],
        },
    },
    projects: [
        { name: "flows", testMatch: "*.spec.js", testIgnore: "screens/**" },
        { name: "screenshots", testDir: "screens", timeout: 180_000, use: { deviceScaleFactor: 2 } },
    ],
});
