// A browser delivers no custom scheme, so each flow opens the route that the phone's handler resolves the link to.
import { resolveSystemLink } from "../src/utils/resolveSystemLink.js";
import { getButton, getField } from "./support/controls.js";
import { buildStoryFeed } from "./support/feedActions.js";
import { expect, test } from "./support/test.js";

const FEED_URL = "https://gazette.example/feed.xml";

for (const link of ["feed://gazette.example/feed.xml", `feed:${FEED_URL}`]) {
    test(`${link} opens Add Feed, which fetches nothing until asked`, async ({ app, page, site }) => {
        site.setRoute(FEED_URL, { body: buildStoryFeed("Gazette", 2) });

        await app.open(resolveSystemLink(link));

        await expect(getField(page, "Address")).toHaveValue(/gazette\.example\/feed\.xml$/);
        expect(app.getRequestedUrls()).toEqual([]);
        await getButton(page, "Find feed").click();
        await getButton(page, "Subscribe").click();
        await expect(getButton(page, "Gazette, 2 unread")).toBeVisible();
    });
}

test("a link keeps its query and its percent-encoding", async ({ app, page }) => {
    const url = `${FEED_URL}?token=a%2Fb%26c+d&format=rss`;

    await app.open(resolveSystemLink(`feed:${url}`));

    await expect(getField(page, "Address")).toHaveValue(url);
});

test("a link to a local file is refused", async ({ app, page }) => {
    await app.open(resolveSystemLink("feed:file:///feed.xml"));

    await getButton(page, "Find feed").click();

    await expect(page.getByRole("alert")).toContainText("Not a valid feed");
});
