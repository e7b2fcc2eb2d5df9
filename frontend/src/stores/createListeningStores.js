import { isEpisode } from "../services/library/records";
import { watchFields } from "../services/playback/createPlaybackStore";
import { createRevisionStore, filterChanges } from "./createDerivedStore";

/** The stores behind src/hooks/usePlayback.js. Only `playback` changes with the position. */
export const createListeningStores = ({ library, lifecycle, connectivity, playback, downloads }) => {
    const episodeChanges = filterChanges(library.items, ({ previous, next }) => isEpisode(next ?? previous));
    const currentEpisodeChanges = { subscribe: (listener) => watchFields(playback.store, ["itemKey"], listener) };
    return {
        playback: playback.store,
        queue: createRevisionStore([lifecycle.store, library.queue, episodeChanges, currentEpisodeChanges]),
        episodeLists: createRevisionStore([lifecycle.store, library.feeds, episodeChanges]),
        downloads: createRevisionStore([
            lifecycle.store,
            connectivity.store,
            library.settings,
            downloads.table,
            downloads.progressStore,
        ]),
    };
};
