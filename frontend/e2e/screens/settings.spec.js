import { getButton } from "../support/controls.js";
import { addFilter } from "../support/settings.js";
import { expect, test } from "../support/test.js";

for (const name of ["appearance", "advanced", "about", "licenses", "filters", "categories"]) {
    test(`Settings, ${name} on a new install`, async ({ app }) => {
        await app.open(`/settings/${name}`);
        await app.captureScreen(`settings-${name}`);
    });
}

test("Settings with filters", async ({ app, page }) => {
    await app.loadSampleLibrary();
    await app.open("/settings/filters");
    for (const term of ["election", "council", "the year"]) {
        await addFilter(page, term);
        await expect(page.getByRole("textbox")).toHaveValue("");
    }
    await app.captureScreen("settings-filters-list");
    await app.open("/settings");
    await app.captureScreen("settings");
});

test("Settings with categories", async ({ app, page }) => {
    await app.loadSampleLibrary();
    await app.open("/settings/categories");
    await app.captureScreen("settings-categories-list");
    await page.getByRole("button", { name: /^News, / }).click();
    await getButton(page, "Rename").click();
    await expect(page.getByRole("textbox")).toBeVisible();
    await app.captureScreen("settings-category-rename");
});
