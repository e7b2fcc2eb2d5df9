import { flushPromises } from "../../../../dev/fakes/audio/fakeAudio";
import { buildBody, createLibraryHarness } from "../../../../dev/testing/createLibraryHarness";

let app;

beforeEach(async () => {
    app = await createLibraryHarness();
});

const getFilterId = () => app.library.filters.getAll()[0].id;

test.each([
    ["election", "The ELECTION, today", true],
    ["election", "A fine selection", false],
    ["election", "Elections abroad", false],
    ["café", "At the CAFE\u0301", true],
    ["caf", "At the café", false],
    ["C++", "Learning C++ slowly", true],
    ["C++", "Learning C slowly", false],
    ["a.c", "abc", false],
    ["(live)", "Match report (live)", true],
    ["world  cup", "The World Cup final", true],
    ["don't", "Don’t look", true],
    ["мир", "Всемирный день", false],
    ["选举", "美国选举结果", true],
    ["選挙", "今日の選挙について", true],
    ["เลือกตั้ง", "การเลือกตั้งวันนี้", true],
    ["iPhone", "新しいiPhoneが登場", true],
])("the term %j hides the title %j: %s", async (term, title, isHidden) => {
    await app.subscribe([title]);
    await app.filters.addFilter({ term });
    expect(app.listTitles()).toHaveLength(isHidden ? 0 : 1);
});

test("a term matches visible text only", async () => {
    const html = buildBody('<a href="/election" title="election">Link</a><script>election</script>');
    await app.subscribe([{ title: "Markup", html }]);
    await app.filters.addFilter({ term: "election" });
    expect(app.listTitles()).toEqual(["Markup"]);
});

describe("with one match in a title and one in a body", () => {
    const ITEMS = ["Election day", { title: "Report", html: `${buildBody("Text.")}<p>The election.</p>` }, "Weather"];

    test.each([
        [{ matchBody: false }, ["Report", "Weather"]],
        [{ matchTitle: false }, ["Election day", "Weather"]],
    ])("%j leaves %j", async (fields, expectedTitles) => {
        await app.subscribe(ITEMS);
        await app.filters.addFilter({ term: "election", ...fields });
        expect(app.listTitles()).toEqual(expectedTitles);
    });

    test("items that arrive later are stored, but hidden from lists and counts", async () => {
        await app.filters.addFilter({ term: "election" });
        await app.subscribe(ITEMS);
        expect([app.library.items.getAll().length, app.listTitles(), app.getUnreadTotal()]).toEqual([
            3,
            ["Weather"],
            1,
        ]);
    });

    test("the filter counts and lists what it hides", async () => {
        await app.subscribe(ITEMS);
        await app.filters.addFilter({ term: "election" });
        expect(app.filters.countHiddenItems()).toEqual(new Map([[getFilterId(), 2]]));
        expect(app.listTitles({ type: "filter", id: getFilterId() })).toEqual(["Election day", "Report"]);
    });

    test("deleting the filter restores the items", async () => {
        await app.subscribe(ITEMS);
        await app.filters.addFilter({ term: "election" });
        await app.filters.deleteFilter(getFilterId());
        expect(app.getUnreadTotal()).toBe(3);
    });

    test("Saved is never filtered", async () => {
        await app.subscribe(ITEMS);
        await app.saveItem("Report");
        await app.filters.addFilter({ term: "election" });
        expect(app.listTitles({ type: "saved" })).toEqual(["Report"]);
    });

    test("a damaged text index is rebuilt", async () => {
        const feedId = await app.subscribe(ITEMS);
        await app.adapters.fileStorage.writeText(`text/${feedId}.json`, "{broken");
        await app.filters.addFilter({ term: "election" });
        expect(app.listTitles()).toEqual(["Weather"]);
    });

    test("a filter that is added during a feed's first fetch applies to it", async () => {
        const { fileStorage } = app.adapters;
        const { writeText } = fileStorage;
        let filterPromise;
        jest.spyOn(fileStorage, "writeText").mockImplementationOnce(async (path, text) => {
            filterPromise = app.filters.addFilter({ term: "election" });
            await flushPromises();
            await writeText(path, text);
        });
        await app.subscribe(ITEMS);
        await filterPromise;
        expect(app.listTitles()).toEqual(["Weather"]);
    });
});

test.each([
    ["invalid-field", " "],
    ["invalid-field", "x".repeat(61)],
    ["duplicate-filter", "ELECTION"],
])("%s refuses the term %j", async (code, term) => {
    await app.filters.addFilter({ term: "election" });
    await expect(app.filters.addFilter({ term })).rejects.toMatchObject({ code });
});
