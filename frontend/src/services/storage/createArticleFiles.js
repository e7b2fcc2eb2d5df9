import { createAppError } from "../../utils/createAppError";
import { getFingerprint } from "../../utils/getFingerprint";

const ARTICLE_DIRECTORY = "articles";
// Holds a second copy of each saved item's files, because the phone's backup leaves ARTICLE_DIRECTORY out.
const SAVED_DIRECTORY = "saved";

export const getItemFileNames = (item) => [item?.excerptFile, item?.fullFile].filter(Boolean);

/** Returns the `{ fileName, text }` that stores `content`, which is `{ html, baseUrl, chapters? }`. */
export const serializeArticle = (itemKey, content) => {
    const text = JSON.stringify(content);
    return { fileName: `${itemKey}-${getFingerprint(text)}.json`, text };
};

/** Stores the files that `excerptFile` and `fullFile` of the records in `items` name. */
export const createArticleFiles = ({ fileStorage, items }) => {
    const writtenFileNames = new Set();
    let pendingOperations = [];

    const getOwner = (fileName) => {
        const item = items.get(fileName.split("-")[0]);
        return getItemFileNames(item).includes(fileName) ? item : undefined;
    };

    const writeText = (path, text) =>
        fileStorage.writeText(path, text).catch((cause) => {
            throw createAppError("write-failed", `Writing file "${path}" failed`, { cause });
        });

    /** Writes a result of `serializeArticle`. Call it before storing the item that refers to the file. */
    const writeArticle = ({ fileName, text }) => {
        writtenFileNames.add(fileName);
        return writeText(`${ARTICLE_DIRECTORY}/${fileName}`, text);
    };

    const readText = async (fileName) =>
        (await fileStorage.readText(`${ARTICLE_DIRECTORY}/${fileName}`)) ??
        (await fileStorage.readText(`${SAVED_DIRECTORY}/${fileName}`));

    /** Returns the content in `fileName`, or null when `fileName` is null or the file is missing or unreadable. */
    const readArticle = async (fileName) => {
        if (!fileName) return null;
        try {
            return JSON.parse(await readText(fileName));
        } catch {
            return null;
        }
    };

    const copyToSavedDirectory = async (fileName) => {
        const text = await readText(fileName);
        if (text !== null) await writeText(`${SAVED_DIRECTORY}/${fileName}`, text);
    };

    const deleteIfUnreferenced = async (fileName) => {
        if (getOwner(fileName)) return;
        await fileStorage.deleteFile(`${ARTICLE_DIRECTORY}/${fileName}`);
        await fileStorage.deleteFile(`${SAVED_DIRECTORY}/${fileName}`);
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

    /** Returns the copies and deletions that item edits so far require. Run them once those edits are stored. */
    const takePendingOperations = () => {
        const operations = pendingOperations;
        pendingOperations = [];
        return operations;
    };

    /** Completes the file operations that an interruption cut short, and returns the names of all present files. */
    const reconcileFiles = async ({ canDelete, yieldIfDue }) => {
        const articleFileNames = new Set(await fileStorage.listFiles(ARTICLE_DIRECTORY));
        const savedFileNames = new Set(await fileStorage.listFiles(SAVED_DIRECTORY));
        const fileNames = new Set([...articleFileNames, ...savedFileNames]);
        for (const fileName of fileNames) {
            const owner = getOwner(fileName);
            if (!owner) {
                if (canDelete && !writtenFileNames.has(fileName)) await deleteIfUnreferenced(fileName);
            } else if (owner.saved && !savedFileNames.has(fileName)) {
                await copyToSavedDirectory(fileName);
            } else if (!owner.saved && savedFileNames.has(fileName) && articleFileNames.has(fileName)) {
                await fileStorage.deleteFile(`${SAVED_DIRECTORY}/${fileName}`);
            }
            await yieldIfDue();
        }
        return { has: (fileName) => fileNames.has(fileName) || writtenFileNames.has(fileName) };
    };

    return { writeArticle, readArticle, takePendingOperations, reconcileFiles };
};
