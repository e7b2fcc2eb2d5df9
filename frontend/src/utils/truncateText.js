/** Shortens `text` to `maxLength` code units without splitting a surrogate pair. A null `text` stays null. */
export const truncateText = (text, maxLength) =>
    text?.length > maxLength ? `${text.slice(0, maxLength - 1).replace(/[\s\ud800-\udbff]$/, "")}…` : text;
