import { createAppError } from "../../utils/createAppError";
import { MAX_URL_LENGTH } from "../content/cleanUrl";

const FEED_SCHEME_PATTERN = /^(?:feed|itpc|pcast|podcast):(?:\/\/)?/i;
const HTTP_SCHEME_PATTERN = /^https?:\/\//i;
const OTHER_SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

const createInvalidUrlError = () => createAppError("invalid-url", "The address is not an http: or https: URL");

const parseUrl = (text) => {
    try {
        return new URL(text);
    } catch {
        throw createInvalidUrlError();
    }
};

/** A password can hold a "%" that starts no escape sequence. */
const decodeUserInfo = (text) => {
    try {
        return decodeURIComponent(text);
    } catch {
        return text;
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
    if (address.length > MAX_URL_LENGTH) throw createInvalidUrlError();
    const url = parseUrl(isSchemeAssumed ? `https://${address}` : address);
    const [username, password] = [url.username, url.password].map(decodeUserInfo);
    if (isSchemeAssumed && !url.hostname.includes(".") && !url.port) throw createInvalidUrlError();
    url.username = "";
    url.password = "";
    url.hash = "";
    return { url: url.href, login: username || password ? { username, password } : null, isSchemeAssumed };
};

/** Returns the form in which feed URLs are compared: without the scheme and a trailing slash. */
export const normalizeFeedUrl = (url) => url.replace(HTTP_SCHEME_PATTERN, "").replace(/\/$/, "");

export const getHostname = (url) => new URL(url).hostname.replace(/^www\./, "");
