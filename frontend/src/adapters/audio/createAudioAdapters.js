import { createTrackPlayer } from "./createTrackPlayer";
import { downloader } from "./downloader";
import { silenceProcessor } from "./silenceProcessor";

/** The phone's audio adapters. docs/listening.md describes their contracts. */
export const createAudioAdapters = () => ({ player: createTrackPlayer(), silenceProcessor, downloader });
