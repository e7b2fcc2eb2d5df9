import { decodeText } from "../content/decodeText";

const WHITESPACE_BYTES = new Set([0x09, 0x0a, 0x0d, 0x20]);

/** Decodes a feed or OPML file. Leading white space is dropped, since it hides the XML declaration from the decoder. */
export const decodeDocument = (bytes, contentType) =>
    decodeText(bytes.subarray(bytes.findIndex((byte) => !WHITESPACE_BYTES.has(byte))), contentType);
