import { buildBody, createLibraryHarness, OTHER_FEED_URL } from "../../../../dev/testing/createLibraryHarness";

let app;

beforeAll(async () => {
    app = await createLibraryHarness();
    await app.subscribe([
        { title: "Firing log", html: `${buildBody("Notes.")}<p class="hidden-word">An ash glaze at the Café.</p>` },
        "Glaze recipes",
        "C++ (2nd ed.) costs $5*",
    ]);
    const episode = { title: "Warp and weft", isEpisode: true, publishedAt: 1000, html: "<p>Show notes on linen.</p>" };
    await app.subscribe([episode], { url: OTHER_FEED_URL, title: "Weaving Hour" });
    app.adapters.network.setState({ isOnline: false });
});

/** Returns the titles of each report. */
const search = async (query, { scope = { type: "all" }, signal } = {}) => {
    const reports = [];
    const onResults = (items) => reports.push(items.map((item) => item.title));
    await app.search.searchItems({ query, items: app.itemLists.listItems(scope), signal, onResults });
    return reports;
};

test.each([
    ["titles and text, in list order", "glaze", ["Firing log", "Glaze recipes"]],
    ["show notes", "linen", ["Warp and weft"]],
    ["feed names", "weaving", ["Warp and weft"]],
    ["every word, across title and text", "firing ash", ["Firing log"]],
    ["regardless of case and composition", "CAFE\u0301", ["Firing log"]],
    ["punctuation literally", "c++ (2nd $5*", ["C++ (2nd ed.) costs $5*"]],
    ["no pattern", ".*", []],
    ["no markup", "hidden-word", []],
])("search matches %s", async (_, query, expectedTitles) => {
    expect((await search(query)).at(-1)).toEqual(expectedTitles);
});

test("search stays within its list", async () => {
    expect(await search("linen", { scope: { type: "feed", id: app.getFeed().id } })).toEqual([[]]);
});

test("title matches are reported before text is read", async () => {
    expect((await search("glaze"))[0]).toEqual(["Glaze recipes"]);
});

test("an aborted search reports nothing more", async () => {
    const controller = new AbortController();
    const searchPromise = search("linen", { signal: controller.signal });
    controller.abort();
    expect(await searchPromise).toEqual([]);
});
