import * as fc from "fast-check";

import { MAX_OPML_BYTES, parseOpml } from "../parseOpml";

const FEED_URL = "https://example.com/feed";
const FEED = `<outline text="Kiln" xmlUrl="${FEED_URL}"/>`;

const createOpml = (body) => `<?xml version="1.0"?>\n<opml version="2.0"><head/><body>${body}</body></opml>`;
const parseDocument = (text, encoding) => parseOpml(new Uint8Array(Buffer.from(text, encoding)));
const parseBody = (body) => parseDocument(createOpml(body));

describe("feeds", () => {
    test.each([
        `<outline title="Kiln" xmlUrl="${FEED_URL}"/>`,
        `<OUTLINE TEXT='Kiln' XMLURL=' ${FEED_URL} '></OUTLINE>`,
        `<outline type="rss" text="Kiln" url="${FEED_URL}"/>`,
        `<outline text="Kiln" xmlUrl="feed:${FEED_URL}"/>`,
        '<outline text="Kiln" xmlUrl="feed://example.com/feed"/>',
        '<outline text="Kiln" xmlUrl="example.com/feed"/>',
        `<outline text=Kiln xmlUrl=${FEED_URL} />`,
        `<outline\u00a0text="Kiln"\u00a0xmlUrl="${FEED_URL}"/>`,
        `<outline text="Kiln" xmlUrl="${FEED_URL}">`,
        `<outline text="Kiln" description="The "best" show" xmlUrl="${FEED_URL}"/>`,
        `<outline text="Kiln" description="By <a href="/a" title="b">us</a>, x < y" xmlUrl="${FEED_URL}"/>`,
        `<!-- <outline xmlUrl="https://example.org/"/> -->${FEED}`,
    ])("reads %s", async (body) => {
        expect(await parseBody(body)).toEqual([{ url: FEED_URL, title: "Kiln", siteUrl: null, category: null }]);
    });

    test("decodes entities and keeps unescaped ampersands and quotes", async () => {
        const feeds = await parseBody(`<outline text="Salt & "Soda" &eacute;" xmlUrl="${FEED_URL}?a&copy=1&amp;b"/>`);
        expect(feeds).toMatchObject([{ url: `${FEED_URL}?a&copy=1&b`, title: 'Salt & "Soda" é' }]);
    });

    test("reads UTF-16 with leading blank lines", async () => {
        expect(await parseDocument(`\ufeff\r\n${createOpml(FEED)}`, "utf16le")).toMatchObject([{ title: "Kiln" }]);
    });

    test.each([
        `<outline type="link" url="${FEED_URL}"/>`,
        '<outline xmlUrl=""/>',
        '<outline xmlUrl="file:///feed.xml"/>',
        '<outline text="Empty category"/>',
    ])("skips %s", async (body) => {
        expect(await parseBody(body)).toEqual([]);
    });

    test("skips a duplicate but takes a missing category from it", async () => {
        const feeds = await parseBody(`${FEED}<outline text="A">${FEED}</outline><outline text="B">${FEED}</outline>`);
        expect(feeds).toMatchObject([{ url: FEED_URL, category: "A" }]);
    });
});

describe("categories", () => {
    test.each([
        ["the nearest parent", `<outline text="A"><outline title="B">${FEED}</outline></outline>`, "B"],
        ["the nearest named parent", `<outline text="A"><outline>${FEED}</outline></outline>`, "A"],
        [
            "no parent feed",
            `<outline text="A"><outline text="B" xmlUrl="https://example.org/">${FEED}</outline></outline>`,
            "A",
        ],
        ["the category attribute of a flat file", `<outline category="/A/B,/C" xmlUrl="${FEED_URL}"/>`, "B"],
        ["40 characters of a long name", `<outline text="${"a".repeat(50)}">${FEED}</outline>`, "a".repeat(40)],
        ["no half of a surrogate pair", `<outline text="${"a".repeat(39)}🏺">${FEED}</outline>`, "a".repeat(39)],
    ])("uses %s", async (_, body, category) => {
        expect((await parseBody(body)).at(-1).category).toBe(category);
    });
});

describe("refusals", () => {
    test.each(["", "a,b", "<html><body/></html>", "<rss><channel/></rss>"])("rejects %j as not OPML", async (text) => {
        await expect(parseDocument(text)).rejects.toMatchObject({ code: "not-opml" });
    });

    test("rejects input above the size limit", async () => {
        await expect(parseOpml(new Uint8Array(MAX_OPML_BYTES + 1))).rejects.toMatchObject({ code: "too-large" });
    });

    test("rejects more than 512 levels", async () => {
        await expect(parseBody("<outline>".repeat(511))).rejects.toMatchObject({ code: "too-deep" });
    });
});

test("returns web URLs or a documented error for any mutated file", async () => {
    const text = createOpml(`<outline text="A">${FEED}<outline xmlUrl="https://example.org/"/></outline>`);
    const insertion = fc.string({ unit: fc.constantFrom(..."<>/\"'&=; a\0"), maxLength: 5 });
    await fc.assert(
        fc.asyncProperty(fc.nat(text.length), fc.nat(20), insertion, async (index, deletedLength, insertedText) => {
            const result = await parseDocument(
                text.slice(0, index) + insertedText + text.slice(index + deletedLength),
            ).catch((error) => error);
            if (result instanceof Error) return expect(result.code).toBe("not-opml");
            for (const { url } of result) expect(url).toMatch(/^https?:\/\//);
        }),
        { seed: 1, numRuns: 500 },
    );
});
