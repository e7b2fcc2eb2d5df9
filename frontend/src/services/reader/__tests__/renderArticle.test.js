import { parseHtml } from "../../content/html/parseHtml";
import { findElements } from "../../content/html/tree";
import { createItemRecord } from "../../library/records";
import { renderArticle } from "../renderArticle";

const render = ({ html = "<p>Text</p>", trackerCount, item, ...options } = {}) =>
    renderArticle({
        item: createItemRecord({ title: "Title", publishedAt: new Date(2027, 0, 5).getTime(), ...item }),
        feed: { title: "The Journal" },
        content: { html, baseUrl: "https://journal.example/1", trackerCount },
        ...options,
    });

const findTags = (html, name) => findElements(parseHtml(html), (element) => element.name === name);

test("the header gives the source, date and reading time", () => {
    expect(render({ html: `<p>${"word ".repeat(700)}</p>` })).toMatch(/The Journal[\s\S]*January 5, 2027.*3 min read/);
});

test("text without spaces has a reading time by its characters", () => {
    expect(render({ html: `<p>${"海".repeat(1400)}</p>` })).toContain("3 min read");
});

test("an excerpt has no reading time", () => {
    expect(render({ notice: "offline" })).not.toContain("min read");
});

test("the title, author and source stay text", () => {
    const markup = '"><script>alert(1)</script>';
    const html = render({ item: { title: markup, author: `${markup}!` }, feed: { title: markup } });
    expect(findTags(html, "script")).toEqual([]);
    expect(findTags(html, "h1")[0].children.join("")).toBe(markup);
});

test("feed HTML cannot send a message to the app", () => {
    expect(render({ html: `<a href="#a" data-message='{"type":"close"}'>Tap</a>` })).not.toContain("data-message");
});

test("Open original is omitted for a link with another scheme", () => {
    expect(findTags(render({ item: { link: "javascript:alert(1)" }, notice: "failed" }), "a")).toEqual([]);
});

test("ids and fragment links are scoped to the article's index", () => {
    const html = render({ html: '<a href="#note">1</a><p id="note">Note</p>', index: 3 });
    expect(html).toContain('<a href="#a3-note">1</a><p id="a3-note">');
});

test("the tracker count adds those removed by extraction", () => {
    expect(render({ html: "<p>Text</p><script></script>", trackerCount: 2 })).toContain("3 trackers removed");
});

test("mostly Arabic text is right-to-left although it starts with a Latin word", () => {
    expect(render({ item: { title: "NASA" }, html: "<p>المكتبة التي تسافر على ظهر قارب</p>" })).toContain('dir="rtl"');
});

test("the item's image leads only content that has no image", () => {
    const item = { imageUrl: "https://images.example/lead.png" };
    expect(render({ item })).toContain("lead.png");
    expect(render({ item, html: '<img src="/own.png">' })).not.toContain("lead.png");
});
