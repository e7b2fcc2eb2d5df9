import MurmurHash3 from "imurmurhash";

import { mapInSteps } from "../../xml/runSteps";

const CONTENT_FIELDS = ["title", "link", "enclosureUrl", "publishedAt", "excerptHtml"];
/** Hashing runs in JavaScript, so the rest of a longer item is represented only by its length. */
const MAX_HASHED_LENGTH = 100_000;

const getTitleAndDate = ({ title, publishedAt }) =>
    title || publishedAt ? `${title ?? ""}|${publishedAt ?? ""}` : null;

const getContentHash = (item) => {
    const content = JSON.stringify(CONTENT_FIELDS.map((field) => item[field]));
    return `content:${content.length}:${MurmurHash3(content.slice(0, MAX_HASHED_LENGTH)).result().toString(36)}`;
};

/** The sources of an id, best first. An image enclosure comes after the link, since editors replace images. */
const ID_SOURCES = [
    (item) => item.id,
    (item) => item.audioUrl,
    (item) => item.link,
    (item) => item.enclosureUrl,
    getTitleAndDate,
];

const isSameContent = (first, second) => CONTENT_FIELDS.every((field) => first[field] === second[field]);

/** Gives each of `items` its candidate id, unless a distinct item has the same id or candidate. Returns the rest. */
function* assignCandidateIds(items, getCandidateId, assignedIds) {
    const ownerById = new Map();
    const contestedIds = new Set();
    const candidateIds = yield* mapInSteps(items, (item) => {
        const id = getCandidateId(item);
        const owner = ownerById.get(id);
        if (assignedIds.has(id) || (owner && !isSameContent(owner, item))) contestedIds.add(id);
        else if (!owner) ownerById.set(id, item);
        return id;
    });
    return items.filter((item, index) => {
        const id = candidateIds[index];
        item.id = id && !contestedIds.has(id) ? id : null;
        assignedIds.add(item.id);
        return item.id === null;
    });
}

/**
 * Sets each item's `id`, which holds its guid or null on entry, to the first source that no distinct item shares. The
 * result does not depend on the order of `items`, and exact duplicates get the same id. This generator pauses often.
 */
export function* assignItemIds(items) {
    let pendingItems = items;
    const assignedIds = new Set();
    for (const getCandidateId of ID_SOURCES) {
        if (pendingItems.length === 0) return;
        pendingItems = yield* assignCandidateIds(pendingItems, getCandidateId, assignedIds);
    }
    yield* mapInSteps(pendingItems, (item) => (item.id = getContentHash(item)), 1);
}
