import { createStore } from "zustand/vanilla";

/** Hands the list from which an article was opened to the Reader, since it is too long for a route parameter. */
export const createReadingListStore = () =>
    createStore((set) => ({
        openedItemKey: null,
        itemKeys: [],
        setReadingList: (openedItemKey, itemKeys) => set({ openedItemKey, itemKeys }),
    }));
