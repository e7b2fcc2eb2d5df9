import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { PHONE_VIEWPORT, SCREENSHOT_VIEWPORTS } from "./viewports.js";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../screenshots");
const BLOCKING_IMPACTS = ["serious", "critical"];
// These concern the preview's HTML page and keyboard scrolling in a browser; a phone has neither.
const BROWSER_ONLY_RULES = ["document-title", "scrollable-region-focusable"];
// A letter tile stands for an image. WCAG 2.5.3 exempts such text, but axe would require it in its control's name.
const HIDE_SYMBOLIC_TEXT_CSS = '[data-testid="artwork-letter"] { display: none; }';
const SETTLE_INTERVAL_MS = 150;
const MAX_SETTLE_ATTEMPTS = 6;

// Layout, images and JavaScript animations have no common completion event. A screen that keeps changing, such as the
// player, is captured after the last attempt.
const saveSettledScreenshot = async (page, filePath) => {
    let previousImage = null;
    for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
        await page.waitForTimeout(SETTLE_INTERVAL_MS);
        const image = await page.screenshot({ path: filePath, animations: "disabled" });
        if (previousImage?.equals(image)) return;
        previousImage = image;
    }
};

const findAccessibilityProblems = async (page) => {
    const style = await page.addStyleTag({ content: HIDE_SYMBOLIC_TEXT_CSS });
    const { violations } = await new AxeBuilder({ page }).disableRules(BROWSER_ONLY_RULES).analyze();
    await style.evaluate((element) => element.remove());
    return violations
        .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
        .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
};

/**
 * Saves `screenshots/<name>.<viewport>.<scheme>.png` for each viewport in light and dark, and fails the test on serious
 * axe findings at the phone size. SCREENSHOT_QUICK=1 limits it to that size.
 */
export const captureScreen = async (page, name) => {
    const initialViewport = page.viewportSize();
    const viewports = process.env.SCREENSHOT_QUICK ? { phone: PHONE_VIEWPORT } : SCREENSHOT_VIEWPORTS;

    for (const [viewportName, viewport] of Object.entries(viewports)) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ["light", "dark"]) {
            await page.emulateMedia({ colorScheme });
            await saveSettledScreenshot(
                page,
                path.join(OUTPUT_DIRECTORY, `${name}.${viewportName}.${colorScheme}.png`),
            );
            if (viewport !== PHONE_VIEWPORT) continue;
            expect.soft(await findAccessibilityProblems(page), `axe findings on ${name}, ${colorScheme}`).toEqual([]);
        }
    }
    await page.setViewportSize(initialViewport);
    await page.emulateMedia({ colorScheme: "light" });
};
