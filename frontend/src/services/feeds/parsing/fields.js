// `fields` is the result of `groupByName`: the child elements of a channel, feed, item or entry, by name.
import { decodeEntities, findChild, getAttribute, getInnerHtml, getText } from "../../xml/elements";
import { normalizeText } from "../../xml/normalizeText";
import { parseDate } from "./parseDate";
import { resolveUrl } from "./resolveUrl";
import { convertHtmlToPlainText, convertToPlainText } from "./text";

const EMAIL_AND_NAME_PATTERN = /^[^\s@]+@\S+ ?\((.+)\)$|^([^<(]+)[<(][^\s@]+@\S+[>)]$/;
const MAX_ADDRESS_LENGTH = 300;
const HTML_TYPE_PATTERN = /html/i;

/** Returns the first non-empty result of `readValue(element, baseUrl)` over the fields in `names`, or null. */
export const findValue = (fields, names, readValue, baseUrl) => {
    for (let index = 0; index < names.length; index++) {
        const elements = fields[names[index]];
        if (elements === undefined) continue;
        const value = findFirst(elements, readValue, baseUrl);
        if (value) return value;
    }
    return null;
};

/** Returns the first non-empty result of `readValue(element, baseUrl)` over `elements`, or null. */
export const findFirst = (elements, readValue, baseUrl) => {
    if (elements === undefined) return null;
    for (let index = 0; index < elements.length; index++) {
        const value = readValue(elements[index], baseUrl);
        if (value) return value;
    }
    return null;
};

/** Returns the `xml:base` of `element`, resolved against `baseUrl`, or null when it has none. */
export const readXmlBase = (element, baseUrl) =>
    element?.attributes["xml:base"] ? resolveUrl(getAttribute(element, "xml:base"), baseUrl) : null;

export const readPlainText = (element) => {
    const type = element.attributes.type;
    if (element.children.length > 0) {
        const html = getInnerHtml(element);
        return HTML_TYPE_PATTERN.test(type ?? "") ? convertHtmlToPlainText(html) : convertToPlainText(html);
    }
    const text = getText(element);
    return type === "text" || type === "xhtml" ? normalizeText(text) : convertToPlainText(text);
};

export const readDate = (element) => parseDate(getText(element));

/** Reads an Atom person or an RSS author, and drops the address from "desk@example.com (Desk)". */
export const readPersonName = (element) => {
    const nameElement = element.children.length > 0 && (findChild(element, "atom:name") ?? findChild(element, "name"));
    const name = readPlainText(nameElement || element);
    const match = name.length <= MAX_ADDRESS_LENGTH && name.includes("@") && EMAIL_AND_NAME_PATTERN.exec(name);
    return match ? (match[1] ?? match[2]).trim() : name;
};

/** Reads a URL from the attribute, child or text in which the formats and their extensions give it. */
export const readUrl = (element, baseUrl) => {
    const { attributes, children } = element;
    const attributeUrl = attributes.href || attributes.url || attributes["rdf:resource"] || attributes.resource;
    const url = attributeUrl
        ? decodeEntities(attributeUrl).trim()
        : getText(children.length > 0 ? findChild(element, "url") : element);
    return resolveUrl(url, readXmlBase(element, baseUrl) ?? baseUrl);
};

/** Returns the relation of an Atom link, without the IANA prefix that the format allows. */
export const getLinkRelation = (link) => {
    const relation = getAttribute(link, "rel").toLowerCase();
    return relation.slice(relation.lastIndexOf("/") + 1) || "alternate";
};

/** Returns the URL of the web page among the Atom links in `fields`, or null. */
export const findAlternateUrl = (fields, baseUrl) => {
    if (!fields["atom:link"]) return null;
    const links = fields["atom:link"].filter((link) => getLinkRelation(link) === "alternate");
    const pageLinks = links.filter((link) => HTML_TYPE_PATTERN.test(getAttribute(link, "type") || "html"));
    return findFirst(pageLinks, readUrl, baseUrl) ?? findFirst(links, readUrl, baseUrl);
};
