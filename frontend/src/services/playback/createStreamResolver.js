import { createAppError } from "../../utils/createAppError";
import { getFingerprint } from "../../utils/getFingerprint";
import { bindLogin } from "../feeds/createCredentials";
import { parseFeedAddress } from "../feeds/feedUrl";
import { getAuthorizationHeaders, USER_AGENT } from "../network/createHttpClient";
import { removeAnalyticsPrefixes } from "./removeAnalyticsPrefixes";

const EXTENSION_PATTERN = /\.(mp3|m4a|m4b|mp4|aac|wav|flac|ogg|opus)$/i;

const EXTENSIONS_BY_MEDIA_TYPE = {
    "audio/mpeg": "mp3",
    "audio/mp4": "m4a",
    "audio/x-m4a": "m4a",
    "audio/aac": "aac",
    "audio/wav": "wav",
    "audio/x-wav": "wav",
};

// iOS chooses the decoder of a local file by its extension.
const getExtension = (url, mediaType) =>
    EXTENSION_PATTERN.exec(new URL(url).pathname)?.[1].toLowerCase() ?? EXTENSIONS_BY_MEDIA_TYPE[mediaType] ?? "mp3";

/**
 * Follows an episode's redirects before a native player or downloader sees its URL. Those then get credentials only
 * for the feed's own host, and the same file: two requests to the first URL can lead to files with different ads.
 */
export const createStreamResolver = ({ library, httpClient, credentials }) => {
    const probeUrl = async (url, feedCredentials) => {
        const response = await httpClient.fetchResource({
            url,
            headers: { Range: "bytes=0-1" },
            credentials: feedCredentials,
            skipsBody: true,
        });
        const mediaType = response.contentType?.split(";")[0].trim().toLowerCase();
        if (mediaType === "text/html") throw createAppError("not-audio", "Response Content-Type is text/html");
        return {
            url: response.url,
            headers: { "User-Agent": USER_AGENT, ...getAuthorizationHeaders(feedCredentials, response.url) },
            extension: getExtension(response.url, mediaType),
            version: getFingerprint(response.etag ?? response.lastModified ?? response.url),
        };
    };

    /**
     * Returns `{ url, headers, extension, version, isPrefixRemoved }`. `version` changes when the file does.
     * Analytics prefixes are bypassed, unless that fails or `keepsPrefixes` is set.
     */
    const resolveStream = async (item, { keepsPrefixes = false } = {}) => {
        const { url, login } = parseFeedAddress(item.enclosureUrl);
        const feedCredentials =
            bindLogin(login, url) ?? (await credentials.getCredentials(library.feeds.get(item.feedId)));
        const directUrl = keepsPrefixes ? url : removeAnalyticsPrefixes(url);
        const directStream = directUrl === url ? null : await probeUrl(directUrl, feedCredentials).catch(() => null);
        return { ...(directStream ?? (await probeUrl(url, feedCredentials))), isPrefixRemoved: directStream !== null };
    };

    return { resolveStream };
};
