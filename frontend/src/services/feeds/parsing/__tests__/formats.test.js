import {
    ATOM_FEED,
    createAtom,
    createRss,
    JSON_FEED,
    parseAtomEntry,
    parseRssItem,
    parseText,
    PODCAST_FEED,
} from "./feedDocuments";

describe("formats", () => {
    test("maps every field of an RSS podcast", async () => {
        expect(await parseText(PODCAST_FEED)).toEqual({
            kind: "podcast",
            title: "Café Ceramics",
            siteUrl: "https://example.com/",
            iconUrl: "https://example.com/logo.png",
            description: "Talk about clay.",
            author: "Editorial Desk",
            language: "en-gb",
            newFeedUrl: "https://feeds.example.com/new.xml",
            items: [
                {
                    id: "episode-1",
                    title: "Clay & ash",
                    link: "https://example.com/1",
                    originalLink: null,
                    author: "Glaze Desk",
                    publishedAt: "2024-03-05T09:00:00.000Z",
                    excerptHtml: "<p>First line<br>Second line</p>",
                    baseUrl: "https://example.com/1",
                    enclosureUrl: "https://media.example.com/1.mp3?a=1&b=2",
                    audioUrl: "https://media.example.com/1.mp3?a=1&b=2",
                    enclosureBytes: 4800,
                    durationSec: 2467,
                    imageUrl: "https://media.example.com/1.jpg",
                    chaptersUrl: "https://media.example.com/1.json",
                    chapters: [
                        { startSec: 0, title: "Intro" },
                        { startSec: 90.5, title: "Glazes" },
                    ],
                },
            ],
        });
    });

    test("maps Atom 1.0 with nested xml:base and an inherited author", async () => {
        expect(await parseText(ATOM_FEED)).toMatchObject({
            kind: "article",
            title: "Kiln Diary",
            description: "Notes",
            language: "de",
            siteUrl: "https://example.com/",
            iconUrl: "https://example.com/a/icon.png",
            items: [
                {
                    id: "tag:example.com,2024:1",
                    link: "https://example.com/a/2024/glazing",
                    baseUrl: "https://example.com/a/2024/",
                    author: "Editorial Desk",
                    publishedAt: "2024-03-05T09:00:00.000Z",
                    excerptHtml: expect.stringContaining("a &lt; b<br><i></i>c"),
                },
            ],
        });
    });

    test("maps Atom 0.3 with a base64 body", async () => {
        const body = Buffer.from("<p>Grès</p>").toString("base64");
        const feed = await parseText(`<feed version="0.3" xmlns="http://purl.org/atom/ns#"><tagline>Notes</tagline>
            <entry><issued>2004-01-02T03:04:05Z</issued><content type="text/html" mode="base64">${body}</content></entry></feed>`);
        expect(feed).toMatchObject({
            description: "Notes",
            items: [{ publishedAt: "2004-01-02T03:04:05.000Z", excerptHtml: "<p>Grès</p>" }],
        });
    });

    test("maps RSS 1.0, whose items follow the channel", async () => {
        const feed =
            await parseText(`<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/">
            <channel><title>Kiln Diary</title><image rdf:resource="https://example.com/i.png"/>
            <items><item rdf:resource="https://example.com/1"/></items></channel>
            <item rdf:about="https://example.com/1"><title>One</title><dc:date>2024-03-05</dc:date></item></rdf:RDF>`);
        expect(feed).toMatchObject({
            iconUrl: "https://example.com/i.png",
            items: [
                { id: "https://example.com/1", link: "https://example.com/1", publishedAt: "2024-03-05T00:00:00.000Z" },
            ],
        });
    });

    test("maps JSON Feed whatever the Content-Type", async () => {
        expect(await parseText(JSON_FEED, "text/html")).toMatchObject({
            kind: "podcast",
            iconUrl: "https://example.com/icon.png",
            items: [
                {
                    id: "7",
                    title: null,
                    link: "https://example.com/7",
                    author: "Editorial Desk",
                    excerptHtml: "<p>a &lt; b</p>",
                    publishedAt: "2024-03-05T09:00:00.000Z",
                    audioUrl: "https://example.com/7.m4a",
                    durationSec: 61,
                    enclosureBytes: 900,
                },
            ],
        });
    });

    test("ignores JSON values of the wrong type", async () => {
        const items = [null, 3, { id: "1", title: {}, authors: "x", attachments: [null, { url: [] }], url: true }];
        const feed = await parseText(JSON.stringify({ title: "Kiln Diary", items }));
        expect(feed.items).toMatchObject([{ id: "1", title: null, link: null, enclosureUrl: null }]);
    });

    test("accepts JSON with trailing commas and line breaks in strings", async () => {
        const feed = await parseText('{"title": "Kiln\nDiary", "items": [{"id": "a,]",},],}');
        expect(feed).toMatchObject({ title: "Kiln Diary", items: [{ id: "a,]" }] });
    });

    test("reads a standalone Atom entry", async () => {
        const feed = await parseText('<entry xmlns="http://www.w3.org/2005/Atom"><id>1</id><title>One</title></entry>');
        expect(feed.items).toMatchObject([{ id: "1", title: "One" }]);
    });

    test.each([createRss(""), createAtom("")])("accepts a feed without items: %s", async (text) => {
        expect(await parseText(text)).toMatchObject({ title: "Kiln Diary", kind: "article", items: [] });
    });
});

