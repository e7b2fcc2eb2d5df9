import { findSnippet, splitAtMatches } from "../highlightText";

test.each([
    ["Old Harbor news", "harbor", ["Old ", "Harbor", " news"]],
    ["C++ (slowly)", "c++ (", ["", "C++", " ", "(", "slowly)"]],
    ["anything", ".*", ["anything"]],
    ["It’s here", "it's", ["", "It’s", " here"]],
    ["lighthouse", "light lighthouse", ["", "lighthouse", ""]],
])("splitAtMatches splits %j at %j", (text, query, expectedSegments) => {
    expect(splitAtMatches(text, query)).toEqual(expectedSegments);
});

test("findSnippet starts at a word boundary shortly before a late match", () => {
    const text = "The council met on Tuesday evening and agreed on a plan for the harbor.";

    expect(findSnippet(text, "harbor")).toBe("…on a plan for the harbor.");
});

test("findSnippet returns null without a match", () => {
    expect(findSnippet("The council met.", "harbor")).toBeNull();
});
