import { truncateText } from "../../utils/truncateText";
import { MAX_FEED_TITLE_LENGTH } from "../library/fieldRules";
import { createFeedRecord } from "../library/records";
import { getHostname } from "./feedUrl";

export const createFeedBuilder = ({ adapters: { clock, random }, settings, feedUrlIndex }) => {
    /** Returns the record of a new subscription. It takes the id of a deleted feed at `url`, to reattach saved items. */
    const buildFeed = ({ url, title, ...fields }) => {
        const deletedFeed = feedUrlIndex.listFeedsByAnyUrl(url).find((feed) => !feed.isSubscribed);
        return createFeedRecord({
            id: deletedFeed?.id ?? random.createUuid(),
            url,
            syncKey: deletedFeed?.syncKey ?? feedUrlIndex.createSyncKey(url),
            syncAliases: deletedFeed?.syncAliases ?? [],
            title: truncateText(title?.trim(), MAX_FEED_TITLE_LENGTH) || getHostname(url),
            subscribedAt: clock.getTime(),
            refreshMinutes: settings.getSetting("defaultRefreshMinutes"),
            ...fields,
        });
    };

    return { buildFeed };
};
