import { extractArticle, MAX_PAGE_BYTES } from "../extractArticle";
import { MAX_HTML_ELEMENT_COUNT } from "../html/parseHtml";
import { summarizeHtml } from "../summarizeHtml";

const PAGE_URL = "https://example.com/2027/kiln";
const TITLE = "How the old kiln was rebuilt";
const HEADLINE = `<h1>${TITLE}</h1>`;

const createSentence = (label) => `${label} explains how the bricks were laid, dried and fired over one long winter.`;
const createParagraph = (label) => `<p>${createSentence(label)} ${createSentence("It")} ${createSentence("It")}</p>`;
const createParagraphs = (label, count) =>
    Array.from({ length: count }, (_, index) => createParagraph(`${label} ${index}`)).join("");
const OPENING = createParagraphs("Opening", 3);
const CLOSING = createParagraphs("Closing", 3);
const BODY_TEXT = summarizeHtml(OPENING + CLOSING).text;
const TEASER_LINK = '<a href="/other">Ten glazes that every potter should try</a>';

const extractBytes = (bytes, contentType = "text/html") => extractArticle({ bytes, url: PAGE_URL, contentType });
const extractPage = (html) => extractBytes(new TextEncoder().encode(`<title>${TITLE} | Clay Weekly</title>${html}`));
const extractText = async (html) => summarizeHtml((await extractPage(html)).html).text;
const createArticle = (middle = "", end = "") => `<article>${HEADLINE}${OPENING}${middle}${CLOSING}${end}</article>`;

describe("finding the body", () => {
    test.each([
        [
            "navigation and a footer",
            `<nav>${TEASER_LINK}</nav>${createArticle()}<footer>${createParagraph("F")}</footer>`,
        ],
        ["longer comments", `${createArticle()}<div id="comments">${createParagraphs("Comment", 20)}</div>`],
        [
            "comments marked only by a heading",
            `<div>${HEADLINE}<div>${OPENING}${CLOSING}</div><div><h3>20 Comments</h3>${createParagraphs("C", 20)}</div></div>`,
        ],
        ["a longer next article", `${createArticle()}<article>${createParagraphs("Next", 9)}</article>`],
        [
            "a cookie notice",
            `<div class="cookie-bar"><p>We use cookies. ${createSentence("C")}</p></div>${createArticle()}`,
        ],
        [
            "sections split by adverts",
            `${HEADLINE}<div><div>${OPENING}</div><div class="ad">Buy</div><div>${CLOSING}</div></div>`,
        ],
        ["a misleading wrapper class", `${HEADLINE}<div><span class="meta_field">${OPENING}${CLOSING}</span></div>`],
        ["a long menu", `<nav>${TEASER_LINK.repeat(20)}</nav>${createArticle()}`],
        ["a menu without its end tag", `<div><nav>${TEASER_LINK}</div>${createArticle()}<nav>${TEASER_LINK}</nav>`],
        [
            "an end tag in a script inside a menu",
            `<nav>${TEASER_LINK.repeat(9)}<script>a("</nav><p>${createSentence("S")}")</script></nav>${OPENING}${CLOSING}`,
        ],
        [
            "an end tag in an attribute inside a menu",
            `<nav>${TEASER_LINK.repeat(9)}<a title="</nav>">Home</a></nav>${OPENING}${CLOSING}`,
        ],
        [
            "a menu that only a later script closes",
            `<div><nav>Home</div>${createArticle()}<script>a("</nav>")</script>`,
        ],
        [
            "sections that share a misleading class",
            `${HEADLINE}<div><div class="page-rail">${OPENING}</div><div class="page-rail">${CLOSING}</div></div>`,
        ],
        [
            "a headline that is not a heading",
            `<div><article>${createParagraphs("Other", 8)}</article></div><article><div class="title">${TITLE}</div>${OPENING}${CLOSING}</article>`,
        ],
        ["a form around the page", `<form>${createArticle()}</form>`],
        ["a layout table", `<table><tr><td>${TEASER_LINK}<td>${OPENING}${CLOSING}</table>`],
        ["a body hidden until a script runs", `<div hidden>${createArticle()}</div>`],
    ])("handles %s", async (_, html) => {
        expect(await extractText(html)).toBe(BODY_TEXT);
    });

    test("keeps the introduction of an article that is mostly one list", async () => {
        const items = `<li>${createSentence("Step")}</li>`.repeat(30);
        expect(await extractText(`<div>${createParagraph("Intro")}<ol>${items}</ol></div>`)).toMatch(/^Intro/);
    });

    test("adds the lead paragraph and lead image from above the body", async () => {
        const lead = `<p class="standfirst">${createSentence("This short summary")}</p><figure><img src="/lead.jpg"></figure>`;
        const { html } = await extractPage(`<header>${HEADLINE}${lead}</header><div>${OPENING}${CLOSING}</div>`);
        expect(html).toMatch(/This short summary.*example\.com\/lead\.jpg.*Opening 0/);
    });

    test.each([
        '<figure><img src="/lead.jpg"><figcaption>The arch</figcaption></figure>',
        '<div><div><img src="/lead.jpg"></div><p class="caption">The arch<span class="credit">Agency</span></p></div>',
    ])("keeps the lead image and its caption from %s", async (lead) => {
        const { html } = await extractPage(`<header>${HEADLINE}${lead}</header><div>${OPENING}${CLOSING}</div>`);
        expect(html).toContain(
            '<figure><img src="https://example.com/lead.jpg"><figcaption>The arch</figcaption></figure>',
        );
    });

    test("keeps the headings and images of a page builder's widgets", async () => {
        const widgets = [OPENING, "<h2>Firing</h2>", '<img src="/arch.jpg">', CLOSING].map(
            (content, index) => `<div class="builder-widget builder-${index}">${content}</div>`,
        );
        const { html } = await extractPage(`${HEADLINE}<div>${widgets.join("")}</div>`);
        expect(html).toMatch(/Opening 0.*Firing.*arch\.jpg.*Closing 2/);
    });

    test("decodes the entities of a paragraph that spans many chunks", async () => {
        expect(await extractText(`<p>${"&eacute;".repeat(10_000)}</p>`)).toBe("é".repeat(10_000));
    });
});

