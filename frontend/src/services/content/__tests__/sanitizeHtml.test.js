import { sanitizeHtml } from "../sanitizeHtml";

const BASE_URL = "https://example.com/post/";
const BOWL_URL = "https://example.com/bowl.jpg";

const getHtml = (html, options) => sanitizeHtml(html, BASE_URL, options).html;

describe("allowlist", () => {
    test.each([
        ["scripts and styles", "a<script>b()</script><style>c{}</style>", "a"],
        ["forms", "a<form><label>Email</label><input><button>Go</button></form>", "a"],
        ["objects and SVG", 'a<object data="b.swf">c</object><svg><a href="/d"><text>e</text></a></svg>', "a"],
        ["metadata", '<meta http-equiv="refresh" content="0"><base href="//b.example"><link href="c">a', "a"],
        ["hidden elements", 'a<p hidden>b</p><p style="display: none">c</p>', "a"],
        ["handlers, styles and classes", '<p onclick="a()" style="background:url(b)" class="c">d</p>', "<p>d</p>"],
        ["ping and target", '<a href="/a" ping="/b" target="_top">c</a>', '<a href="https://example.com/a">c</a>'],
        ["unsafe schemes", '<a href="jav&#x61;script:a()">b</a>', "b"],
        ["unknown tags but not their text", "<x-note><font>a</font></x-note>", "a"],
        ["elements left empty", '<p>a</p><p><a href="/b"><img src="/c.gif" width="1" height="1"></a></p>', "<p>a</p>"],
    ])("removes %s", (_, html, expected) => {
        expect(getHtml(html)).toBe(expected);
    });

    test.each([
        '<p dir="rtl" lang="ar">مرحبا</p>',
        "<pre><code>if (a &lt; b &amp;&amp; c) {\n    d();\n}</code></pre>",
        '<ol start="3"><li>a<ul><li>b</li></ul></li></ol>',
        '<table><thead><tr><th colspan="2">a</th></tr></thead><tbody><tr><td></td><td>b</td></tr></tbody></table>',
        `<figure><img src="${BOWL_URL}" alt="A &quot;bowl&quot;"><figcaption>a</figcaption></figure>`,
        "<ruby>漢<rt>kan</rt></ruby>",
    ])("keeps %s", (html) => {
        expect(getHtml(html)).toBe(html);
    });
});

describe("malformed markup", () => {
    test.each([
        ["stray end tags", "</div></article>a</body>b", "ab"],
        ["unclosed elements", "<blockquote><b>a", "<blockquote><b>a</b></blockquote>"],
        ["omitted end tags", "<p>a<p>b<ul><li>c<li>d</ul>", "<p>a</p><p>b</p><ul><li>c</li><li>d</li></ul>"],
        ["list items outside a list", "<li>a</li>", "<div>a</div>"],
        ["text between cells", "<table>a<td>b</table>", "a<table><tr><td>b</td></tr></table>"],
        ["cells outside a table", "<tr><td>a</td></tr>", "a"],
        ["an unfinished tag", 'a<img src="b', "a"],
        ["a self-closed script", '<script src="a.js"/><P>b</P>', "<p>b</p>"],
    ])("repairs %s", (_, html, expected) => {
        expect(getHtml(html)).toBe(expected);
    });

    test("flattens nesting below 512 levels and keeps the text", () => {
        expect(getHtml(`${"<div>".repeat(5000)}a`)).toBe(
            `${"<div>".repeat(512)}${"\n".repeat(4488)}a${"</div>".repeat(512)}`,
        );
    });
});

