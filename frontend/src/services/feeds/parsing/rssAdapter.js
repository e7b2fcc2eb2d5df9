import { findChild, findDescendants, getAttribute, getText } from "../../xml/elements";
import { findAlternateUrl, findFirst, readUrl } from "./fields";
import { resolveUrl } from "./resolveUrl";

const PERMALINK_PATTERN = /^https?:\/\//i;

const readPermalink = (guid) => {
    const text = getText(guid);
    const isPermalink = getAttribute(guid, "ispermalink").toLowerCase() !== "false" && PERMALINK_PATTERN.test(text);
    return isPermalink ? resolveUrl(text) : null;
};

const findLink = (fields, baseUrl) => findFirst(fields.link, readUrl, baseUrl) ?? findAlternateUrl(fields, baseUrl);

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
    findChannel: (root) => (root.name === "channel" ? root : findChild(root, "channel")),
    // RSS 1.0 has its items beside the channel, and some generators wrap them in another element.
    findItems: (root) => findDescendants(root, "item"),
    findSiteUrl: findLink,
    findItemLink: (item, fields, baseUrl) =>
        findLink(fields, baseUrl) ??
        findFirst(fields.guid, readPermalink) ??
        resolveUrl(getAttribute(item, "rdf:about")),
    findItemGuid: (item, fields) =>
        findFirst(fields.guid ?? fields["atom:id"], getText) ?? (getAttribute(item, "rdf:about") || null),
};
