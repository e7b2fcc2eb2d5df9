import { createLibraryHarness } from "../../../dev/testing/createLibraryHarness";
import { createFeedStore } from "../createFeedStore";

let app;
let store;

const listTitles = () => store.getState().feeds.map((feed) => feed.title);
const getFeedId = (title) => store.getState().feeds.find((feed) => feed.title === title).id;

beforeEach(async () => {
    app = await createLibraryHarness();
    store = createFeedStore(app);
    const titles = ["Zinc", "Feed 10", "ébauche", "Feed 2"];
    await app.subscriptions.importFeeds(titles.map((title, index) => ({ url: `https://${index}.example/`, title })));
});

test("feeds are ordered by title, ignoring case and accents, with numbers by value", () => {
    expect(listTitles()).toEqual(["ébauche", "Feed 2", "Feed 10", "Zinc"]);
});

test("a favorite moves to the top", async () => {
    await app.subscriptions.updateFeed(getFeedId("Zinc"), { favorite: true });
    expect(listTitles()).toEqual(["Zinc", "ébauche", "Feed 2", "Feed 10"]);
});

test("a renamed feed moves to its new position", async () => {
    await app.subscriptions.updateFeed(getFeedId("ébauche"), { title: "Glaze" });
    expect(listTitles()).toEqual(["Feed 2", "Feed 10", "Glaze", "Zinc"]);
});

test("a deleted feed leaves the list", async () => {
    await app.feedRemover.deleteFeed(getFeedId("Feed 2"));
    expect(listTitles()).toEqual(["ébauche", "Feed 10", "Zinc"]);
});
