import { createDownloads } from "../downloads/createDownloads";
import { createAudioSources } from "./createAudioSources";
import { createChapters } from "./createChapters";
import { createEpisodeLists } from "./createEpisodeLists";
import { publishNowPlaying } from "./publishNowPlaying";
import { createPlayback } from "./createPlayback";
import { createPlaybackSettings } from "./createPlaybackSettings";
import { createPlaybackStore } from "./createPlaybackStore";
import { createPositions } from "./createPositions";
import { createQueue } from "./createQueue";
import { createSleepTimer } from "./createSleepTimer";
import { createStreamResolver } from "./createStreamResolver";
import { createTransport } from "./createTransport";
import { handleRemoteCommands } from "./handleRemoteCommands";
import { createSilenceCache } from "./silence/createSilenceCache";
import { removeSilenceInStream } from "./silence/removeSilenceInStream";
import { removeSilenceThroughFiles } from "./silence/removeSilenceThroughFiles";

/** Builds everything behind the listening screens, and returns the services that they use. */
export const createListeningServices = (appServices) => {
    const services = { ...appServices, playbackStore: createPlaybackStore() };

    services.playbackSettings = createPlaybackSettings(services);
    services.queue = createQueue(services);
    services.chapters = createChapters(services);
    services.episodeLists = createEpisodeLists(services);
    services.streamResolver = createStreamResolver(services);
    services.downloads = createDownloads(services);
    services.silenceCache = createSilenceCache(services);
    services.audioSources = createAudioSources(services);
    services.transport = createTransport(services);

    // These receive each progress event in this order. `playback` is last, because it may change the episode.
    const removeSilence =
        services.adapters.silenceProcessor.mode === "stream" ? removeSilenceInStream : removeSilenceThroughFiles;
    removeSilence(services);
    publishNowPlaying(services);
    services.positions = createPositions(services);
    services.sleepTimer = createSleepTimer(services);
    services.playback = createPlayback(services);
    handleRemoteCommands(services);

    const { playback, queue, chapters, episodeLists, downloads } = services;
    return { playback, queue, chapters, episodeLists, downloads };
};
