import { compareFeeds } from "../library/groupFeeds";
import { MAX_OPML_BYTES, parseOpml } from "./parseOpml";
import { serializeOpml } from "./serializeOpml";

export const createOpmlTransfer = ({ adapters: { documentPicker, sharing }, library, subscriptions }) => {
    /** Asks for a file and imports it. Resolves to the counts of `importFeeds`, or to null when the user cancels. */
    const importOpml = async () => {
        const file = await documentPicker.pickFile({ maxBytes: MAX_OPML_BYTES });
        return file ? subscriptions.importFeeds(await parseOpml(file.bytes)) : null;
    };

    const exportOpml = () => {
        const entries = library
            .getSubscribedFeeds()
            .sort(compareFeeds)
            .map(({ url, title, siteUrl, categoryId }) => ({
                url,
                title,
                siteUrl,
                category: library.categories.get(categoryId)?.name ?? null,
            }));
        return sharing.shareFile({ fileName: "Dogear.opml", text: serializeOpml(entries), mimeType: "text/x-opml" });
    };

    return { importOpml, exportOpml };
};
