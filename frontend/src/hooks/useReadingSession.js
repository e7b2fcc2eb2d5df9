import { useState } from "react";
import { createReadingSession } from "../services/reader/createReadingSession";
import { useAppStore, useServices } from "./AppContext";

/** Returns the session that starts at `itemKey`, or null when no such item exists. Items must be loaded. */
export const useReadingSession = (itemKey) => {
    const services = useServices();
    const { openedItemKey, itemKeys } = useAppStore("readingList", (state) => state);
    const [session] = useState(() => {
        if (!services.library.items.get(itemKey)) return null;
        return createReadingSession(services, { itemKey, listItemKeys: openedItemKey === itemKey ? itemKeys : [] });
    });
    return session;
};
