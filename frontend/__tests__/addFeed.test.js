import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { buildFeedResponse, getFeedUrl, renderWithFeeds } from "../dev/testing/feedScreenHelpers";
import { findButton, pressControl } from "../dev/testing/interactions";
import { resolveSystemLink } from "../src/utils/resolveSystemLink";

const FEED_URL = getFeedUrl("Gazette");

const openAddFeed = (response, route = "/add-feed") =>
    renderWithFeeds([], { route, prepare: ({ adapters }) => adapters.fetch.setResponse(FEED_URL, response) });

const enterAddress = async (address) => fireEvent.changeText(await screen.findByLabelText("Address"), address);

const findFeed = async (address) => {
    await enterAddress(address);
    await pressControl("Find feed");
};

test("an empty address is refused beside its field", async () => {
    await openAddFeed(buildFeedResponse("Gazette"));

    await findFeed(" ");

    expect(await screen.findByText("Enter a web address.")).toBeOnTheScreen();
});

test("Paste fills in the address from the clipboard", async () => {
    const { adapters } = await openAddFeed(buildFeedResponse("Gazette"));
    await adapters.clipboard.setText(` ${FEED_URL}\n`);

    await pressControl("Paste");

    expect(screen.getByLabelText("Address")).toHaveDisplayValue(FEED_URL);
});

test("Subscribe adds the previewed feed and opens Feeds", async () => {
    await openAddFeed(buildFeedResponse("Gazette", 5));

    await findFeed(FEED_URL);
    expect(await screen.findAllByText(/^Gazette \d$/)).toHaveLength(3);
    await pressControl("Subscribe");

    expect(await findButton("Gazette, 5 unread")).toBeOnTheScreen();
});

test("a failed request gives its cause on a second line", async () => {
    await openAddFeed({ status: 404 });

    await findFeed(FEED_URL);

    expect(await screen.findByText("Couldn't reach site")).toBeOnTheScreen();
    expect(screen.getByText("The address was not found on the site.")).toBeOnTheScreen();
});

test("a response for an earlier address is ignored", async () => {
    const { promise, resolve } = Promise.withResolvers();
    await openAddFeed(() => promise);
    await enterAddress(FEED_URL);
    // Unlike fireEvent, userEvent does not wait for the handler's promise.
    await userEvent.press(await findButton("Find feed"));
    await screen.findByLabelText("Looking for a feed");

    await enterAddress("other.example");
    await act(async () => {
        resolve(buildFeedResponse("Gazette"));
        await jest.advanceTimersByTimeAsync(100);
    });

    expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull();
});

test("a password is not sent to an address that is entered later", async () => {
    const { adapters } = await openAddFeed({ status: 401 });
    await findFeed(FEED_URL);
    await fireEvent.changeText(await screen.findByLabelText("Password"), "secret");

    await findFeed(getFeedUrl("Other"));

    expect(adapters.fetch.requests.at(-1).url).toBe(getFeedUrl("Other"));
    expect(JSON.stringify(adapters.fetch.requests)).not.toContain("Basic");
});

test("a feed link fills in the address, with its percent-encoding, and fetches nothing", async () => {
    const url = `${FEED_URL}?token=a%2Fb%26c`;

    const { adapters } = await openAddFeed({ status: 404 }, resolveSystemLink(`feed:${url}`));

    expect(await screen.findByLabelText("Address")).toHaveDisplayValue(url);
    expect(adapters.fetch.requests).toEqual([]);
});

test.each([
    ["a typed address asks first", enterAddress, "/add-feed"],
    ["a refused address asks nothing", findFeed, "/"],
])("going back with %s", async (_description, submitAddress, expectedPathname) => {
    const { getPathname } = await openAddFeed({ status: 404 }, "/");
    await pressControl("Add by URL");
    await submitAddress(FEED_URL);

    await pressControl("Back");

    expect(getPathname()).toBe(expectedPathname);
    expect(screen.queryByText("Discard changes?") !== null).toBe(expectedPathname === "/add-feed");
});
