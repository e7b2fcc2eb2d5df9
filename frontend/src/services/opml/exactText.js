// XML 1.0 cannot hold most control characters or unpaired surrogates, and import normalizes white space. A name that
// either would change is exported twice: normalized in the standard attributes, and as JSON in an extension attribute.
import { normalizeText } from "../xml/normalizeText";

export const EXACT_TEXT_ATTRIBUTE = "dogear:text";
export const EXTENSION_NAMESPACE = 'xmlns:dogear="urn:dogear:opml"';

const NON_XML_CHARACTER_PATTERN = /[\p{Cs}\ufffe\uffff]/gu;

/** Returns `text` as every OPML reader can read it. */
export const getPortableText = (text) => normalizeText(text.replace(NON_XML_CHARACTER_PATTERN, "\ufffd"));

export const encodeExactText = (text) =>
    JSON.stringify(text).replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`);

/** Returns the text in `json`, or null when it is invalid or another program has since changed `portableText`. */
export const decodeExactText = (json, portableText) => {
    if (!json.startsWith('"')) return null;
    try {
        const text = JSON.parse(json);
        return getPortableText(text) === portableText ? text : null;
    } catch {
        return null;
    }
};
