import { createYielder } from "../../utils/createYielder";
import { bindLogin } from "./createCredentials";
import { parseFeedAddress } from "./feedUrl";

// The feeds of one step are added synchronously, so that the stores update once for all of them.
const ENTRIES_PER_STEP = 20;
const ENTRIES_PER_FLUSH = 500;

const parseAddressIfValid = (text) => {
    try {
        return parseFeedAddress(text);
    } catch {
        return null;
    }
};

export const createFeedImporter = ({ library, categories, credentials, feedBuilder, feedUrlIndex, refresh }) => {
    /**
     * Adds `entries`, each `{ url, title, category }`, and fetches them; unreachable feeds are kept.
     * Resolves to `{ addedCount, duplicateCount, invalidCount, failedCount }`. Progress is in `refresh.progressStore`.
     */
    const importFeeds = async (entries) => {
        await library.waitForItems();
        const yieldIfDue = createYielder();
        const addedFeeds = [];
        const counts = { duplicateCount: 0, invalidCount: 0 };
        for (const [index, { url: addressText, title, category }] of entries.entries()) {
            if ((index + 1) % ENTRIES_PER_FLUSH === 0) await library.flush();
            if ((index + 1) % ENTRIES_PER_STEP === 0) await yieldIfDue();
            const { url, login } = parseAddressIfValid(addressText) ?? {};
            if (!url || feedUrlIndex.findSubscribedFeedByAnyUrl(url)) {
                counts[url ? "duplicateCount" : "invalidCount"]++;
                continue;
            }
            const feed = feedBuilder.buildFeed({
                url,
                // A title that repeats the address would display the password, and export it.
                title: login && title?.includes("@") ? null : title,
                categoryId: category?.trim() ? categories.ensureCategory(category) : null,
                hasCredentials: login !== null,
            });
            library.feeds.put(feed, "user");
            addedFeeds.push(feed);
            if (login) await credentials.setCredentials(feed.id, bindLogin(login, url));
        }
        await library.flush();
        const { errors } = await refresh.refreshFeeds(addedFeeds);
        return { addedCount: addedFeeds.length, ...counts, failedCount: errors.length };
    };

    return { importFeeds };
};
