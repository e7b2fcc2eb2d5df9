import { watchFields } from "./createPlaybackStore";

const RECORD_ID = "current";
const SAVE_INTERVAL_MS = 5000;
const ITEM_SAVE_INTERVAL_MS = 60_000;

/**
 * Stores the playback position: every 5 s in a small value of its own, and less often in the item, whose storage
 * value holds 100 items and whose changes are synced.
 */
export const createPositions = ({ adapters: { clock }, library, playbackStore: store, transport }) => {
    const table = library.defineTable({ name: "playback", keyField: "id" });
    let lastSaveTime = 0;
    let lastItemSaveTime = 0;
    // An unchanged position is not written again, or it would replace a newer one from another device.
    let itemPositionSec = 0;

    /** Declares that the item of the current episode is up to date at `positionSec`. */
    const setBaseline = (positionSec) => {
        itemPositionSec = Math.floor(positionSec);
        lastItemSaveTime = clock.getTime();
    };

    const updateItem = () => {
        const { itemKey, positionSec } = store.getState();
        const item = library.items.get(itemKey);
        const measuredDurationSec = transport.getMeasuredDurationSec();
        if (measuredDurationSec > 0) library.items.update(itemKey, { durationSec: Math.round(measuredDurationSec) });
        if (item && !item.read && Math.floor(positionSec) !== itemPositionSec) {
            const changes = { playPositionSec: Math.floor(positionSec), lastPlayedAt: clock.getTime() };
            library.items.update(itemKey, changes, "user");
        }
        setBaseline(positionSec);
    };

    const saveState = () => {
        const { itemKey, positionSec, timeSavedSec } = store.getState();
        lastSaveTime = clock.getTime();
        table.put({ id: RECORD_ID, itemKey, positionSec, timeSavedSec });
        // `library.statusStore` reports a failure, and the next flush retries the write.
        return library.flush().catch(() => {});
    };

    const saveAll = () => {
        updateItem();
        return saveState();
    };

    // The absolute value keeps saving when the device's clock is set back.
    const isDue = (lastTime, intervalMs) => Math.abs(clock.getTime() - lastTime) >= intervalMs;

    transport.subscribe(({ type }) => {
        if (type !== "progress") return;
        if (isDue(lastItemSaveTime, ITEM_SAVE_INTERVAL_MS)) saveAll();
        else if (isDue(lastSaveTime, SAVE_INTERVAL_MS)) saveState();
    });

    watchFields(store, ["status"], ({ status }) => (status === "paused" || status === "error") && saveAll());

    return { getSavedState: () => table.get(RECORD_ID), setBaseline, updateItem, saveState, saveAll };
};
