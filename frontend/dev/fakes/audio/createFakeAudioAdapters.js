export const createFakeAudioAdapters = () => ({});
