import MurmurHash3 from "imurmurhash";

const CONTENT_FIELDS = ["title", "link", "enclosureUrl", "publishedAt", "excerptHtml"];

const getTitleAndDate = ({ title, publishedAt }) =>
    title || publishedAt ? `${title ?? ""}|${publishedAt ?? ""}` : null;

const getContentHash = (item) => {
    const content = JSON.stringify(CONTENT_FIELDS.map((field) => item[field]));
    return `content:${content.length}:${MurmurHash3(content).result().toString(36)}`;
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

function* groupByCandidateId(items, getCandidateId) {
    const groups = new Map();
    for (const item of items) {
        const id = getCandidateId(item);
        if (groups.has(id)) groups.get(id).push(item);
        else groups.set(id, [item]);
        yield;
    }
    return groups;
}

/**
 * Sets each item's `id`, which holds its guid or null on entry, to the first source that no distinct item shares. The
 * result does not depend on the order of `items`, and exact duplicates get the same id. This generator pauses often.
 */
export function* assignItemIds(items) {
    const assignedIds = new Set();
    let pendingItems = items;
    for (const getCandidateId of ID_SOURCES) {
        const groups = yield* groupByCandidateId(pendingItems, getCandidateId);
        pendingItems = [];
        for (const [id, group] of groups) {
            const isUnique = id && !assignedIds.has(id) && group.every((item) => isSameContent(item, group[0]));
            if (isUnique) assignedIds.add(id);
            for (const item of group) {
                if (isUnique) item.id = id;
                else pendingItems.push(item);
            }
            yield;
        }
    }
    for (const item of pendingItems) {
        item.id = getContentHash(item);
        yield;
    }
}
