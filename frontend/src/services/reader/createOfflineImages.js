import { fromBase64 } from "@exodus/bytes/base64.js";
import pLimit from "p-limit";

import { createYielder } from "../../utils/createYielder";
import { getFingerprint } from "../../utils/getFingerprint";
import { cleanImageUrl } from "../content/cleanUrl";
import { isEpisode } from "../library/records";
import { sanitizeArticle } from "./sanitizeArticle";

export const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
const MAX_ARTICLE_IMAGE_BYTES = 20 * 1024 * 1024;
const MAX_ARTICLE_IMAGE_COUNT = 100;
// Bounds the page's size when an article repeats a large image.
const MAX_INLINED_LENGTH = 2 * MAX_ARTICLE_IMAGE_BYTES;
const IMAGE_DIRECTORY = "images";
const MIME_TYPES_BY_EXTENSION = {
    avif: "image/avif",
    gif: "image/gif",
    jpg: "image/jpeg",
    png: "image/png",
    svg: "image/svg+xml",
    webp: "image/webp",
};
// Web views identify a raster format from its bytes, so these imprecise types can be stored as JPEG.
const UNSPECIFIC_MIME_TYPES = ["image/jpg", "application/octet-stream", "binary/octet-stream"];
const TRANSIENT_ERROR_CODES = ["offline", "unreachable", "timeout", "rate-limited"];

const getExtension = (contentType) => {
    const mimeType = contentType?.split(";")[0].trim().toLowerCase();
    if (UNSPECIFIC_MIME_TYPES.includes(mimeType)) return "jpg";
    return Object.keys(MIME_TYPES_BY_EXTENSION).find((extension) => MIME_TYPES_BY_EXTENSION[extension] === mimeType);
};

const isTransientError = (error) =>
    !error.isAppError || TRANSIENT_ERROR_CODES.includes(error.code) || error.status >= 500;

const isUrlAllowed = (url) => url.startsWith("https:") && cleanImageUrl(url) !== null;

const getPath = (fileName) => `${IMAGE_DIRECTORY}/${fileName}`;

const getImageStem = (itemKey, url) => `${itemKey}-${getFingerprint(url)}`;

/** The empty file whose presence records that no image of the item's current content is left to fetch. */
const getMarkerFileName = (item) => `${item.key}-${getFingerprint(item.fullFile ?? item.excerptFile ?? "")}.complete`;

/**
 * Stores the images of saved articles as `images/<item key>-<URL hash>.<extension>`. The directory listing is the only
 * state, so an interrupted run continues at the next one.
 */
