import { screen } from "@testing-library/react-native";
import { advanceTimers, pressControl } from "../dev/testing/interactions";
import { findItemKey, findRow, getRowTitles, performRowAction, renderGazette } from "../dev/testing/listScreenHelpers";

const renderSaved = (titles) =>
    renderGazette({
        route: "/saved",
        prepare: async ({ adapters, services }) => {
            for (const title of titles) {
                adapters.clock.advanceTime(1000);
                await services.itemStates.setSaved(findItemKey(services, title), true);
            }
        },
    });

test("Saved is empty until an item is saved", async () => {
    await renderSaved([]);

    expect(await screen.findByText("Nothing saved")).toBeOnTheScreen();
});

test("the most recently saved item is first", async () => {
    await renderSaved(["Ferry", "Harbor", "Market"]);
    await findRow("Ferry");

    expect(getRowTitles()).toEqual(["Market", "Harbor", "Ferry"]);
});

test("Undo restores an unsaved item with its original saved time", async () => {
    const { services } = await renderSaved(["Ferry", "Harbor"]);
    const getSavedTime = () => services.library.items.get(findItemKey(services, "Ferry")).savedAt;
    const savedAt = getSavedTime();
    await performRowAction("Ferry", "save");
    expect(getRowTitles()).toEqual(["Harbor"]);

    await pressControl("Undo");
    await advanceTimers();

    expect(await findRow("Ferry")).toBeOnTheScreen();
    expect(getSavedTime()).toBe(savedAt);
});
