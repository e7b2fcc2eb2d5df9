import { parseAtomEntry, parseRssItem } from "./feedDocuments";

describe("titles", () => {
    test.each([
        ["Clay & ash: a Q&A", "Clay & ash: a Q&A"],
        ["Caf&eacute; &#x1F3FA; &#146;", "Café 🏺 ’"],
        ["<![CDATA[Clay &amp; ash]]>", "Clay & ash"],
        ["Clay &amp;#8211; ash", "Clay – ash"],
        ["A &amp; <![CDATA[B]]> &amp; C", "A & B & C"],
        ["&lt;![CDATA[Clay]]&gt;", "Clay"],
        ["<![CDATA[When to use <details>]]>", "When to use <details>"],
        ["When to use <details> today", "When to use <details> today"],
        ["<![CDATA[A <em>very</em> slow<br>cooling]]>", "A very slow cooling"],
        ["A <b>bold</b> glaze", "A bold glaze"],
        ["I <3 clay", "I <3 clay"],
        ["x<y", "x<y"],
        ["\n  Two\n\tlines\u0008 ", "Two lines"],
        [" ", null],
    ])("reads the RSS title %j as %j", async (title, expected) => {
        expect((await parseRssItem(`<title>${title}</title><guid>1</guid>`)).title).toBe(expected);
    });

    test("keeps markup in an Atom title of type text", async () => {
        expect((await parseAtomEntry('<title type="text">&lt;b&gt;x&lt;/b&gt;</title>')).title).toBe("<b>x</b>");
    });
});

describe("authors", () => {
    test.each([
        ["desk@example.com (Glaze Desk)", "Glaze Desk"],
        ["Glaze Desk &lt;desk@example.com&gt;", "Glaze Desk"],
        ["<name>Glaze Desk</name><email>desk@example.com</email>", "Glaze Desk"],
        ["desk@example.com", "desk@example.com"],
    ])("reads %j as %j", async (author, expected) => {
        expect((await parseRssItem(`<author>${author}</author>`)).author).toBe(expected);
    });
});

describe("bodies", () => {
    test.each([
        ["escaped HTML", "&lt;p&gt;a &amp;lt; b&lt;/p&gt;", "<p>a &lt; b</p>"],
        ["HTML in CDATA", "\n<![CDATA[<p>a &lt; b</p>]]>\n", "<p>a &lt; b</p>"],
        ["HTML that is not escaped", '<p>a &lt; b<img src="1.png"/></p>', '<p>a &lt; b<img src="1.png"></p>'],
        ["HTML without end tags", "<p>a<br>b<p>c", "<p>a<br>b</p><p>c"],
        ["HTML that is escaped twice", "&amp;lt;p&amp;gt;a&amp;lt;/p&amp;gt;", "<p>a</p>"],
        ["plain text", "a &lt; b &amp; c\n\nd\ne", "<p>a &lt; b &amp; c</p><p>d<br>e</p>"],
        ["plain text with HTML entities", "<![CDATA[a &hellip;]]>", "<p>a …</p>"],
    ])("converts %s", async (_, description, html) => {
        expect((await parseRssItem(`<description>${description}</description>`)).excerptHtml).toBe(html);
    });

    test.each([
        ['<content type="text">&lt;b&gt;a&lt;/b&gt;</content>', "<p>&lt;b&gt;a&lt;/b&gt;</p>"],
        ['<content type="html">a\nb</content>', "<p>a b</p>"],
        [
            '<content type="xhtml"><h:p xmlns:h="http://www.w3.org/1999/xhtml"><![CDATA[<b>]]></h:p></content>',
            "&lt;b&gt;</p>",
        ],
        ['<content src="/1"/><summary>a</summary>', "<p>a</p>"],
        ['<content type="image/png">iVBORw==</content><summary>a</summary>', "<p>a</p>"],
        ["<media:group><media:description>a</media:description></media:group>", "<p>a</p>"],
    ])("converts the Atom body %j", async (content, html) => {
        expect((await parseAtomEntry(content)).excerptHtml).toContain(html);
    });

    test.each([
        [
            "content:encoded over a description of similar length",
            "<description>abcd</description><content:encoded>xyz</content:encoded>",
            "xyz",
        ],
        [
            "a much longer description",
            "<description>abcdefgh</description><content:encoded>xyz</content:encoded>",
            "abcdefgh",
        ],
        [
            "the description over blank content",
            "<description>a</description><content:encoded>   </content:encoded>",
            "a",
        ],
        [
            "the description over a longer caption",
            "<description>a</description><media:description>xyz</media:description>",
            "a",
        ],
    ])("selects %s", async (_, content, text) => {
        expect((await parseRssItem(content)).excerptHtml).toBe(`<p>${text}</p>`);
    });
});
