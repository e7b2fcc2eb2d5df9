import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform, RefreshControl } from "react-native";
import { createFakeAdapters } from "../dev/fakes/createFakeAdapters";
import { buildFeedResponse, getFeedUrl, renderWithFeeds } from "../dev/testing/feedScreenHelpers";
import { createSyncServer } from "../dev/syncServer/createSyncServer";
import { createServerResponder } from "../dev/testing/createSyncHarness";
import { findButton, pressControl } from "../dev/testing/interactions";
import { renderApp } from "../dev/testing/renderApp";

const GAZETTE = { title: "Gazette", category: "News", itemCount: 3 };
const ALMANAC = { title: "Almanac", category: "News", itemCount: 2 };
const FAILING_FEED = { title: "Bulletin", response: { status: 404 } };

const getFeedLabels = () =>
    screen.getAllByRole("button", { name: /^(Gazette|Almanac)/ }).map((row) => row.props.accessibilityLabel);

test("an empty library offers Discover and Add by URL", async () => {
    await renderApp();

    expect(await screen.findByText("No feeds yet")).toBeOnTheScreen();
    expect(await findButton("Discover")).toBeEnabled();
    expect(await findButton("Add by URL")).toBeEnabled();
});

test("an empty library leads to sync", async () => {
    const { getPathname } = await renderWithFeeds([]);

    await pressControl("Sync from another device");

    expect(getPathname()).toBe("/join-sync");
});

test("favorites precede the other feeds of their category", async () => {
    await renderWithFeeds([ALMANAC, { ...GAZETTE, fields: { favorite: true } }]);
    await findButton("News, 5 unread");

    expect(getFeedLabels()).toEqual(["Gazette, 3 unread, favorite", "Almanac, 2 unread"]);
});

test("a muted feed keeps its own count and leaves the totals", async () => {
    await renderWithFeeds([ALMANAC, { ...GAZETTE, fields: { muted: true } }]);

    expect(await findButton("Gazette, 3 unread, muted")).toBeOnTheScreen();
    expect(await findButton("News, 2 unread")).toBeOnTheScreen();
    expect(await findButton("All Unread, 2 unread")).toBeOnTheScreen();
});

test("feeds and counts render before the items have loaded", async () => {
    const { adapters, unmount } = await renderWithFeeds([GAZETTE]);
    await unmount();
    const { keyValueStorage } = adapters;
    const multiGet = (keys) =>
        keys.some((key) => key.includes("items")) ? new Promise(() => {}) : keyValueStorage.multiGet(keys);

    const { services } = await renderApp({
        adapters: createFakeAdapters({ keyValueStorage: { ...keyValueStorage, multiGet } }),
    });

    expect(await findButton("Gazette, 3 unread")).toBeOnTheScreen();
    expect(services.library.items.getAll()).toEqual([]);
});

test("collapsing a category hides its feeds and keeps its count", async () => {
    await renderWithFeeds([GAZETTE, ALMANAC]);

    await pressControl("Collapse News");

    expect(screen.queryByRole("button", { name: /^Gazette/ })).toBeNull();
    expect(await findButton("News, 5 unread")).toBeOnTheScreen();
});

test("a category's name opens its timeline", async () => {
    const { services, getPathnameWithParams } = await renderWithFeeds([GAZETTE]);

    await pressControl("News, 3 unread");

    expect(getPathnameWithParams()).toBe(`/items?scope=category&id=${services.categories.listCategories()[0].id}`);
});

test("a screen reader's action opens Edit Feed", async () => {
    await renderWithFeeds([GAZETTE]);

    await fireEvent(await findButton(/^Gazette/), "accessibilityAction", { nativeEvent: { actionName: "edit" } });

    expect(await screen.findByRole("heading", { name: "Edit Feed" })).toBeOnTheScreen();
});

test("the subtitle gives the time since the last refresh", async () => {
    await renderWithFeeds([GAZETTE], { prepare: ({ adapters }) => adapters.clock.advanceTime(6 * 60_000) });

    expect(await screen.findByText("Updated 6 min ago")).toBeOnTheScreen();
});

test("a paused sync is shown with a link to its cause", async () => {
    const adapters = createFakeAdapters({ config: { appVersion: "1.0.0", syncServerUrl: "https://sync.example" } });
    adapters.fetch.setDefaultResponse(createServerResponder(createSyncServer({ clock: adapters.clock })));

    await renderApp({
        adapters,
        prepare: async ({ services }) => {
            await services.start();
            await services.sync.createDataSet();
            await services.sync.waitUntilIdle();
            adapters.fetch.setDefaultResponse({ status: 503 });
            adapters.appState.setState("background");
            adapters.appState.setState("active");
        },
    });

    expect(await screen.findByText("Sync paused")).toBeOnTheScreen();
    await pressControl("Details");
    expect(screen.getByText(/answered with an error \(503\)/)).toBeOnTheScreen();
});

test("Refresh fetches every feed except the manual ones", async () => {
    const { adapters } = await renderWithFeeds([GAZETTE, { ...ALMANAC, fields: { refreshMinutes: 0 } }]);
    for (const { title } of [GAZETTE, ALMANAC]) {
        adapters.fetch.setResponse(getFeedUrl(title), buildFeedResponse(title, 9));
    }

    await pressControl("Refresh");

    await findButton("Gazette, 9 unread");
    expect(await findButton("Almanac, 2 unread")).toBeOnTheScreen();
});

test("pulling the list refreshes it", async () => {
    const { adapters } = await renderWithFeeds([GAZETTE]);
    await findButton("Gazette, 3 unread");
    adapters.fetch.setResponse(getFeedUrl("Gazette"), buildFeedResponse("Gazette", 4));
    const [list] = screen.container.queryAll((element) => element.props.refreshControl !== undefined);

    await act(async () => {
        list.props.refreshControl.props.onRefresh();
        await jest.advanceTimersByTimeAsync(100);
    });

    expect(await findButton("Gazette, 4 unread")).toBeOnTheScreen();
});

test("Refresh and Add are disabled offline", async () => {
    const { adapters } = await renderWithFeeds([GAZETTE]);

    await act(() => adapters.network.setState({ isOnline: false }));

    expect(await findButton("Refresh")).toBeDisabled();
    expect(await findButton("Add feed")).toBeDisabled();
});

test("the notice leads to the failing feeds and their errors", async () => {
    await renderWithFeeds([GAZETTE, FAILING_FEED]);
    await screen.findByText("1 feed couldn't refresh");

    await pressControl("Review");

    expect(await findButton(/^Bulletin, The address was not found/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Retry Gazette" })).toBeNull();
});

test("deleting a failing feed returns to the failing feeds", async () => {
    await renderWithFeeds([FAILING_FEED], { route: "/failing-feeds" });

    await pressControl(/^Bulletin, /);
    await pressControl("Delete feed");
    await pressControl("Delete");

    expect(await screen.findByText("All feeds are working")).toBeOnTheScreen();
});

test("the list can be pulled only while online", async () => {
    const { adapters } = await renderWithFeeds([GAZETTE]);
    await findButton("Gazette, 3 unread");
    const countPullControls = () => screen.container.queryAll(({ type }) => type === "RCTRefreshControl").length;
    expect(countPullControls()).toBe(1);

    await act(() => adapters.network.setState({ isOnline: false }));

    const isEnabled = Platform.OS === "ios" ? countPullControls() > 0 : RefreshControl.latestRef.props.enabled;
    expect(isEnabled).toBe(false);
});
