import { useRouter } from "expo-router";
import { useCallback } from "react";
import { isEpisode } from "../services/library/records";
import { getEpisodeHref } from "../utils/routeHrefs";
import { useAppStore } from "./AppContext";

/**
 * Returns a stable `openItem(item, listItemKeys)`. An episode opens its own screen. An article opens the Reader, which
 * continues through `listItemKeys`; the caller must not mutate that array afterwards.
 */
export const useOpenItem = () => {
    const router = useRouter();
    const setReadingList = useAppStore("readingList", (state) => state.setReadingList);

    return useCallback(
        (item, listItemKeys = []) => {
            if (isEpisode(item)) return router.navigate(getEpisodeHref(item.key));
            setReadingList(item.key, listItemKeys);
            return router.navigate({ pathname: "/reader", params: { key: item.key } });
        },
        [router, setReadingList],
    );
};
