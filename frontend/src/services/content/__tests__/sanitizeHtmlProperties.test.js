import * as fc from "fast-check";
import { parseFragment } from "parse5";

import { ALLOWED_ATTRIBUTES, ALLOWED_TAGS } from "../html/allowlist";
import { sanitizeHtml } from "../sanitizeHtml";

const BASE_URL = "https://example.com/post/";
const RUN_OPTIONS = { seed: 20270110, numRuns: 500 };
const COMPUTED_ATTRIBUTE_PATTERNS = { id: /^content-/, href: /^(?:https?:\/\/|mailto:|#content-)/, src: /^https:\/\// };

const STRUCTURAL_TAGS = "a b div p span h1 h2 ul ol li dl dd dt table tbody tr td caption ruby rt img br".split(" ");
const FORBIDDEN_TAGS = `script style iframe object embed form button select option svg math template noscript textarea
    title xmp plaintext picture source video section menu font body head x-y`.split(/\s+/);
const ATTRIBUTE_NAMES = "href src srcset data-src id name class style onerror width height hidden lang title".split(
    " ",
);
const ATTRIBUTE_VALUES = [
    "javascript:alert(1)",
    " java\tscript:alert(1)",
    "data:text/html,<script>",
    "http://example.com/a.jpg?utm_source=b&c=d",
    "//pixel.wp.com/b.gif",
    "https://www.youtube.com/embed/a",
    `${BASE_URL}#note`,
    "../a b.png 2x, /c.png",
    "#note",
    "note",
    "video-link",
    "1",
    '"><script>',
];
const FRAGMENTS = ["<", ">", "&", "&lt;", "&amp;lt;", "&#0;", "<!--", "-->", "<![CDATA[", "]]>", "</", '"', " ", "\n"];

const tagName = fc.oneof(
    { arbitrary: fc.constantFrom(...STRUCTURAL_TAGS), weight: 6 },
    fc.constantFrom(...ALLOWED_TAGS),
    fc.constantFrom(...FORBIDDEN_TAGS),
);
const attribute = fc
    .tuple(fc.constantFrom(...ATTRIBUTE_NAMES), fc.oneof(fc.constantFrom(...ATTRIBUTE_VALUES), fc.string()))
    .map(([name, value]) => ` ${name}="${value}"`);
const startTag = fc
    .tuple(tagName, fc.array(attribute, { maxLength: 2 }), fc.constantFrom(">", ">", ">", "/>"))
    .map(([name, attributes, end]) => `<${name}${attributes.join("")}${end}`);
const token = fc.oneof(
    { arbitrary: startTag, weight: 6 },
    { arbitrary: tagName.map((name) => `</${name}>`), weight: 2 },
    { arbitrary: fc.constant("text"), weight: 3 },
    fc.constantFrom(...FRAGMENTS),
);
const markup = fc.array(token, { maxLength: 40, size: "max" }).map((tokens) => tokens.join(""));

const listNodes = (node) => (node.childNodes ?? []).flatMap((child) => [child, ...listNodes(child)]);

const assertForAllOutputs = (assertOutput) =>
    fc.assert(
        fc.property(markup, (html) => assertOutput(sanitizeHtml(html, BASE_URL).html)),
        RUN_OPTIONS,
    );

test("sanitizing is idempotent", () => {
    assertForAllOutputs((output) => {
        expect(sanitizeHtml(output, BASE_URL)).toMatchObject({ html: output, trackerCount: 0 });
    });
});

test("a browser finds only allowlisted elements, attributes and schemes in the output", () => {
    assertForAllOutputs((output) => {
        for (const { nodeName, attrs } of listNodes(parseFragment(output))) {
            if (nodeName === "#text") continue;
            expect(ALLOWED_TAGS).toContain(nodeName);
            for (const { name, value } of attrs) {
                expect(value).toMatch(COMPUTED_ATTRIBUTE_PATTERNS[name] ?? ALLOWED_ATTRIBUTES.get(nodeName).get(name));
            }
        }
    });
});

test("the output neither closes its wrapper nor extends past it", () => {
    assertForAllOutputs((output) => {
        const [wrapper, ...siblings] = parseFragment(`<div>${output}<hr id="end"></div>`).childNodes;
        expect(siblings).toEqual([]);
        expect(wrapper.childNodes.at(-1).attrs).toEqual([{ name: "id", value: "end" }]);
    });
});
