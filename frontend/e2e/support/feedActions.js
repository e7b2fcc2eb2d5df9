import { expect } from "@playwright/test";

import { buildRssFeed } from "../../dev/fixtures/buildFeeds.js";
import { HOUR_MS } from "../../dev/fixtures/durations.js";
import { getButton, getField, LONG_PRESS_MS } from "./controls.js";

/** Returns an RSS document with the items "Story 1" (the oldest) to "Story <itemCount>". */
export const buildStoryFeed = (title, itemCount) =>
    buildRssFeed({
        title,
        items: Array.from({ length: itemCount }, (_, index) => ({
            id: `story-${index + 1}`,
            title: `Story ${index + 1}`,
            summary: "A short report.",
            publishedAt: Date.UTC(2026, 0, 1) + index * HOUR_MS,
        })),
    });

/** Long-presses the row of the Feeds tab whose name contains `title`. */
export const openFeedEditor = async (page, title) => {
    await page.getByRole("button", { name: title }).click({ delay: LONG_PRESS_MS });
    await expect(page.getByRole("heading", { name: "Edit Feed" })).toBeVisible();
};

export const pickOption = async (page, rowTitle, optionLabel) => {
    await page.getByRole("button", { name: `${rowTitle}, ` }).click();
    await page.getByRole("radio", { name: optionLabel }).click();
    await expect(page.getByRole("radio")).toHaveCount(0);
};

/** Submits `address` on the Add Feed screen. */
export const findFeed = async (page, address) => {
    await getField(page, "Address").fill(address);
    await getButton(page, "Find feed").click();
};

export const enterLogin = async (page, { username, password }) => {
    await getField(page, "Username").fill(username);
    await getField(page, "Password").fill(password);
};
