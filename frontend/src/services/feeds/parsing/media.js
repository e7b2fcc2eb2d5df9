// A media file is `{ url, type, byteCount, duration }`: an absolute URL and three strings, "" when not declared.

const AUDIO_EXTENSIONS = "mp3|m4a|m4b|aac|oga|ogg|opus|wav|flac|mpga|mp2|weba|aiff?";
const AUDIO_TYPE_PATTERN = new RegExp(`^(?:x-)?audio|^(?:application/)?(?:x-|\\.)?(?:${AUDIO_EXTENSIONS})\\b`, "i");
const AUDIO_URL_PATTERN = new RegExp(`\\.(?:${AUDIO_EXTENSIONS})(?:$|[?#&;])`, "i");
const IMAGE_TYPE_PATTERN = /^image|^img/i;
const IMAGE_URL_PATTERN = /\.(?:jpe?g|png|gif|webp|avif)(?:$|[?#&;])/i;
const OTHER_URL_PATTERN = /^[^?#]*\.(?:pdf|zip|torrent|epub)(?:$|[?#])/i;
/** iOS and Android both play these. */
const PORTABLE_AUDIO_PATTERN = /mpeg|mp3|mp4|m4a|aac/i;

export const isAudioUrl = (url) => AUDIO_URL_PATTERN.test(url);

// Generators apply one default type to every file, so a known extension overrides the declared type.
const isAudio = ({ url, type }) =>
    isAudioUrl(url) ||
    (AUDIO_TYPE_PATTERN.test(type) && !IMAGE_URL_PATTERN.test(url.split("?")[0]) && !OTHER_URL_PATTERN.test(url));

const isImage = ({ url, type }) => (IMAGE_TYPE_PATTERN.test(type) || IMAGE_URL_PATTERN.test(url)) && !isAudioUrl(url);

/** Returns the first audio file, preferring a format that both platforms play. */
export const selectAudio = (files) => {
    const audioFiles = files.filter(isAudio);
    if (audioFiles.length < 2) return audioFiles[0];
    return audioFiles.find(({ url, type }) => PORTABLE_AUDIO_PATTERN.test(type || url)) ?? audioFiles[0];
};

export const selectImage = (files) => files.find(isImage);

/** Returns the first audio enclosure, else the first one. Audio that is declared elsewhere outranks only an image. */
const selectEnclosure = (audio, enclosures) => {
    const enclosure = enclosures.length > 1 ? (enclosures.find(isAudio) ?? enclosures[0]) : enclosures[0];
    return !enclosure || (audio && audio !== enclosure && isImage(enclosure)) ? audio : enclosure;
};

export const getEnclosureFields = (audio, enclosures) => {
    const enclosure = selectEnclosure(audio, enclosures);
    const byteCount = Number((audio ?? enclosure)?.byteCount);
    return {
        enclosureUrl: enclosure?.url ?? null,
        enclosureBytes: Number.isSafeInteger(byteCount) && byteCount > 0 ? byteCount : null,
        // Native players reject a URL that contains spaces.
        audioUrl: audio?.url.replaceAll(" ", "%20") ?? null,
    };
};
