import { searchDirectory } from "../searchDirectory";

const searchTitles = (query) => searchDirectory(query).map((entry) => entry.title);

test("words match in any order and case", () => {
    expect(searchTitles("TECHNICA ars")).toEqual(["Ars Technica"]);
});

test("descriptions are searched", () => {
    expect(searchTitles("gadgets platforms")).toContain("The Verge");
});

test("title matches precede the other entries of a matching topic", () => {
    const isTitleMatch = searchTitles("science").map((title) => /science/i.test(title));

    expect(isTitleMatch).toContain(true);
    expect(isTitleMatch.lastIndexOf(true)).toBeLessThan(isTitleMatch.indexOf(false));
});

test.each([".*", "[a-z]", "(\\"])("the pattern syntax %s is literal", (query) => {
    expect(searchTitles(query)).toEqual([]);
});
