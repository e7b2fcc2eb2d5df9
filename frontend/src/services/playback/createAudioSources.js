import { createAppError } from "../../utils/createAppError";

/**
 * Chooses what the player loads for an episode. A source has a `uri`, and one of `stream` (see `resolveStream`),
 * `isDownload`, or the `timeline` and `thresholdDbfs` of a file without silence.
 */
export const createAudioSources = ({ connectivity, downloads, silenceCache, streamResolver }) => {
    const isPlayable = (item) => connectivity.isOnline() || downloads.getFileUri(item.key) !== null;

    const getSource = async (item, { thresholdDbfs, keepsPrefixes }) => {
        if (!isPlayable(item)) throw createAppError("offline", "The episode is not downloaded");
        const processedSource = await silenceCache.findSource(item, thresholdDbfs);
        if (processedSource) return processedSource;
        const downloadUri = downloads.getFileUri(item.key);
        if (downloadUri) return { uri: downloadUri, isDownload: true };
        const stream = await streamResolver.resolveStream(item, { keepsPrefixes });
        return { uri: stream.url, stream };
    };

    return { isPlayable, getSource };
};
