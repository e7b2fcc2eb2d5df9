import { parseAtomEntry, parseRssItem } from "./feedDocuments";

const toUrl = (path) => path && `https://example.com${path}`;

describe("audio", () => {
    test.each([
        ['<enclosure url="/1" type="Audio/MPEG"/>', "/1"],
        ['<enclosure url="/1" type="mp3"/>', "/1"],
        ['<enclosure url="/1.MP3?a=b.c"/>', "/1.MP3?a=b.c"],
        ['<enclosure url="/1.m4a" type="application/octet-stream"/>', "/1.m4a"],
        ['<enclosure url="/1.mp3" type="image/jpeg"/>', "/1.mp3"],
        ['<enclosure url="/get?file=1.mp3"/>', "/get?file=1.mp3"],
        ['<enclosure url="https://example.com/a b.mp3"/>', "/a%20b.mp3"],
        ["<enclosure>/1.mp3</enclosure>", "/1.mp3"],
        ['<enclosure url="/1.jpg" type="image/jpeg"/><enclosure url="/1.mp3"/>', "/1.mp3"],
        ['<enclosure url="/1.opus" type="audio/opus"/><enclosure url="/1.mp3" type="audio/mpeg"/>', "/1.mp3"],
        ['<enc:enclosure rdf:resource="/1" enc:type="audio/mpeg"/>', "/1"],
        ['<atom:link rel="enclosure" href="/1" type="audio/mpeg"/>', "/1"],
        ['<media:content url="/1" medium="audio"/>', "/1"],
        ['<media:group><media:content url="/1.mp4"/><media:content url="/1.mp3"/></media:group>', "/1.mp3"],
        [
            '<podcast:alternateEnclosure type="audio/mp4"><podcast:source uri="ipfs://a"/><podcast:source uri="/1"/></podcast:alternateEnclosure>',
            "/1",
        ],
        ["<link>/1.mp3</link>", "/1.mp3"],
        ['<enclosure url="/1.jpg" type="audio/mpeg"/>', null],
        ['<enclosure url="/1.pdf" type="audio/mpeg"/>', null],
        ['<enclosure url="/1.mp4" type="video/mp4"/>', null],
        ['<enclosure url="" type="audio/mpeg"/>', null],
        ['<enclosure url="file:///1.mp3" type="audio/mpeg"/>', null],
    ])("reads %s as %s", async (content, path) => {
        expect((await parseRssItem(content)).audioUrl).toBe(toUrl(path));
    });

    test("reads an Atom enclosure with the full IANA relation", async () => {
        const entry = await parseAtomEntry(
            '<link rel="http://www.iana.org/assignments/relation/enclosure" href="/1.mp3" length="9"/>',
        );
        expect(entry).toMatchObject({ link: null, enclosureUrl: toUrl("/1.mp3"), enclosureBytes: 9 });
    });

    test("keeps a video enclosure beside its audio version", async () => {
        const item = await parseRssItem('<enclosure url="/1.mp4" type="video/mp4"/><media:content url="/1.mp3"/>');
        expect(item).toMatchObject({ enclosureUrl: toUrl("/1.mp4"), audioUrl: toUrl("/1.mp3") });
    });

    test("takes the duration from Media RSS when the iTunes one is invalid", async () => {
        const item = await parseRssItem(
            '<itunes:duration>n/a</itunes:duration><media:content url="/1.mp3" duration="75"/>',
        );
        expect(item.durationSec).toBe(75);
    });

    test.each(["0", "-1", "12 MB", ""])("ignores the enclosure length %j", async (length) => {
        expect((await parseRssItem(`<enclosure url="/1.mp3" length="${length}"/>`)).enclosureBytes).toBeNull();
    });
});

describe("images", () => {
    test.each([
        '<itunes:image href="/1"/>',
        "<itunes:image>/1</itunes:image>",
        "<image><url>/1</url></image>",
        '<media:thumbnail url="/1"/>',
        '<media:content url="/1" medium="image"/>',
        '<media:group><media:content url="/1.mp4"><media:thumbnail url="/1"/></media:content></media:group>',
        '<enclosure url="/1" type="image/png"/>',
    ])("reads %s", async (content) => {
        expect(await parseRssItem(content)).toMatchObject({ imageUrl: toUrl("/1"), audioUrl: null });
    });
});
