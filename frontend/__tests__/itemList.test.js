import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, Image } from "react-native";
import { advanceTimers, findButton, pressControl } from "../dev/testing/interactions";
import {
    buildGazetteResponse,
    findItemKey,
    findRow,
    GAZETTE_URL,
    getRowTitles,
    performRowAction,
    renderGazette,
    renderGazetteList,
} from "../dev/testing/listScreenHelpers";
import { renderApp } from "../dev/testing/renderApp";

const UNREAD_ROUTE = "/items?scope=unread";

// The presets default to a font scale of 2, at which rows omit their thumbnail.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1 } }));

const selectRefresh = async () => {
    await pressControl("List options");
    await pressControl("Refresh");
    await advanceTimers();
};

test("rows show their excerpt under day headings, newest first", async () => {
    await renderGazette({ route: UNREAD_ROUTE });

    expect(await screen.findByText("About the ferry plan.")).toBeOnTheScreen();
    expect(getRowTitles()).toEqual(["Harbor", "Ferry", "Market"]);
    expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
});

test("compact rows show only the title and a short time", async () => {
    await renderGazette({
        route: UNREAD_ROUTE,
        prepare: ({ services }) => services.settings.setSetting("compact", true),
    });

    expect(await findRow("Ferry")).toHaveAccessibleName("Unread, Gazette, Ferry, 1 d");
    expect(screen.queryByText("About the ferry plan.")).toBeNull();
});

test("a started episode shows its time left and a play button", async () => {
    await renderGazette({
        route: UNREAD_ROUTE,
        prepare: ({ services }) =>
            services.library.items.update(findItemKey(services, "Ferry"), {
                enclosureUrl: "https://audio.example/ferry.mp3",
                durationSec: 1800,
                playPositionSec: 600,
            }),
    });

    expect(await screen.findByText("20 min left")).toBeOnTheScreen();
    expect(await findButton("Play Ferry")).toBeEnabled();
});

test("pressing a row opens the Reader", async () => {
    await renderGazette({ route: UNREAD_ROUTE });

    await fireEvent.press(await findRow("Ferry"));

    expect(await screen.findByTestId("web-view")).toBeOnTheScreen();
});

test.each(["read", "save"])(
    "the %s action renders only its own row and does not rebuild the list",
    async (actionName) => {
        const RecordingImage = jest.fn((props) => <Image {...props} />);
        const { services } = await renderGazette({
            route: UNREAD_ROUTE,
            prepare: ({ adapters }) => Object.assign(adapters, { Image: RecordingImage }),
        });
        await findRow("Ferry");
        await advanceTimers();
        RecordingImage.mockClear();
        const listItems = jest.spyOn(services.itemLists, "listItems");

        await performRowAction("Ferry", actionName);

        const renderedUrls = RecordingImage.mock.calls.map(([props]) => props.source.uri);
        expect(renderedUrls.filter((url) => url.endsWith(".png"))).toEqual(["https://images.example/Ferry.png"]);
        expect(listItems).not.toHaveBeenCalled();
    },
);

test("marking a row read updates its name and the count", async () => {
    await renderGazette({ route: UNREAD_ROUTE });

    await performRowAction("Ferry", "read");

    expect(await findRow("Ferry")).toHaveAccessibleName("Gazette, 1 d ago, Ferry, About the ferry plan.");
    expect(screen.getByText("2 unread")).toBeOnTheScreen();
});

test("a read row survives the arrival of new items in an unread list", async () => {
    const { adapters, services } = await renderGazette({ route: UNREAD_ROUTE });
    await performRowAction("Ferry", "read");

    adapters.fetch.setResponse(GAZETTE_URL, buildGazetteResponse(["Bridge", "Ferry", "Market"]));
    await act(() => void services.refresh.refreshAutomaticFeeds());
    await advanceTimers();

    expect(getRowTitles().sort()).toEqual(["Bridge", "Ferry", "Harbor", "Market"]);
});

test("a pull removes read rows from an unread list", async () => {
    await renderGazette({ route: UNREAD_ROUTE });
    await performRowAction("Ferry", "read");

    await act(() => screen.getByTestId("item-list").props.refreshControl.props.onRefresh());
    await advanceTimers();

    expect(getRowTitles()).toEqual(["Harbor", "Market"]);
});

test("Refresh fetches a manual feed from its own list", async () => {
    const { adapters } = await renderGazetteList({ fields: { refreshMinutes: 0 } });
    adapters.fetch.setResponse(GAZETTE_URL, buildGazetteResponse(["Bridge"]));

    await selectRefresh();

    expect(await findRow("Bridge")).toBeOnTheScreen();
    expect(screen.getByText("1 new item")).toBeOnTheScreen();
});

test("Refresh is disabled offline", async () => {
    const { adapters } = await renderGazetteList();
    await act(() => adapters.network.setState({ isOnline: false }));

    await pressControl("List options");

    expect(await findButton("Refresh, Offline")).toBeDisabled();
});

test("a failed refresh keeps the items and offers Retry and Edit feed", async () => {
    const { adapters } = await renderGazetteList();
    adapters.fetch.setResponse(GAZETTE_URL, { status: 404 });

    await selectRefresh();
    await advanceTimers();

    expect(await findButton("Retry")).toBeEnabled();
    expect(await findButton("Edit feed")).toBeEnabled();
    expect(getRowTitles()).toHaveLength(3);
});

test("the row menu marks the items below as read, with Undo", async () => {
    await renderGazette({ route: UNREAD_ROUTE });
    await performRowAction("Harbor", "longpress");

    await pressControl("Mark below as read");
    expect(await screen.findByText("1 unread")).toBeOnTheScreen();

    await pressControl("Undo");
    expect(await screen.findByText("3 unread")).toBeOnTheScreen();
});

test("a filter's list holds the items that other lists hide", async () => {
    await renderGazette({
        route: "/items?scope=filter&id=filter-1",
        prepare: async ({ adapters, services }) => {
            jest.spyOn(adapters.random, "createUuid").mockReturnValueOnce("filter-1");
            await services.filters.addFilter({ term: "ferry" });
        },
    });

    expect(await screen.findByRole("heading", { name: "Hidden by “ferry”" })).toBeOnTheScreen();
    expect(getRowTitles()).toEqual(["Ferry"]);
});

test("an empty unread-only list can show its read items again", async () => {
    await renderGazetteList({
        prepare: ({ services }) =>
            services.itemStates.setRead(
                ["Harbor", "Ferry", "Market"].map((title) => findItemKey(services, title)),
                true,
            ),
    });
    await pressControl("List options");
    await pressControl("Unread only", "switch");
    await pressControl("Close");
    await screen.findByText("All caught up");

    await pressControl("Show read items");

    expect(getRowTitles()).toHaveLength(3);
});

test.each(["/items?scope=feed&id=deleted", "/items?scope=nonsense", "/items"])(
    "%s reports a missing list",
    async (route) => {
        await renderApp({ route });

        expect(await screen.findByText("List not found")).toBeOnTheScreen();
    },
);
