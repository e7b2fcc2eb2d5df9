/** Counts listening time from progress events, which, unlike timers, keep arriving while the screen is locked. */
export const createSleepTimer = ({ playbackStore: store, transport }) => {
    transport.subscribe(({ type, elapsedMs }) => {
        const { sleepTimer } = store.getState();
        if (type !== "progress" || !sleepTimer?.remainingSec) return;
        const remainingSec = sleepTimer.remainingSec - elapsedMs / 1000;
        store.setState({ sleepTimer: remainingSec > 0 ? { remainingSec } : null });
        if (remainingSec <= 0) transport.pause();
    });

    /** `timer` is `{ minutes }`, `{ isEndOfEpisode: true }`, or null to cancel. */
    const setSleepTimer = (timer) => {
        if (timer?.isEndOfEpisode) store.setState({ sleepTimer: { isEndOfEpisode: true } });
        else store.setState({ sleepTimer: timer?.minutes > 0 ? { remainingSec: timer.minutes * 60 } : null });
    };

    return { setSleepTimer };
};
