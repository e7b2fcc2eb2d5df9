import { buildMessageAttribute } from "./page/messages";

// Sanitized HTML escapes "<" and ">" in text and attributes and never nests links, so a pattern can split it.
const LINK_OR_TAG_PATTERN = /(<a [\s\S]*?<\/a>|<[^>]*>)/;
const TIMESTAMP_PATTERN = /(?<![\w:./])(?:\d{1,2}:[0-5]\d|\d{1,3}):[0-5]\d(?!\w|:\d|\s?[ap]\.?m\b)/gi;

const parseTimestamp = (timestamp) => timestamp.split(":").reduce((total, part) => total * 60 + Number(part), 0);

/** Turns each timestamp in the text of `sanitizedHtml`, up to `durationSec` if known, into a link that sends "seek". */
export const linkTimestamps = (sanitizedHtml, durationSec) => {
    const buildLink = (timestamp) => {
        const seconds = parseTimestamp(timestamp);
        if (durationSec && seconds > durationSec) return timestamp;
        return `<a href="#" class="timestamp" ${buildMessageAttribute({ type: "seek", seconds })}>${timestamp}</a>`;
    };
    return sanitizedHtml
        .split(LINK_OR_TAG_PATTERN)
        .map((part) => (part.startsWith("<") ? part : part.replace(TIMESTAMP_PATTERN, buildLink)))
        .join("");
};
