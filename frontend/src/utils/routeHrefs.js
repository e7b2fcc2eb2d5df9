export const getEditFeedHref = (feedId) => ({ pathname: "/edit-feed/[id]", params: { id: feedId } });

export const getShowHref = (feedId) => ({ pathname: "/show/[id]", params: { id: feedId } });

export const getEpisodeHref = (itemKey) => ({ pathname: "/episode/[key]", params: { key: itemKey } });