export const createOfflineImages = ({ adapters, library, httpClient, connectivity, fullText, lifecycle }) => {
    const { fileStorage } = adapters;
    const runExclusively = pLimit(1);
    const fileNamesByItemKey = new Map();
    let indexPromise = null;
    // One time slice for all queued articles: requests that fail at once never reach the event loop.
    let yieldIfDue;

    const getFileNames = (itemKey) => fileNamesByItemKey.get(itemKey) ?? [];

    const addToIndex = (fileName) => {
        const [itemKey] = fileName.split("-");
        fileNamesByItemKey.set(itemKey, [...new Set([...getFileNames(itemKey), fileName])]);
    };

    // Without the listing, articles still show their remote images.
    const loadIndex = () =>
        (indexPromise ??= fileStorage.listFiles(IMAGE_DIRECTORY).then(
            (fileNames) => fileNames.forEach(addToIndex),
            () => (indexPromise = null),
        ));

    const writeFile = async (fileName, bytes) => {
        await fileStorage.writeBytes(getPath(fileName), bytes);
        addToIndex(fileName);
    };

    /** Stores the image at `url` unless it is stored already, and returns its size in bytes. */
    const storeImage = async (itemKey, url, maxBytes) => {
        const stem = getImageStem(itemKey, url);
        const storedFileName = getFileNames(itemKey).find((fileName) => fileName.startsWith(`${stem}.`));
        if (storedFileName) return fileStorage.getSize(getPath(storedFileName));
        const { bytes, contentType } = await httpClient.fetchResource({ url, maxBytes, isUrlAllowed });
        const extension = getExtension(contentType);
        if (!extension) return 0;
        await writeFile(`${stem}.${extension}`, bytes);
        return bytes.length;
    };

    const needsImages = (item) =>
        Boolean(item?.saved) && !isEpisode(item) && !getFileNames(item.key).includes(getMarkerFileName(item));

    const storeItemImages = async (itemKey) => {
        await yieldIfDue();
        await loadIndex();
        const item = library.items.get(itemKey);
        if (!needsImages(item) || !connectivity.isOnline()) return;
        const { imageUrls } = sanitizeArticle(item, await fullText.readContent(item));
        let remainingBytes = MAX_ARTICLE_IMAGE_BYTES;
        let isComplete = true;
        for (const url of imageUrls.slice(0, MAX_ARTICLE_IMAGE_COUNT)) {
            if (!library.items.get(itemKey)?.saved) return;
            try {
                remainingBytes -= await storeImage(itemKey, url, Math.min(MAX_IMAGE_BYTES, remainingBytes));
            } catch (error) {
                if (isTransientError(error)) isComplete = false;
            }
            await yieldIfDue();
        }
        if (isComplete) await writeFile(getMarkerFileName(item), new Uint8Array());
    };

    // A failure leaves the item without its marker, so the next scheduled run tries again.
    const enqueueItem = (itemKey) => {
        if (runExclusively.activeCount + runExclusively.pendingCount === 0) yieldIfDue = createYielder();
        return runExclusively(() => storeItemImages(itemKey)).catch(() => {});
    };

    const deleteUnusedFiles = async () => {
        // The items of a quarantined value are absent, but their files must stay with it.
        if (library.hasQuarantinedValues()) return;
        for (const [itemKey, fileNames] of fileNamesByItemKey) {
            if (library.items.get(itemKey)?.saved) continue;
            fileNamesByItemKey.delete(itemKey);
            // The marker sorts first, so that an interruption cannot leave it without its images.
            const markersFirst = [...fileNames].sort(
                (first, second) => second.endsWith(".complete") - first.endsWith(".complete"),
            );
            for (const fileName of markersFirst) await fileStorage.deleteFile(getPath(fileName));
        }
    };

    /** Deletes the images of unsaved articles and fetches missing ones. Deletion waits until now so that Undo works offline. */
    const reconcileImages = async () => {
        await loadIndex();
        await runExclusively(deleteUnusedFiles);
        await Promise.all(
            library.items
                .getAll()
                .filter(needsImages)
                .map((item) => enqueueItem(item.key)),
        );
    };

    /** Gives the images of `itemKey` to `newItemKey`, the same article in another feed. */
    const copyImages = async (itemKey, newItemKey) => {
        await loadIndex();
        for (const fileName of getFileNames(itemKey)) {
            const base64 = await fileStorage.readBase64(getPath(fileName));
            // The marker is empty, and describes the content of `itemKey` alone.
            if (base64) await writeFile(fileName.replace(itemKey, newItemKey), fromBase64(base64));
        }
    };

    const readDataUri = async (fileName) => {
        const [stem, extension] = fileName.split(".");
        const mimeType = MIME_TYPES_BY_EXTENSION[extension];
        const base64 = mimeType && (await fileStorage.readBase64(getPath(fileName)).catch(() => null));
        return [stem, base64 ? `data:${mimeType};base64,${base64}` : null];
    };

    /** Returns the sanitizer's `resolveImageUrl` option for one rendering of the item `itemKey`. */
    const loadImageResolver = async (itemKey) => {
        await loadIndex();
        const dataUrisByStem = new Map(await Promise.all(getFileNames(itemKey).map(readDataUri)));
        let inlinedLength = 0;
        return (url) => {
            const dataUri = dataUrisByStem.get(getImageStem(itemKey, url));
            inlinedLength += dataUri?.length ?? 0;
            return inlinedLength <= MAX_INLINED_LENGTH ? dataUri : null;
        };
    };

    library.items.subscribe(({ previous, next }) => {
        if (!next?.saved) return;
        if (!previous?.saved || getMarkerFileName(previous) !== getMarkerFileName(next)) enqueueItem(next.key);
    });
    lifecycle.addParticipant({ runScheduledWork: reconcileImages });

    return { loadImageResolver, copyImages, waitForPendingImages: () => runExclusively(() => {}) };
};
