import { act, fireEvent, screen } from "@testing-library/react-native";
import { advanceTimers, pressControl } from "../dev/testing/interactions";
import { findItemKey, getRowTitles, renderGazette } from "../dev/testing/listScreenHelpers";

const enterQuery = async (query) => {
    await fireEvent.changeText(await screen.findByLabelText("Search"), query);
    await advanceTimers();
};

test("a blank query explains what can be searched", async () => {
    await renderGazette({ route: "/search" });

    await enterQuery("  ");

    expect(screen.getByText("Find anything")).toBeOnTheScreen();
});

test("matches are highlighted in the title and the excerpt", async () => {
    await renderGazette({ route: "/search" });

    await enterQuery("FERRY");

    expect(getRowTitles()).toEqual(["Ferry"]);
    expect(screen.getAllByTestId("search-match").map((match) => match.props.children)).toEqual(["Ferry", "ferry"]);
});

test("a search without results in a list can be repeated everywhere", async () => {
    await renderGazette({ route: "/search?scope=saved" });
    await enterQuery("ferry");

    await pressControl("Search everywhere");
    await advanceTimers();

    expect(getRowTitles()).toEqual(["Ferry"]);
});

test("partial results appear with the progress of the search", async () => {
    const { services } = await renderGazette({ route: "/search" });
    const searchItems = jest.spyOn(services.search, "searchItems").mockReturnValue(new Promise(() => {}));
    await enterQuery("plan");

    const item = services.library.items.get(findItemKey(services, "Market"));
    await act(() => searchItems.mock.lastCall[0].onResults([item], 0.4));

    expect(screen.getByText("1 result so far")).toBeOnTheScreen();
    expect(screen.getByRole("progressbar", { name: "Search progress" })).toHaveAccessibilityValue({ now: 40 });
});

test("a new query aborts the search in progress", async () => {
    const { services } = await renderGazette({ route: "/search" });
    const searchItems = jest.spyOn(services.search, "searchItems").mockReturnValueOnce(new Promise(() => {}));
    await enterQuery("plan");

    await enterQuery("ferry");

    expect(searchItems.mock.calls[0][0].signal.aborted).toBe(true);
    expect(getRowTitles()).toEqual(["Ferry"]);
});

test("a failed search can be retried", async () => {
    const { services } = await renderGazette({ route: "/search" });
    jest.spyOn(services.search, "searchItems").mockRejectedValueOnce(new Error("The text index is unreadable"));
    await enterQuery("ferry");

    await pressControl("Try again");
    await advanceTimers();

    expect(getRowTitles()).toEqual(["Ferry"]);
});
