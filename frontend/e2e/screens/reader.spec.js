import { buildParagraphs } from "../../dev/fixtures/buildPages.js";
import { SAMPLE_FEEDS } from "../../dev/fixtures/sampleFeeds.js";
import {
    getArticleUrl,
    getHeadline,
    getItem,
    getReaderFrame,
    openByLink,
    openFromList,
    scrollToArticle,
    scrollToTop,
    subscribeToJournal,
} from "../support/reader.js";
import { expect, test } from "../support/test.js";

const LONG_ARTICLE_TITLE = "Software that works in a tunnel";
const EXCERPT = {
    title: "The night ferry returns after eleven years",
    author: "Coast Desk",
    html: "<p>The first crossing sold out in nine minutes, and the harbor board is already planning a second boat…</p>",
};

const subscribeToSample = (app, title) => app.subscribe(SAMPLE_FEEDS.find((feed) => feed.title === title));

test("reader: article", async ({ app, page }) => {
    await subscribeToSample(app, "Idle Loop");
    await openByLink(app, LONG_ARTICLE_TITLE);
    await app.captureScreen("reader");

    await page.getByRole("button", { name: "More actions" }).click();
    await app.captureScreen("reader-menu");
    await page.getByRole("button", { name: "Close", exact: true }).click();

    await getReaderFrame(page).locator(".content img").first().click();
    await app.captureScreen("reader-image");
});

test("reader: rich content", async ({ app, page }) => {
    await subscribeToSample(app, "Idle Loop");
    await openByLink(app, LONG_ARTICLE_TITLE);
    await page.getByRole("button", { name: "Save", exact: true }).click();
    await scrollToTop(getReaderFrame(page).locator("pre").first());
    await app.captureScreen("reader-code");

    await scrollToTop(getReaderFrame(page).locator("table").first());
    await page.getByRole("button", { name: "Font size" }).click();
    await app.captureScreen("reader-font-size");
});

test("reader: right-to-left", async ({ app }) => {
    await subscribeToSample(app, "The Open Margin");
    const titles = await app.evaluate(({ services }) => services.library.items.getAll().map((item) => item.title));
    await openByLink(
        app,
        titles.find((title) => /[\u0590-\u06ff]/.test(title)),
    );
    await app.captureScreen("reader-right-to-left");
});

test("reader: next article and end of list", async ({ app, page, site }) => {
    const pixel = '<img src="https://metrics.example/open.gif" width="1" height="1">';
    await subscribeToJournal({ app, site }, [
        { title: "What the tide tables leave out", html: buildParagraphs(6) + pixel },
        { title: EXCERPT.title, author: EXCERPT.author },
    ]);
    await openFromList(app, "What the tide tables leave out");
    await scrollToTop(getReaderFrame(page).locator("article").first().locator("p").last());
    await expect(getHeadline(page, EXCERPT.title)).toBeInViewport();
    await app.captureScreen("reader-next-article");

    await scrollToArticle(page, EXCERPT.title);
    await scrollToTop(getReaderFrame(page).locator(".list-end"));
    await expect(getReaderFrame(page).getByText("That's everything")).toBeInViewport();
    await app.captureScreen("reader-list-end");
});

test("reader: full text states", async ({ app, page, site }) => {
    await subscribeToJournal({ app, site }, [EXCERPT]);
    await expect.poll(async () => (await getItem(app, EXCERPT.title)).fullTextState).toBe("failed");
    await openByLink(app, EXCERPT.title);
    await expect(getReaderFrame(page).getByText("Couldn't load the full article")).toBeVisible();
    await app.captureScreen("reader-failed");

    await app.goOffline();
    await expect(getReaderFrame(page).getByText("Full text unavailable offline")).toBeVisible();
    await app.captureScreen("reader-offline");

    await app.goOnline();
    site.setRoute(getArticleUrl(1), { body: buildParagraphs(40), bytesPerSecond: 20 });
    await getReaderFrame(page).getByRole("button", { name: "Try again" }).click();
    await expect(getReaderFrame(page).getByText("Loading full article…")).toBeVisible();
    await app.captureScreen("reader-loading");
});

test("reader: missing article", async ({ app, page }) => {
    await app.open("/reader?key=unknown");
    await expect(page.getByText("Article not found")).toBeVisible();
    await app.captureScreen("reader-missing");
});
