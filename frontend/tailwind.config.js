const path = require("node:path");
const {
    createColors,
    DEFAULT_ACCENT_ID,
    getColorVariableName,
    getTailwindColorName,
    MAX_CONTENT_WIDTH,
    MIN_TOUCH_SIZE,
    RADII,
} = require("./src/constants/theme");

const colors = Object.fromEntries(
    Object.keys(createColors("dark", DEFAULT_ACCENT_ID)).map((tokenName) => [
        getTailwindColorName(tokenName),
        `var(${getColorVariableName(tokenName)})`,
    ]),
);

module.exports = {
    // The paths are absolute because the preview project in dev/ shares this configuration.
    content: [path.join(__dirname, "app/**/*.js"), path.join(__dirname, "src/{components,hooks}/**/*.js")],
    presets: [require("nativewind/preset")],
    darkMode: "class",
    theme: {
        colors,
        extend: {
            borderRadius: Object.fromEntries(Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`])),
            maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
            spacing: { touch: `${MIN_TOUCH_SIZE}px` },
        },
    },
};
