import { escapeUTF8 } from "entities/escape";

import { encodeExactText, EXACT_TEXT_ATTRIBUTE, EXTENSION_NAMESPACE, getPortableText } from "./exactText";

const INDENT = "    ";

const formatAttribute = (name, value) => ` ${name}="${escapeUTF8(getPortableText(value))}"`;

const formatNameAttributes = (name) =>
    formatAttribute("text", name) +
    formatAttribute("title", name) +
    (getPortableText(name) === name ? "" : ` ${EXACT_TEXT_ATTRIBUTE}="${escapeUTF8(encodeExactText(name))}"`);

const formatFeed = ({ url, title, siteUrl }) => {
    const siteAttribute = siteUrl ? formatAttribute("htmlUrl", siteUrl) : "";
    return `<outline type="rss"${formatNameAttributes(title ?? "")}${formatAttribute("xmlUrl", url)}${siteAttribute}/>`;
};

const formatCategory = (category, feeds) => [
    `<outline${formatNameAttributes(category)}>`,
    ...feeds.map((feed) => INDENT + formatFeed(feed)),
    "</outline>",
];

/** Returns one group for each category, at its first feed, and one for each feed without a category. */
const groupByCategory = (feeds) => {
    const groups = new Map();
    for (const feed of feeds) {
        const key = feed.category || feed;
        if (!groups.has(key)) groups.set(key, []);
        groups.get(key).push(feed);
    }
    return [...groups.values()];
};

/** Returns `feeds`, each `{ url, title, siteUrl, category }`, as an OPML 2.0 document. */
export const serializeOpml = (feeds) => {
    const outlines = groupByCategory(feeds).flatMap((group) =>
        group[0].category ? formatCategory(group[0].category, group) : formatFeed(group[0]),
    );
    return [
        '<?xml version="1.0" encoding="UTF-8"?>',
        `<opml version="2.0" ${EXTENSION_NAMESPACE}>`,
        `${INDENT}<head><title>Dogear subscriptions</title></head>`,
        `${INDENT}<body>`,
        ...outlines.map((line) => INDENT.repeat(2) + line),
        `${INDENT}</body>`,
        "</opml>\n",
    ].join("\n");
};
