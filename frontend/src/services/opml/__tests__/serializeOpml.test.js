import * as fc from "fast-check";

import { parseOpml } from "../parseOpml";
import { serializeOpml } from "../serializeOpml";

const FEED = { url: "https://example.com/feed?a=1&b=2", title: "Kiln", siteUrl: null, category: null };

const parseText = (text) => parseOpml(new Uint8Array(Buffer.from(text)));
const sortByUrl = (feeds) => [...feeds].sort((first, second) => first.url.localeCompare(second.url));

test("writes OPML 2.0 with one outline for each category", () => {
    const text = serializeOpml([
        { url: "https://example.com/1", title: "One", siteUrl: "https://example.com/", category: "Crafts" },
        { ...FEED, title: '"A" <b>' },
        { url: "https://example.com/2", title: "Two", category: "Crafts" },
    ]);
    expect(text).toContain(`
        <outline text="Crafts" title="Crafts">
            <outline type="rss" text="One" title="One" xmlUrl="https://example.com/1" htmlUrl="https://example.com/"/>
            <outline type="rss" text="Two" title="Two" xmlUrl="https://example.com/2"/>
        </outline>
        <outline type="rss" text="&quot;A&quot; &lt;b&gt;" title="&quot;A&quot; &lt;b&gt;" xmlUrl="https://example.com/feed?a=1&amp;b=2"/>
`);
});

test("writes only characters that XML 1.0 allows", () => {
    expect(serializeOpml([{ ...FEED, title: "a\0\u0008\ud800\uffffb" }])).toMatch(/^[\n -~\ufffd]+$/);
});

test("imports the visible title after another program has renamed the feed", async () => {
    const text = serializeOpml([{ ...FEED, title: "Kiln\0" }]).replace(' text="Kiln"', ' text="Loom"');
    expect(await parseText(text)).toMatchObject([{ title: "Loom" }]);
});

test("round-trips any titles and categories", async () => {
    const specialUnit = fc.constantFrom(..."\"'<>&\\/, \t\r\n\0\u0085\u00a0\uffff", "\ud800", "&amp;", "]]>");
    const unit = fc.oneof(specialUnit, fc.string({ unit: "binary", minLength: 1, maxLength: 1 }));
    const name = fc.option(fc.string({ unit, minLength: 1, maxLength: 8 }));
    const url = fc.webUrl({ withQueryParameters: true });
    const feed = fc.record({
        url,
        title: name,
        siteUrl: fc.option(url),
        category: fc.oneof(name, fc.constant("Crafts")),
    });
    await fc.assert(
        fc.asyncProperty(fc.uniqueArray(feed, { selector: ({ url }) => url, maxLength: 6 }), async (feeds) => {
            expect(sortByUrl(await parseText(serializeOpml(feeds)))).toEqual(sortByUrl(feeds));
        }),
        { seed: 1, numRuns: 200 },
    );
});
