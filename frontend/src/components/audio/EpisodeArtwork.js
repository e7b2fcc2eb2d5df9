import { useFeed } from "../../hooks/useLibrary";
import { Artwork } from "../common/Artwork";

export const getArtworkUrl = (item, feed) => item.imageUrl ?? feed?.iconUrl;

/** The episode's own image, or the cover of its show. */
export const EpisodeArtwork = ({ item, ...artworkProps }) => {
    const feed = useFeed(item.feedId);
    return <Artwork url={getArtworkUrl(item, feed)} title={feed?.title} {...artworkProps} />;
};
