import TrackPlayer from "react-native-track-player";

/** Registers `startServices` for when Android starts the media service, which can happen with no screen open. */
export const registerPlaybackService = (startServices) =>
    TrackPlayer.registerPlaybackService(() => async () => {
        await startServices();
        // In the background, Android fires JavaScript timers only while a headless task is pending. Request timeouts,
        // the stall timeout and sync need them, and the service starts this task only once, so it never settles.
        await new Promise(() => {});
    });
