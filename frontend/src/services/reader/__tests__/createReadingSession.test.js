import { createFakeAdapters } from "../../../../dev/fakes/createFakeAdapters";
import { buildArticlePage, buildParagraphs } from "../../../../dev/fixtures/buildPages";
import { getArticleUrl, loadJournal } from "../../../../dev/fixtures/journalFeed";
import { createServices } from "../../createServices";
import { createReadingSession } from "../createReadingSession";

const EXCERPT = { html: "<p>Only the opening sentence.</p>" };
const EPISODE = { audio: { url: "https://audio.example/episode.mp3" } };
const CLOSING_SENTENCE = "This closing sentence appears only on the site, and never in the feed.";
const FULL_PAGE = {
    body: buildArticlePage({ title: "Page", html: `${buildParagraphs(10)}<p>${CLOSING_SENTENCE}</p>` }),
};

const waitForTasks = () => new Promise((resolve) => setTimeout(resolve, 0));

const waitUntil = async (isDone) => {
    do await waitForTasks();
    while (!isDone());
    await waitForTasks();
};

const createLibrary = async (items) => {
    const adapters = createFakeAdapters();
    const services = createServices(adapters);
    const itemKeys = await loadJournal(services, items);
    const getItem = (index) => services.library.items.get(itemKeys[index]);
    const isIdle = () => itemKeys.every((_, index) => getItem(index)?.fullTextState !== "pending");

    /** Opens the Reader with a fake page, which holds each shown article's HTML by index. */
    const openReader = async (listIndex = 0) => {
        const session = createReadingSession(services, { itemKey: itemKeys[listIndex], listItemKeys: itemKeys });
        const page = new Map();
        const commands = [];
        const leave = session.connectPage((name, argument) => {
            commands.push([name, argument]);
            if (name === "showArticle") page.set(argument.index, argument.html);
            if (name === "releaseArticle") page.delete(argument.index);
        });
        const scrollTo = (currentIndex, lastIndex = currentIndex + 1) => {
            const range = { firstIndex: currentIndex, lastIndex };
            session.handleMessage({ type: "position", currentIndex, ...range, isHeadlineVisible: true });
            return waitUntil(isIdle);
        };
        await session.handleMessage({ type: "ready" });
        await scrollTo(0);
        return { session, page, commands, scrollTo, leave };
    };

    const countPageRequests = (number) =>
        adapters.fetch.requests.filter(({ url }) => url === getArticleUrl(number)).length;
    return { adapters, services, itemKeys, getItem, openReader, countPageRequests };
};

describe("infinite reading", () => {
    test("continues after the opened article and skips episodes", async () => {
        const { page } = await (await createLibrary([{}, {}, EPISODE, {}])).openReader(1);
        expect(page.get(0)).toContain("Article 2");
        expect(page.get(1)).toContain("Article 4");
    });

    test("follows the list as it was opened, although an article has been read since", async () => {
        const { services, itemKeys, openReader } = await createLibrary([{}, {}, {}, {}]);
        const { page, scrollTo } = await openReader();
        await services.itemStates.setRead([itemKeys[3]], true);
        await scrollTo(1);
        await scrollTo(2);
        expect(page.get(3)).toContain("Article 4");
    });

    test("skips an article that was deleted", async () => {
        const { services, itemKeys, openReader } = await createLibrary([{}, {}, {}]);
        services.library.items.remove(itemKeys[1]);
        expect((await openReader()).page.get(1)).toContain("Article 3");
    });

    test("shows the end of the list after the last article only", async () => {
        const { page } = await (await createLibrary([{}, {}, EPISODE])).openReader();
        expect([0, 1].map((index) => page.get(index).includes("end of this list"))).toEqual([false, true]);
    });

    test("releases articles far above and shows them again on scrolling back", async () => {
        const { page, scrollTo } = await (await createLibrary(Array(10).fill({}))).openReader();
        for (let index = 1; index <= 8; index++) await scrollTo(index);
        expect([...page.keys()]).toEqual([7, 8, 9]);
        await scrollTo(0);
        expect([...page.keys()]).toEqual([0, 1]);
    });

    test("restores the article and position in a page that was loaded again", async () => {
        const { session, page, commands, scrollTo } = await (await createLibrary([{}, {}, {}])).openReader();
        await scrollTo(1);
        session.handleMessage({ type: "progress", index: 1, ratio: 0.4 });
        page.clear();
        await session.handleMessage({ type: "ready" });
        expect(page.get(1)).toContain("Article 2");
        expect(commands.at(-1)).toEqual(["startTracking", { index: 1, ratio: 0.4 }]);
    });

    test("ignores a position beyond the articles in the page", async () => {
        const { getItem, openReader } = await createLibrary([{}, {}, {}, {}]);
        await (await openReader()).scrollTo(3);
        expect(getItem(0).read).toBe(false);
    });
});

