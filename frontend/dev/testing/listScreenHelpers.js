import { fireEvent, screen } from "@testing-library/react-native";
import { FAKE_START_TIME } from "../fakes/createFakeDeviceState";

import { buildRssFeed } from "../fixtures/buildFeeds";
import { DAY_MS } from "../fixtures/durations.js";
import { getFeedUrl, renderWithFeeds } from "./feedScreenHelpers";
import { advanceTimers, pressControl } from "./interactions";

export const GAZETTE_URL = getFeedUrl("Gazette");

/** Returns the response of a feed with an item for each of `titles`, newest first and 24 hours apart. */
export const buildGazetteResponse = (titles) => ({
    body: buildRssFeed({
        title: "Gazette",
        items: titles.map((title, index) => ({
            id: title,
            title,
            summary: `About the ${title.toLowerCase()} plan.`,
            imageUrl: `https://images.example/${title}.png`,
            publishedAt: FAKE_START_TIME - index * DAY_MS,
        })),
    }),
});

/** Renders the app with one feed, "Gazette", whose items are "Harbor", "Ferry" and "Market". */
export const renderGazette = ({ fields, ...options } = {}) =>
    renderWithFeeds(
        [{ title: "Gazette", response: buildGazetteResponse(["Harbor", "Ferry", "Market"]), fields }],
        options,
    );

/** Renders the list of the "Gazette" feed, opened from the Feeds tab. */
export const renderGazetteList = async (options) => {
    const app = await renderGazette(options);
    await pressControl(/^Gazette/);
    return app;
};

export const findItemKey = (services, title) =>
    services.library.items.getAll().find((item) => item.title === title).key;

export const findRow = (title) => screen.findByRole("button", { name: new RegExp(`, ${title}, `) });

const getTextContent = (node) => (typeof node === "string" ? node : node.children.map(getTextContent).join(""));

export const getRowTitles = () => screen.queryAllByTestId("item-title").map(getTextContent);

export const performRowAction = async (title, actionName) => {
    await fireEvent(await findRow(title), "accessibilityAction", { nativeEvent: { actionName } });
    await advanceTimers();
};
