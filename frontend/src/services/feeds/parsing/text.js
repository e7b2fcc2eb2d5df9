import { decodeHTML } from "entities/decode";

import { escapeHtmlText } from "../../content/escapeHtml";
import { decodeEntities } from "../../xml/elements";
import { normalizeText } from "../../xml/normalizeText";

const INLINE_TAG_NAMES = "a|abbr|b|big|cite|code|del|em|font|i|ins|kbd|mark|q|s|small|span|strike|strong|sub|sup|tt|u";
const TAG_PATTERN = /<\/?([a-z][a-z\d]*)(?:[\s/][^<>]*)?>/gi;
const INLINE_TAG_NAME_PATTERN = new RegExp(`^(?:${INLINE_TAG_NAMES})$`, "i");
/** An end tag or a line break shows that a string is markup. A lone "<details>" is more likely its subject. */
const MARKUP_PATTERN = new RegExp(`</(?:${INLINE_TAG_NAMES}|p|div|h[1-6]|li)>|<br ?/?>|<img\\s`, "i");
const BODY_MARKUP_PATTERN = /<\/[a-z]|<(?:a|audio|br|div|embed|hr|iframe|img|li|p|video)[\s/>]|<!--/i;
const ESCAPED_MARKUP_PATTERN = /^&lt;[a-z][^]*&gt;$/i;
const CDATA_WRAPPER_PATTERN = /^<!\[CDATA\[([^]*)\]\]>$/;

/** A book chapter has a tenth of this. Converting plain text takes far more time and memory than keeping HTML. */
const MAX_PLAIN_TEXT_LENGTH = 500_000;

/** Removes a CDATA wrapper that the publisher escaped together with its content. */
const unwrapCdata = (text) => (text.startsWith("<![") ? text.replace(CDATA_WRAPPER_PATTERN, "$1") : text);

const removeTags = (html) => html.replace(TAG_PATTERN, (_, name) => (INLINE_TAG_NAME_PATTERN.test(name) ? "" : " "));

export const containsMarkup = (text) => text.includes("<") && BODY_MARKUP_PATTERN.test(text);

/** Converts a title, name or description to one line of plain text. Feeds do not say reliably whether it is HTML. */
export const convertToPlainText = (rawText) => {
    if (!rawText.includes("<")) return normalizeText(decodeEntities(rawText));
    const text = unwrapCdata(rawText);
    return normalizeText(decodeEntities(MARKUP_PATTERN.test(text) ? removeTags(text) : text));
};

/** Converts a string that is known to be HTML to one line of plain text. */
export const convertHtmlToPlainText = (html) => normalizeText(decodeHTML(removeTags(html)));

const convertLineBreaks = (whitespace) => (whitespace.includes("\n", 1) ? "</p><p>" : "<br>");

/** Converts plain text to HTML with the same paragraphs and line breaks. */
export const convertTextToHtml = (text) => {
    if (!text) return "";
    const html = escapeHtmlText(text.slice(0, MAX_PLAIN_TEXT_LENGTH));
    return `<p>${html.includes("\n") ? html.replace(/\n\s*/g, convertLineBreaks) : html}</p>`;
};

/** Converts a body to HTML. It may be HTML, HTML that was escaped twice, or plain text with entities. */
export const convertBodyToHtml = (rawBody) => {
    const body = unwrapCdata(rawBody);
    if (containsMarkup(body)) return body;
    const text = decodeEntities(body);
    return ESCAPED_MARKUP_PATTERN.test(body) && containsMarkup(text) ? text : convertTextToHtml(text);
};
