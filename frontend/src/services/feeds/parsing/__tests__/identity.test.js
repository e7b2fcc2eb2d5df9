import * as fc from "fast-check";

import { createRss, parseRssItem, parseRssItems, parseText } from "./feedDocuments";

const parseIds = async (contents) => (await parseRssItems(contents)).map((item) => item.id);

describe("item ids", () => {
    test.each([
        ["the guid", '<guid> a </guid><enclosure url="/1.mp3"/>', "a"],
        ["the audio URL", '<guid/><link>/1</link><enclosure url="/1.mp3"/>', "https://example.com/1.mp3"],
        ["the link", '<link>/1</link><enclosure url="/1.jpg"/>', "https://example.com/1"],
        ["the title and date", "<title>One</title><pubDate>2024-03-05</pubDate>", "One|2024-03-05T00:00:00.000Z"],
    ])("uses %s when nothing better exists", async (_, content, id) => {
        expect((await parseRssItem(content)).id).toBe(id);
    });

    test("replaces a guid that distinct items share", async () => {
        const ids = await parseIds(["<guid>a</guid><link>/1</link>", "<guid>a</guid><link>/2</link>"]);
        expect(ids).toEqual(["https://example.com/1", "https://example.com/2"]);
    });

    test("gives exact duplicates the same id", async () => {
        expect(await parseIds(["<guid>a</guid><title>One</title>", "<guid>a</guid><title>One</title>"])).toEqual([
            "a",
            "a",
        ]);
    });

    test("derives one id for each distinct item, whatever the document order", async () => {
        const createOptionalField = (name, ...values) =>
            fc.constantFrom("", ...values.map((value) => `<${name}>${value}</${name}>`));
        const urls = ["https://example.com/1.mp3", "https://example.com/2"];
        const item = fc
            .tuple(
                createOptionalField("guid", ...urls),
                createOptionalField("link", ...urls),
                createOptionalField("enclosure", ...urls),
                createOptionalField("title", "a", "b"),
                fc.constantFrom("a", "b"),
            )
            .map(
                ([guid, link, enclosure, title, body]) =>
                    `${guid}${link}${enclosure}${title}<description>${body}</description>`,
            );
        await fc.assert(
            fc.asyncProperty(fc.array(item, { maxLength: 8 }), async (contents) => {
                const items = await parseRssItems(contents);
                expect((await parseIds([...contents].reverse())).reverse()).toEqual(items.map(({ id }) => id));
                const contentById = new Map();
                for (const { id, title, link, enclosureUrl, excerptHtml } of items) {
                    const content = [title, link, enclosureUrl, excerptHtml];
                    expect(contentById.get(id) ?? content).toEqual(content);
                    contentById.set(id, content);
                }
            }),
            { seed: 1 },
        );
    });
});

describe("feed kind", () => {
    const createItems = (count, year, enclosure) =>
        `<item><pubDate>${year}-01-01</pubDate>${enclosure}</item>`.repeat(count);
    const audio = '<enclosure url="/1.mp3"/>';

    test.each([
        ["most items have audio", createItems(2, 2024, audio) + createItems(1, 2024, ""), "podcast"],
        ["half of the items have audio", createItems(1, 2024, audio) + createItems(1, 2024, ""), "article"],
        [
            "only old items, listed first, have audio",
            createItems(50, 2020, audio) + createItems(15, 2024, ""),
            "article",
        ],
        [
            "only recent items, listed last, have audio",
            createItems(50, 2020, "") + createItems(15, 2024, audio),
            "podcast",
        ],
        ["the enclosures are images", createItems(3, 2024, '<enclosure url="/1.jpg"/>'), "article"],
    ])("is decided when %s", async (_, items, kind) => {
        expect((await parseText(createRss(items))).kind).toBe(kind);
    });
});
