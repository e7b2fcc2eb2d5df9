import { parseFeed } from "../../parseFeed";

export const FEED_URL = "https://example.com/blog/feed.xml";

export const encodeUtf8 = (text) => new Uint8Array(Buffer.from(text));

export const createRss = (content, attributes = "") =>
    `<rss version="2.0" ${attributes}><channel><title>Kiln Diary</title>${content}</channel></rss>`;

export const createAtom = (content, attributes = "") =>
    `<feed xmlns="http://www.w3.org/2005/Atom" ${attributes}><title>Kiln Diary</title>${content}</feed>`;

export const parseText = (text, contentType) => parseFeed({ bytes: encodeUtf8(text), url: FEED_URL, contentType });

export const parseRssItems = async (contents, attributes) =>
    (await parseText(createRss(contents.map((content) => `<item>${content}</item>`).join(""), attributes))).items;

export const parseRssItem = async (content, attributes) => (await parseRssItems([content], attributes))[0];

export const parseAtomEntry = async (content, attributes) =>
    (await parseText(createAtom(`<entry>${content}</entry>`, attributes))).items[0];

export const PODCAST_FEED = `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"
    xmlns:podcast="https://podcastindex.org/namespace/1.0" xmlns:psc="http://podlove.org/simple-chapters">
<channel>
    <title>Café Ceramics</title>
    <link>https://example.com/</link>
    <description><![CDATA[<p>Talk about <b>clay</b>.</p>]]></description>
    <language>en-gb</language>
    <image><url>/logo.png</url><title>Logo</title></image>
    <itunes:author>Editorial Desk</itunes:author>
    <itunes:new-feed-url>https://feeds.example.com/new.xml</itunes:new-feed-url>
    <item>
        <title>Clay &amp; ash</title>
        <link>https://example.com/1</link>
        <guid isPermaLink="false">episode-1</guid>
        <author>desk@example.com (Glaze Desk)</author>
        <pubDate>Tue, 05 Mar 2024 09:00:00 GMT</pubDate>
        <description>First line
Second line</description>
        <enclosure url="https://media.example.com/1.mp3?a=1&amp;b=2" length="4800" type="audio/mpeg"/>
        <itunes:duration>41:07</itunes:duration>
        <itunes:image href="https://media.example.com/1.jpg"/>
        <podcast:chapters url="https://media.example.com/1.json" type="application/json+chapters"/>
        <psc:chapters>
            <psc:chapter start="01:30.500" title="Glazes"/><psc:chapter start="0" title="Intro"/>
            <psc:chapter start="later" title="Invalid"/>
        </psc:chapters>
    </item>
</channel>
</rss>`;

export const ATOM_FEED = `<feed xmlns="http://www.w3.org/2005/Atom" xml:lang="de" xml:base="https://example.com/a/">
    <title type="html">Kiln &lt;b&gt;Diary&lt;/b&gt;</title>
    <subtitle>Notes</subtitle>
    <icon>icon.png</icon>
    <link rel="self" href="feed.xml"/><link href="/"/>
    <author><name>Editorial Desk</name><email>desk@example.com</email></author>
    <entry xml:base="2024/">
        <id>tag:example.com,2024:1</id>
        <title>Glazing</title>
        <link rel="replies" href="comments"/><link href="glazing"/>
        <updated>2024-03-06T00:00:00Z</updated><published>2024-03-05T10:00:00+01:00</published>
        <content type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml">a &lt; b<br/><i/>c</div></content>
    </entry>
</feed>`;

export const JSON_FEED = JSON.stringify({
    version: "https://jsonfeed.org/version/1.1",
    title: "Kiln Diary",
    home_page_url: "https://example.com/",
    favicon: "/icon.png",
    authors: [{ name: "Editorial Desk" }],
    items: [
        {
            id: 7,
            url: "/7",
            content_text: "a < b",
            date_modified: "2024-03-05T09:00:00Z",
            attachments: [{ url: "/7.m4a", mime_type: "audio/x-m4a", duration_in_seconds: 61.4, size_in_bytes: 900 }],
        },
    ],
});
