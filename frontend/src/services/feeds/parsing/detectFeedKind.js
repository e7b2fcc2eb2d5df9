const RECENT_ITEM_COUNT = 20;

const compareNewestFirst = (first, second) => {
    const firstDate = first.publishedAt ?? "";
    const secondDate = second.publishedAt ?? "";
    return firstDate === secondDate ? 0 : firstDate < secondDate ? 1 : -1;
};

/** Returns "podcast" when most of the recent `items` have audio, else "article". */
export const detectFeedKind = (items) => {
    const hasAudio = (item) => item.audioUrl !== null;
    if (!items.some(hasAudio)) return "article";
    if (items.every(hasAudio)) return "podcast";
    const recentItems = [...items].sort(compareNewestFirst).slice(0, RECENT_ITEM_COUNT);
    const audioCount = recentItems.filter(hasAudio).length;
    return audioCount > recentItems.length / 2 ? "podcast" : "article";
};
