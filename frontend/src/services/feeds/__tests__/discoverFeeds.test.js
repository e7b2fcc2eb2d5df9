import { discoverFeeds } from "../discoverFeeds";
import { encodeUtf8 } from "../parsing/__tests__/feedDocuments";

const discoverInHtml = (html) =>
    discoverFeeds({ bytes: encodeUtf8(html), url: "https://example.com/blog/", contentType: "text/html" });
const discoverUrls = (html) => discoverInHtml(html).feeds.map((feed) => feed.url);

test("lists each declared feed once, with comment feeds last", () => {
    const html = `<link rel="alternate" type="application/rss+xml" title="Comments" href="/comments/feed">
        <LINK REL="Home Alternate" TYPE=application/atom+xml TITLE="Clay &amp; ash" HREF='a.xml?b=1&amp;copy=2'>
        <link rel="alternate" type="application/feed+json" href="/feed.json">
        <link rel="alternate" type="application/json" href="/feed.json"><a href="/rss.xml">RSS</a>`;
    expect(discoverInHtml(html).feeds).toEqual([
        { url: "https://example.com/blog/a.xml?b=1&copy=2", title: "Clay & ash" },
        { url: "https://example.com/feed.json", title: null },
        { url: "https://example.com/comments/feed", title: "Comments" },
    ]);
});

test("reads a link whose title contains an angle bracket", () => {
    expect(discoverUrls('<link rel="alternate" title="Blog > All" type="application/rss+xml" href="/a">')).toEqual([
        "https://example.com/a",
    ]);
});

test("resolves against the base element", () => {
    expect(discoverUrls('<base href="/news/"><link rel="alternate" type="text/xml" href="rss">')).toEqual([
        "https://example.com/news/rss",
    ]);
});

test("falls back to anchors with a conventional feed path", () => {
    const html = '<a href="/feedback">Write</a><a href="/feed/">RSS</a><a href="feed://example.org/a.rss">Other</a>';
    expect(discoverUrls(html)).toEqual(["https://example.com/feed/", "https://example.org/a.rss"]);
});

test.each([
    '<link rel="alternate" hreflang="de" href="/de/feed">',
    '<link rel="alternate" type="application/json" href="/wp-json/wp/v2/pages/1">',
    '<link rel="alternate" type="text/xml+oembed" href="/oembed?feed">',
    '<link rel="alternate" type="application/rss+xml" href="file:///feed.xml">',
    '<!-- <link rel="alternate" type="application/rss+xml" href="/feed"> -->',
    "<script>write('<a href=\"/feed\">')</script>",
])("finds no feed in %s", (html) => {
    expect(discoverInHtml(html)).toEqual({ feeds: [], iconUrl: null });
});

test("selects the largest bitmap icon", () => {
    const html = `<link rel="shortcut icon" href="/favicon.ico"><link rel="icon" sizes="512x512" href="/a.svg">
        <link rel="apple-touch-icon" href="/touch.png"><link rel="icon" sizes="32x32" href="/32.png">`;
    expect(discoverInHtml(html).iconUrl).toBe("https://example.com/touch.png");
});
