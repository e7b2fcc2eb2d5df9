import path from "node:path";

import { expect } from "@playwright/test";

import { findAxeViolations, findSmallTouchTargets } from "./accessibility.js";
import { PHONE_VIEWPORT, SCREENSHOT_VIEWPORTS } from "./viewports.js";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../screenshots");
const BOTH_SCHEMES = ["light", "dark"];
const VARIANTS = [
    { name: "phone", viewport: PHONE_VIEWPORT, fontScale: 1, colorSchemes: BOTH_SCHEMES, isPrimary: true },
    { name: "tablet", viewport: SCREENSHOT_VIEWPORTS.tablet, fontScale: 1, colorSchemes: BOTH_SCHEMES },
    { name: "small", viewport: SCREENSHOT_VIEWPORTS.small, fontScale: 1, colorSchemes: BOTH_SCHEMES },
    { name: "small-large-text", viewport: SCREENSHOT_VIEWPORTS.small, fontScale: 2, colorSchemes: ["light"] },
    { name: "phone-large-text", viewport: PHONE_VIEWPORT, fontScale: 2, colorSchemes: ["light"] },
];
const SETTLE_INTERVAL_MS = 100;
const MAX_SETTLE_ATTEMPTS = 5;

// Layout, images and JavaScript animations have no common completion event. A screen that keeps changing, such as a
// skeleton, is captured after the last attempt.
const saveSettledScreenshot = async (page, options) => {
    let previousImage = null;
    for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
        await page.waitForTimeout(SETTLE_INTERVAL_MS);
        const image = await page.screenshot({ ...options, animations: "disabled" });
        if (previousImage?.equals(image)) return;
        previousImage = image;
    }
};

const applyVariant = async (page, { viewport, fontScale }) => {
    await page.setViewportSize(viewport);
    await page.evaluate((scale) => window.dogearPreview.setFontScale(scale), fontScale);
};

const captureVariant = async (page, screenName, variant) => {
    await applyVariant(page, variant);
    for (const colorScheme of variant.colorSchemes) {
        const imageName = `${screenName}.${variant.name}.${colorScheme}`;
        await page.emulateMedia({ colorScheme });
        await saveSettledScreenshot(page, {
            path: path.join(OUTPUT_DIRECTORY, `${imageName}.png`),
            scale: variant.isPrimary ? "device" : "css",
        });
        if (variant.isPrimary) expect.soft(await findAxeViolations(page), `axe findings on ${imageName}`).toEqual([]);
    }
    expect.soft(await findSmallTouchTargets(page), `small targets on ${screenName}.${variant.name}`).toEqual([]);
};

/**
 * Saves `screenshots/<screenName>.<variant>.<scheme>.png` for each of VARIANTS. It fails the test on a small touch target
 * in any variant, and on a serious axe finding in the primary one. SCREENSHOT_QUICK=1 captures only the primary one.
 */
export const captureScreen = async (page, screenName) => {
    const initialViewport = page.viewportSize();
    const variants = VARIANTS.filter(({ isPrimary }) => isPrimary || !process.env.SCREENSHOT_QUICK);

    for (const variant of variants) await captureVariant(page, screenName, variant);
    await applyVariant(page, { viewport: initialViewport, fontScale: 1 });
    await page.emulateMedia({ colorScheme: "light" });
};
