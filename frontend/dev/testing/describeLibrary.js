import { SYNCED_FEED_FIELDS } from "../../src/services/sync/recordTypes";
import { pickFields } from "../../src/utils/recordFields";

/** Returns the synced state of `library` without the ids that differ between devices, as one flat object. */
export const describeLibrary = ({ categories, feeds, filters, items, queue }) => {
    const description = {};
    for (const category of categories.getAll()) description[`category ${category.id}`] = category;
    for (const filter of filters.getAll()) description[`filter ${filter.id}`] = filter;
    for (const feed of feeds.getAll()) {
        if (feed.isSubscribed) description[`feed ${feed.syncKey}`] = pickFields(feed, SYNCED_FEED_FIELDS);
        for (const { key, id, read, saved, savedAt, playPositionSec } of items.getPartition(feed.id)) {
            if (!feed.isSubscribed && !saved) continue;
            const queueIndex = queue.get(key)?.sortIndex ?? null;
            description[`item ${feed.syncKey} ${id}`] = { read, saved, savedAt, playPositionSec, queueIndex };
        }
    }
    return description;
};
