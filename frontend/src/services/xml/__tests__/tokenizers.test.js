import { decodeHTML, DecodingMode } from "entities/decode";
import * as fc from "fast-check";

import { createStrictTokenizer } from "../createStrictTokenizer";
import { createTolerantTokenizer } from "../createTolerantTokenizer";
import { createTreeBuilder } from "../createTreeBuilder";
import { decodeEntities, getText } from "../elements";
import { escapeStrayBrackets } from "../escapeStrayBrackets";
import { runSteps } from "../runSteps";

const joinTokens = (...tokens) => fc.array(fc.constantFrom(...tokens), { maxLength: 5 }).map((parts) => parts.join(""));

const TEXT_TOKENS = ["a", " ", "\r\n", "é", "🏺", ">", "=", "/", "]", "&amp;", "&amp;lt;", "&lt;", "&#233;"];

const attribute = fc.tuple(
    fc.constantFrom("url", "Type", "xml:base", "xmlns", "xmlns:it"),
    fc.constantFrom("=", " = "),
    fc.oneof(
        joinTokens(...TEXT_TOKENS, "'", "itunes").map((value) => `"${value}"`),
        joinTokens(...TEXT_TOKENS, '"').map((value) => `'${value}'`),
    ),
);
const attributes = fc
    .uniqueArray(attribute, { selector: ([name]) => name, maxLength: 3 })
    .map((list) => list.map((parts) => ` ${parts.join("")}`).join(""));

// The tolerant tokenizer deliberately ends <br>, <enclosure> and a nested <item> early, so those names are left out.
const { element } = fc.letrec((tie) => ({
    element: fc
        .tuple(
            fc.constantFrom("title", "pubDate", "it:duration", "a-b.c"),
            attributes,
            fc.constantFrom("", " ", "\n"),
            fc.option(fc.array(tie("node"), { maxLength: 4 })),
        )
        .map(([name, attributeText, space, nodes]) =>
            nodes
                ? `<${name}${attributeText}${space}>${nodes.join("")}</${name}${space}>`
                : `<${name}${attributeText}${space}/>`,
        ),
    node: fc.oneof(
        { maxDepth: 3 },
        joinTokens(...TEXT_TOKENS, '"', "'"),
        joinTokens("a", " ", "<p>", "< ", "&amp;", "]", "<!--").map((text) => `<![CDATA[${text}]]>`),
        joinTokens("a", "<b>", "< ", "&", "<![CDATA[").map((text) => `<!-- ${text} -->`),
        fc.constant('<?target a="b"?>'),
        tie("element"),
    ),
}));

const describeElement = (node) => ({
    name: node.name,
    attributes: Object.fromEntries(Object.entries(node.attributes).filter(([name]) => name === name.toLowerCase())),
    text: getText(node),
    tail: node.tail,
    isClosed: node.isClosed,
    children: node.children.map(describeElement),
});

const readTree = (xml, createTokenizer) => {
    const builder = createTreeBuilder();
    const tokenizer = createTokenizer(builder, xml);
    tokenizer.write(xml);
    tokenizer.end();
    expect(tokenizer.hasFailed()).toBe(false);
    return describeElement(builder.getRoot());
};

test("both tokenizers build the same tree from well-formed XML", async () => {
    await fc.assert(
        fc.asyncProperty(element, async (xml) => {
            const escapedXml = await runSteps(escapeStrayBrackets(xml));
            expect(readTree(escapedXml, createTolerantTokenizer)).toEqual(readTree(xml, createStrictTokenizer));
        }),
        { seed: 1, numRuns: 500 },
    );
});

test.each([
    ["&amp;lt;", "&lt;"],
    ["&amp;amp;", "&amp;"],
    ["&lt;p&gt;&amp;lt;b&amp;gt; &amp;quot;", "<p>&lt;b&gt; &quot;"],
    ["?a=1&copy=2&amp;b=3", "?a=1&copy=2&b=3"],
])("decodes %s once", (text, expected) => {
    expect(decodeEntities(text)).toBe(expected);
});

test("decodes entities exactly as the library alone does", () => {
    const text = joinTokens(
        "&",
        "&amp;",
        "&lt;",
        "&gt;",
        "&quot;",
        "&#38;",
        "&nbsp;",
        "amp;",
        "lt;",
        "#",
        ";",
        " ",
        "$&",
    );
    fc.assert(
        fc.property(text, (value) => decodeEntities(value) === decodeHTML(value, DecodingMode.Strict)),
        { seed: 1, numRuns: 2000 },
    );
});
