import { useFocusEffect } from "expo-router";
import { useCallback, useContext, useState } from "react";
import { getScopeKey } from "../utils/listScope";
import { AppContext, useServices } from "./AppContext";
import { useAppStatus } from "./useAppStatus";
import { useListOptions } from "./useListOptions";

const REBUILD_INTERVAL_MS = 500;

/**
 * Follows the revision store `storeName` while the screen has focus, at most once per REBUILD_INTERVAL_MS. A refresh
 * changes the revision once per feed, and each change sorts the whole list.
 */
const useThrottledRevision = (storeName) => {
    const store = useContext(AppContext).stores[storeName];
    const [revision, setRevision] = useState(() => store.getState().revision);

    useFocusEffect(
        useCallback(() => {
            let timeoutId = null;
            const readRevision = () => setRevision(store.getState().revision);
            const unsubscribe = store.subscribe(() => {
                if (timeoutId !== null) return;
                readRevision();
                timeoutId = setTimeout(() => {
                    timeoutId = null;
                    readRevision();
                }, REBUILD_INTERVAL_MS);
            });
            readRevision();
            return () => {
                unsubscribe();
                clearTimeout(timeoutId);
            };
        }, [store]),
    );

    return revision;
};

/**
 * Returns the `items` of `scope` under its stored options, or null while the library loads. The array changes only
 * with the membership of the list, so read an item's current state with `useItem`. An unread list retains the items
 * that have been read since it opened, until `removeReadItems` is called. `listKey` changes with the scope and options.
 */
export const useItemList = (scope) => {
    const { itemLists } = useServices();
    const { isUnreadOnly, isOldestFirst } = useListOptions(scope);
    const areItemsLoaded = useAppStatus((status) => status.areItemsLoaded);
    const revision = useThrottledRevision(scope.type === "saved" ? "savedList" : "itemLists");
    const listKey = [getScopeKey(scope), isUnreadOnly, isOldestFirst, areItemsLoaded].join();

    const buildList = (retainedItems) => {
        const retainedKeys = new Set(isUnreadOnly ? retainedItems?.map((item) => item.key) : null);
        const items = areItemsLoaded ? itemLists.listItems(scope, { isUnreadOnly, isOldestFirst, retainedKeys }) : null;
        return { listKey, revision, items };
    };

    const [list, setList] = useState(() => buildList());
    if (list.listKey !== listKey) setList(buildList());
    else if (list.revision !== revision) setList(buildList(list.items));

    return { items: list.items, listKey: list.listKey, removeReadItems: () => setList(buildList()) };
};
