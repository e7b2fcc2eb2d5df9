import { PODCAST_PREFIX_DOMAINS } from "../../constants/podcastPrefixes";

const URL_PATTERN = /^(https?):\/\/([^/?#]+)(\/[^?#]*)(.*)$/i;
// The first path segment that is a host name and has a path after it. Podtrac's "redirect.mp3" is not a host.
const TARGET_PATTERN = /\/(?:(https?):\/\/?)?(?!redirect\.\w+\/)((?:[a-z\d-]+\.)+[a-z]{2,}(?::\d+)?\/.+)$/i;

const isPrefixHost = (host) => PODCAST_PREFIX_DOMAINS.some((domain) => `.${host}`.endsWith(`.${domain}`));

/** Returns the URL that the analytics redirects at the start of `url` lead to, or `url` when it has none. */
export const removeAnalyticsPrefixes = (url) => {
    const [, scheme, host, path, queryAndFragment] = URL_PATTERN.exec(url) ?? [];
    const target = host && isPrefixHost(host.toLowerCase()) && TARGET_PATTERN.exec(path);
    if (!target) return url;
    const [, targetScheme = scheme, hostAndPath] = target;
    return removeAnalyticsPrefixes(`${targetScheme}://${hostAndPath}${queryAndFragment}`);
};
