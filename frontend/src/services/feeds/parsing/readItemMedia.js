import { findChildren, getAttribute, getText, groupByName } from "../../xml/elements";
import { normalizeText } from "../../xml/normalizeText";
import { findFirst, findValue, getLinkRelation, readUrl } from "./fields";
import { getEnclosureFields, isAudioUrl, selectAudio, selectImage } from "./media";
import { parseDuration, parseSeconds } from "./parseDuration";
import { resolveUrl } from "./resolveUrl";

const IMAGE_FIELDS = ["itunes:image", "googleplay:image", "podcast:image", "media:thumbnail", "image"];
const DURATION_FIELDS = ["itunes:duration", "duration", "googleplay:duration", "dc:extent"];
const NO_ELEMENTS = [];

const readFile = ({ attributes }, url) => ({
    url,
    type: (attributes.type || attributes["enc:type"] || attributes.medium || "").trim(),
    byteCount: attributes.length ?? attributes.filesize ?? attributes["enc:length"] ?? "",
    duration: attributes.duration?.trim() ?? "",
});

const readFiles = (elements, baseUrl) =>
    elements?.map((element) => readFile(element, readUrl(element, baseUrl))).filter((file) => file.url) ?? NO_ELEMENTS;

const readEnclosures = (fields, baseUrl) => {
    const links = fields["atom:link"]?.filter((link) => getLinkRelation(link) === "enclosure");
    const enclosures = fields.enclosure ?? fields["enc:enclosure"] ?? fields["atom:enclosure"];
    return readFiles(enclosures && links ? enclosures.concat(links) : (enclosures ?? links), baseUrl);
};

const readAlternateEnclosures = (fields, baseUrl) =>
    fields["podcast:alternateenclosure"]
        ?.flatMap((enclosure) =>
            findChildren(enclosure, "podcast:source").map((source) =>
                readFile(enclosure, resolveUrl(getAttribute(source, "uri"), baseUrl)),
            ),
        )
        .filter((file) => file.url) ?? NO_ELEMENTS;

const findAudio = (fields, enclosures, mediaFiles, link, baseUrl) =>
    selectAudio(enclosures) ??
    selectAudio(mediaFiles) ??
    selectAudio(readAlternateEnclosures(fields, baseUrl)) ??
    (link && isAudioUrl(link) ? { url: link, type: "", byteCount: "", duration: "" } : undefined);

const readDuration = (element) => parseDuration(getText(element));

const findDuration = (fields, audio, mediaFiles) =>
    findValue(fields, DURATION_FIELDS, readDuration) ??
    parseDuration(audio?.duration) ??
    parseDuration(mediaFiles.find((file) => file.duration)?.duration);

const readChapters = (element) => {
    const chapters = findChildren(element, "psc:chapter")
        .map((chapter) => ({
            startSec: parseSeconds(getAttribute(chapter, "start")),
            title: normalizeText(getAttribute(chapter, "title")),
        }))
        .filter((chapter) => chapter.startSec !== null)
        .sort((first, second) => first.startSec - second.startSec);
    return chapters.length > 0 ? chapters : null;
};

/** Adds to `fields` the Media RSS elements that are nested in the field `containerName`. */
const mergeNestedFields = (fields, containerName) => {
    if (!fields[containerName]) return;
    const nestedFields = groupByName(fields[containerName].flatMap((element) => element.children));
    for (const name in nestedFields) {
        if (name.startsWith("media:")) fields[name] = (fields[name] ?? NO_ELEMENTS).concat(nestedFields[name]);
    }
};

/** Returns the child elements of an item by name. Media RSS allows each of its elements at three levels. */
export const groupItemFields = (item) => {
    const fields = groupByName(item.children);
    mergeNestedFields(fields, "media:group");
    mergeNestedFields(fields, "media:content");
    return fields;
};

/** Returns the enclosure, duration, image and chapter fields of an item. */
export const readItemMedia = (fields, link, baseUrl) => {
    const enclosures = readEnclosures(fields, baseUrl);
    const mediaFiles = readFiles(fields["media:content"], baseUrl);
    const audio = findAudio(fields, enclosures, mediaFiles, link, baseUrl);
    const { enclosureUrl, enclosureBytes, audioUrl } = getEnclosureFields(audio, enclosures);
    return {
        enclosureUrl,
        enclosureBytes,
        audioUrl,
        durationSec: findDuration(fields, audio, mediaFiles),
        imageUrl:
            findValue(fields, IMAGE_FIELDS, readUrl, baseUrl) ??
            selectImage(mediaFiles.concat(enclosures))?.url ??
            null,
        chaptersUrl: findFirst(fields["podcast:chapters"], readUrl, baseUrl),
        chapters: findFirst(fields["psc:chapters"], readChapters),
    };
};
