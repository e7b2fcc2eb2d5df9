import { decodeText } from "../decodeText";

const LATIN1_DECLARATION = '<?xml version="1.0" encoding="ISO-8859-1"?>';

test.each([
    ["UTF-8 by default", Buffer.from("é"), undefined],
    ["the Content-Type charset", Buffer.from("é", "latin1"), 'text/xml; Charset="windows-1252"'],
    ["the XML declaration", Buffer.from(`${LATIN1_DECLARATION}é`, "latin1"), "text/xml"],
    ["a meta tag", Buffer.from('<meta charset="latin1">é', "latin1"), "text/html"],
    [
        "the Content-Type charset before the declaration",
        Buffer.from(`${LATIN1_DECLARATION}é`),
        "text/xml;charset=utf-8",
    ],
    ["the BOM before the Content-Type charset", Buffer.from("\ufeffé", "utf16le"), "text/xml; charset=utf-8"],
    ["UTF-8 for an unknown charset", Buffer.from("é"), "text/xml; charset=none"],
])("uses %s", (_, buffer, contentType) => {
    expect(decodeText(new Uint8Array(buffer), contentType)).toMatch(/(^|>)é$/);
});
