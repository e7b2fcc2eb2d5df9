import { decodeText } from "../content/decodeText";

const WHITESPACE_BYTES = new Set([0x09, 0x0a, 0x0d, 0x20]);
/** Covers the XML declaration, but not a <meta charset> in the body of the first item. */
const MAX_DECLARATION_BYTES = 100;

/** Decodes a feed or OPML file. Leading white space is dropped, since it hides the XML declaration from the decoder. */
export const decodeDocument = (bytes, contentType) => {
    const startIndex = bytes.findIndex((byte) => !WHITESPACE_BYTES.has(byte));
    return decodeText(bytes.subarray(startIndex), contentType, MAX_DECLARATION_BYTES);
};
