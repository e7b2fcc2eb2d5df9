import { createStrictTokenizer } from "./createStrictTokenizer";
import { createTolerantTokenizer } from "./createTolerantTokenizer";
import { createTreeBuilder } from "./createTreeBuilder";
import { escapeStrayBrackets } from "./escapeStrayBrackets";

const CHUNK_LENGTH = 32 * 1024;

/** Ends the chunk with a CDATA section or a tag where possible, which leaves nothing for the tokenizer to buffer. */
const readChunk = (xml, startIndex) => {
    const chunk = xml.slice(startIndex, startIndex + CHUNK_LENGTH);
    if (chunk.length < CHUNK_LENGTH) return chunk;
    const terminator = chunk.includes("]]>") ? "]]>" : ">";
    const terminatorIndex = chunk.lastIndexOf(terminator);
    return terminatorIndex === -1 ? chunk : chunk.slice(0, terminatorIndex + terminator.length);
};

function* buildTree(xml, createTokenizer) {
    const builder = createTreeBuilder();
    const tokenizer = createTokenizer(builder, xml);
    let startIndex = 0;
    while (startIndex < xml.length && !tokenizer.hasFailed() && !builder.getRoot()?.isClosed) {
        const chunk = readChunk(xml, startIndex);
        tokenizer.write(chunk);
        startIndex += chunk.length;
        yield;
    }
    if (!tokenizer.hasFailed()) tokenizer.end();
    return tokenizer.hasFailed() ? null : (builder.getRoot() ?? null);
}

// A feed can be wrapped in an HTML page, but a page that only quotes one is not a feed.
const QUOTED_MARKUP_SOURCE = "<!--[^]*?(?:-->|$)|<(script|textarea|pre|xmp)[\\s>][^]*?(?:</\\1|$)";

/** Returns the index of the first start tag whose local name is in `rootNames`, or -1. */
const findRootIndex = (text, rootNames) => {
    const pattern = new RegExp(`${QUOTED_MARKUP_SOURCE}|<(?:[\\w.-]+:)?(${rootNames.join("|")})[\\s/>]`, "gi");
    for (const match of text.matchAll(pattern)) {
        if (match[2]) return match.index;
    }
    return -1;
};

/**
 * Parses the first element of `text` that has one of `rootNames`, and returns it, or null when there is none. What
 * precedes the root is skipped, including the DTD, so no declared entity is expanded. `repairXml` can correct the
 * faults of one format; it runs only on a document that is not well-formed.
 *
 * This generator pauses after each chunk; the caller decides whether to yield to the event loop.
 */
export function* parseXml(text, rootNames, repairXml = (xml) => xml) {
    const rootIndex = findRootIndex(text, rootNames);
    if (rootIndex === -1) return null;
    const xml = text.slice(rootIndex);
    return (
        (yield* buildTree(xml, createStrictTokenizer)) ??
        (yield* buildTree(yield* escapeStrayBrackets(repairXml(xml)), createTolerantTokenizer))
    );
}
