import {
    CASE_SENSITIVE_TRACKING_PARAMETERS,
    TRACKER_DOMAINS,
    TRACKER_URL_PATTERNS,
    TRACKING_PARAMETER_PREFIXES,
    TRACKING_PARAMETERS,
} from "../../constants/trackers";

// Servers commonly reject longer URLs.
export const MAX_URL_LENGTH = 8192;
// Matches URLs that need no normalization. They bypass `URL`, which is slow on a phone.
const NORMALIZED_URL_PATTERN = /^https?:\/\/[a-z0-9.-]+\/[\w!#$%&()*+,./:;=?@~-]*$/;
const ALLOWED_PROTOCOLS = new Set(["http:", "https:", "mailto:"]);
const TRACKER_URL_PATTERN = new RegExp(TRACKER_URL_PATTERNS.map((pattern) => pattern.source).join("|"));

const parseUrl = (url, baseUrl) => {
    try {
        return new URL(url, baseUrl);
    } catch {
        return null;
    }
};

/** Returns `url` as an absolute http, https or mailto URL without credentials, or null. */
export const resolveSafeUrl = (url, baseUrl) => {
    const trimmedUrl = url?.trim();
    if (!trimmedUrl || trimmedUrl.length > MAX_URL_LENGTH) return null;
    if (NORMALIZED_URL_PATTERN.test(trimmedUrl) && !trimmedUrl.includes("/.")) return trimmedUrl;
    const parsedUrl =
        (baseUrl && parseUrl(trimmedUrl, baseUrl)) ||
        parseUrl(trimmedUrl.startsWith("//") ? `https:${trimmedUrl}` : trimmedUrl);
    if (!parsedUrl || !ALLOWED_PROTOCOLS.has(parsedUrl.protocol)) return null;
    if (parsedUrl.username || parsedUrl.password) Object.assign(parsedUrl, { username: "", password: "" });
    return parsedUrl.href;
};

const isTrackingParameter = (parameter) => {
    // An "amp;" prefix is the remainder of an ampersand that the publisher escaped twice.
    const name = parameter.split("=", 1)[0].replace(/^amp;/, "");
    const lowerCaseName = name.toLowerCase();
    return (
        TRACKING_PARAMETERS.has(lowerCaseName) ||
        CASE_SENSITIVE_TRACKING_PARAMETERS.has(name) ||
        TRACKING_PARAMETER_PREFIXES.some((prefix) => lowerCaseName.startsWith(prefix))
    );
};

/** Filters a query or fragment, given with its leading "?" or "#". Other parameters keep their order and encoding. */
const filterParameters = (component) => {
    if (!component.includes("=")) return component;
    const parameters = component
        .slice(1)
        .split("&")
        .filter((parameter) => !isTrackingParameter(parameter));
    return parameters.length > 0 ? component[0] + parameters.join("&") : "";
};

/** Removes tracking parameters from the query and fragment of a URL returned by `resolveSafeUrl`. */
export const removeTrackingParameters = (url) => {
    if (!url.includes("=")) return url;
    const [, path, query = "", fragment = ""] = /^([^?#]*)(\?[^#]*)?(#.*)?/.exec(url);
    return path + filterParameters(query) + filterParameters(fragment);
};

/** Returns whether an http or https URL returned by `resolveSafeUrl` is on the blocklist. */
export const isTrackerUrl = (url) => {
    const address = url.slice(url.indexOf("//") + 2).toLowerCase();
    let domain = address.slice(0, address.indexOf("/")).replace(/\.?(?::\d+)?$/, "");
    while (domain.includes(".")) {
        if (TRACKER_DOMAINS.has(domain)) return true;
        domain = domain.slice(domain.indexOf(".") + 1);
    }
    return TRACKER_URL_PATTERN.test(address);
};

/** Returns `url` as an absolute https URL, upgrading http, or null for any other scheme. */
export const resolveHttpsUrl = (url, baseUrl) => {
    const safeUrl = resolveSafeUrl(url, baseUrl);
    if (safeUrl?.startsWith("http:")) return resolveSafeUrl(`https${safeUrl.slice("http".length)}`);
    return safeUrl?.startsWith("https:") ? safeUrl : null;
};

/** Returns an absolute http, https or mailto URL without tracking parameters, or null. */
export const cleanLinkUrl = (url, baseUrl) => {
    const safeUrl = resolveSafeUrl(url, baseUrl);
    return safeUrl && removeTrackingParameters(safeUrl);
};

/** Returns an absolute https URL without tracking parameters, or null when `url` is invalid or on the blocklist. */
export const cleanImageUrl = (url, baseUrl) => {
    const httpsUrl = resolveHttpsUrl(url, baseUrl);
    return httpsUrl && !isTrackerUrl(httpsUrl) ? removeTrackingParameters(httpsUrl) : null;
};
