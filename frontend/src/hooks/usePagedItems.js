import { useMemo, useState } from "react";

const PAGE_SIZE = 20;

/** Limits `items`, rendered without virtualization, to `initialCount` until the user asks for more. */
export const usePagedItems = (items, initialCount) => {
    const [visibleCount, setVisibleCount] = useState(initialCount);
    const visibleItems = useMemo(() => items.slice(0, visibleCount), [items, visibleCount]);

    return {
        visibleItems,
        nextPageCount: Math.min(PAGE_SIZE, items.length - visibleItems.length),
        isExpanded: visibleItems.length > initialCount,
        showNextPage: () => setVisibleCount(visibleCount + PAGE_SIZE),
        collapse: () => setVisibleCount(initialCount),
    };
};
