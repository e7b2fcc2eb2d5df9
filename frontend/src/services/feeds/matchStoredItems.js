const getLinkIdentity = (link, title) => (link ? `${link}\n${title}` : null);

const indexItems = (items, getIdentity) =>
    new Map(items.map((item) => [getIdentity(item), item]).filter(([identity]) => identity));

/**
 * Returns `findStoredItem(listedItem)`, which gives each stored item out at most once. It matches by id; a stored item
 * whose id the feed no longer lists is matched by enclosure URL, or by link and title.
 */
export const createStoredItemFinder = (storedItems, listedItems) => {
    const listedIds = new Set(listedItems.map((item) => item.id));
    const itemsById = indexItems(storedItems, (item) => item.id);
    const unlistedItems = new Set(storedItems.filter((item) => !listedIds.has(item.id)));
    const itemsByEnclosureUrl = indexItems([...unlistedItems], (item) => item.enclosureUrl);
    const itemsByLink = indexItems([...unlistedItems], (item) => getLinkIdentity(item.link, item.title));

    return ({ id, enclosureUrl, link, title }) => {
        if (itemsById.has(id) || unlistedItems.size === 0) return itemsById.get(id);
        const item = itemsByEnclosureUrl.get(enclosureUrl) ?? itemsByLink.get(getLinkIdentity(link, title));
        return unlistedItems.delete(item) ? item : undefined;
    };
};
