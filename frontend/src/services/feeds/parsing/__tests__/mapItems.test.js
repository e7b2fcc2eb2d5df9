import { runSteps } from "../../../xml/runSteps";
import { mapItems, MAX_FEED_BYTES } from "../mapItems";
import { parseRssItem } from "./feedDocuments";

test("refuses bodies that together grow past the size limit", async () => {
    const excerptHtml = "a".repeat(1024 * 1024);
    await expect(runSteps(mapItems(Array(51).fill(null), "", () => ({ excerptHtml })))).rejects.toMatchObject({
        code: "too-large",
        maxBytes: MAX_FEED_BYTES,
    });
});

test("cuts a plain-text body at 500,000 characters", async () => {
    const { excerptHtml } = await parseRssItem(`<description>${"a".repeat(500_001)}</description>`);
    expect(excerptHtml).toHaveLength("<p></p>".length + 500_000);
});
