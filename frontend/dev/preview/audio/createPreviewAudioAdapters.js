export const createPreviewAudioAdapters = () => ({});
