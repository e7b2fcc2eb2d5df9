import { buildArticlePage, buildParagraphs } from "../../../../dev/fixtures/buildPages";
import { extractArticle } from "../extractArticle";

const extractFigure = async (figureHtml) => {
    const page = buildArticlePage({ title: "Sea wall", html: buildParagraphs(3) + figureHtml + buildParagraphs(3) });
    const bytes = new TextEncoder().encode(page);
    return (await extractArticle({ bytes, url: "https://journal.example/1", contentType: "text/html" })).html;
};

test("a caption inside an image's paragraph becomes a figcaption, with a space before its credit", async () => {
    const caption = '<span class="caption-text"><span>The wall at dawn.</span><span>Photo Desk</span></span>';
    const html = await extractFigure(`<p><img src="/wall.jpg">${caption}</p>`);
    expect(html).toContain("<figcaption>The wall at dawn. Photo Desk");
});

test("a figure that advertises a subscription is removed", async () => {
    const caption = '<figcaption><a href="https://shop.example/">Subscribe to our magazine</a> today</figcaption>';
    expect(await extractFigure(`<figure><img src="/cover.jpg">${caption}</figure>`)).not.toContain("cover.jpg");
});

test("a figure whose caption only mentions subscriptions is kept", async () => {
    const html = await extractFigure(
        '<figure><img src="/chart.jpg"><figcaption>Subscriptions by year</figcaption></figure>',
    );
    expect(html).toContain("chart.jpg");
});
