// A media file is `{ url, type, byteCount, duration }`: an absolute URL and three strings, "" when not declared.

const AUDIO_EXTENSIONS = "mp3 m4a m4b aac oga ogg opus wav flac mpga mp2 weba aif aiff".split(" ");
const KIND_BY_EXTENSION = new Map([
    ...AUDIO_EXTENSIONS.map((extension) => [extension, "audio"]),
    ..."jpg jpeg png gif webp avif".split(" ").map((extension) => [extension, "image"]),
    ..."pdf zip torrent epub".split(" ").map((extension) => [extension, "other"]),
]);
const AUDIO_TYPE_PATTERN = new RegExp(
    `^(?:x-)?audio|^(?:application/)?(?:x-|\\.)?(?:${AUDIO_EXTENSIONS.join("|")})\\b`,
    "i",
);
const IMAGE_TYPE_PATTERN = /^image|^img/i;
/** iOS and Android both play these. */
const PORTABLE_AUDIO_PATTERN = /mpeg|mp3|mp4|m4a|aac/i;

const getKindFromExtension = (path) => KIND_BY_EXTENSION.get(path.slice(path.lastIndexOf(".") + 1).toLowerCase());

const getKindFromUrl = (url) => {
    const queryIndex = url.indexOf("?");
    return getKindFromExtension(queryIndex === -1 ? url : url.slice(0, queryIndex));
};

const getKindFromType = (type) =>
    AUDIO_TYPE_PATTERN.test(type) ? "audio" : IMAGE_TYPE_PATTERN.test(type) ? "image" : null;

// Generators apply one default type to every file, so the extension of the path overrides the declared type. The
// extension at the end of a query, as in "download.php?file=1.mp3", is the weakest evidence.
const getKind = ({ url, type }) => getKindFromUrl(url) ?? getKindFromType(type) ?? getKindFromExtension(url);

const isAudio = (file) => getKind(file) === "audio";

const isImage = (file) => getKind(file) === "image";

export const isAudioUrl = (url) => getKindFromUrl(url) === "audio";

/** Returns the first audio file, preferring a format that both platforms play. */
export const selectAudio = (files) => {
    if (files.length === 0) return undefined;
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
