import { readFile } from "node:fs/promises";

import { buildArticlePage, buildParagraphs } from "../dev/fixtures/buildPages.js";
import {
    evaluateInReader,
    getArticleUrl,
    getHeadline,
    getItem,
    getReaderFrame,
    openByLink,
    openFromList,
    scrollToArticle,
    scrollToTop,
    selectMenuAction,
    subscribeToJournal,
} from "./support/reader.js";
import { expect, test } from "./support/test.js";

const EXCERPT = { html: "<p>Only the opening sentence.</p>" };
const LAST_SENTENCE = "This closing sentence appears only on the site, and never in the feed.";
const FULL_PAGE = {
    body: buildArticlePage({ title: "Article 1", html: `${buildParagraphs(6)}<p>${LAST_SENTENCE}</p>` }),
};

const getTop = (locator) => locator.evaluate((element) => element.getBoundingClientRect().top);
const expectRead = (app, title, read) => expect.poll(async () => (await getItem(app, title)).read).toBe(read);
const expectFullTextState = (app, state) =>
    expect.poll(async () => (await getItem(app, "Article 1")).fullTextState).toBe(state);

test("acceptance check 4: an excerpt-only item shows its full article, with no script element", async ({
    app,
    page,
    site,
}) => {
    site.setRoute(getArticleUrl(1), FULL_PAGE);
    await subscribeToJournal({ app, site }, [EXCERPT]);
    await openFromList(app, "Article 1");
    await expect(getReaderFrame(page).getByText(LAST_SENTENCE)).toBeVisible();
    await expect(getReaderFrame(page).locator("script")).toHaveCount(0);
});

test("acceptance check 5: a tracking pixel is not requested and a link loses utm_source", async ({
    app,
    page,
    site,
}) => {
    const photoUrl = "https://images.example/photo.svg";
    const html = `<p><a href="https://shop.example/offer?id=7&utm_source=feed">The offer</a></p>
        <img src="https://metrics.example/open.gif" width="1" height="1"><img src="${photoUrl}" alt="A photo">`;
    await subscribeToJournal({ app, site }, [{ html: html + buildParagraphs(4) }]);
    await openFromList(app, "Article 1");
    await expect(getReaderFrame(page).getByAltText("A photo")).not.toHaveJSProperty("naturalWidth", 0);
    await getReaderFrame(page).getByRole("link", { name: "The offer" }).click();

    const getOpenedUrls = () => app.evaluate(({ adapters }) => adapters.linking.openedUrls);
    await expect.poll(getOpenedUrls).toEqual(["https://shop.example/offer?id=7"]);
    expect(app.getRequestedUrls()).toContain(photoUrl);
    expect(app.getRequestedUrls().filter((url) => /metrics\.example|utm_/.test(url))).toEqual([]);
});

test("acceptance check 11: a saved article opens from Saved offline, in full, under the banner", async ({
    app,
    page,
    site,
}) => {
    site.setRoute(getArticleUrl(1), FULL_PAGE);
    await subscribeToJournal({ app, site }, [EXCERPT]);
    await openFromList(app, "Article 1");
    await page.getByRole("button", { name: "Save", exact: true }).click();
    await expectFullTextState(app, "done");

    await app.goOffline();
    await openFromList(app, "Article 1", "/saved");
    await expect(getReaderFrame(page).getByText(LAST_SENTENCE)).toBeVisible();
    await expect(page.getByText("Offline – showing saved content").last()).toBeVisible();
});

test("acceptance check 12: the next article renders below the first, which becomes read", async ({
    app,
    page,
    site,
}) => {
    await subscribeToJournal({ app, site }, [{}, {}, {}]);
    await openFromList(app, "Article 1");
    await expectRead(app, "Article 1", false);
    await scrollToArticle(page, "Article 2");

    expect(await getTop(getHeadline(page, "Article 2"))).toBeGreaterThan(await getTop(getHeadline(page, "Article 1")));
    await expectRead(app, "Article 1", true);
    await expectRead(app, "Article 2", false);
});

test("articles shorter than the screen are read in turn, up to the end of the list", async ({ app, page, site }) => {
    await subscribeToJournal({ app, site }, [EXCERPT, EXCERPT, EXCERPT]);
    await openFromList(app, "Article 1");
    await expect(getHeadline(page, "Article 2")).toBeInViewport();
    await expectRead(app, "Article 1", false);

    await scrollToArticle(page, "Article 3");
    await expectRead(app, "Article 2", true);
    await getReaderFrame(page).getByRole("button", { name: "Back to list" }).click();
    await expectRead(app, "Article 3", true);
});

