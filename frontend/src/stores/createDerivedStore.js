import { createStore } from "zustand/vanilla";

/**
 * Creates a store whose state is `getState(previousState)`, recomputed when any of `sources` (tables or stores)
 * changes. The changes of one synchronous step cause one update.
 */
export const createDerivedStore = (sources, getState) => {
    const store = createStore(() => getState());
    let isUpdateScheduled = false;
    const updateState = () => {
        isUpdateScheduled = false;
        store.setState(getState(store.getState()));
    };
    const scheduleUpdate = () => {
        if (isUpdateScheduled) return;
        isUpdateScheduled = true;
        Promise.resolve().then(updateState);
    };
    for (const source of sources) source.subscribe(scheduleUpdate);
    return store;
};

/** Creates a store whose `revision` increases when any of `sources` changes. */
export const createRevisionStore = (sources) =>
    createDerivedStore(sources, (previousState) => ({ revision: (previousState?.revision ?? 0) + 1 }));

/** Returns a source that passes on the changes of `table` that satisfy `isRelevant({ previous, next })`. */
export const filterChanges = (table, isRelevant) => ({
    subscribe: (listener) => table.subscribe((change) => isRelevant(change) && listener()),
});
