import { getButton } from "./controls.js";

export const addFilter = async (page, term) => {
    await page.getByRole("textbox", { name: "Word or phrase to hide" }).fill(term);
    await getButton(page, "Add filter").click();
};

export const importOpmlFile = async (page, text, buttonName = "Import OPML") => {
    const chooserPromise = page.waitForEvent("filechooser");
    await getButton(page, buttonName).click();
    await (await chooserPromise).setFiles({ name: "feeds.opml", mimeType: "text/xml", buffer: Buffer.from(text) });
};
