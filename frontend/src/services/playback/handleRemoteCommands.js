/** Runs the commands of the lock screen, headsets and the car. One can arrive before the app has started. */
export const handleRemoteCommands = ({ adapters: { player }, lifecycle, playback, transport }) => {
    const commandHandlers = {
        play: playback.resume,
        pause: playback.pause,
        toggle: () => playback.togglePlayback(),
        skipBack: playback.skipBack,
        skipForward: playback.skipForward,
        next: playback.skipToNext,
        seek: ({ positionSec }) => playback.seekTo(transport.toSourceSec(positionSec)),
    };

    player.subscribe(async (event) => {
        if (event.type !== "remote") return;
        await lifecycle.start();
        await commandHandlers[event.command](event);
    });
};