describe("cleaning the body", () => {
    test.each([
        '<figure><img src="https://example.com/a.jpg" alt="Arch"><figcaption>The arch</figcaption></figure>',
        "<h2>Firing</h2>",
        "<ul><li>Clay</li><li>Sand</li></ul>",
        '<ul><li><a href="https://a.example/">A supplier of firebricks</a></li></ul>',
        "<pre><code>fire(kiln)\n    .cool()</code></pre>",
        "<table><tr><th>Cone</th><td>Print</td></tr></table>",
        "<blockquote><p>Share this</p></blockquote>",
        "<p>Readers who subscribe to the newsletter paid for the bricks.</p>",
    ])("keeps %s", async (content) => {
        expect((await extractPage(createArticle(content))).html).toContain(content);
    });

    test.each([
        ["a share bar", '<div class="shareBar"><a href="https://a.example/">Post this</a></div>'],
        ["an unnamed share button", '<a href="https://www.facebook.com/sharer.php?u=a">Facebook</a>'],
        ["related links and their label", `<h3>Related stories</h3><ul><li>${TEASER_LINK}<li>${TEASER_LINK}</ul>`],
        ["a promoted story", `<p><strong>${TEASER_LINK}</strong></p>`],
        ["a cross-reference", '<p>Read more: <a href="https://a.example/">Glazes</a></p>'],
        ["teasers with summaries", `<ul>${`<li>${TEASER_LINK} ${createSentence("Teaser")}</li>`.repeat(3)}</ul>`],
        ["an advert label", "<div>Advertisement</div>"],
        ["text placed off the screen", '<div style="position:absolute;left:-9999px">Cheap themes</div>'],
        ["the caption of a missing player", "<figure><div></div><figcaption>Watch the firing</figcaption></figure>"],
    ])("drops %s", async (_, content) => {
        expect(await extractText(createArticle(content))).toBe(BODY_TEXT);
    });

    test.each([
        ["a newsletter request", '<p>Get our <a href="/n">newsletter</a> in your inbox every Friday morning.</p>'],
        ["a copyright line", "<p>© 2027 Clay Weekly. All rights reserved.</p>"],
        ["an author section", `<h3>About the author</h3><p>${createSentence("The author")}</p>`],
    ])("drops %s at the end", async (_, content) => {
        expect(await extractText(createArticle("", content))).toBe(BODY_TEXT);
    });

    test("drops the section label, headline and byline at the start", async () => {
        const html = `<div><p>Craft</p>${HEADLINE}<p>By the editors, 10 January 2027</p>${OPENING}${CLOSING}</div>`;
        expect(await extractText(html)).toBe(BODY_TEXT);
    });

    test("keeps a hinted word inside a sentence", async () => {
        const paragraph = `<p>On <span class="date">Monday</span> ${createSentence("she")}</p>`;
        expect(await extractText(createArticle(paragraph))).toContain("On Monday she");
    });

    test("marks up a div of prose as a paragraph", async () => {
        const { html } = await extractPage(createArticle(`<div>${createSentence("Middle")}</div>`));
        expect(html).toContain(`<p>${createSentence("Middle")}</p>`);
    });

    test("drops an image that repeats as a bullet", async () => {
        const { html } = await extractPage(createArticle('<p><img src="/check.svg">Clay</p>'.repeat(4)));
        expect(html).not.toContain("check.svg");
    });

    test("marks up a caption once when a slide show repeats it", async () => {
        const slide =
            '<div><img src="/a.jpg"><div class="caption">The arch</div><div class="caption">The arch</div></div>';
        const { html } = await extractPage(createArticle(slide));
        expect(html.match(/<figcaption>The arch/g)).toHaveLength(1);
    });
});

