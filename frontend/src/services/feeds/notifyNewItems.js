import { isCountedAsUnread } from "../library/records";

const MAX_LISTED_TITLE_COUNT = 3;

/** Shows one local notification for the unread, unfiltered ones of `newItems`, if the user asked for it on `feed`. */
export const notifyNewItems = async (notifier, feed, newItems) => {
    const unreadItems = newItems.filter(isCountedAsUnread);
    if (!feed?.notify || feed.muted || unreadItems.length === 0) return;
    const titles = unreadItems.slice(0, MAX_LISTED_TITLE_COUNT).map((item) => item.title || item.summary);
    await notifier.showNotification({
        id: feed.id,
        title: unreadItems.length === 1 ? feed.title : `${feed.title}: ${unreadItems.length} new`,
        body: titles.join("\n"),
        link: `dogear://items?scope=feed&id=${feed.id}`,
    });
};
