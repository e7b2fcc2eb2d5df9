import { createYielder } from "../../utils/createYielder";
import { summarizeHtml } from "../content/summarizeHtml";
import { getItemFileNames } from "../storage/createArticleFiles";
import { normalizeText } from "./matchText";

const TEXT_DIRECTORY = "text";

const getIndexPath = (feedId) => `${TEXT_DIRECTORY}/${feedId}.json`;

/**
 * Keeps one derived file per feed that maps each article file name to its normalized plain text, so that filters and
 * search open one file per feed. A missing or outdated entry is rebuilt when it is read.
 */
export const createTextIndex = ({ adapters: { fileStorage }, library }) => {
    const readIndexFile = async (feedId) => {
        try {
            return JSON.parse(await fileStorage.readText(getIndexPath(feedId))) ?? {};
        } catch {
            return {};
        }
    };

    const readArticleText = async (fileName) => {
        const article = await library.articleFiles.readArticle(fileName);
        return article ? normalizeText(summarizeHtml(article.html, article.baseUrl).text) : undefined;
    };

    /**
     * Brings the index of `feedId` up to date and returns `getBodyText(item)`. `newTexts` holds entries that the
     * caller has already computed. Call it inside `library.withFeedLock`.
     */
    const loadFeedTexts = async (feedId, newTexts = {}) => {
        const yieldIfDue = createYielder();
        const storedTexts = await readIndexFile(feedId);
        const texts = {};
        let hasNewEntries = false;
        for (const fileName of library.items.getPartition(feedId).flatMap(getItemFileNames)) {
            texts[fileName] = storedTexts[fileName];
            if (texts[fileName] !== undefined) continue;
            texts[fileName] = newTexts[fileName] ?? (await readArticleText(fileName));
            hasNewEntries ||= texts[fileName] !== undefined;
            await yieldIfDue();
        }
        // The index can be rebuilt, so filters and search still work when it cannot be written.
        if (hasNewEntries) await fileStorage.writeText(getIndexPath(feedId), JSON.stringify(texts)).catch(() => {});
        return (item) =>
            getItemFileNames(item)
                .map((fileName) => texts[fileName])
                .join("\n") || normalizeText(item.summary);
    };

    return { loadFeedTexts, deleteFeedTexts: (feedId) => fileStorage.deleteFile(getIndexPath(feedId)) };
};