test("the toolbar acts on the article in view", async ({ app, page, site }) => {
    await subscribeToJournal({ app, site }, [{}, {}]);
    await openFromList(app, "Article 1");
    await scrollToArticle(page, "Article 2");
    await expectRead(app, "Article 1", true);
    await page.getByRole("button", { name: "Save", exact: true }).click();
    await page.getByRole("button", { name: "Share", exact: true }).click();

    expect((await getItem(app, "Article 2")).saved).toBe(true);
    expect(await app.evaluate(({ adapters }) => adapters.sharing.sharedLinks)).toEqual([
        { url: getArticleUrl(2), title: "Article 2" },
    ]);
});

test("100 articles keep the page small, and released ones return in position", async ({ app, page, site }) => {
    test.slow();
    await subscribeToJournal({ app, site }, Array(100).fill({}));
    await openFromList(app, "Article 1");
    const getDocumentTop = (element) => element.getBoundingClientRect().top + window.scrollY;
    const countElements = () => getReaderFrame(page).locator(".slot *").count();

    for (let number = 2; number <= 10; number++) await scrollToArticle(page, `Article ${number}`);
    const tenthTop = await getHeadline(page, "Article 10").evaluate(getDocumentTop);
    const earlyElementCount = await countElements();
    for (let number = 11; number <= 100; number++) await scrollToArticle(page, `Article ${number}`);
    await expect(getHeadline(page, "Article 10")).toHaveCount(0);
    expect(await countElements()).toBeLessThan(2 * earlyElementCount);

    await evaluateInReader(page, (_body, top) => window.scrollTo(0, top), tenthTop);
    await expect(getHeadline(page, "Article 9")).toBeAttached();
    expect(Math.abs(await getTop(getHeadline(page, "Article 10")))).toBeLessThan(2);
});

test("changing the font size keeps the paragraph in position", async ({ app, page, site }) => {
    await subscribeToJournal({ app, site }, [{ html: buildParagraphs(30) }]);
    await openByLink(app, "Article 1");
    const paragraph = getReaderFrame(page).locator(".content p").nth(12);
    await scrollToTop(paragraph);
    await page.getByRole("button", { name: "Font size" }).click();
    await page.getByRole("button", { name: "Increase font size" }).click({ clickCount: 4, delay: 50 });

    await expect(paragraph).toHaveCSS("font-size", "22px");
    expect(Math.abs(await getTop(paragraph))).toBeLessThan(4);
});

test("widening the screen keeps the article in view", async ({ app, page, site }) => {
    await subscribeToJournal({ app, site }, [{ html: buildParagraphs(30) }, {}]);
    await openFromList(app, "Article 1");
    await scrollToArticle(page, "Article 2");
    await expectRead(app, "Article 1", true);
    await page.setViewportSize({ width: 844, height: 390 });
    await expect.poll(() => evaluateInReader(page, () => window.innerWidth)).toBeGreaterThan(700);
    await expect(getHeadline(page, "Article 2")).toBeInViewport();
});

test("an image that loads above the viewport does not move the text", async ({ app, page, site }) => {
    const imageUrl = "https://journal.example/slow.svg";
    const body = '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="400"/>';
    site.setRoute(imageUrl, { body, contentType: "image/svg+xml", delayMs: 2000 });
    await subscribeToJournal({ app, site }, [{ html: `<img src="${imageUrl}" alt="Slow">${buildParagraphs(30)}` }]);
    await openByLink(app, "Article 1");
    const paragraph = getReaderFrame(page).locator(".content p").nth(12);
    await scrollToTop(paragraph);

    await expect(getReaderFrame(page).getByAltText("Slow")).toHaveJSProperty("naturalHeight", 400);
    await expect.poll(async () => Math.abs(await getTop(paragraph))).toBeLessThan(2);
});

test("a reloaded web view returns to the article in view", async ({ app, page, site }) => {
    await page.clock.install();
    await subscribeToJournal({ app, site }, [{}, {}, {}, {}]);
    await openFromList(app, "Article 1");
    await scrollToArticle(page, "Article 3");
    await expectRead(app, "Article 2", true);
    await page.clock.runFor(1000);

    const reload = page.waitForEvent("framenavigated");
    await page.locator('iframe[title="Article"]').evaluate((frame) => frame.contentWindow.location.reload());
    await reload;
    await expect(getHeadline(page, "Article 3")).toBeInViewport();
    await expectRead(app, "Article 3", false);
});

