const createRecorder = (calls) => async (argument) => {
    calls.push(argument);
};

/** Adapters whose only effect is to record their calls, for tests and the preview. */
export const createRecordingAdapters = () => {
    const notifications = [];
    const sharedLinks = [];
    const sharedFiles = [];
    const openedUrls = [];

    const notifier = {
        notifications,
        isPermissionGranted: true,
        requestPermission: async () => notifier.isPermissionGranted,
        showNotification: createRecorder(notifications),
    };
    const haptics = {
        impactCount: 0,
        triggerImpact: async () => {
            haptics.impactCount += 1;
        },
    };

    return {
        notifier,
        haptics,
        sharing: {
            sharedLinks,
            sharedFiles,
            shareLink: createRecorder(sharedLinks),
            shareFile: createRecorder(sharedFiles),
        },
        linking: { openedUrls, openUrl: createRecorder(openedUrls) },
    };
};
