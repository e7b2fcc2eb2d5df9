// A fake audio file is the JSON text of `{ durationSec, cuts }`, where `cuts` is what silence removal would cut.
import { locateFile } from "./locateFile";

/** Returns the text at the file or remote `uri`, or null when there is none. */
export const readAudioText = async (adapters, uri, headers) => {
    const file = locateFile(adapters, uri);
    if (file) return file.storage.readText(file.path);
    const response = await adapters.fetch(uri, { headers }).catch(() => null);
    return response?.ok ? response.text() : null;
};

/** Returns the `{ durationSec, cuts }` in `text`, or null when it is not a fake audio file. */
export const parseAudio = (text) => (text?.startsWith('{"durationSec"') ? JSON.parse(text) : null);

export const serializeAudio = ({ durationSec, cuts = [] }) => JSON.stringify({ durationSec, cuts });

export const writeFileText = (adapters, uri, text) => {
    const { storage, path } = locateFile(adapters, uri);
    return storage.writeText(path, text);
};

/** Lets the promise chains that an event has started finish. It needs no timer, so it works with fake timers. */
export const flushPromises = async (iterationCount = 300) => {
    for (let index = 0; index < iterationCount; index++) await Promise.resolve();
};
