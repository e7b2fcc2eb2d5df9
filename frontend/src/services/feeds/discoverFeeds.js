import { Parser } from "htmlparser2";

import { decodeText } from "../content/decodeText";
import { normalizeText } from "../xml/normalizeText";
import { resolveFeedUrl, resolveUrl } from "./parsing/resolveUrl";

const MAX_FEED_COUNT = 20;
const MAX_TAG_COUNT = 1000;
const FEED_TYPE_PATTERN = /^(?:application|text)\/(?:(?:x[.-])?(?:rss|atom|rdf)(?:\+xml)?|feed\+json)\b/i;
/** Pages use these types for API and sitemap links too, so the URL or title must also suggest a feed. */
const GENERIC_TYPE_PATTERN = /^$|^(?:application|text)\/(?:xml|json)(?:$|;)/i;
const FEED_HINT_PATTERN = /\b(?:rss2?|atom|feeds?)\b|\bindex\.xml/i;
const FEED_PATH_PATTERN = /(?:\.(?:rss|atom)|(?:^|\/)(?:rss|atom|feed)(?:\.xml|\.json)?\/?|\/index\.xml)(?:$|\?)/i;
const COMMENTS_PATTERN = /\bcomments?\b/i;
/** Touch icons are 180 pixels wide by convention and seldom declare a size. */
const DEFAULT_SIZE_BY_RELATION = { "apple-touch-icon": 180, "apple-touch-icon-precomposed": 180, icon: 16 };

// Only these tags are tokenized, since pages reach 10 MB. Comments and scripts match so that they are skipped.
const RELEVANT_TAG_PATTERN =
    /<!--[^]*?(?:-->|$)|<script\b[^]*?(?:<\/script|$)|(<(?:link|base|a)\s(?:[^<>"]|"[^<"]*"){1,2000}>)/gi;

const readTags = (html) => {
    const tags = { link: [], base: [], a: [] };
    const parser = new Parser({ onopentag: (name, attributes) => attributes.href && tags[name]?.push(attributes) });
    let tagCount = 0;
    for (const [, tag] of html.matchAll(RELEVANT_TAG_PATTERN)) {
        if (!tag || (/^<a/i.test(tag) && !FEED_HINT_PATTERN.test(tag))) continue;
        parser.parseComplete(tag);
        if (++tagCount === MAX_TAG_COUNT) break;
    }
    return tags;
};

const getRelations = ({ rel = "" }) => rel.toLowerCase().split(/\s+/);

const isFeedLink = (link) => {
    const { href, type = "", title = "" } = link;
    const relations = getRelations(link);
    if (!relations.includes("alternate") && !relations.includes("feed")) return false;
    if (FEED_TYPE_PATTERN.test(type.trim())) return true;
    return GENERIC_TYPE_PATTERN.test(type.trim()) && !link.hreflang && FEED_HINT_PATTERN.test(`${href} ${title}`);
};

const isCommentsFeed = ({ url, title }) => COMMENTS_PATTERN.test(`${url} ${title ?? ""}`);

const listFeeds = (links, baseUrl) => {
    const feedByUrl = new Map();
    for (const { href, title = "" } of links) {
        const url = resolveFeedUrl(href.trim(), baseUrl);
        if (url && !feedByUrl.has(url)) feedByUrl.set(url, { url, title: normalizeText(title) || null });
        if (feedByUrl.size === MAX_FEED_COUNT) break;
    }
    return [...feedByUrl.values()].sort((first, second) => isCommentsFeed(first) - isCommentsFeed(second));
};

/** Returns the width of the icon that `link` declares, or 0 when it declares none or an SVG. */
const getIconSize = (link) => {
    const relation = getRelations(link).find((name) => Object.hasOwn(DEFAULT_SIZE_BY_RELATION, name));
    if (!relation || /svg/i.test(link.type ?? "") || /\.svg(?:$|\?)|^data:/i.test(link.href)) return 0;
    return Number.parseInt(link.sizes, 10) || DEFAULT_SIZE_BY_RELATION[relation];
};

const findIconUrl = (links, baseUrl) => {
    const icons = links.filter(getIconSize).sort((first, second) => getIconSize(second) - getIconSize(first));
    return resolveUrl(icons[0]?.href.trim(), baseUrl);
};

/**
 * Returns the feeds that an HTML page declares, with comment feeds last, and its largest icon or null. When it declares
 * no feed, the anchors that have a conventional feed path are returned.
 */
export const discoverFeeds = ({ bytes, url, contentType }) => {
    const tags = readTags(decodeText(bytes, contentType));
    const baseUrl = resolveUrl(tags.base[0]?.href.trim(), url) ?? url;
    const declaredFeeds = listFeeds(tags.link.filter(isFeedLink), baseUrl);
    const feedAnchors = tags.a.filter((anchor) => isFeedLink(anchor) || FEED_PATH_PATTERN.test(anchor.href));
    return {
        feeds: declaredFeeds.length > 0 ? declaredFeeds : listFeeds(feedAnchors, baseUrl),
        iconUrl: findIconUrl(tags.link, baseUrl),
    };
};
