import { DAY_MS } from "../fixtures/durations.js";

const DEFAULT_DURATION_SEC = 600;

export const getAudioUrl = (index) => `https://media.example/${index}.mp3`;

/**
 * Returns the `buildRssFeed` items of `episodes`, newest first, one for each day before `now`. An episode is
 * `{ durationSec = 600, feedDurationSec, cuts, url }` and any other item field.
 */
export const buildEpisodeItems = (episodes, now) =>
    episodes.map(
        ({ durationSec = DEFAULT_DURATION_SEC, feedDurationSec = durationSec, cuts: _cuts, ...fields }, index) => ({
            id: `episode-${index}`,
            title: `Episode ${index}`,
            publishedAt: now - (index + 1) * DAY_MS,
            audio: { url: fields.url ?? getAudioUrl(index), durationSec: feedDurationSec, type: "audio/mpeg" },
            ...fields,
        }),
    );

/** Makes the audio of `episodes` available to the fake player and downloader. */
export const addEpisodeAudio = (adapters, episodes) =>
    episodes.forEach(({ durationSec = DEFAULT_DURATION_SEC, cuts, url }, index) =>
        adapters.addAudio(url ?? getAudioUrl(index), { durationSec, cuts }),
    );

/** Returns the keys under which `library` stores the feed items `items`. */
export const findItemKeys = (library, items) => {
    const storedItems = library.items.getAll();
    return items.map(({ id }) => storedItems.find((item) => item.id === id).key);
};
