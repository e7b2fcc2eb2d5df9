import { isEpisode } from "../../services/library/records";
import { formatAge, formatRelativeTime } from "../../utils/formatDate";
import { joinLabelParts } from "../../utils/joinText";
import { describeProgress } from "../audio/episodeText";

/** Microblog items have no title, so their summary serves as one. */
export const getItemTitle = (item) => item.title || item.summary || "Untitled";

/**
 * Returns the texts of a row, in reading order; an absent one is falsy. `item` is an item record, and `feed` needs a
 * `title`. Without `showsSource`, the author replaces the feed. An episode has an excerpt only for a search `query`.
 */
export const getRowTexts = ({ item, feed, now, isCompact, showsSource = true, excerpt = item.summary, query }) => {
    const source = (!showsSource && item.author) || feed?.title || "";
    const title = getItemTitle(item);
    if (isCompact) return { source, title, time: formatAge(item.publishedAt, now) };
    return {
        source,
        time: formatRelativeTime(item.publishedAt, now),
        title,
        excerpt: Boolean(item.title) && (!isEpisode(item) || Boolean(query)) && excerpt,
        progress: isEpisode(item) && (describeProgress(item) ?? "Episode"),
    };
};

/** Returns the accessible name of a row: its states, then its visible text, so that voice control can address it. */
export const getRowLabel = (rowProps) =>
    joinLabelParts([
        !rowProps.item.read && "Unread",
        rowProps.item.saved && "Saved",
        ...Object.values(getRowTexts(rowProps)),
    ]);
