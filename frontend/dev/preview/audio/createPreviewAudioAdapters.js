import { createPreviewDownloader } from "./createPreviewDownloader";
import { createPreviewPlayer } from "./createPreviewPlayer";
import { createPreviewSilenceProcessor } from "./createPreviewSilenceProcessor";

export const createPreviewAudioAdapters = (adapters) => ({
    player: createPreviewPlayer(adapters),
    silenceProcessor: createPreviewSilenceProcessor(adapters),
    downloader: createPreviewDownloader(adapters),
});
