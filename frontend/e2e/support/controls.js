export const LONG_PRESS_MS = 800;

/** The visible button in `scope` whose name is the string `name`, or matches the regular expression `name`. */
export const getButton = (scope, name) => scope.getByRole("button", { name, exact: true }).filter({ visible: true });

export const getField = (page, name) => page.getByRole("textbox", { name, exact: true });

export const selectTab = (page, name) => page.getByRole("tab", { name }).click();

/** Presses the button `name` of the open sheet or dialog, and waits until that has closed. */
export const selectInSheet = async (page, name) => {
    await getButton(page.getByRole("dialog"), name).click();
    await page.getByRole("dialog").waitFor({ state: "hidden" });
};