describe("images", () => {
    test.each([
        '<img src="http://example.com/bowl.jpg">',
        '<img src="/spinner.gif" data-src="/bowl.jpg">',
        '<img src="data:image/gif;base64,R0lG" data-lazy-src="/bowl.jpg">',
        '<img src="/placeholder.png" data-unknown-loader-url="/bowl.jpg">',
        '<img src="/bowl.jpg" data-lazy="true" data-src="/{width}/bowl.jpg">',
        '<img src="/s.jpg" srcset="/s.jpg 300w, /xl.jpg 4000w,/bowl.jpg 1400w">',
        '<img data-srcset="/s.jpg, /bowl.jpg 2x">',
        '<picture><source srcset="/bowl.jpg"><img></picture>',
        '<img src="/blurred.jpg"> <noscript><img src="/bowl.jpg"></noscript>',
        '<noscript><img src="/bowl.jpg"></noscript><img data-src="/bowl.jpg">',
        '<noscript>Enable JavaScript<img src="/bowl.jpg"></noscript>',
        '<amp-img src="/bowl.jpg"></amp-img>',
    ])("finds the one real image in %s", (html) => {
        expect(getHtml(html)).toBe(`<img src="${BOWL_URL}">`);
    });

    test("keeps commas inside a srcset URL", () => {
        const { imageUrls } = sanitizeHtml('<img srcset="/w_400,c_fit/a.jpg 400w, /w_800,c_fit/a.jpg 800w">', BASE_URL);
        expect(imageUrls).toEqual(["https://example.com/w_800,c_fit/a.jpg"]);
    });

    test.each([
        '<img src="/a.gif" width="1" height="1">',
        '<img src="/a.gif" width="0" height="0px">',
        '<img src="/a.gif" style="width: 1px !important; height: 1px">',
        '<img src="/a.gif" style="display:none">',
        '<img src="https://ad.doubleclick.net/a.jpg" width="300" height="250">',
        '<noscript><img src="https://www.facebook.com/tr?id=1"></noscript>',
    ])("removes and counts the tracker %s", (html) => {
        expect(sanitizeHtml(html, BASE_URL)).toEqual({ html: "", trackerCount: 1, imageUrls: [] });
    });

    test("substitutes a stored image and still lists its URL", () => {
        const resolveImageUrl = (url) => (url === BOWL_URL ? "data:image/jpeg;base64,AAAA" : null);
        expect(sanitizeHtml('<img src="/bowl.jpg"><img src="/vase.jpg">', BASE_URL, { resolveImageUrl })).toEqual({
            html: '<img src="data:image/jpeg;base64,AAAA"><img src="https://example.com/vase.jpg">',
            trackerCount: 0,
            imageUrls: [BOWL_URL, "https://example.com/vase.jpg"],
        });
    });
});

describe("embeds", () => {
    test.each([
        ["//www.youtube.com/embed/a_B-1?rel=0", "https://www.youtube.com/watch?v=a_B-1", "YouTube"],
        ["https://www.youtube-nocookie.com/embed/a?start=9", "https://www.youtube.com/watch?v=a&amp;t=9", "YouTube"],
        ["https://www.youtube.com/embed/videoseries?list=PL1", "https://www.youtube.com/playlist?list=PL1", "YouTube"],
        ["http://player.vimeo.com/video/12?h=ab", "https://player.vimeo.com/video/12?h=ab", "Vimeo"],
        ["https://www.dailymotion.com/embed/video/x7", "https://www.dailymotion.com/video/x7", "Dailymotion"],
    ])("turns the frame %s into a link", (source, expectedUrl, hostName) => {
        expect(getHtml(`<iframe src="${source}"></iframe>`)).toBe(
            `<a href="${expectedUrl}" class="video-link">Watch on ${hostName}</a>`,
        );
    });

    test("turns a video element into a link without its poster", () => {
        expect(getHtml('<video poster="/a.jpg"><source src="/a.mp4">Unsupported</video>')).toBe(
            '<a href="https://example.com/a.mp4" class="video-link">Play video</a>',
        );
    });

    test("removes a frame whose host only resembles a video host", () => {
        expect(getHtml('<iframe src="https://youtube.com.example.net/embed/a"></iframe>')).toBe("");
    });
});

describe("ids and fragments", () => {
    const options = { idPrefix: "a2-" };

    test("prefixes ids, anchor names and fragment links alike", () => {
        expect(getHtml('<a href="#fn" name="ref">1</a><p id="fn">a</p>', options)).toBe(
            '<a href="#a2-fn" id="a2-ref">1</a><p id="a2-fn">a</p>',
        );
    });

    test("shortens an absolute link to a footnote in the same article", () => {
        expect(getHtml(`<a href="${BASE_URL}#fn">1</a><p id="fn">a</p>`, options)).toContain('href="#a2-fn"');
    });

    test("keeps an absolute link to a part of the page that is not in the article", () => {
        expect(getHtml(`<a href="${BASE_URL}#comments">a</a>`, options)).toContain(`href="${BASE_URL}#comments"`);
    });

    test("prefixes ids by default", () => {
        expect(getHtml('<p id="reader">a</p>')).toBe('<p id="content-reader">a</p>');
    });
});

test("counts scripts, tracking frames and cleaned links, but not other frames or links", () => {
    const html = `<script></script><iframe src="https://www.googletagmanager.com/ns.html"></iframe>
        <a href="/a?utm_source=b">c</a><iframe src="https://maps.example/"></iframe><a href="/a?id=1">d</a>`;
    expect(sanitizeHtml(html, BASE_URL).trackerCount).toBe(3);
});
