import { cleanImageUrl, cleanLinkUrl } from "../../content/cleanUrl";
import { escapeHtml } from "../../content/escapeHtml";

const MAX_HEIGHT = 1_000_000;

const isIndex = (value) => Number.isSafeInteger(value) && value >= 0;
const isString = (value) => typeof value === "string";
const isBoolean = (value) => typeof value === "boolean";
const isRatio = (value) => typeof value === "number" && value >= 0 && value <= 1;
const isHeight = (value) => isIndex(value) && value <= MAX_HEIGHT;
const isLinkUrl = (value) => isString(value) && cleanLinkUrl(value) !== null;
const isImageSource = (value) =>
    isString(value) &&
    (value.startsWith("data:image/") || (value.startsWith("https:") && cleanImageUrl(value) !== null));

/** For each message type that the page may send, a validator per field. */
const SCHEMAS = new Map(
    Object.entries({
        ready: {},
        close: {},
        position: { currentIndex: isIndex, firstIndex: isIndex, lastIndex: isIndex, isHeadlineVisible: isBoolean },
        progress: { index: isIndex, ratio: isRatio },
        retry: { index: isIndex },
        link: { url: isLinkUrl },
        image: { source: isImageSource, altText: isString },
        height: { height: isHeight },
        seek: { seconds: isIndex },
    }),
);

const parseJson = (text) => {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
};

/** Returns the message in `text`, or null unless its type is known and every field is valid. */
export const parseMessage = (text) => {
    const message = parseJson(text);
    const schema = SCHEMAS.get(message?.type);
    return schema && Object.entries(schema).every(([field, isValid]) => isValid(message[field])) ? message : null;
};

/** Returns the attribute that makes an element send `message` when tapped. The sanitizer removes it from feed HTML. */
export const buildMessageAttribute = (message) => `data-message="${escapeHtml(JSON.stringify(message))}"`;

/** Returns the script that calls the command `name` of READER_SCRIPT. It does nothing while the page is reloading. */
export const buildCommandScript = (name, argument) =>
    `window.reader && window.reader.${name}(${JSON.stringify(argument)});`;
