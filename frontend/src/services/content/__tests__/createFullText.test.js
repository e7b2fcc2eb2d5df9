import { flushPromises } from "../../../../dev/fakes/audio/fakeAudio";
import { buildArticlePage, buildParagraphs } from "../../../../dev/fixtures/buildPages";
import {
    buildBody,
    buildTitles,
    createLibraryHarness,
    OTHER_FEED_URL,
} from "../../../../dev/testing/createLibraryHarness";

const PAGE_URL = "https://kiln.example/Story";

const buildExcerpt = (title, fields) => ({ title, html: "<p>A short excerpt.</p>", ...fields });

const buildPage = (sentence = "The whole story is told here, at length.") => ({
    body: buildArticlePage({
        title: "Story",
        html: `${buildParagraphs(4)}<p>${sentence}</p>${buildParagraphs(2)}`,
    }),
});

let app;

beforeEach(async () => {
    app = await createLibraryHarness();
    app.adapters.fetch.setDefaultResponse(buildPage());
});

const getStory = () => app.getItem("Story");
const openStory = () => app.fullText.ensureFullText(getStory().key);
const listPageUrls = () => app.adapters.fetch.requests.map(({ url }) => url).filter((url) => !url.endsWith(".xml"));

describe("after a refresh", () => {
    test("a short item gets its full text from the cleaned link", async () => {
        await app.subscribe([buildExcerpt("Story", { url: `${PAGE_URL}?utm_source=feed` })]);
        expect(listPageUrls()).toEqual([PAGE_URL]);
        expect(await app.readHtml("Story")).toContain("The whole story");
    });

    test("long items and episodes are not fetched", async () => {
        await app.subscribe(["Long", buildExcerpt("Episode", { isEpisode: true })]);
        expect(listPageUrls()).toEqual([]);
    });

    test("nothing is fetched for a feed with full-article fetch off", async () => {
        await app.subscriptions.updateFeed(await app.subscribe([]), { fullTextFetch: false });
        await app.republish([buildExcerpt("Story")]);
        await openStory();
        expect(listPageUrls()).toEqual([]);
    });

    test("a metered connection fetches the newest 50", async () => {
        app.adapters.network.setState({ isMetered: true });
        await app.subscribe(buildTitles(53).map((title) => buildExcerpt(title)));
        const fetchedItems = app.itemLists.listItems({ type: "all" }).filter((item) => item.fullFile);
        expect(fetchedItems.map((item) => item.title)).toEqual(buildTitles(50));
    });

    test("a host that does not answer is left for a later run", async () => {
        app.adapters.fetch.setDefaultResponse(({ url }) =>
            url.includes("kiln") ? new TypeError("No route") : buildPage(),
        );
        app.publish(buildTitles(9).map((title) => buildExcerpt(title)));
        app.publish([buildExcerpt("Other", { publishedAt: 1000 })], { url: OTHER_FEED_URL });
        await app.subscriptions.importFeeds([{ url: "kiln.example/feed.xml" }, { url: OTHER_FEED_URL }]);
        await app.refresh.waitForPrefetch();
        const untriedItems = app.library.items.getAll().filter((item) => item.fullTextState === "none");
        expect([untriedItems.length, app.getItem("Other").fullTextState]).toEqual([7, "done"]);
    });

    test("a fetch that was pending at exit runs again after a restart", async () => {
        await app.subscribe(["Story"]);
        app.library.items.update(getStory().key, { textLength: 10, fullTextState: "pending" });
        await app.library.flush();
        await app.restart();
        expect(getStory().fullTextState).toBe("done");
    });
});

describe("a read excerpt", () => {
    beforeEach(async () => {
        await app.subscribe(["Story"]);
        await app.markRead("Story");
        await app.republish([buildExcerpt("Story")]);
    });

    test("is fetched on open, not before", async () => {
        expect(listPageUrls()).toEqual([]);
        await openStory();
        expect(getStory().fullTextState).toBe("done");
    });

    test("is fetched on save", async () => {
        await app.saveItem("Story");
        await flushPromises();
        expect(listPageUrls()).toEqual([PAGE_URL]);
        await openStory();
    });

    test("is retried once after a failure", async () => {
        app.adapters.fetch.setResponse(PAGE_URL, { status: 500 });
        for (let count = 0; count < 4; count++) await openStory();
        expect([listPageUrls().length, getStory().fullTextState]).toEqual([2, "failed"]);
    });

    test("keeps its attempts while offline", async () => {
        app.adapters.network.setState({ isOnline: false });
        for (let count = 0; count < 3; count++) await openStory();
        app.adapters.network.setState({ isOnline: true });
        await openStory();
        expect(getStory().fullTextState).toBe("done");
    });

    test("is refused when its page exceeds 10 MB", async () => {
        app.adapters.fetch.setResponse(PAGE_URL, { headers: { "content-length": 10 * 1024 * 1024 + 1 } });
        await expect(app.fullText.fetchFullText(getStory().key)).rejects.toMatchObject({ code: "too-large" });
    });
});

