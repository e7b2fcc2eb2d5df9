import * as fc from "fast-check";

import { MAX_FEED_BYTES, parseFeed } from "../parseFeed";
import {
    ATOM_FEED,
    createRss,
    encodeUtf8,
    FEED_URL,
    JSON_FEED,
    parseRssItem,
    parseText,
    PODCAST_FEED,
} from "../parsing/__tests__/feedDocuments";

const parseBytes = (bytes, contentType) => parseFeed({ bytes: new Uint8Array(bytes), url: FEED_URL, contentType });

describe("a feed as people save it", () => {
    const latin1Feed = PODCAST_FEED.replace("UTF-8", "ISO-8859-1");

    test.each([
        ["a BOM", Buffer.from(`\ufeff${PODCAST_FEED}`)],
        ["UTF-16LE", Buffer.from(`\ufeff${PODCAST_FEED}`, "utf16le")],
        ["UTF-16BE without a BOM", Buffer.from(PODCAST_FEED, "utf16le").swap16()],
        ["a legacy encoding after blank lines", Buffer.from(`\r\n\n ${latin1Feed}`, "latin1")],
        ["CRLF", PODCAST_FEED.replaceAll("\n", "\r\n")],
        ["upper-case names", PODCAST_FEED.replace(/<\/?[\w:-]+| (?:url|href|type)=/g, (name) => name.toUpperCase())],
        ["unescaped ampersands", PODCAST_FEED.replaceAll("&amp;", "&")],
        ["HTML entities", PODCAST_FEED.replace("é", "&eacute;")],
        ["a server warning before it", `<br />\n<b>Warning</b>: failed in <b>feed.php</b><br />\n${PODCAST_FEED}`],
        ["text after it", `${PODCAST_FEED}\n<script>if (a < b) c()</script></div>`],
        ["an HTML page around it", `<!DOCTYPE html><html><body>${PODCAST_FEED}</body></html>`],
        ["a comment that names a root", PODCAST_FEED.replace("<rss", "<!-- <feed> --><rss")],
        [
            "unquoted attributes",
            PODCAST_FEED.replace('length="4800"', "length=4800").replace('"audio/mpeg"', "'audio/mpeg'"),
        ],
        ["spaces around equals signs", PODCAST_FEED.replaceAll(' url="', ' url = "')],
        ["empty elements that are not closed", PODCAST_FEED.replace('mpeg"/>', 'mpeg">').replace('jpg"/>', 'jpg">')],
        ["an end tag in another case", PODCAST_FEED.replace("</pubDate>", "</pubdate>")],
        ["a stray end tag", PODCAST_FEED.replace("</link>", "</link></span>")],
        ["a missing </item>", PODCAST_FEED.replace("</item>", "")],
        ["a missing </rss>", PODCAST_FEED.replace("</rss>", "")],
    ])("gives the same result with %s", async (_, variant) => {
        expect(await parseBytes(Buffer.from(variant))).toEqual(await parseText(PODCAST_FEED));
    });

    test("closes an item at the start of the next one", async () => {
        const feed = await parseText(createRss("<item><guid>1</guid><item><guid>2</guid></item>"));
        expect(feed.items).toMatchObject([{ id: "1" }, { id: "2" }]);
    });

    test("keeps the complete items of a truncated feed", async () => {
        const feed = await parseText("<rss><channel><item><guid>1</guid></item><item><title>Two</title><gu");
        expect(feed.items).toMatchObject([{ id: "1" }]);
    });

    test.each([
        ["well-formed", ""],
        ["malformed", "</b>"],
    ])("reads a %s feed that spans many chunks", async (_, fault) => {
        const body = `<p title="a>b">${"é".repeat(700)}</p>`;
        const createItem = (index) =>
            `<item><guid>${index}</guid><enclosure title="a>b" url="/${index}.mp3"/><description><![CDATA[${body}]]></description></item>`;
        const indexes = [...Array(300).keys()];
        const { items } = await parseText(createRss(indexes.map(createItem).join("") + fault));
        expect(items).toMatchObject(
            indexes.map((index) => ({
                id: `${index}`,
                audioUrl: `https://example.com/${index}.mp3`,
                excerptHtml: body,
            })),
        );
    });

    test("reads a body that is too long for the strict tokenizer", async () => {
        const body = `<p>${"a".repeat(600_000)}</p>`;
        expect((await parseRssItem(`<description><![CDATA[${body}]]></description>`)).excerptHtml).toHaveLength(
            body.length,
        );
    });
});

