import { useEffect, useState } from "react";
import { useShallow } from "zustand/react/shallow";

import { useAppStore, useServices } from "./AppContext";
import { useItem } from "./useLibrary";

const NO_CHAPTERS = { chapters: [], error: null };

/** Selects from the store of `createPlaybackStore`. The position changes twice a second, so select narrowly. */
export const usePlayback = (selector) => useAppStore("playback", selector);

export const useCurrentEpisode = () => useItem(usePlayback((state) => state.itemKey));

/** The playback status of the episode `itemKey`: "idle" unless it is the current one. */
export const useEpisodeStatus = (itemKey) =>
    usePlayback((state) => (state.itemKey === itemKey ? state.status : "idle"));

export const useQueue = () => useAppStore("queue", useShallow(useServices().queue.listItems));

export const useIsQueued = (itemKey) => {
    const { queue } = useServices();
    return useAppStore("queue", () => queue.isQueued(itemKey));
};

export const useContinueListening = () =>
    useAppStore("episodeLists", useShallow(useServices().episodeLists.listContinueListening));

export const useNewEpisodes = () => useAppStore("episodeLists", useShallow(useServices().episodeLists.listNewEpisodes));

/** `{ status, progress, byteCount, error }`, or undefined when the episode has no download. */
export const useDownload = (itemKey) => {
    const { downloads } = useServices();
    return useAppStore(
        "downloads",
        useShallow(() => downloads.getDownload(itemKey)),
    );
};

/** The item keys of all downloads, finished or not, newest first. */
export const useDownloadedKeys = () => useAppStore("downloads", useShallow(useServices().downloads.listKeys));

export const useDownloadUsage = () => useAppStore("downloads", useShallow(useServices().downloads.getUsage));

/** `{ chapters, error }` of any episode. `chapters` is empty while loading. */
export const useChapters = (item) => {
    const { chapters: chapterService, library } = useServices();
    const itemKey = item?.key;
    const [result, setResult] = useState(null);

    useEffect(() => {
        if (!itemKey) return undefined;
        let isCurrent = true;
        chapterService.loadChapters(library.items.get(itemKey)).then(
            (chapters) => isCurrent && setResult({ itemKey, chapters, error: null }),
            (error) => isCurrent && setResult({ itemKey, chapters: [], error }),
        );
        return () => {
            isCurrent = false;
        };
    }, [chapterService, library, itemKey]);

    return result && result.itemKey === itemKey ? result : NO_CHAPTERS;
};
