import { createAppError } from "../../utils/createAppError";
import { createYielder } from "../../utils/createYielder";
import { getFingerprint, getFingerprintInSegments } from "../../utils/getFingerprint";
import { guardWrite } from "./guardWrite";

const ARTICLE_DIRECTORY = "articles";
// Holds a second copy of each saved item's files, because the phone's backup leaves ARTICLE_DIRECTORY out.
const SAVED_DIRECTORY = "saved";

export const getItemFileNames = (item) => [item?.excerptFile, item?.fullFile].filter(Boolean);

const getFileName = (itemKey, fingerprint) => `${itemKey}-${fingerprint}.json`;

/** Returns the `{ fileName, text }` that stores `content`, which is `{ html, baseUrl, chapters? }`. */
export const serializeArticle = (itemKey, content) => {
    const text = JSON.stringify(content);
    return { fileName: getFileName(itemKey, getFingerprint(text)), text };
};

/** Like `serializeArticle`, but yields to the UI, for `content` of hundreds of kilobytes. */
export const serializeLongArticle = async (itemKey, content) => {
    const text = JSON.stringify(content);
    return { fileName: getFileName(itemKey, await getFingerprintInSegments(text, createYielder())), text };
};

const parseArticle = (text) => {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
};

/** Stores the files that `excerptFile` and `fullFile` of the records in `items` name. */
export const createArticleFiles = ({ fileStorage, items }) => {
    // The files written before `reconcileFiles` has finished, whose items may not exist yet. Null afterwards.
    let recentFileNames = new Set();
    let pendingOperations = [];

    const getOwner = (fileName) => {
        const item = items.get(fileName.slice(0, fileName.indexOf("-")));
        return item?.excerptFile === fileName || item?.fullFile === fileName ? item : undefined;
    };

    const writeText = (path, text) => guardWrite(path, fileStorage.writeText(path, text));

    /** Writes a result of `serializeArticle`. Call it before storing the item that refers to the file. */
    const writeArticle = ({ fileName, text }) => {
        recentFileNames?.add(fileName);
        return writeText(`${ARTICLE_DIRECTORY}/${fileName}`, text);
    };

    const readText = async (directory, fileName) => {
        try {
            return await fileStorage.readText(`${directory}/${fileName}`);
        } catch (cause) {
            throw createAppError("read-failed", `Reading file "${fileName}" failed`, { cause });
        }
    };

    /**
     * Returns the content in `fileName`, or null when `fileName` is null or every copy is missing or damaged. Rejects
     * with "read-failed" when the file exists but cannot be read now.
     */
    const readArticle = async (fileName) => {
        if (!fileName) return null;
        return (
            parseArticle(await readText(ARTICLE_DIRECTORY, fileName)) ??
            parseArticle(await readText(SAVED_DIRECTORY, fileName))
        );
    };

    const copyToSavedDirectory = async (fileName) => {
        const text = getOwner(fileName)?.saved ? await readText(ARTICLE_DIRECTORY, fileName) : null;
        if (text !== null) await writeText(`${SAVED_DIRECTORY}/${fileName}`, text);
    };

    /** A file that cannot be deleted now is deleted at the next start-up. */
    const deleteFile = (directory, fileName) => fileStorage.deleteFile(`${directory}/${fileName}`).catch(() => {});

    const deleteIfUnreferenced = async (fileName) => {
        if (getOwner(fileName)) return;
        await deleteFile(ARTICLE_DIRECTORY, fileName);
        await deleteFile(SAVED_DIRECTORY, fileName);
    };

    items.subscribe(({ previous, next }) => {
        const previousFileNames = getItemFileNames(previous);
        const nextFileNames = getItemFileNames(next);
        for (const fileName of previousFileNames) {
            if (!nextFileNames.includes(fileName)) pendingOperations.push(() => deleteIfUnreferenced(fileName));
        }
        for (const fileName of next?.saved ? nextFileNames : []) {
            const isCopied = previous?.saved && previousFileNames.includes(fileName);
            if (!isCopied) pendingOperations.push(() => copyToSavedDirectory(fileName));
        }
    });

    /**
     * Awaits `storeItems`, then makes the copies and deletions that the stored item edits require. Resolves to the
     * error of a copy that could not be written, or null. What has not been done is retried by the next call.
     */
    const updateFilesAfter = async (storeItems) => {
        const operations = pendingOperations;
        pendingOperations = [];
        try {
            await storeItems();
        } catch (error) {
            pendingOperations = operations.concat(pendingOperations);
            throw error;
        }
        const yieldIfDue = createYielder();
        let writeError = null;
        for (const runOperation of operations) {
            await runOperation().catch((error) => {
                pendingOperations.push(runOperation);
                if (error.code === "write-failed") writeError = error;
            });
            await yieldIfDue();
        }
        return writeError;
    };

    /**
     * Completes the file operations that an interruption cut short; the next `updateFilesAfter` makes the copies.
     * Resolves to the Set of the names of all present files.
     */
    const reconcileFiles = async ({ canDelete }) => {
        const yieldIfDue = createYielder();
        const fileNames = new Set(await fileStorage.listFiles(ARTICLE_DIRECTORY));
        const savedFileNames = new Set(await fileStorage.listFiles(SAVED_DIRECTORY));
        for (const fileName of savedFileNames) {
            if (!fileNames.has(fileName)) fileNames.add(fileName);
            else if (getOwner(fileName)?.saved === false) await deleteFile(SAVED_DIRECTORY, fileName);
        }
        let fileCount = 0;
        for (const fileName of fileNames) {
            const owner = getOwner(fileName);
            if (owner?.saved && !savedFileNames.has(fileName))
                pendingOperations.push(() => copyToSavedDirectory(fileName));
            const isOrphan = !owner && canDelete && !recentFileNames?.has(fileName);
            if (isOrphan) await deleteIfUnreferenced(fileName);
            if (isOrphan || ++fileCount % 200 === 0) await yieldIfDue();
        }
        recentFileNames?.forEach((fileName) => fileNames.add(fileName));
        recentFileNames = null;
        return fileNames;
    };

    return { writeArticle, readArticle, deleteIfUnreferenced, updateFilesAfter, reconcileFiles };
};
