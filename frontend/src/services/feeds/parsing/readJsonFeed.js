import { mapItems } from "./mapItems";
import { getEnclosureFields, selectAudio, selectImage } from "./media";
import { parseDate } from "./parseDate";
import { parseDuration } from "./parseDuration";
import { parseJson } from "./parseJson";
import { resolveUrl, selectBaseUrl } from "./resolveUrl";
import { convertBodyToHtml, convertTextToHtml, convertToPlainText } from "./text";

// Any value in the document can have a wrong type. These functions return an empty value for it.
const getString = (value) => (typeof value === "string" || typeof value === "number" ? String(value).trim() : "");
const getObjects = (value) => (Array.isArray(value) ? value.filter((entry) => entry && typeof entry === "object") : []);
const getPlainText = (value) => convertToPlainText(getString(value)) || null;
const getUrl = (value, baseUrl) => resolveUrl(getString(value), baseUrl);

/** Version 1.1 has `authors`; version 1 has `author`. */
const getAuthorName = ({ authors, author }) =>
    getPlainText(getObjects(authors)[0]?.name) ?? getPlainText(author?.name ?? author);

const readAttachment = (attachment, baseUrl) => ({
    url: getUrl(attachment.url, baseUrl),
    type: getString(attachment.mime_type),
    byteCount: getString(attachment.size_in_bytes),
    duration: getString(attachment.duration_in_seconds),
});

const readItem = (item, baseUrl, defaultAuthor) => {
    const id = getString(item.id) || null;
    const link = getUrl(item.url, baseUrl) ?? getUrl(item.external_url, baseUrl) ?? resolveUrl(id);
    const attachments = getObjects(item.attachments)
        .map((attachment) => readAttachment(attachment, baseUrl))
        .filter((file) => file.url);
    const audio = selectAudio(attachments);
    return {
        id,
        title: getPlainText(item.title),
        link,
        originalLink: null,
        author: getAuthorName(item) ?? defaultAuthor,
        publishedAt: parseDate(getString(item.date_published)) ?? parseDate(getString(item.date_modified)),
        excerptHtml:
            getString(item.content_html) ||
            convertTextToHtml(getString(item.content_text)) ||
            convertBodyToHtml(getString(item.summary)),
        baseUrl: link ?? baseUrl,
        ...getEnclosureFields(audio, attachments),
        durationSec: parseDuration(audio?.duration),
        imageUrl:
            getUrl(item.image, baseUrl) ?? getUrl(item.banner_image, baseUrl) ?? selectImage(attachments)?.url ?? null,
        chaptersUrl: null,
        chapters: null,
    };
};

/** Other JSON APIs have an `items` array too, so a feed without its version must at least have a title. */
const isJsonFeed = (document) =>
    /jsonfeed\.org/.test(getString(document?.version)) || (Array.isArray(document?.items) && getString(document.title));

/** Returns the JSON Feed in `text`, with each item's own `id`, or null. This generator pauses between items. */
export function* readJsonFeed(text, url) {
    const document = parseJson(text);
    if (!isJsonFeed(document)) return null;
    const siteUrl = getUrl(document.home_page_url, url);
    const baseUrl = selectBaseUrl(url, siteUrl);
    const author = getAuthorName(document);
    const items = yield* mapItems(getObjects(document.items), text, (item) => readItem(item, baseUrl, author));
    return {
        title: getPlainText(document.title),
        siteUrl,
        iconUrl: getUrl(document.icon, baseUrl) ?? getUrl(document.favicon, baseUrl),
        description: getPlainText(document.description),
        author,
        language: getPlainText(document.language),
        newFeedUrl: null,
        items,
    };
}
