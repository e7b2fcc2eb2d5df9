import { getAttribute, getLocalName, groupByName } from "../../xml/elements";
import { parseXml } from "../../xml/parseXml";
import { ATOM_ADAPTER } from "./atomAdapter";
import { findFirst, findValue, readDate, readPersonName, readPlainText, readUrl, readXmlBase } from "./fields";
import { mapItems } from "./mapItems";
import { readBody } from "./readBody";
import { groupItemFields, readItemMedia } from "./readItemMedia";
import { selectBaseUrl } from "./resolveUrl";
import { RSS_ADAPTER } from "./rssAdapter";

const ADAPTER_BY_ROOT_NAME = {
    rss: RSS_ADAPTER,
    rdf: RSS_ADAPTER,
    channel: RSS_ADAPTER,
    feed: ATOM_ADAPTER,
    entry: ATOM_ADAPTER,
};

const readItem = (element, adapter, feed) => {
    const fields = groupItemFields(element);
    const xmlBase = readXmlBase(element, feed.baseUrl) ?? feed.xmlBase;
    const baseUrl = xmlBase ?? feed.baseUrl;
    const link = adapter.findItemLink(element, fields, baseUrl);
    const originalLink = findFirst(fields["feedburner:origlink"], readUrl, baseUrl);
    const body = readBody(fields, baseUrl);
    const media = readItemMedia(fields, link, baseUrl);
    return {
        id: adapter.findItemGuid(element, fields),
        title: findValue(fields, adapter.itemFields.title, readPlainText),
        link,
        originalLink,
        author: findValue(fields, adapter.itemFields.author, readPersonName) ?? feed.defaultAuthor,
        publishedAt: findValue(fields, adapter.itemFields.date, readDate),
        excerptHtml: body.html,
        baseUrl: body.baseUrl ?? xmlBase ?? originalLink ?? link ?? baseUrl,
        enclosureUrl: media.enclosureUrl,
        enclosureBytes: media.enclosureBytes,
        audioUrl: media.audioUrl,
        durationSec: media.durationSec,
        imageUrl: media.imageUrl,
        chaptersUrl: media.chaptersUrl,
        chapters: media.chapters,
    };
};

/** Returns the RSS or Atom feed in `text`, with each guid as `id`, or null. It pauses like `parseXml`. */
export function* readXmlFeed(text, url) {
    const root = yield* parseXml(text, Object.keys(ADAPTER_BY_ROOT_NAME));
    const adapter = root && ADAPTER_BY_ROOT_NAME[getLocalName(root)];
    if (!adapter) return null;
    const channel = adapter.findChannel(root);
    // An item that is still open at the end of a truncated download may lack its guid or enclosure.
    const itemElements = adapter.findItems(root).filter((element) => element.isClosed && element.children.length > 0);
    const fields = groupByName((channel ?? root).children);
    const title = findValue(fields, adapter.feedFields.title, readPlainText);
    const isEmptyFeed = channel?.isClosed && (channel !== root || title !== null || root.attributes.xmlns);
    if (itemElements.length === 0 && !isEmptyFeed) return null;

    const rootBase = readXmlBase(root, url);
    const xmlBase = (channel === root ? null : readXmlBase(channel, rootBase ?? url)) ?? rootBase;
    const siteUrl = adapter.findSiteUrl(fields, xmlBase ?? url);
    const baseUrl = xmlBase ?? selectBaseUrl(url, siteUrl);
    // Atom entries inherit the feed's author.
    const defaultAuthor = findFirst(fields["atom:author"], readPersonName);
    const feed = { baseUrl, xmlBase, defaultAuthor };
    const items = yield* mapItems(itemElements, text, (element) => readItem(element, adapter, feed));
    return {
        title,
        siteUrl,
        iconUrl: findValue(fields, adapter.feedFields.icon, readUrl, baseUrl),
        description: findValue(fields, adapter.feedFields.description, readPlainText),
        author: findValue(fields, adapter.feedFields.author, readPersonName),
        language:
            findValue(fields, adapter.feedFields.language, readPlainText) ?? (getAttribute(root, "xml:lang") || null),
        newFeedUrl: findFirst(fields["itunes:new-feed-url"], readUrl, null),
        items,
    };
}
