/** Whether a navigation in the web view may be handed to `onOpenLink`. Every other scheme is dropped. */
export const isExternalLink = (url) => /^(https?:\/\/|mailto:)/i.test(url);
