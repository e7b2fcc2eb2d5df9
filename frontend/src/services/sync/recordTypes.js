import { normalizeFeedUrl } from "../feeds/feedUrl";
import { getFilterIdentity } from "../library/createFilters";
import { isEpisode } from "../library/records";
import { normalizeForMatching } from "../search/matchText";

const ARTICLE_READ_STATE_LIFETIME_MS = 365 * 24 * 60 * 60 * 1000;

/** The feed fields that a fetch can also change. Such a change stays on the device that fetched. */
export const FETCHED_FEED_FIELDS = ["url", "title", "kind"];

export const SYNCED_FEED_FIELDS = [
    ...FETCHED_FEED_FIELDS,
    "isKindOverridden",
    "categoryId",
    "refreshMinutes",
    "keepLimit",
    "keepAllEpisodes",
    "muted",
    "favorite",
    "fullTextFetch",
    "notify",
    "speed",
    "silenceRemoval",
    "introSkipSec",
    "sortIndex",
    "subscribedAt",
    "isSubscribed",
];

export const isFeedSource = (value) => /^https?:\/\//.test(value.url) && typeof value.title === "string";

/**
 * The types whose records are keyed by `type` and `id`. A null value is a tombstone, and `{ mergedInto }` is an alias of
 * a lower id. Records with the same non-null `getIdentity(value)` merge.
 */
export const COLLECTION_TYPES = {
    category: {
        fieldNames: ["name", "sortIndex"],
        isValid: (value) => typeof value.name === "string",
        getIdentity: (value) => normalizeForMatching(value.name),
    },
    filter: {
        fieldNames: ["term", "matchTitle", "matchBody"],
        isValid: (value) => typeof value.term === "string",
        getIdentity: getFilterIdentity,
    },
    // A deleted feed is not a null value: it keeps its fields, with `isSubscribed` false.
    feed: {
        fieldNames: SYNCED_FEED_FIELDS,
        isValid: isFeedSource,
        getIdentity: (value) => (value.isSubscribed ? normalizeFeedUrl(value.url) : null),
    },
};

/**
 * The types whose records are keyed by `type`, the feed's sync key as `id`, and `itemId`.
 * While `keepsItem(value)` is true, every device has the item, whether or not its feed lists it.
 */
export const ITEM_TYPES = {
    readState: {
        fieldNames: ["read"],
        isValid: (value) => typeof value.read === "boolean",
        getValue: (item) => ({ read: item.read, isEpisode: isEpisode(item) }),
    },
    savedItem: {
        fieldNames: ["saved", "savedAt"],
        isValid: (value) => typeof value.saved === "boolean",
        getValue: ({ saved, savedAt }) => ({ saved, savedAt }),
        keepsItem: (value) => value.saved,
    },
    playbackPosition: {
        fieldNames: ["playPositionSec", "lastPlayedAt"],
        isValid: (value) => value.playPositionSec >= 0,
        getValue: ({ playPositionSec, lastPlayedAt }) => ({ playPositionSec, lastPlayedAt }),
        keepsItem: (value) => value.playPositionSec > 0,
    },
    // Its value is `{ sortIndex }`, or null once the episode has left the queue.
    queueEntry: {
        fieldNames: [],
        isValid: (value) => Number.isFinite(value.sortIndex),
        keepsItem: (value) => value !== null,
    },
};

export const ITEM_TYPE_NAMES = Object.keys(ITEM_TYPES);

export const RECORD_TYPE_NAMES = [...Object.keys(COLLECTION_TYPES), ...ITEM_TYPE_NAMES];

/** Neither a type nor a URL nor a uuid holds a line break, so the parts of a key are unambiguous. */
export const createRecordKey = (type, id, itemId) =>
    itemId === undefined ? `${type}\n${id}` : `${type}\n${id}\n${itemId}`;

/** Returns `{ type, id, itemId }`, where `itemId` is undefined for a collection type. */
export const parseRecordKey = (key) => {
    const [type, id, ...itemIdLines] = key.split("\n");
    return { type, id, itemId: itemIdLines.length > 0 ? itemIdLines.join("\n") : undefined };
};

export const isAlias = (entry) => entry?.value?.mergedInto !== undefined;

export const isSameValue = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** True when a decrypted `{ key, value }` has the shape that `recordType` requires. */
export const isValidRecord = (recordType, { key, value }) => {
    const { type, id, itemId } = parseRecordKey(key);
    const definition = (itemId === undefined ? COLLECTION_TYPES : ITEM_TYPES)[type];
    if (type !== recordType || !id || !definition) return false;
    if (value === null) return ["category", "filter", "queueEntry"].includes(type);
    return isAlias({ value }) ? itemId === undefined && value.mergedInto < id : definition.isValid(value);
};

/** Returns the time at which the record may be dropped, or null. Only an article's read state has one. */
export const getExpiresAt = ({ value, updatedAt }) =>
    value?.isEpisode === false ? updatedAt + ARTICLE_READ_STATE_LIFETIME_MS : null;

/** Returns the value of `entry` with the changes that fetches on this device have made to it. */
export const getCurrentValue = ({ value, fetchedFields }) => (fetchedFields ? { ...value, ...fetchedFields } : value);
