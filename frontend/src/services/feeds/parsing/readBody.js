import { getAttribute, getContentLength, getInnerHtml, getText } from "../../xml/elements";
import { decodeText } from "../../content/decodeText";
import { readXmlBase } from "./fields";
import { containsMarkup, convertBodyToHtml, convertTextToHtml } from "./text";

/** The fields that hold a body, best first. */
const BODY_FIELDS = [
    "content:encoded",
    "atom:content",
    "xhtml:body",
    "xhtml:div",
    "xhtml:content",
    "yandex:full-text",
    "full-text",
    "fulltext",
    "content",
    "body",
    "description",
    "atom:summary",
    "atom:description",
    "summary",
    "dc:description",
    "itunes:summary",
    "googleplay:description",
];
/** These often hold a caption or a tagline, so they are used only when the item has no other body. */
const FALLBACK_BODY_FIELDS = ["media:description", "itunes:subtitle"];
/** A later field replaces a better one only when it is this many times as long. */
const LENGTH_RATIO_TO_REPLACE = 2;
const BINARY_TYPE_PATTERN = /^(?:image|audio|video)\/|^application\/(?:pdf|octet-stream)/;
const BASE64_PATTERN = /^[a-z\d+/]*={0,2}$/i;

const decodeBase64 = (text) => {
    const base64 = text.replace(/\s/g, "");
    if (base64.length % 4 !== 0 || !BASE64_PATTERN.test(base64)) return text;
    return decodeText(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)));
};

const readHtml = (element) => {
    if (element.children.length > 0) return getInnerHtml(element);
    const type = getAttribute(element, "type").toLowerCase();
    if (type && BINARY_TYPE_PATTERN.test(type)) return "";
    const body = element.attributes.mode === "base64" ? decodeBase64(getText(element)) : getText(element);
    if (type === "text" || type === "text/plain") return convertTextToHtml(body);
    // White space in declared HTML is not significant, so its line breaks must not become <br>.
    return convertBodyToHtml(type.includes("html") && !containsMarkup(body) ? body.replace(/\s+/g, " ") : body);
};

const findBody = (fields, names) => {
    let best = null;
    for (let index = 0; index < names.length; index++) {
        const elements = fields[names[index]];
        if (!elements) continue;
        for (let elementIndex = 0; elementIndex < elements.length; elementIndex++) {
            const element = elements[elementIndex];
            const length = getContentLength(element);
            if (best && length < best.length * LENGTH_RATIO_TO_REPLACE) continue;
            const html = readHtml(element);
            if (html) best = { element, html, length };
        }
    }
    return best;
};

/** Returns the fullest body in `fields` as `html`, with its own `xml:base` as `baseUrl`, or null. */
export const readBody = (fields, baseUrl) => {
    const body = findBody(fields, BODY_FIELDS) ?? findBody(fields, FALLBACK_BODY_FIELDS);
    return { html: body?.html ?? "", baseUrl: readXmlBase(body?.element, baseUrl) };
};
