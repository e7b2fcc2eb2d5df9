import { createAppError } from "../../utils/createAppError";
import { createYielder } from "../../utils/createYielder";
import { bindLogin } from "./createCredentials";
import { discoverFeeds } from "./discoverFeeds";
import { parseFeedAddress } from "./feedUrl";
import { MAX_FEED_BYTES, parseFeed } from "./parseFeed";

const parseDownload = async (response, credentials) => ({
    url: response.permanentUrl,
    etag: response.etag,
    lastModified: response.lastModified,
    credentials,
    parsedFeed: response.isNotModified ? null : await parseFeed(response),
});

/**
 * Fetches and parses feeds without storing anything. A download is
 * `{ url, etag, lastModified, credentials, parsedFeed }`, with a null `parsedFeed` after a 304.
 */
export const createFeedLoader = ({ httpClient }) => {
    const fetchDocument = async (url, credentials, { etag, lastModified } = {}) => {
        const headers = {
            ...(etag && { "If-None-Match": etag }),
            ...(lastModified && { "If-Modified-Since": lastModified }),
        };
        const yieldIfDue = createYielder();
        const response = await httpClient.fetchResource({ url, credentials, headers, maxBytes: MAX_FEED_BYTES });
        if (response.isNotModified && !etag && !lastModified) {
            throw createAppError("not-a-feed", "Status 304 to an unconditional request");
        }
        // Assembling a large body and decoding it are too long for one task.
        await yieldIfDue();
        return response;
    };

    /** Returns the download at the feed's announced new URL if that parses as a feed, and `download` otherwise. */
    const followNewFeedUrl = async (download) => {
        const newFeedUrl = download.parsedFeed?.newFeedUrl;
        if (!newFeedUrl || newFeedUrl === download.url) return download;
        try {
            return await parseDownload(await fetchDocument(newFeedUrl, download.credentials), download.credentials);
        } catch {
            return download;
        }
    };

    /** Downloads `feed`, which needs only a `url`. The request is conditional if `feed` has validators. */
    const downloadFeed = async (feed, credentials) =>
        followNewFeedUrl(await parseDownload(await fetchDocument(feed.url, credentials, feed), credentials));

    /** An address without a scheme is tried over https, then over http unless that would expose a password. */
    const fetchAddress = async ({ url, isSchemeAssumed }, credentials) => {
        try {
            return await fetchDocument(url, credentials);
        } catch (error) {
            if (!isSchemeAssumed || credentials || error.code !== "unreachable") throw error;
            return fetchDocument(url.replace(/^https:/, "http:"));
        }
    };

    /**
     * Resolves what the user typed to `{ download }`, or to `{ choices: [{ url, title }] }` for a page that links to
     * several feeds. `login` is an optional `{ username, password }`.
     */
    const resolveAddress = async (text, login) => {
        const address = parseFeedAddress(text);
        const credentials = bindLogin(login ?? address.login, address.url);
        const response = await fetchAddress(address, credentials);
        try {
            return { download: await followNewFeedUrl(await parseDownload(response, credentials)) };
        } catch (error) {
            if (error.code !== "not-a-feed") throw error;
            const { feeds } = discoverFeeds(response);
            if (feeds.length === 0) throw error;
            return feeds.length > 1 ? { choices: feeds } : { download: await downloadFeed(feeds[0], credentials) };
        }
    };

    return { downloadFeed, resolveAddress };
};
