import { buildJournalFeed, JOURNAL_FEED_URL } from "../../dev/fixtures/journalFeed.js";
import { expect } from "./test.js";

export { getArticleUrl } from "../../dev/fixtures/journalFeed.js";

/** `items` are those of `buildJournalFeed`. */
export const subscribeToJournal = async ({ app, site }, items) => {
    site.setRoute(JOURNAL_FEED_URL, { body: buildJournalFeed(items, Date.now()) });
    await app.subscribe(JOURNAL_FEED_URL);
};

export const getItem = (app, title) =>
    app.evaluate(async ({ services: { library } }, itemTitle) => {
        await library.waitForItems();
        return library.items.getAll().find((item) => item.title === itemTitle);
    }, title);

export const getReaderFrame = (page) => page.frameLocator('iframe[title="Article"]');

export const getHeadline = (page, title) => getReaderFrame(page).getByRole("heading", { name: title, exact: true });

/** Runs `pageFunction(body, argument)` inside the Reader's document. */
export const evaluateInReader = (page, pageFunction, argument) =>
    getReaderFrame(page).locator("body").evaluate(pageFunction, argument);

export const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

const waitForArticle = async (page, title) => {
    await expect(getHeadline(page, title)).toBeVisible();
    await expect(page.getByRole("progressbar", { name: "Loading article" })).toBeHidden();
};

/** Opens the article `title` by tapping its row in the list at `route`. */
export const openFromList = async (app, title, route = "/items?scope=unread") => {
    await app.open(route);
    await app.page.getByText(title, { exact: true }).click();
    await waitForArticle(app.page, title);
};

/** Opens the article `title` by its link, without a list. */
export const openByLink = async (app, title) => {
    await app.open(`/reader?key=${(await getItem(app, title)).key}`);
    await waitForArticle(app.page, title);
};

/** Scrolls down until the article `title` has been appended, and puts its headline at the top. */
export const scrollToArticle = async (page, title) => {
    await expect(async () => {
        if ((await getHeadline(page, title).count()) > 0) return;
        await evaluateInReader(page, () => window.scrollBy(0, window.innerHeight));
        throw new Error(`"${title}" has not been appended`);
    }).toPass({ intervals: [20], timeout: 15_000 });
    await scrollToTop(getHeadline(page, title));
};

export const selectMenuAction = async (page, name) => {
    await page.getByRole("button", { name: "More actions" }).click();
    await page.getByRole("button", { name }).click();
    await expect(page.getByRole("button", { name: "Share as file" })).toBeHidden();
};
