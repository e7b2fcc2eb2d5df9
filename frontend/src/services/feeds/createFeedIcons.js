import { cleanImageUrl } from "../content/cleanUrl";
import { MAX_PAGE_BYTES } from "../content/extractArticle";
import { discoverFeeds } from "./discoverFeeds";

/** Finds icons for feeds that declare none, on each feed's own site. */
export const createFeedIcons = ({ library, httpClient, connectivity }) => {
    const attemptedFeedIds = new Set();

    const findIconUrl = async (feed) => {
        const siteUrl = feed.siteUrl?.startsWith("http") ? feed.siteUrl : new URL("/", feed.url).href;
        const declaredUrl = await httpClient
            .fetchResource({ url: siteUrl, maxBytes: MAX_PAGE_BYTES })
            .then((page) => discoverFeeds(page).iconUrl)
            .catch(() => null);
        return cleanImageUrl(declaredUrl ?? "/favicon.ico", siteUrl);
    };

    const fetchMissingIcons = async () => {
        for (const feed of library.getSubscribedFeeds()) {
            if (feed.iconUrl || feed.lastFetchedAt === null || attemptedFeedIds.has(feed.id)) continue;
            attemptedFeedIds.add(feed.id);
            const iconUrl = await findIconUrl(feed);
            if (!connectivity.isOnline()) return void attemptedFeedIds.delete(feed.id);
            library.feeds.update(feed.id, { iconUrl });
            await library.flush();
        }
    };

    return { fetchMissingIcons };
};
