import { createYielder } from "../../utils/createYielder";
import { summarizeHtml } from "../content/summarizeHtml";
import { getItemFileNames } from "../storage/createArticleFiles";
import { normalizeForMatching } from "./matchText";

const TEXT_DIRECTORY = "text";
const FILE_EXTENSION = ".json";

const getIndexPath = (feedId) => `${TEXT_DIRECTORY}/${feedId}${FILE_EXTENSION}`;

/**
 * Keeps one derived file per feed that maps each article file name to its normalized plain text, so that filters and
 * search open one file per feed. A missing or outdated entry is rebuilt when it is read, so a failed read, write or
 * deletion of these files is never an error.
 */
export const createTextIndex = ({ adapters: { fileStorage }, library }) => {
    const pendingTextsByFeedId = new Map();

    const readIndexFile = async (feedId) => {
        try {
            return JSON.parse(await fileStorage.readText(getIndexPath(feedId))) ?? {};
        } catch {
            return {};
        }
    };

    /** Resolves to the normalized text of the article file `fileName`, or to undefined when it cannot be read. */
    const readArticleText = async (fileName) => {
        const article = await library.articleFiles.readArticle(fileName).catch(() => null);
        return article ? normalizeForMatching(summarizeHtml(article.html, article.baseUrl).text) : undefined;
    };

    /** Holds the normalized `text` of a new article file until the next `loadFeedTexts` of its feed stores it. */
    const addText = (feedId, fileName, text) => {
        if (!pendingTextsByFeedId.has(feedId)) pendingTextsByFeedId.set(feedId, new Map());
        pendingTextsByFeedId.get(feedId).set(fileName, text);
    };

    const rebuildIndex = async (feedId, fileNames, storedTexts) => {
        const yieldIfDue = createYielder();
        const pendingTexts = pendingTextsByFeedId.get(feedId);
        const texts = {};
        let hasNewEntries = false;
        for (const fileName of fileNames) {
            texts[fileName] = storedTexts[fileName];
            if (texts[fileName] !== undefined) continue;
            texts[fileName] = pendingTexts?.get(fileName) ?? (await readArticleText(fileName));
            hasNewEntries ||= texts[fileName] !== undefined;
            await yieldIfDue();
        }
        if (hasNewEntries) await fileStorage.writeText(getIndexPath(feedId), JSON.stringify(texts)).catch(() => {});
        return texts;
    };

    /** Brings the index of `feedId` up to date and returns `getBodyText(item)`. Call it inside `library.withFeedLock`. */
    const loadFeedTexts = async (feedId) => {
        let texts = await readIndexFile(feedId);
        const feedItems = library.items.getPartition(feedId);
        const isIndexed = (fileName) => fileName === null || texts[fileName] !== undefined;
        if (!feedItems.every((item) => isIndexed(item.excerptFile) && isIndexed(item.fullFile))) {
            texts = await rebuildIndex(feedId, feedItems.flatMap(getItemFileNames), texts);
        }
        pendingTextsByFeedId.delete(feedId);
        return ({ excerptFile, fullFile, summary }) => {
            const feedText = texts[excerptFile] ?? normalizeForMatching(summary);
            return texts[fullFile] === undefined ? feedText : `${feedText}\n${texts[fullFile]}`;
        };
    };

    const storePendingTexts = async () => {
        for (const feedId of [...pendingTextsByFeedId.keys()]) {
            await library.withFeedLock(feedId, () => loadFeedTexts(feedId));
        }
    };

    const deleteFeedTexts = (feedId) => fileStorage.deleteFile(getIndexPath(feedId)).catch(() => {});

    const deleteUnusedFiles = async () => {
        for (const fileName of await fileStorage.listFiles(TEXT_DIRECTORY)) {
            const feedId = fileName.slice(0, -FILE_EXTENSION.length);
            if (library.items.getPartition(feedId).length === 0) await deleteFeedTexts(feedId);
        }
    };

    return { readArticleText, addText, loadFeedTexts, storePendingTexts, deleteFeedTexts, deleteUnusedFiles };
};
