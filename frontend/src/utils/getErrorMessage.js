const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The text that users see for each error `code`. A function receives the error and its details. */
const MESSAGES = {
    offline: "You're offline. Connect and try again.",
    unreachable: "The site didn't answer. Check the address and your connection.",
    timeout: "The request timed out.",
    "not-found": "The address was not found on the site.",
    blocked: "The request was blocked by the site.",
    "password-required": "This feed needs a password.",
    "rate-limited": "The site asked Dogear to slow down. Try again later.",
    "http-error": ({ status }) => `The site answered with an error (${status}).`,
    "too-many-redirects": "The address redirects more than 10 times.",
    "unsupported-scheme": "Only http and https addresses can be opened.",
    "too-large": ({ maxBytes, maxElementCount }) =>
        maxBytes
            ? `It's larger than the ${Math.round(maxBytes / BYTES_PER_MEGABYTE)} MB limit.`
            : `It has more than the limit of ${maxElementCount} elements.`,
    "too-deep": "It's nested more than 512 levels deep.",
    "invalid-url": "That doesn't look like a web address.",
    "not-a-feed": "No RSS, Atom or JSON feed was found at this address.",
    "not-opml": "This file isn't an OPML feed list.",
    "already-subscribed": ({ feedTitle }) => `You already subscribe to ${feedTitle}.`,
    "duplicate-category": "You already have a category with this name.",
    "duplicate-filter": "You already have this filter.",
    "invalid-field": ({ fieldMessage }) => fieldMessage,
    "no-article": "No article was found on the page.",
    "sync-key-mistyped": "That key has a typo. Check each character and try again.",
    "sync-key-unknown": "This server doesn't know that key. Check the server address on your other device.",
    "sync-key-missing": "This device no longer has its sync key. Enter the key to continue.",
    "sync-deleted": "The data for this key was deleted from the server.",
    "sync-insecure-server": "The server address must start with https://.",
    "sync-unreachable": "The sync server can't be reached.",
    "sync-timeout": "The sync server took too long to answer.",
    "sync-wrong-server": "No Dogear sync server was found at this address.",
    "sync-server-error": ({ status }) => `The sync server answered with an error (${status}).`,
    "sync-rate-limited": "The sync server is busy.",
    "sync-quota-exceeded": "Your space on the sync server is full. Remove some saved articles.",
    "playback-offline": "Can't play offline",
    "playback-stalled": "The episode stopped loading. Check your connection and try again.",
    "playback-unsupported": "This episode's audio is damaged or in a format that can't be played.",
    "playback-truncated": "The audio stopped before the end of the episode.",
    "playback-failed": "Couldn't play this episode.",
    "not-audio": "The site sent a web page instead of the episode.",
    "download-interrupted": "The download was interrupted.",
    "disk-full": "There isn't enough space on this device. Free some up and try again.",
    "invalid-chapters": "This episode's chapter list is damaged.",
    "silence-decode": "Silence can't be removed from this kind of audio.",
    "silence-write": "Couldn't prepare the shortened audio. Your device may be low on space.",
    "silence-too-large": "This episode is too large to shorten while streaming. Download it first.",
    "silence-mismatch":
        "The site sent a different version of this episode. Silence is removed the next time you play it.",
    "write-failed": "Couldn't save to this device. Free up some space and try again.",
    "read-failed": "Couldn't read your library. Nothing was changed.",
    "newer-schema": "Your library was saved by a newer version of Dogear. Update the app to open it.",
};

export const getErrorMessage = (error) => {
    const message = MESSAGES[error?.code] ?? "Something went wrong. Try again.";
    return typeof message === "function" ? message(error) : message;
};
