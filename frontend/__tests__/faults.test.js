import { screen } from "@testing-library/react-native";
import { renderWithFeeds } from "../dev/testing/feedScreenHelpers";
import { findButton, pressControl } from "../dev/testing/interactions";
import { renderApp } from "../dev/testing/renderApp";

const WRITE_ERROR_MESSAGE = /^Couldn't save your changes/;
const DAMAGE_MESSAGE = /^Part of your library was damaged/;

/** Starts a second process on the storage of `adapters`. */
const restartApp = async (adapters) => {
    await screen.unmount();
    return renderApp({ adapters, prepare: ({ services }) => services.start() });
};

afterEach(() => jest.restoreAllMocks());

describe("a rendering error", () => {
    const openBrokenList = async () => {
        jest.spyOn(console, "error").mockImplementation(() => {});
        const { services } = await renderWithFeeds([{ title: "Gazette" }]);
        const listItems = jest.spyOn(services.itemLists, "listItems").mockImplementation(() => {
            throw new Error("listItems failed");
        });
        await pressControl("Gazette, 2 unread");
        return listItems;
    };

    test("shows the recovery screen", async () => {
        await openBrokenList();

        expect(screen.getByText(/Dogear couldn't show this screen/)).toBeOnTheScreen();
    });

    test("is left by Try again, even when its cause remains", async () => {
        await openBrokenList();

        await pressControl("Try again");

        expect(await findButton("Gazette, 2 unread")).toBeOnTheScreen();
    });
});

test("a full disk shows a banner until Retry has stored the edit", async () => {
    const { adapters } = await renderWithFeeds([{ title: "Gazette", category: "News" }]);
    adapters.writeFaults.fillDisk();
    await pressControl("Collapse News");
    await pressControl("Retry");
    expect(screen.getByText(WRITE_ERROR_MESSAGE)).toBeOnTheScreen();

    adapters.writeFaults.clear();
    await pressControl("Retry");

    expect(screen.queryByText(WRITE_ERROR_MESSAGE)).toBeNull();
    await restartApp(adapters);
    expect(await findButton("Expand News")).toBeOnTheScreen();
});

test("a corrupt value shows a banner above the remaining library until it is dismissed", async () => {
    const { adapters } = await renderWithFeeds([{ title: "Gazette" }]);
    adapters.keyValueStorage.values.set("settings/all/0", '[{"key":');
    await restartApp(adapters);
    expect(await screen.findByText(DAMAGE_MESSAGE)).toBeOnTheScreen();
    expect(await findButton("Gazette, 2 unread")).toBeOnTheScreen();

    await pressControl("Dismiss");

    expect(screen.queryByText(DAMAGE_MESSAGE)).toBeNull();
});
