import { compareNewestFirst, isEpisode, isFiltered } from "../library/records";
import { isPartlyPlayed } from "./isPartlyPlayed";

const getLastPlayedTime = (item) => item.lastPlayedAt ?? item.publishedAt;

/** The lists of the Podcasts tab. Each feed's share is cached, so a change costs one pass over that feed. */
export const createEpisodeLists = ({ library, lifecycle }) => {
    const listsByFeedId = new Map();

    library.items.subscribe(({ previous, next }) => listsByFeedId.delete((next ?? previous).feedId));
    library.feeds.subscribe(({ key }) => listsByFeedId.delete(key));
    lifecycle.store.subscribe(() => listsByFeedId.clear());

    const selectNewEpisodes = (feed, episodes) => {
        if (feed.kind !== "podcast" || feed.muted) return [];
        const visibleEpisodes = episodes.filter((item) => !isFiltered(item)).sort(compareNewestFirst);
        return visibleEpisodes
            .filter((item, index) => index === 0 || item.publishedAt >= feed.subscribedAt)
            .filter((item) => !item.read && item.playPositionSec === 0);
    };

    const getFeedLists = (feed) => {
        if (!listsByFeedId.has(feed.id)) {
            const episodes = library.items.getPartition(feed.id).filter(isEpisode);
            listsByFeedId.set(feed.id, {
                partlyPlayed: episodes.filter(isPartlyPlayed),
                newEpisodes: selectNewEpisodes(feed, episodes),
            });
        }
        return listsByFeedId.get(feed.id);
    };

    const collectEpisodes = (listName) => library.getSubscribedFeeds().flatMap((feed) => getFeedLists(feed)[listName]);

    return {
        /** Partly played episodes, most recently played first. */
        listContinueListening: () =>
            collectEpisodes("partlyPlayed").sort(
                (first, second) => getLastPlayedTime(second) - getLastPlayedTime(first),
            ),
        /** Unplayed episodes published since subscribing, and each show's latest, newest first. */
        listNewEpisodes: () => collectEpisodes("newEpisodes").sort(compareNewestFirst),
    };
};
