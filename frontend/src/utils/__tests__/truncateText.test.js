import { truncateText } from "../truncateText";

test.each([
    ["Glaze", "Glaze"],
    ["Glazes", "Glaz…"],
    ["Ash glaze", "Ash…"],
    ["Ash🔥🔥", "Ash…"],
    [null, null],
])("%j shortened to 5 code units is %j", (text, expectedText) => {
    expect(truncateText(text, 5)).toBe(expectedText);
});
