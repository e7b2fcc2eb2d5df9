import { escapeHtml } from "../content/escapeHtml";

const OUTLINE_PATTERN = /(<outline\s)([^]*?)(?=<\/?outline[\s>]|<\/body|<!--|$)/gi;
const EMBEDDED_TAG_PATTERN = /<\/?[a-z][a-z\d]*(?:[\s/][^<>]*)?>/gi;
/** A value ends at the first quote that another attribute or the end of the tag follows. */
const VALUE_PATTERN = /="([^]*?)("(?=\s*(?:[\w:.-]+\s*=|\/?>))|$)/g;

const escapeEmbeddedTag = (tag) => (/xmlurl/i.test(tag) ? tag : escapeHtml(tag));

const escapeInnerQuotes = (_, value, closingQuote) => `="${value.replaceAll('"', "&quot;")}${closingQuote}`;

/** Escapes the HTML and the quotes that some exporters copy into attribute values verbatim. */
export const repairOutlines = (xml) =>
    xml.replace(
        OUTLINE_PATTERN,
        (_, start, rest) =>
            start + rest.replace(EMBEDDED_TAG_PATTERN, escapeEmbeddedTag).replace(VALUE_PATTERN, escapeInnerQuotes),
    );
