import { findDescendants, getText } from "../../xml/elements";
import { findAlternateUrl, findFirst } from "./fields";
import { resolveUrl } from "./resolveUrl";

const readIdAsUrl = (id) => resolveUrl(getText(id));

/** Describes Atom 0.3 and 1.0 for `readXmlFeed`. Each list of field names is in order of preference. */
export const ATOM_ADAPTER = {
    feedFields: {
        title: ["atom:title", "dc:title"],
        description: ["atom:subtitle", "atom:tagline", "itunes:summary"],
        author: ["atom:author", "itunes:author", "dc:creator"],
        language: ["dc:language"],
        icon: ["itunes:image", "webfeeds:icon", "atom:icon", "atom:logo"],
    },
    itemFields: {
        title: ["atom:title", "dc:title", "media:title"],
        author: ["atom:author", "dc:creator", "itunes:author"],
        date: [
            "atom:published",
            "atom:issued",
            "atom:created",
            "dc:date",
            "atom:pubdate",
            "atom:updated",
            "atom:modified",
        ],
    },
    findChannel: (root) => root,
    findItems: (root) => (root.name === "atom:entry" ? [root] : findDescendants(root, "atom:entry")),
    findSiteUrl: findAlternateUrl,
    findItemLink: (entry, fields, baseUrl) =>
        findAlternateUrl(fields, baseUrl) ?? findFirst(fields["atom:id"], readIdAsUrl),
    findItemGuid: (entry, fields) => findFirst(fields["atom:id"], getText),
};
