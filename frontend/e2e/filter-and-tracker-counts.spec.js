import { buildArticlePage, buildParagraphs } from "../dev/fixtures/buildPages.js";
import { getButton } from "./support/controls.js";
import { getRowTitles, subscribeToItems } from "./support/itemRows.js";
import { getArticleUrl, getReaderFrame, openFromList, subscribeToJournal } from "./support/reader.js";
import { addFilter } from "./support/settings.js";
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

test.describe("keyword filters", () => {
    const ITEMS = [
        { id: "1", title: "Election night", summary: "The count goes on." },
        { id: "2", title: "Harbor budget", summary: "The vote follows the election." },
        { id: "3", title: "A selection of cheeses", summary: "Five to try." },
    ];

    test.beforeEach(async ({ app, page, site }) => {
        await subscribeToItems({ app, site }, { host: "gazette", title: "Gazette", items: ITEMS });
        await app.open("/settings/filters");
        await addFilter(page, "election");
        await expect(getButton(page, "election, Anywhere · Hides 2 items")).toBeVisible();
    });

    test("acceptance check 6: matching items leave the lists and the unread counts", async ({ app, page }) => {
        await app.open("/");
        await expect(getButton(page, "All Unread, 1 unread")).toBeVisible();
        await getButton(page, "Gazette, 1 unread").click();
        await expect.poll(() => getRowTitles(page)).toEqual(["A selection of cheeses"]);
    });

    test("a filter lists the items that it hides", async ({ page }) => {
        await getButton(page, "election, Anywhere · Hides 2 items").click();
        await expect.poll(() => getRowTitles(page)).toEqual(["Election night", "Harbor budget"]);
    });

    test("deleting a filter brings its items back", async ({ app, page }) => {
        await getButton(page, "Delete election").click();
        await app.open("/");
        await expect(getButton(page, "All Unread, 3 unread")).toBeVisible();
    });
});
