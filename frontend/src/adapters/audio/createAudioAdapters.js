export const createAudioAdapters = () => ({});
