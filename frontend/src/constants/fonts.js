import { FONT_FAMILIES, SERIF_FONT_FAMILY } from "./theme";

/** Font files for native text, keyed by family name. */
export const INTERFACE_FONTS = {
    [FONT_FAMILIES.regular]: require("../../assets/fonts/Inter-Regular.ttf"),
    [FONT_FAMILIES.medium]: require("../../assets/fonts/Inter-Medium.ttf"),
    [FONT_FAMILIES.semibold]: require("../../assets/fonts/Inter-SemiBold.ttf"),
    [SERIF_FONT_FAMILY]: require("../../assets/fonts/Literata-Regular.ttf"),
};

const LATIN_RANGE = "U+0000-00FF,U+0131,U+0152-0153,U+02BB-02BC,U+02C6,U+02DA,U+02DC,U+2000-206F,U+20AC,U+2122,U+2212";
const LATIN_EXTENDED_RANGE = "U+0100-0130,U+0132-0151,U+0154-02BA,U+1E00-1EFF,U+20A0-20AB,U+20AD-20C0";

const createFontFace = (family, weight, style, unicodeRange, asset) => ({ family, weight, style, unicodeRange, asset });

/** WOFF2 subsets for the web view, one entry per `@font-face` rule. Other scripts use the system fonts. */
export const READER_FONT_FACES = [
    createFontFace("Inter", 400, "normal", LATIN_RANGE, require("../../assets/fonts/inter-latin-400-normal.woff2")),
    createFontFace("Inter", 600, "normal", LATIN_RANGE, require("../../assets/fonts/inter-latin-600-normal.woff2")),
    createFontFace(
        "Literata",
        400,
        "normal",
        LATIN_RANGE,
        require("../../assets/fonts/literata-latin-400-normal.woff2"),
    ),
    createFontFace(
        "Literata",
        400,
        "italic",
        LATIN_RANGE,
        require("../../assets/fonts/literata-latin-400-italic.woff2"),
    ),
    createFontFace(
        "Literata",
        600,
        "normal",
        LATIN_RANGE,
        require("../../assets/fonts/literata-latin-600-normal.woff2"),
    ),
    createFontFace(
        "Literata",
        400,
        "normal",
        LATIN_EXTENDED_RANGE,
        require("../../assets/fonts/literata-latin-ext-400-normal.woff2"),
    ),
    createFontFace(
        "Literata",
        400,
        "italic",
        LATIN_EXTENDED_RANGE,
        require("../../assets/fonts/literata-latin-ext-400-italic.woff2"),
    ),
    createFontFace(
        "Literata",
        600,
        "normal",
        LATIN_EXTENDED_RANGE,
        require("../../assets/fonts/literata-latin-ext-600-normal.woff2"),
    ),
];
