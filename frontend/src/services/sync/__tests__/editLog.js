/**
 * Logs user edits as the test sees them in each device's library, independently of the sync code, and names the values
 * that a record may end with. A device's clock differs from `clock` by between `minSkewMs` and `maxSkewMs`.
 */
export const createEditLog = ({ clock, minSkewMs, maxSkewMs }) => {
    const editsByRecordName = new Map();

    const logEdit = (device, recordName, value) => {
        const edit = { device, value, time: clock.getTime() };
        editsByRecordName.set(recordName, [...(editsByRecordName.get(recordName) ?? []), edit]);
    };

    /** Call it again after each restart of `device`. */
    const observeDevice = (device) => {
        const { categories, feeds, filters, items, queue } = device.library;
        const getItemName = (item) => `item ${feeds.get(item.feedId).syncKey} ${item.id}`;
        const observeTable = (table, listener) =>
            table.subscribe((change) => change.origin === "user" && listener(change));
        observeTable(categories, ({ key, next }) => logEdit(device, `category ${key}|name`, next?.name));
        observeTable(filters, ({ key, next }) => logEdit(device, `filter ${key}|term`, next?.term));
        observeTable(feeds, ({ next: { syncKey, isSubscribed, title } }) =>
            logEdit(device, `feed ${syncKey}|title`, isSubscribed ? title : undefined),
        );
        observeTable(items, ({ previous, next }) => {
            for (const field of ["read", "saved", "playPositionSec"]) {
                if (previous[field] !== next[field]) logEdit(device, `${getItemName(next)}|${field}`, next[field]);
            }
        });
        observeTable(queue, ({ key, next }) =>
            logEdit(device, `${getItemName(items.get(key))}|queueIndex`, next?.sortIndex ?? null),
        );
    };

    /** An edit is certainly later when the same device made it, or when no clock skew can explain the order. */
    const isSuperseded = (edit, index, edits) =>
        edits
            .slice(index + 1)
            .some((other) => other.device === edit.device || other.time - edit.time > maxSkewMs - minSkewMs + 1000);

    /** Returns `[{ name, field, editedValues, possibleValues }]`, where `name` is a key of `describeLibrary`. */
    const listRecords = () =>
        Array.from(editsByRecordName, ([recordName, edits]) => {
            const [name, field] = recordName.split("|");
            const possibleValues = edits.filter((...args) => !isSuperseded(...args)).map((edit) => edit.value);
            return { name, field, editedValues: edits.map((edit) => edit.value), possibleValues };
        });

    return { observeDevice, listRecords };
};