describe("read state", () => {
    test("an article is read once the user has scrolled past it", async () => {
        const { getItem, openReader } = await createLibrary([{}, {}]);
        const { scrollTo } = await openReader();
        expect(getItem(0).read).toBe(false);
        await scrollTo(1);
        expect([getItem(0).read, getItem(1).read]).toEqual([true, false]);
    });

    test("leaving marks the article in view, but not a preloaded one", async () => {
        const { getItem, openReader } = await createLibrary([{}, {}]);
        (await openReader()).leave();
        expect([getItem(0).read, getItem(1).read]).toEqual([true, false]);
    });

    test("an article marked unread stays so after scrolling past it and leaving on it", async () => {
        const { getItem, openReader } = await createLibrary([{}, {}]);
        const { session, scrollTo, leave } = await openReader();
        await session.setKeptUnread(true);
        await scrollTo(1);
        await scrollTo(0);
        leave();
        expect(getItem(0).read).toBe(false);
    });

    test("saving an article does not render it again", async () => {
        const { services, itemKeys, openReader } = await createLibrary([{}]);
        const { session, commands } = await openReader();
        commands.length = 0;
        await services.itemStates.setSaved(itemKeys[0], true);
        await waitForTasks();
        expect(session.store.getState().item.saved).toBe(true);
        expect(commands).toEqual([]);
    });
});

describe("full text", () => {
    test("a failed fetch is retried on the next open, under a loading notice", async () => {
        const { adapters, openReader } = await createLibrary([EXCERPT]);
        adapters.fetch.setResponse(getArticleUrl(1), () => waitForTasks().then(() => FULL_PAGE));
        const { page, commands } = await openReader();
        expect(commands[0][1].html).toContain("Loading full article");
        expect(page.get(0)).toContain(CLOSING_SENTENCE);
    });

    test("after the one retry, the excerpt is shown with Open original and no further request", async () => {
        const { openReader, countPageRequests } = await createLibrary([EXCERPT]);
        (await openReader()).leave();
        const { page } = await openReader();
        expect(countPageRequests(1)).toBe(2);
        expect(page.get(0)).toMatch(/Only the opening sentence[\s\S]*Open original/);
    });

    test("preloading does not use up the retry", async () => {
        const { openReader, countPageRequests } = await createLibrary([{}, EXCERPT]);
        const { scrollTo } = await openReader();
        expect(countPageRequests(2)).toBe(1);
        await scrollTo(1);
        expect(countPageRequests(2)).toBe(2);
    });

    test("being offline shows the note and keeps the retry for the reconnect", async () => {
        const { adapters, getItem, openReader } = await createLibrary([EXCERPT]);
        adapters.network.setState({ isOnline: false });
        const { page } = await openReader();
        expect(page.get(0)).toContain("Full text unavailable offline");

        adapters.fetch.setResponse(getArticleUrl(1), FULL_PAGE);
        adapters.network.setState({ isOnline: true });
        await waitUntil(() => getItem(0).fullTextState === "done");
        expect(page.get(0)).toContain(CLOSING_SENTENCE);
    });

    test("the user can load the full text of any article and switch back", async () => {
        const { adapters, openReader } = await createLibrary([{}]);
        adapters.fetch.setResponse(getArticleUrl(1), FULL_PAGE);
        const { session, page } = await openReader();
        await session.showFullText();
        await waitForTasks();
        expect(page.get(0)).toContain(CLOSING_SENTENCE);
        await session.showFeedText();
        expect(page.get(0)).not.toContain(CLOSING_SENTENCE);
    });

    test.each([
        ["fullFile", EXCERPT],
        ["excerptFile", { html: buildParagraphs(20) }],
    ])("Load full article replaces a missing %s", async (fieldName, item) => {
        const { adapters, getItem, openReader } = await createLibrary([item]);
        adapters.fetch.setResponse(getArticleUrl(1), FULL_PAGE);
        (await openReader()).leave();
        await adapters.fileStorage.deleteFile(`articles/${getItem(0)[fieldName]}`);

        const { session, page } = await openReader();
        expect(session.store.getState().isShowingFullText).toBe(false);
        await session.showFullText();

        await waitUntil(() => getItem(0).fullTextState === "done");
        expect(page.get(0)).toContain(CLOSING_SENTENCE);
    });

    test("the feed's text stays when the extraction is shorter", async () => {
        const { adapters, openReader } = await createLibrary([{ html: buildParagraphs(20) }]);
        adapters.fetch.setResponse(getArticleUrl(1), FULL_PAGE);
        const { session } = await openReader();
        expect(await session.showFullText()).toBe(false);
    });
});
