import { cleanImageUrl } from "../content/cleanUrl";
import { MAX_PAGE_BYTES } from "../content/extractArticle";
import { discoverFeeds } from "./discoverFeeds";

/** Finds icons for feeds that declare none, on each feed's own site. */
export const createFeedIcons = ({ library, httpClient, connectivity }) => {
    const { feeds } = library;
    const attemptedFeedIds = new Set();

    const findIconUrl = async (feed) => {
        const siteUrl = feed.siteUrl?.startsWith("http") ? feed.siteUrl : new URL("/", feed.url).href;
        const declaredUrl = await httpClient
            .fetchResource({ url: siteUrl, maxBytes: MAX_PAGE_BYTES })
            .then((page) => discoverFeeds(page).iconUrl)
            .catch(() => null);
        return cleanImageUrl(declaredUrl ?? "/favicon.ico", siteUrl);
    };

    const needsIcon = (feed) => feed?.isSubscribed && !feed.iconUrl && feed.lastFetchedAt !== null;

    const fetchMissingIcons = async () => {
        for (const { id } of feeds.getAll()) {
            if (!needsIcon(feeds.get(id)) || attemptedFeedIds.has(id)) continue;
            attemptedFeedIds.add(id);
            const iconUrl = await findIconUrl(feeds.get(id));
            if (!connectivity.isOnline()) return void attemptedFeedIds.delete(id);
            if (needsIcon(feeds.get(id))) feeds.update(id, { iconUrl });
            await library.flush();
        }
    };

    return { fetchMissingIcons };
};
