import { Tokenizer } from "htmlparser2";

import { VOID_HTML_ELEMENTS } from "./elements";
import { assertWithinLimits } from "./limits";

/** Feed elements that are empty by definition, so a missing end tag must not make them contain their siblings. */
const EMPTY_FEED_ELEMENTS = new Set(["enclosure", "media:thumbnail", "cloud"]);
/** The same applies to these elements when they have an `href` attribute. */
const REFERENCE_ELEMENTS = new Set(["link", "atom:link", "itunes:image"]);
/** A start tag with one of these names closes an open element of the same name. */
const NON_NESTING_ELEMENTS = new Set(["item", "entry", "p"]);

const MAX_ATTRIBUTES_PER_TAG = 1000;

const isEmptyElement = (name, attributes) =>
    VOID_HTML_ELEMENTS.has(name) ||
    EMPTY_FEED_ELEMENTS.has(name) ||
    (REFERENCE_ELEMENTS.has(name) && "href" in attributes);

const ignoreToken = () => {};

/** Turns unbalanced start and end tags into the balanced events that `builder` expects. */
const createTagBalancer = (builder) => {
    const openNames = [];
    const openCountByName = new Map();

    const closeTag = (name) => {
        if (!openCountByName.get(name)) return;
        let closedName;
        do {
            closedName = openNames.pop();
            openCountByName.set(closedName, openCountByName.get(closedName) - 1);
            if (closedName === name) builder.closeElement();
            else builder.closeElementWithoutEndTag();
        } while (closedName !== name);
    };

    const openTag = (name, attributes, isSelfClosing) => {
        if (NON_NESTING_ELEMENTS.has(name)) closeTag(name);
        builder.openElement(name, attributes);
        if (isSelfClosing || isEmptyElement(name, attributes)) return builder.closeElement();
        openNames.push(name);
        openCountByName.set(name, (openCountByName.get(name) ?? 0) + 1);
    };

    return { openTag, closeTag };
};

/** Tokenizes any text into `builder`. The chunks passed to `write` must be consecutive parts of `xml`. */
export const createTolerantTokenizer = (builder, xml) => {
    const { openTag, closeTag } = createTagBalancer(builder);
    const readName = (start, end) => xml.slice(start, end).toLowerCase();
    // Ignored attributes and stray end tags never reach the builder, so attributes and end tags are counted here.
    let tokenCount = 0;
    let tagName, attributes, attributeCount, attributeName, attributeValue;
    const tokenizer = new Tokenizer(
        { xmlMode: true, decodeEntities: false },
        {
            onopentagname: (start, end) => {
                tagName = readName(start, end);
                attributes = {};
                attributeCount = 0;
            },
            onattribname: (start, end) => {
                attributeName = readName(start, end);
                attributeValue = "";
            },
            onattribdata: (start, end) => {
                attributeValue += xml.slice(start, end);
            },
            onattribend: () => {
                assertWithinLimits(0, ++tokenCount);
                if (++attributeCount <= MAX_ATTRIBUTES_PER_TAG) attributes[attributeName] ??= attributeValue;
            },
            onopentagend: () => openTag(tagName, attributes, false),
            onselfclosingtag: () => openTag(tagName, attributes, true),
            onclosetag: (start, end) => {
                assertWithinLimits(0, ++tokenCount);
                closeTag(readName(start, end));
            },
            ontext: (start, end) => builder.addText(xml.slice(start, end)),
            oncdata: (start, end, endOffset) => builder.addCdata(xml.slice(start, end - endOffset)),
            oncomment: ignoreToken,
            ondeclaration: ignoreToken,
            onprocessinginstruction: ignoreToken,
            onend: ignoreToken,
        },
    );
    return { write: (chunk) => tokenizer.write(chunk), end: () => tokenizer.end(), hasFailed: () => false };
};
