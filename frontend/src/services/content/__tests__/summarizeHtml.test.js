import { MAX_HTML_ELEMENT_COUNT } from "../html/parseHtml";
import { summarizeHtml } from "../summarizeHtml";

const BASE_URL = "https://example.com/post/";

test.each([
    [
        "separates blocks and lines",
        "<h2>One</h2><p>Two<br>three</p><ul><li>four<li>five</ul>",
        "One Two three four five",
    ],
    ["joins inline elements", "se<b>lec</b>tion", "selection"],
    ["decodes entities once", "caf&eacute; &amp;lt; &#8364;&nbsp;5", "café &lt; € 5"],
    ["skips code and hidden text", "a<script>b()</script><style>c{}</style><i hidden>d</i><!-- e -->", "a"],
    ["collapses white space in plain text", " a\n\t b ", "a b"],
    ["keeps a lone less-than sign", "1 < 2", "1 < 2"],
    ["accepts null", null, ""],
])("%s", (_, html, expected) => {
    expect(summarizeHtml(html, BASE_URL).text).toBe(expected);
});

test("picks the first image that is not a tracker or an icon", () => {
    const html = `<img src="/p.gif" width="1" height="1"><img src="https://pixel.wp.com/b.gif">
        <img src="/smile.png" class="wp-smiley"><img src="/badge.png" width="32">
        <p><img data-src="bowl.jpg" src="/blank.gif"><img src="vase.jpg"></p>`;
    expect(summarizeHtml(html, BASE_URL).imageUrl).toBe("https://example.com/post/bowl.jpg");
});

test("gives no image for text alone", () => {
    expect(summarizeHtml("<p>Text</p>", BASE_URL).imageUrl).toBeNull();
});

test("drops the content past the limit on elements", () => {
    expect(summarizeHtml(`Start${"<wbr>".repeat(MAX_HTML_ELEMENT_COUNT)}End`, BASE_URL).text).toBe("Start");
});
