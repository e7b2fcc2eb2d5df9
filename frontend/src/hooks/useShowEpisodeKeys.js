import { useShallow } from "zustand/react/shallow";
import { isEpisode } from "../services/library/records";
import { useAppStore, useServices } from "./AppContext";

/** The keys of the unfiltered episodes of the feed `feedId`, newest first. */
export const useShowEpisodeKeys = (feedId) => {
    const { itemLists } = useServices();
    return useAppStore(
        "itemLists",
        useShallow(() =>
            itemLists
                .listItems({ type: "feed", id: feedId })
                .filter(isEpisode)
                .map((item) => item.key),
        ),
    );
};
