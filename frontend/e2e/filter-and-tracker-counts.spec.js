import { buildArticlePage, buildParagraphs } from "../dev/fixtures/buildPages.js";
import { getArticleUrl, getReaderFrame, openFromList, subscribeToJournal } from "./support/reader.js";
import { expect, test } from "./support/test.js";

const TRACKED_LINK = '<p>Read <a href="https://shop.example/?utm_source=feed">the report</a> for all the figures.</p>';
const PIXEL = '<img src="https://metrics.example/open.gif" width="1" height="1">';

test.describe("tracker counts", () => {
    test("the Reader says how many trackers it removed from the feed's text", async ({ app, page, site }) => {
        const script = '<script src="https://metrics.example/tag.js"></script>';
        await subscribeToJournal({ app, site }, [{ html: buildParagraphs(4) + TRACKED_LINK + PIXEL + script }]);
        await openFromList(app, "Article 1");
        await expect(getReaderFrame(page).getByText("3 trackers removed")).toBeVisible();
    });

    test("the count of an extracted article covers what extraction removed", async ({ app, page, site }) => {
        const html = buildParagraphs(3) + TRACKED_LINK + buildParagraphs(3);
        site.setRoute(getArticleUrl(1), { body: buildArticlePage({ title: "Article 1", html }) });
        await subscribeToJournal({ app, site }, [{ html: "<p>Only the opening sentence.</p>" }]);
        await openFromList(app, "Article 1");
        await expect(getReaderFrame(page).getByText(/^\d+ trackers? removed$/)).toBeVisible();
    });

    test("an article without trackers shows no count", async ({ app, page, site }) => {
        await subscribeToJournal({ app, site }, [{}]);
        await openFromList(app, "Article 1");
        await expect(getReaderFrame(page).getByText(/trackers? removed/)).toHaveCount(0);
    });
});
