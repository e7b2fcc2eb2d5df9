export const isPartlyPlayed = (item) => !item.read && item.playPositionSec > 0;
