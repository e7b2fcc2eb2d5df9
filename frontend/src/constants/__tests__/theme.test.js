import { ACCENT_IDS, createColors, getTint } from "../theme";

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ["background", "card", "panel", "readerBackground", "accentSoft"];
const TEXT_COLORS = ["text", "textSecondary", "textMuted", "readerText", "accentText", "danger", "warning", "success"];
const COLOR_PAIRS = [
    ...TEXT_COLORS.flatMap((textColor) => SURFACES.map((surface) => [textColor, surface])),
    ["onAccent", "accent"],
    ["text", "raised"],
    ["onInverse", "inverse"],
    ["inverseAccent", "inverse"],
    ["danger", "dangerSoft"],
    ["warning", "warningSoft"],
    ["white", "dangerFill"],
];

// Relative luminance and contrast ratio as defined by WCAG 2.2.
const getLuminance = (hexColor) => {
    const [red, green, blue] = [1, 3, 5].map((offset) => {
        const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (firstColor, secondColor) => {
    const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test("the contrast formula gives the published ratio of #767676 on white", () => {
    expect(getContrastRatio("#767676", "#FFFFFF")).toBeCloseTo(4.54, 2);
});

describe.each(["light", "dark"])("the %s scheme", (scheme) => {
    test.each(ACCENT_IDS)("keeps all text at 4.5:1 with the %s accent", (accentId) => {
        const colors = createColors(scheme, accentId);

        const failingPairs = COLOR_PAIRS.map(([text, surface]) => ({
            pair: `${text} on ${surface}`,
            ratio: getContrastRatio(colors[text], colors[surface]),
        })).filter(({ ratio }) => !(ratio >= MIN_CONTRAST_RATIO));

        expect(failingPairs).toEqual([]);
    });

    test.each(ACCENT_IDS)("keeps a letter tile at 4.5:1 with the %s tint", (accentId) => {
        const { text, soft } = getTint(scheme, accentId);

        expect(getContrastRatio(text, soft)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
});