describe("output", () => {
    test("is sanitized and counts its trackers", async () => {
        const article = await extractPage(createArticle('<script>a()</script><img src="/p.gif" width="1" height="1">'));
        expect(article).toEqual({ html: expect.not.stringMatching(/script|p\.gif/), trackerCount: 1 });
    });

    test("resolves URLs against the base element", async () => {
        const { html } = await extractPage(`<base href="/media/">${createArticle('<img src="a.jpg">')}`);
        expect(html).toContain('src="https://example.com/media/a.jpg"');
    });

    test("keeps the language and direction of the page", async () => {
        const { html } = await extractPage(`<html lang="he" dir="rtl"><body>${createArticle()}`);
        expect(html).toMatch(/^<div lang="he" dir="rtl">/);
    });

    test("is decoded with the declared charset", async () => {
        const bytes = Uint8Array.from(createParagraph("Caf\xe9"), (character) => character.charCodeAt(0));
        expect((await extractBytes(bytes, "text/html; charset=iso-8859-1")).html).toContain("Café");
    });
});

describe("pages without an article", () => {
    const teaser = `<div>${HEADLINE}${createParagraph("Teaser")}</div>`;
    const consentText =
        "We and our partners use cookies to personalise content. You can withdraw consent at any time. ";

    test.each([
        ["an empty application shell", '<div id="root"></div><script src="a.js"></script>'],
        ["a list of links", `<ul>${`<li>${TEASER_LINK}</li>`.repeat(20)}</ul>`],
        ["a teaser beside a paywall", `${teaser}<div class="gate"><h2>Subscribe to continue reading</h2></div>`],
        ["a teaser that ends in a paywall", `<div>${OPENING}<p>This post is for paid subscribers</p></div>`],
        [
            "a teaser marked as paid",
            `<script type="application/ld+json">{"isAccessibleForFree": false}</script>${teaser}`,
        ],
        ["a teaser beside a paywall dialog", `${teaser}<div role="dialog"><p>Already a subscriber? Log in</p></div>`],
        [
            "a picture with only comments",
            `<div>${HEADLINE}<img src="/a.jpg"></div><div class="comments">${createParagraph("C")}</div>`,
        ],
        ["a consent page", `<h1>Before you continue</h1><div>${`<p>${consentText}</p>`.repeat(12)}</div>`],
        ["a browser check", "<p>Please enable JavaScript and disable any ad blocker to view this page.</p>"],
    ])("gives null for %s", async (_, html) => {
        expect(await extractPage(html)).toBeNull();
    });

    test.each([
        "<p>The studio cut its prices to keep its subscribers.</p>",
        "<p>The town is already a member of the guild, whose kiln is for members only.</p>",
        '<div class="comments"><p>Log in to read the comments.</p></div>',
        "<div hidden><p>Subscribe to continue reading</p></div>",
    ])("extracts a short article that contains %s", async (content) => {
        expect(await extractText(`<article>${HEADLINE}${OPENING}${content}</article>`)).toContain("Opening 2");
    });

    test("extracts a complete article that is marked as paid", async () => {
        expect(await extractText(`<script>{"isAccessibleForFree":false}</script>${createArticle()}`)).toBe(BODY_TEXT);
    });
});

describe("limits", () => {
    test("refuses a page over 10 MB", async () => {
        await expect(extractBytes(new Uint8Array(MAX_PAGE_BYTES + 1))).rejects.toMatchObject({
            code: "too-large",
            maxBytes: 10 * 1024 * 1024,
        });
    });

    test("refuses 513 levels of nesting", async () => {
        await expect(extractPage("<div>".repeat(513))).rejects.toMatchObject({ code: "too-deep", maxDepth: 512 });
    });

    test.each([
        ["elements", "<br>".repeat(MAX_HTML_ELEMENT_COUNT)],
        ["attributes", `<p${" a".repeat(MAX_HTML_ELEMENT_COUNT)}>`],
    ])("refuses too many %s", async (_, html) => {
        await expect(extractPage(html)).rejects.toMatchObject({ code: "too-large", maxElementCount: 200_000 });
    });

    test("accepts 512 levels of nesting", async () => {
        expect(await extractText("<div>".repeat(511) + OPENING + CLOSING)).toBe(BODY_TEXT);
    });

    test("does not count omitted end tags as nesting", async () => {
        expect(await extractText(createArticle("<p><font>Line".repeat(600)))).toContain("Closing 2");
    });
});
