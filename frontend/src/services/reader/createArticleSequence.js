import { isEpisode } from "../library/records";

/**
 * The articles of one reading session: the item `itemKey`, then the articles after it in `listItemKeys`.
 * The list is read lazily, so that its length does not affect opening.
 */
export const createArticleSequence = (items, itemKey, listItemKeys) => {
    const entries = [];
    const openedIndex = listItemKeys.indexOf(itemKey);
    let nextListIndex = openedIndex === -1 ? listItemKeys.length : openedIndex + 1;

    const addEntry = (item) =>
        entries.push({
            index: entries.length,
            // The last known record, which stays readable if a refresh deletes the item.
            item,
            prefersFeedText: false,
            isKeptUnread: false,
            hasRequestedFullText: false,
        });

    /** Returns the entry at `index`, or undefined past the end of the list. */
    const getEntry = (index) => {
        while (entries.length <= index && nextListIndex < listItemKeys.length) {
            const item = items.get(listItemKeys[nextListIndex++]);
            if (item && !isEpisode(item)) addEntry(item);
        }
        const entry = entries[index];
        if (entry) entry.item = items.get(entry.item.key) ?? entry.item;
        return entry;
    };

    addEntry(items.get(itemKey));
    return { getEntry, isInList: openedIndex !== -1 };
};
