const FEED_LINK_PATTERN = /^feed:(?:\/\/)?/i;
// react-native-track-player opens trackplayer://notification.click when its Android notification is pressed.
const PLAYER_LINK_PATTERN = /^trackplayer:/i;

/** Maps a `link` that the operating system delivers to a route. Other links, such as dogear://, are returned as is. */
export const resolveSystemLink = (link) => {
    if (PLAYER_LINK_PATTERN.test(link)) return "/player";
    if (FEED_LINK_PATTERN.test(link)) return `/add-feed?url=${encodeURIComponent(link.replace(FEED_LINK_PATTERN, ""))}`;
    return link;
};
