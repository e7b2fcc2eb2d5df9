import { getFingerprint } from "../../utils/getFingerprint";
import { truncateText } from "../../utils/truncateText";
import { cleanLinkUrl, MAX_URL_LENGTH } from "../content/cleanUrl";
import { MAX_AUTHOR_LENGTH } from "../library/fieldRules";

// With these limits, one item always fits in a storage value.
const MAX_ID_LENGTH = 500;
const MAX_TITLE_LENGTH = 500;

const shortenId = (id) => (id.length > MAX_ID_LENGTH ? truncateText(id, MAX_ID_LENGTH) + getFingerprint(id) : id);

/**
 * Returns the first of `parsedItems` with each id, in the form in which it is stored and compared: bounded in size,
 * with its audio as the only enclosure, and with the publisher's own link, cleaned.
 */
export const listStorableItems = async (parsedItems, yieldIfDue) => {
    const itemsById = new Map();
    for (const [index, item] of parsedItems.entries()) {
        if (index % 20 === 0) await yieldIfDue();
        if (itemsById.has(item.id)) continue;
        itemsById.set(item.id, {
            ...item,
            id: shortenId(item.id),
            title: truncateText(item.title ?? "", MAX_TITLE_LENGTH),
            author: truncateText(item.author, MAX_AUTHOR_LENGTH),
            link: cleanLinkUrl(item.originalLink ?? item.link),
            enclosureUrl: item.audioUrl?.length <= MAX_URL_LENGTH ? item.audioUrl : null,
        });
    }
    return [...itemsById.values()];
};