test("a footnote link stays inside its article when two articles use the same id", async ({ app, page, site }) => {
    const buildItem = (number) => ({
        html: `<p>Claim<sup><a href="#note">${number}</a></sup></p>${buildParagraphs(8)}<p id="note">Note ${number}</p>`,
    });
    await subscribeToJournal({ app, site }, [buildItem(1), buildItem(2)]);
    await openFromList(app, "Article 1");
    await scrollToArticle(page, "Article 2");
    await getReaderFrame(page).getByRole("link", { name: "2", exact: true }).click();
    await expect(getReaderFrame(page).getByText("Note 2")).toBeInViewport();
});

test("an image that fails shows its alt text", async ({ app, page, site }) => {
    const html = `<img src="https://journal.example/missing.png" alt="A map of the harbor">${buildParagraphs(4)}`;
    await subscribeToJournal({ app, site }, [{ html }]);
    await openByLink(app, "Article 1");
    await expect(getReaderFrame(page).getByText("A map of the harbor")).toBeVisible();
});

test("a failed fetch shows the excerpt with Open original, and can be tried again", async ({ app, page, site }) => {
    await subscribeToJournal({ app, site }, [EXCERPT]);
    await expectFullTextState(app, "failed");
    await openByLink(app, "Article 1");
    const frame = getReaderFrame(page);
    await expect(frame.getByRole("link", { name: "Open original" })).toHaveAttribute("href", getArticleUrl(1));
    await expect(frame.getByText("Only the opening sentence.")).toBeVisible();

    site.setRoute(getArticleUrl(1), FULL_PAGE);
    await frame.getByRole("button", { name: "Try again" }).click();
    await expect(frame.getByText(LAST_SENTENCE)).toBeVisible();
});

test("an excerpt says that its full text is unavailable offline, and loads on reconnect", async ({
    app,
    page,
    site,
}) => {
    await subscribeToJournal({ app, site }, [EXCERPT]);
    await expectFullTextState(app, "failed");
    await app.goOffline();
    await openByLink(app, "Article 1");
    await expect(getReaderFrame(page).getByText("Full text unavailable offline")).toBeVisible();

    site.setRoute(getArticleUrl(1), FULL_PAGE);
    await app.goOnline();
    await expect(getReaderFrame(page).getByText(LAST_SENTENCE)).toBeVisible();
});

test("Load full article works on a long article, and the user can switch back", async ({ app, page, site }) => {
    site.setRoute(getArticleUrl(1), FULL_PAGE);
    await subscribeToJournal({ app, site }, [{ html: buildParagraphs(4) }]);
    await openByLink(app, "Article 1");
    await selectMenuAction(page, "Load full article");
    await expect(getReaderFrame(page).getByText(LAST_SENTENCE)).toBeVisible();
    await selectMenuAction(page, "Show feed text");
    await expect(getReaderFrame(page).getByText(LAST_SENTENCE)).toHaveCount(0);
});

test("Share as file exports the article as an HTML document", async ({ app, page, site }) => {
    await subscribeToJournal({ app, site }, [{}]);
    await openByLink(app, "Article 1");
    const downloadPromise = page.waitForEvent("download");
    await selectMenuAction(page, "Share as file");
    const download = await downloadPromise;

    expect(download.suggestedFilename()).toBe("Article 1.html");
    expect(await readFile(await download.path(), "utf8")).toContain('<h1 class="headline">Article 1</h1>');
});

test("the page's policy blocks a script, a frame and a connection", async ({ app, page, site }) => {
    await subscribeToJournal({ app, site }, [{}]);
    await openByLink(app, "Article 1");
    await evaluateInReader(page, (body) => {
        window.blockedDirectives = [];
        document.addEventListener("securitypolicyviolation", (event) => {
            window.blockedDirectives.push(event.effectiveDirective);
        });
        body.append(Object.assign(document.createElement("script"), { text: "document.title = 'ran'" }));
        body.append(Object.assign(document.createElement("iframe"), { src: "https://journal.example/frame" }));
        fetch("https://journal.example/connection").catch(() => {});
    });
    await expect
        .poll(() => evaluateInReader(page, () => [...new Set(window.blockedDirectives)].sort()))
        .toEqual(["connect-src", "frame-src", "script-src-elem"]);
});
