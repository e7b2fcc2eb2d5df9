export const getEpisodeTitle = (item) => item.title || "Untitled episode";
