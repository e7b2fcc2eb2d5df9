import { escapeHtml } from "../content/escapeHtml";

const OUTLINE_PATTERN = /<outline\s([^]*?)(?=<\/?outline[\s>]|<\/body|<!--|$)/gi;
/** A file that was copied from a web page has no-break spaces between its attributes. */
const NO_BREAK_SEPARATOR_PATTERN = /\u00a0(?=[\w:]+=|\/?>)/g;
const EMBEDDED_TAG_PATTERN = /<\/?[a-z][a-z\d]*(?:[\s/][^<>]*)?>/gi;
/** A value ends at the first quote that another attribute or the end of the tag follows. */
const VALUE_PATTERN = /="([^]*?)("(?=\s*(?:[\w:.-]+\s*=|\/?>))|$)/g;

const escapeEmbeddedTag = (tag) => (/xmlurl/i.test(tag) ? tag : escapeHtml(tag));

const escapeInnerQuotes = (_, value, closingQuote) => `="${value.replaceAll('"', "&quot;")}${closingQuote}`;

const repairAttributes = (attributes) =>
    attributes
        .replace(NO_BREAK_SEPARATOR_PATTERN, " ")
        .replace(EMBEDDED_TAG_PATTERN, escapeEmbeddedTag)
        .replace(VALUE_PATTERN, escapeInnerQuotes);

/** Escapes the HTML and the quotes that some exporters copy into attribute values verbatim. */
export const repairOutlines = (xml) =>
    xml.replace(OUTLINE_PATTERN, (_, attributes) => `<outline ${repairAttributes(attributes)}`);
