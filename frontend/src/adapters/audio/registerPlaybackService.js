import TrackPlayer from "react-native-track-player";

/** Registers `startServices` for when Android starts the media service, which can happen with no screen open. */
export const registerPlaybackService = (startServices) => TrackPlayer.registerPlaybackService(() => startServices);
