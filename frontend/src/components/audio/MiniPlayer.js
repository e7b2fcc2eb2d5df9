export const MiniPlayer = () => null;
