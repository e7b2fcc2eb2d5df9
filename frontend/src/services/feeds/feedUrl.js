import { createAppError } from "../../utils/createAppError";

const FEED_SCHEME_PATTERN = /^(?:feed|itpc|pcast|podcast):(?:\/\/)?/i;
const HTTP_SCHEME_PATTERN = /^https?:\/\//i;
const OTHER_SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

const createInvalidUrlError = () => createAppError("invalid-url", "The address is not an http: or https: URL");

const parseUrl = (text) => {
    try {
        const url = new URL(text);
        return { url, username: decodeURIComponent(url.username), password: decodeURIComponent(url.password) };
    } catch {
        throw createInvalidUrlError();
    }
};

/**
 * Parses an address as people type it into `{ url, login, isSchemeAssumed }`. `login` is the `{ username, password }`
 * that the address held, or null; `url` never holds it. Throws "invalid-url".
 */
export const parseFeedAddress = (text) => {
    const address = text.trim().replace(FEED_SCHEME_PATTERN, "");
    const isSchemeAssumed = !HTTP_SCHEME_PATTERN.test(address);
    if (isSchemeAssumed && (OTHER_SCHEME_PATTERN.test(address) || /\s/.test(address))) throw createInvalidUrlError();
    const { url, username, password } = parseUrl(isSchemeAssumed ? `https://${address}` : address);
    if (isSchemeAssumed && !url.hostname.includes(".") && !url.port) throw createInvalidUrlError();
    url.username = "";
    url.password = "";
    url.hash = "";
    return { url: url.href, login: username || password ? { username, password } : null, isSchemeAssumed };
};

/** Returns the form in which feed URLs are compared: without the scheme and a trailing slash. */
export const normalizeFeedUrl = (url) => url.replace(HTTP_SCHEME_PATTERN, "").replace(/\/$/, "");

export const getHostname = (url) => new URL(url).hostname.replace(/^www\./, "");

export const findFeedByUrl = (feeds, url) => {
    const normalizedUrl = normalizeFeedUrl(url);
    return feeds.find((feed) => normalizeFeedUrl(feed.url) === normalizedUrl);
};

/** Also finds a feed that was subscribed at `url` and has moved since. */
export const findFeedByAnyUrl = (feeds, url) => {
    const normalizedUrl = normalizeFeedUrl(url);
    return findFeedByUrl(feeds, url) ?? feeds.find((feed) => feed.syncKey === normalizedUrl);
};
