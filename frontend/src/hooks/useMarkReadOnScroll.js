import { useEffect, useRef } from "react";
import { isEpisode } from "../services/library/records";
import { useServices } from "./AppContext";
import { useAction } from "./useAction";

// Rows are marked in batches, because each batch is a storage write.
const BATCH_DELAY_MS = 250;

/** Returns the `onScroll` handler that marks the articles among `rows` as read once they are fully above the viewport. */
export const useMarkReadOnScroll = (listRef, rows) => {
    const { itemStates } = useServices();
    const runAction = useAction();
    const topRowRef = useRef({ index: 0, key: undefined });
    const pendingKeysRef = useRef([]);

    // Rows that a refresh inserts above the viewport have not been scrolled past, so the top row is tracked by key.
    useEffect(() => {
        const { key } = topRowRef.current;
        const index = key === undefined ? 0 : rows.findIndex((row) => row.key === key);
        topRowRef.current = index === -1 ? { index: Infinity, key } : { index, key: rows[index]?.key };
    }, [rows]);

    const markPendingItems = () => runAction(() => itemStates.setRead(pendingKeysRef.current.splice(0), true));

    return () => {
        const index = listRef.current.getFirstVisibleIndex();
        if (!rows[index]) return;
        const passedRows = rows.slice(topRowRef.current.index, index);
        topRowRef.current = { index, key: rows[index].key };
        for (const { item } of passedRows) {
            if (!item || isEpisode(item)) continue;
            // The timer outlives the screen, so that leaving it does not discard the batch.
            if (pendingKeysRef.current.length === 0) setTimeout(markPendingItems, BATCH_DELAY_MS);
            pendingKeysRef.current.push(item.key);
        }
    };
};
