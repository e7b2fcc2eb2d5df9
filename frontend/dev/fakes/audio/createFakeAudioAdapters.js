import { createFakeDownloader } from "./createFakeDownloader";
import { createFakePlayer } from "./createFakePlayer";
import { createFakeFileProcessor, createFakeStreamProcessor } from "./createFakeSilenceProcessors";
import { serializeAudio } from "./fakeAudio";

/** The audio adapters for tests. `silenceMode` is "file" (as on iOS) or "stream" (as on Android). */
export const createFakeAudioAdapters = (adapters, { silenceMode = "file" } = {}) => {
    const streamProcessor = silenceMode === "stream" ? createFakeStreamProcessor() : null;
    return {
        player: createFakePlayer(adapters, streamProcessor),
        silenceProcessor: streamProcessor ?? createFakeFileProcessor(adapters),
        downloader: createFakeDownloader(adapters),
        /** Serves an episode at `url`. `audio` is `{ durationSec, cuts?: [{ startSec, lengthSec }] }`. */
        addAudio: (url, audio, headers) =>
            adapters.fetch.setResponse(url, {
                headers: { "content-type": "audio/mpeg", ...headers },
                body: serializeAudio(audio),
            }),
    };
};
