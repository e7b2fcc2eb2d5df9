/** The feed fields that make its next request unconditional. */
export const NO_VALIDATORS = { etag: null, lastModified: null };

/** Returns a feed record. `fields` must hold `id`, `url`, `syncKey`, `title` and `subscribedAt`. */
export const createFeedRecord = (fields) => ({
    kind: "article",
    isKindOverridden: false,
    description: null,
    author: null,
    siteUrl: null,
    iconUrl: null,
    categoryId: null,
    refreshMinutes: 60,
    keepLimit: 100,
    keepAllEpisodes: false,
    muted: false,
    favorite: false,
    fullTextFetch: true,
    notify: false,
    // Null playback settings follow the app-wide ones.
    speed: null,
    silenceRemoval: null,
    introSkipSec: 0,
    sortIndex: 0,
    hasCredentials: false,
    // The sync keys of the feeds that sync has merged into this one.
    syncAliases: [],
    // False for a deleted feed, whose record stays as the source of its saved items.
    isSubscribed: true,
    // True from an increase of the keep limit until the next fetch, which then also stores older items.
    isBackfillPending: false,
    etag: null,
    lastModified: null,
    lastFetchedAt: null,
    lastError: null,
    lastErrorCode: null,
    failureCount: 0,
    backoffUntil: null,
    retryAfter: null,
    ...fields,
});

/**
 * Returns an item record. `fields` must hold `key`, `feedId`, `id`, `title` and `publishedAt`.
 * `id` identifies the item in its feed; `key` identifies it on this device and survives a change of `id`.
 */
export const createItemRecord = (fields) => ({
    link: null,
    author: null,
    summary: "",
    imageUrl: null,
    textLength: 0,
    excerptFile: null,
    fullFile: null,
    fullTextState: "none",
    fullTextFailureCount: 0,
    read: false,
    saved: false,
    savedAt: null,
    enclosureUrl: null,
    durationSec: null,
    playPositionSec: 0,
    filterIds: null,
    ...fields,
});

export const isEpisode = (item) => item.enclosureUrl !== null;

export const isFiltered = (item) => item.filterIds !== null;

export const isCountedAsUnread = (item) => item !== undefined && !item.read && !isFiltered(item);

export const getKeepLimit = (feed) => (feed.keepAllEpisodes ? Infinity : feed.keepLimit);

export const compareNewestFirst = (first, second) => second.publishedAt - first.publishedAt;

export const compareBySortIndex = (first, second) => first.sortIndex - second.sortIndex;
