import { getFingerprint } from "../../utils/getFingerprint";
import { watchFields } from "./createPlaybackStore";
import { normalizeChapters, parseChapters } from "./parseChapters";

const MAX_CHAPTER_FILE_BYTES = 1024 * 1024;
// A seek to a chapter can land slightly before its start.
const SEEK_TOLERANCE_SEC = 0.25;

/** Loads chapters, and keeps those of the current episode in the store. */
export const createChapters = ({ adapters, library, fullText, httpClient, credentials, playbackStore: store }) => {
    const { cacheStorage } = adapters;

    /** Publishers add chapters after release, so the cached copy is used only when the request fails. */
    const fetchChapters = async (item, url) => {
        const path = `chapters/${item.key}-${getFingerprint(url)}.json`;
        try {
            const feedCredentials = await credentials.getCredentials(library.feeds.get(item.feedId));
            const request = { url, maxBytes: MAX_CHAPTER_FILE_BYTES, credentials: feedCredentials };
            const chapters = parseChapters(await httpClient.fetchResource(request));
            await cacheStorage.writeText(path, JSON.stringify(chapters)).catch(() => {});
            return chapters;
        } catch (error) {
            const cachedText = await cacheStorage.readText(path);
            if (cachedText === null) throw error;
            return JSON.parse(cachedText);
        }
    };

    /** Returns `[{ startSec, title }]`. Chapters inside the feed take precedence, since they need no request. */
    const loadChapters = async (item) => {
        const { chapters, chaptersUrl } = await fullText.readContent(item, { prefersFeedText: true });
        if (chapters) return normalizeChapters(chapters);
        return chaptersUrl ? fetchChapters(item, chaptersUrl) : [];
    };

    watchFields(store, ["itemKey"], async ({ itemKey }) => {
        store.setState({ chapters: [], chaptersError: null });
        if (itemKey === null) return;
        const changes = await loadChapters(library.items.get(itemKey)).then(
            (chapters) => ({ chapters }),
            (chaptersError) => ({ chaptersError }),
        );
        if (store.getState().itemKey === itemKey) store.setState(changes);
    });

    watchFields(store, ["chapters", "positionSec"], (state) => {
        const hasStarted = ({ startSec }) => startSec <= state.positionSec + SEEK_TOLERANCE_SEC;
        const chapterIndex = state.chapters.findLastIndex(hasStarted);
        if (chapterIndex !== state.chapterIndex) store.setState({ chapterIndex });
    });

    return { loadChapters };
};
