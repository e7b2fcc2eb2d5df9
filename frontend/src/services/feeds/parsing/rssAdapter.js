import { findChildren, getAttribute, getText } from "../../xml/elements";
import { findAlternateUrl, findValue, readUrl } from "./fields";
import { resolveUrl } from "./resolveUrl";

const PERMALINK_PATTERN = /^https?:\/\//i;

const readPermalink = (guid) => {
    const text = getText(guid);
    const isPermalink = getAttribute(guid, "ispermalink").toLowerCase() !== "false" && PERMALINK_PATTERN.test(text);
    return isPermalink ? resolveUrl(text) : null;
};

const findLink = (fields, baseUrl) =>
    findValue(fields, ["link"], readUrl, baseUrl) ?? findAlternateUrl(fields, baseUrl);

/** Describes RSS 0.9 to 2.0 for `readXmlFeed`. Each list of field names is in order of preference. */
export const RSS_ADAPTER = {
    feedFields: {
        title: ["title", "dc:title", "atom:title", "itunes:title"],
        description: ["description", "itunes:summary", "dc:description", "itunes:subtitle"],
        author: ["itunes:author", "googleplay:author", "dc:creator", "author", "atom:author", "managingeditor"],
        language: ["language", "dc:language"],
        icon: [
            "itunes:image",
            "googleplay:image",
            "webfeeds:icon",
            "image",
            "atom:icon",
            "atom:logo",
            "media:thumbnail",
        ],
    },
    itemFields: {
        title: ["title", "dc:title", "atom:title", "itunes:title", "media:title"],
        author: ["dc:creator", "author", "atom:author", "itunes:author"],
        date: [
            "pubdate",
            "dc:date",
            "atom:published",
            "dc:issued",
            "dc:created",
            "published",
            "date",
            "atom:updated",
            "dc:modified",
            "updated",
        ],
    },
    findChannel: (root) => (root.name === "channel" ? root : findChildren(root, "channel")[0]),
    // RSS 1.0 has its items beside the channel, and some generators wrap them in <items>.
    findItems: (root) => {
        const channels = findChildren(root, "channel");
        const wrappers = channels.flatMap((channel) => findChildren(channel, "items"));
        return [...channels, ...wrappers, root].flatMap((parent) => findChildren(parent, "item"));
    },
    findSiteUrl: findLink,
    findItemLink: (item, fields, baseUrl) =>
        findLink(fields, baseUrl) ??
        findValue(fields, ["guid"], readPermalink) ??
        resolveUrl(getAttribute(item, "rdf:about")),
    findItemGuid: (item, fields) =>
        findValue(fields, ["guid", "atom:id"], getText) ?? (getAttribute(item, "rdf:about") || null),
};
