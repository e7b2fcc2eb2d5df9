import { buildParagraphs } from "../dev/fixtures/buildPages.js";
import { getReaderFrame, openByLink, openFromList, subscribeToJournal } from "./support/reader.js";
import { expect, test } from "./support/test.js";

const ITEM = { html: `<img src="https://images.example/harbor.svg" alt="The harbor">${buildParagraphs(4)}` };

const listImageFiles = (app) =>
    app.evaluate(async ({ adapters }) =>
        (await adapters.fileStorage.listFiles("images")).filter((fileName) => fileName.endsWith(".svg")),
    );

const expectStoredImageOffline = async (app) => {
    await expect.poll(() => listImageFiles(app)).toHaveLength(1);
    await app.goOffline();
    await openFromList(app, "Article 1", "/saved");
    const image = getReaderFrame(app.page).getByAltText("The harbor");
    await expect(image).toHaveAttribute("src", /^data:image\/svg\+xml;base64,/);
    await expect(image).not.toHaveJSProperty("naturalWidth", 0);
};

test.beforeEach(async ({ app, site }) => {
    await subscribeToJournal({ app, site }, [ITEM]);
    await openByLink(app, "Article 1");
});

test("a saved article shows its images offline", async ({ app, page }) => {
    await page.getByRole("button", { name: "Save", exact: true }).click();
    await expectStoredImageOffline(app);
});

test("an article saved offline gets its images on reconnect", async ({ app, page }) => {
    await app.goOffline();
    await page.getByRole("button", { name: "Save", exact: true }).click();
    await app.goOnline();
    await expectStoredImageOffline(app);
});

test("the images of an unsaved article are deleted by the next start", async ({ app, page }) => {
    await page.getByRole("button", { name: "Save", exact: true }).click();
    await expect.poll(() => listImageFiles(app)).toHaveLength(1);
    await page.getByRole("button", { name: "Unsave" }).click();
    await app.reload();
    await expect.poll(() => listImageFiles(app)).toEqual([]);
});

test("a tapped image opens full screen, where it can be pinched and panned", async ({ page }) => {
    await getReaderFrame(page).getByAltText("The harbor").click();
    const image = page.getByRole("dialog").getByAltText("The harbor");
    await expect(image).toBeVisible();
    const initialBox = await image.boundingBox();

    const client = await page.context().newCDPSession(page);
    const performGesture = async (getTouchXs) => {
        const getTouchPoints = (step) => getTouchXs(step).map((x, id) => ({ x, y: 420, id }));
        await client.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: getTouchPoints(0) });
        for (let step = 1; step <= 10; step++) {
            await client.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: getTouchPoints(step) });
        }
        await client.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    };

    await performGesture((step) => [165 - 12 * step, 225 + 12 * step]);
    await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(1.5 * initialBox.width);
    const zoomedBox = await image.boundingBox();
    await performGesture((step) => [100 + 10 * step]);
    await expect.poll(async () => (await image.boundingBox()).x).toBeGreaterThan(zoomedBox.x + 40);

    await page.getByRole("button", { name: "Close image" }).click();
    await expect(image).toBeHidden();
});