describe("namespaces", () => {
    test("recognizes an extension by its URI under any prefix", async () => {
        const item = await parseRssItem(
            "<x:duration>90</x:duration>",
            'xmlns:x="https://www.itunes.com/DTDs/Podcast-1.0.dtd"',
        );
        expect(item.durationSec).toBe(90);
    });

    test("ignores a conventional prefix that is bound to another URI", async () => {
        const item = await parseRssItem(
            "<guid>1</guid><content:encoded>x</content:encoded>",
            'xmlns:content="urn:other"',
        );
        expect(item.excerptHtml).toBe("");
    });

    test("accepts a conventional prefix that is not declared", async () => {
        expect((await parseRssItem("<dc:creator>Desk</dc:creator>")).author).toBe("Desk");
    });

    test("ignores an element in a foreign default namespace, and only that element", async () => {
        expect((await parseRssItem('<title xmlns="urn:other">No</title><title>Yes</title>')).title).toBe("Yes");
    });

    test("prefers the core element to an extension with the same local name", async () => {
        const item = await parseRssItem(
            '<media:title>No</media:title><atom:link rel="self" href="/no"/><title>Yes</title><link>/yes</link>',
        );
        expect(item).toMatchObject({ title: "Yes", link: "https://example.com/yes" });
    });

    test.each([
        '<a:feed xmlns:a="http://www.w3.org/2005/Atom"><a:entry><a:title>One</a:title></a:entry></a:feed>',
        "<feed><entry><title>One</title></entry></feed>",
        '<rss xmlns="http://www.w3.org/2005/Atom"><channel><item><title>One</title></item></channel></rss>',
        '<rdf:RDF xmlns="urn:other"><channel/><item><title>One</title></item></rdf:RDF>',
    ])("reads a root with an unusual namespace: %s", async (text) => {
        expect((await parseText(text)).items).toMatchObject([{ title: "One" }]);
    });
});

describe("links", () => {
    test.each([
        ["<link>posts/1</link>", "https://example.com/blog/posts/1"],
        ["<link>//example.org/1</link>", "https://example.org/1"],
        ["<link>www.example.org/1</link>", "https://www.example.org/1"],
        ["<link>\n  https://example.org/1\n</link>", "https://example.org/1"],
        ['<link href="https://example.org/1"/>', "https://example.org/1"],
        ['<link/><atom:link href="https://example.org/1"/>', "https://example.org/1"],
        ["<guid>https://example.org/1</guid>", "https://example.org/1"],
        ['<guid isPermaLink="false">https://example.org/1</guid>', null],
        ["<link>javascript:alert(1)</link>", null],
        ["<link>file:///notes.txt</link>", null],
    ])("reads %j as %s", async (content, link) => {
        expect((await parseRssItem(content)).link).toBe(link);
    });

    test("resolves against the site when another host serves the feed", async () => {
        const feed = await parseText(createRss("<link>https://example.org/</link><item><link>/1</link></item>"));
        expect(feed.items[0].link).toBe("https://example.org/1");
    });

    test("reports the target of a FeedBurner link", async () => {
        const item = await parseRssItem(
            "<link>https://proxy.example/1</link><feedburner:origLink>https://example.org/1</feedburner:origLink>",
        );
        expect(item).toMatchObject({ originalLink: "https://example.org/1", baseUrl: "https://example.org/1" });
    });

    test("prefers the HTML version among alternate links", async () => {
        const entry = await parseAtomEntry(
            '<link type="application/pdf" href="/1.pdf"/><link type="text/html" href="/1"/>',
        );
        expect(entry.link).toBe("https://example.com/1");
    });
});