test("Load full article works on a long item, and the feed's text stays available", async () => {
    await app.subscribe(["Story"]);
    await app.fullText.fetchFullText(getStory().key);
    const contents = await Promise.all(
        [false, true].map((prefersFeedText) => app.fullText.readContent(getStory(), { prefersFeedText })),
    );
    expect(contents.map((content) => content.isFullText)).toEqual([true, false]);
});

test("the feed's text is kept when the extraction is shorter", async () => {
    await app.subscribe([{ title: "Story", html: buildParagraphs(40) }]);
    await app.fullText.fetchFullText(getStory().key);
    expect(getStory()).toMatchObject({ fullTextState: "done", fullFile: null });
});

test("the content counts the trackers that extraction removed", async () => {
    await app.subscribe([buildExcerpt("Story")]);
    expect((await app.fullText.readContent(getStory())).trackerCount).toBe(1);
});

test("an item whose file cannot be read shows its escaped summary", async () => {
    await app.subscribe([{ title: "Story", html: buildBody("1 &lt; 2") }]);
    jest.spyOn(app.adapters.fileStorage, "readText").mockRejectedValue(new Error("I/O error"));
    expect(await app.readHtml("Story")).toMatch(/^<p>1 &lt; 2 Plain/);
});

test("a damaged file of a saved article is read from its backup copy", async () => {
    await app.subscribe([{ title: "Story", html: buildParagraphs(6) }]);
    await app.saveItem("Story");
    const html = await app.readHtml("Story");
    await app.adapters.fileStorage.writeText(`articles/${app.getItem("Story").excerptFile}`, "{");
    expect(await app.readHtml("Story")).toBe(html);
});

describe("when the publisher edits an item", () => {
    beforeEach(async () => {
        await app.subscribe([buildExcerpt("Story")]);
        app.adapters.fetch.setResponse(PAGE_URL, buildPage("The corrected story is told here, at length."));
    });

    test("its full text is fetched again", async () => {
        await app.republish([buildExcerpt("Story", { html: "<p>A corrected excerpt.</p>" })]);
        expect(await app.readHtml("Story")).toContain("The corrected story");
    });

    test("a saved article keeps the text that was saved", async () => {
        await app.saveItem("Story");
        await app.republish([buildExcerpt("Story", { html: "<p>A corrected excerpt.</p>" })]);
        expect(await app.readHtml("Story")).toContain("The whole story");
    });

    test("a feed text that has become the longer one replaces the full text", async () => {
        await app.republish([{ title: "Story", html: `<p>Now complete.</p>${buildParagraphs(40)}` }]);
        expect(await app.readHtml("Story")).toContain("Now complete.");
    });

    test("a filter that matches only the full text still hides it", async () => {
        await app.filters.addFilter({ term: "whole story" });
        await app.republish([buildExcerpt("Story", { author: "City Desk" })]);
        expect(app.listTitles()).toEqual([]);
    });
});

test("a filter applies to full text as it arrives", async () => {
    await app.filters.addFilter({ term: "whole story" });
    await app.subscribe([buildExcerpt("Story")]);
    expect(app.listTitles()).toEqual([]);
});

test("search finds full text after a restart without opening the article's file", async () => {
    await app.subscribe([buildExcerpt("Story")]);
    await app.restart();
    const readText = jest.spyOn(app.adapters.fileStorage, "readText");
    const onResults = jest.fn();
    await app.search.searchItems({ query: "whole story told", items: [getStory()], onResults });
    expect(onResults).toHaveBeenLastCalledWith([getStory()], 1);
    expect(readText.mock.calls).toEqual([[`text/${getStory().feedId}.json`]]);
});
