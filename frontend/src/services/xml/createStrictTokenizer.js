import EasySax from "easysax";

/** The library does not report unquoted values or quotes inside a value; it misreads them. */
const WELL_FORMED_TAG_PATTERN = /^<\S+(?:\s+[\w:.-]+\s*=\s*(?:"[^"]*"|'[^']*'))+\s*\/?>$/;
/** The library rescans an unfinished token with each chunk, which takes quadratic time on a very long token. */
const MAX_CHUNKS_PER_TOKEN = 16;

/** Tokenizes well-formed XML into `builder`. It is several times as fast as the tolerant tokenizer without a JIT. */
export const createStrictTokenizer = (builder) => {
    const { openElement, closeElement, addText, addCdata } = builder;
    const parser = new EasySax({ autoEntity: false });
    let hasFailed = false;
    let chunkCountSinceTag = 0;

    const stopParser = () => {
        // Text that a server appends after the root element does not affect the tree.
        hasFailed ||= !builder.getRoot()?.isClosed;
        parser.stop();
    };

    parser.on("startNode", (tagName, getAttributes, _isSelfClosing, getTagSource) => {
        chunkCountSinceTag = 0;
        const attributes = getAttributes();
        // The library returns true for a tag without attributes.
        if (attributes === true) openElement(tagName);
        else if (WELL_FORMED_TAG_PATTERN.test(getTagSource())) openElement(tagName, attributes);
        else stopParser();
    });
    parser.on("endNode", closeElement);
    parser.on("textNode", addText);
    parser.on("cdata", addCdata);
    parser.on("error", stopParser);

    return {
        write: (chunk) => (++chunkCountSinceTag > MAX_CHUNKS_PER_TOKEN ? stopParser() : parser.write(chunk)),
        end: () => parser.end(),
        hasFailed: () => hasFailed,
    };
};
