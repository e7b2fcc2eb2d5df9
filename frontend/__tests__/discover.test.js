import { fireEvent, screen } from "@testing-library/react-native";
import { buildFeedResponse, renderWithFeeds } from "../dev/testing/feedScreenHelpers";
import { findButton, pressControl } from "../dev/testing/interactions";

const ENTRY_URL = "https://arstechnica.com/feed/";

const openDiscover = (response = buildFeedResponse("Ars")) =>
    renderWithFeeds([], {
        route: "/discover",
        prepare: ({ adapters }) => adapters.fetch.setResponse(ENTRY_URL, response),
    });

test("Add subscribes and turns to Added", async () => {
    const { services } = await openDiscover();

    await pressControl(/^Technology/);
    await pressControl("Add Ars Technica");

    expect(await findButton("Added Ars Technica")).toBeOnTheScreen();
    expect(services.library.getSubscribedFeeds()).toMatchObject([{ url: ENTRY_URL, title: "Ars Technica" }]);
});

test("a failed Add shows the cause and creates no feed", async () => {
    const { services } = await openDiscover({ status: 403 });

    await pressControl(/^Technology/);
    await pressControl("Add Ars Technica");

    expect(await screen.findByText(/blocked by the site/)).toBeOnTheScreen();
    expect(services.library.getSubscribedFeeds()).toEqual([]);
});

test("an existing subscription shows as Added under another scheme", async () => {
    await renderWithFeeds([], {
        route: "/topic/technology",
        prepare: ({ services }) => services.subscriptions.importFeeds([{ url: "http://arstechnica.com/feed" }]),
    });

    expect(await findButton("Added Ars Technica")).toBeOnTheScreen();
});

test("a search without matches offers Add by URL", async () => {
    await openDiscover();

    await fireEvent.changeText(await screen.findByLabelText("Search sites and podcasts"), "zzzz");

    expect(await findButton("Add by URL")).toBeOnTheScreen();
});
