const ABSOLUTE_URL_PATTERN = /^https?:\/\/[^\s/?#]+(?:[/?#]|$)/;
const SUBSCRIPTION_SCHEME_PATTERN = /^(?:feed|itpc|pcast|podcast|rss):(?:\/\/)?(https?:\/\/)?/i;
/** Each relative URL copies its base, so a very long base would multiply the size of a feed. */
const MAX_BASE_URL_LENGTH = 1024;
const WEB_PROTOCOLS = new Set(["http:", "https:"]);

/** Returns `url` as an absolute http or https URL, or null when it is empty, invalid or has another scheme. */
export const resolveUrl = (url, baseUrl) => {
    if (!url) return null;
    // URL is implemented in JavaScript on a phone, so the common case avoids it.
    if (ABSOLUTE_URL_PATTERN.test(url) && !url.includes("\n")) return url;
    if (baseUrl?.length > MAX_BASE_URL_LENGTH) return null;
    try {
        const { protocol, href } = new URL(/^www\./i.test(url) ? `https://${url}` : url, baseUrl ?? undefined);
        return WEB_PROTOCOLS.has(protocol) ? href : null;
    } catch {
        return null;
    }
};

/** Like `resolveUrl`, and also accepts the schemes of subscription links, such as "feed://" and "feed:https://". */
export const resolveFeedUrl = (url, baseUrl) =>
    resolveUrl(
        url.replace(SUBSCRIPTION_SCHEME_PATTERN, (_, protocol) => protocol ?? "https://"),
        baseUrl,
    );

const getHost = (url) => url?.match(/\/\/([^/?#]*)/)?.[1].toLowerCase();

/** Returns the base for relative URLs: the feed URL, unless another host than the site's serves the feed. */
export const selectBaseUrl = (feedUrl, siteUrl) =>
    siteUrl && getHost(siteUrl) !== getHost(feedUrl) ? siteUrl : (feedUrl ?? null);
