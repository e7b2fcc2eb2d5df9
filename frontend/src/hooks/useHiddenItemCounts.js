import { useShallow } from "zustand/react/shallow";
import { useAppStore, useServices } from "./AppContext";

const NO_COUNTS = new Map();

/** Returns a Map from filter id to its hidden item count. Counting visits every item, so `isPaused` suspends it. */
export const useHiddenItemCounts = (isPaused) => {
    const { filters } = useServices();
    return useAppStore(
        "itemLists",
        useShallow(() => (isPaused ? NO_COUNTS : filters.countHiddenItems())),
    );
};