describe("refusals", () => {
    test.each([
        "",
        " \n",
        "Not found",
        "{",
        '{"error": "forbidden"}',
        '{"items": []}',
        "[1]",
        "<html><head><title>Sign in</title></head></html>",
        `<html><body><textarea>${createRss("<item><guid>1</guid></item>")}</textarea></body></html>`,
        "<html><body><feed><div>News</div></feed></body></html>",
        "<svg><rdf:RDF><cc:Work/></rdf:RDF></svg>",
        "<opml><body/></opml>",
        "<rss><channel><title>Truncated",
    ])("rejects %j as not a feed", async (text) => {
        await expect(parseText(text)).rejects.toMatchObject({ code: "not-a-feed" });
    });

    test("rejects input above the size limit", async () => {
        await expect(parseFeed({ bytes: new Uint8Array(MAX_FEED_BYTES + 1), url: FEED_URL })).rejects.toMatchObject({
            code: "too-large",
            maxBytes: MAX_FEED_BYTES,
        });
    });

    test.each([
        ["attributes", () => createRss('<a b="" c="" d="" e="" f="" g="" h="" i="" j=""/>'.repeat(100_000))],
        ["JSON values", () => `{"title":"Kiln Diary","items":[${"1,".repeat(1_000_000)}1]}`],
    ])("rejects too many %s", async (_, createText) => {
        await expect(parseText(createText())).rejects.toMatchObject({ code: "too-large", maxElementCount: 1_000_000 });
    });

    test.each([
        ["XML", createRss("<item><a/></item>".repeat(50_001))],
        ["JSON", JSON.stringify({ title: "Kiln Diary", items: Array(50_001).fill({}) })],
    ])("rejects too many items in %s", async (_, text) => {
        await expect(parseText(text)).rejects.toMatchObject({ code: "too-large", maxElementCount: 50_000 });
    });

    const nestElements = (depth) => createRss("<a>".repeat(depth - 2) + "</a>".repeat(depth - 2));

    test("accepts 512 levels", async () => {
        expect((await parseText(nestElements(512))).title).toBe("Kiln Diary");
    });

    test.each([
        ["well-formed XML", nestElements(513)],
        ["malformed XML", createRss(`</b>${"<a>".repeat(600)}`)],
        ["JSON", `{"items":${"[".repeat(512)}`],
    ])("rejects more than 512 levels of %s", async (_, text) => {
        await expect(parseText(text)).rejects.toMatchObject({ code: "too-deep", maxDepth: 512 });
    });

    test("does not count brackets in JSON strings as levels", async () => {
        const title = `\\"${"[".repeat(600)}\\`;
        expect((await parseText(JSON.stringify({ title, items: [] }))).title).toBe(title);
    });

    test("expands no DTD entity", async () => {
        const doctype = '<!DOCTYPE rss [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;"><!ENTITY c SYSTEM "notes.txt">]>';
        const feed = await parseText(doctype + createRss("<item><title>&b; &c;</title></item>"));
        expect(feed.items[0].title).toBe("&b; &c;");
    });
});

test("yields to the event loop when its time slice is used", async () => {
    let timeMs = 0;
    const clock = jest.spyOn(Date, "now").mockImplementation(() => (timeMs += 100));
    const runOtherTask = jest.fn();
    setTimeout(runOtherTask, 0);
    await parseText(PODCAST_FEED);
    clock.mockRestore();
    expect(runOtherTask).toHaveBeenCalled();
});

test("returns a valid feed or a documented error for any mutated feed", async () => {
    const insertion = fc.oneof(
        fc.constantFrom(
            "<",
            ">",
            "</",
            '"',
            "'",
            "&",
            "&#",
            "]]>",
            "<![CDATA[",
            "<!--",
            "<?",
            "<item>",
            "</item>",
            "<constructor>",
            ' __proto__="a"',
            ' xmlns="a"',
            "\0",
            "{",
            "null,",
        ),
        fc.string({ unit: "binary", maxLength: 4 }),
    );
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(30), insertion), { minLength: 1, maxLength: 6 });
    const applyEdit = (text, [offset, deletedLength, insertedText]) => {
        const index = offset % (text.length + 1);
        return text.slice(0, index) + insertedText + text.slice(index + deletedLength);
    };
    await fc.assert(
        fc.asyncProperty(fc.constantFrom(PODCAST_FEED, ATOM_FEED, JSON_FEED), edits, async (text, editList) => {
            const result = await parseBytes(encodeUtf8(editList.reduce(applyEdit, text))).catch((error) => error);
            if (result instanceof Error) return expect(result.code).toBe("not-a-feed");
            for (const { id, link, excerptHtml, publishedAt } of result.items) {
                expect(id).toEqual(expect.stringMatching(/[^]/));
                expect(excerptHtml).toEqual(expect.any(String));
                expect(link ?? "https://").toMatch(/^https?:\/\//);
                expect(publishedAt).toBe(publishedAt && new Date(publishedAt).toISOString());
            }
        }),
        { seed: 1, numRuns: 500 },
    );
});
