// Design tokens. This module has no imports because tailwind.config.js and app.config.js load it in Node.

export const PALETTES = {
    dark: {
        background: "#000000",
        card: "#181818",
        panel: "#232323",
        raised: "#3A3A3A",
        border: "#333333",
        track: "#4D4D4D",
        text: "#FFFFFF",
        textSecondary: "#CCCCCC",
        textMuted: "#909090",
        readerBackground: "#121212",
        readerText: "#E5E5E6",
        inverse: "#333333",
        onInverse: "#FFFFFF",
        pressed: "#FFFFFF1A",
        scrim: "#000000A6",
        danger: "#FF8078",
        dangerSoft: "#3A1B1B",
        warning: "#F5BE4F",
        warningSoft: "#33280F",
        success: "#6BCF8A",
    },
    light: {
        background: "#F6F5F3",
        card: "#FFFFFF",
        panel: "#ECEAE6",
        raised: "#FFFFFF",
        border: "#DEDBD6",
        track: "#C9C6C0",
        text: "#1D1D1F",
        textSecondary: "#48484C",
        textMuted: "#68686D",
        readerBackground: "#FBFAF8",
        readerText: "#1D1D1F",
        inverse: "#232323",
        onInverse: "#FFFFFF",
        pressed: "#1D1D1F14",
        scrim: "#00000066",
        danger: "#B3261E",
        dangerSoft: "#FBE7E5",
        warning: "#7F5600",
        warningSoft: "#FBEFD3",
        success: "#1B7038",
    },
};

/** Colors that are the same in both schemes. */
const FIXED_COLORS = {
    white: "#FFFFFF",
    black: "#000000",
    transparent: "#00000000",
    dangerFill: "#C62828",
};

const { white, black } = FIXED_COLORS;

/** `fill` is a background for `onFill` text; `text` is legible on every surface of its scheme. */
export const ACCENTS = {
    red: {
        label: "Red",
        light: { fill: "#D32F2F", onFill: white, text: "#BC2424" },
        dark: { fill: "#D32F2F", onFill: white, text: "#FF6F66" },
    },
    orange: {
        label: "Orange",
        light: { fill: "#C74A0B", onFill: white, text: "#A93E08" },
        dark: { fill: "#FB8C3C", onFill: black, text: "#FFA05C" },
    },
    amber: {
        label: "Amber",
        light: { fill: "#9C6A00", onFill: white, text: "#835900" },
        dark: { fill: "#F5B82E", onFill: black, text: "#F7C552" },
    },
    green: {
        label: "Green",
        light: { fill: "#21823F", onFill: white, text: "#1B7036" },
        dark: { fill: "#4CC46E", onFill: black, text: "#62D283" },
    },
    teal: {
        label: "Teal",
        light: { fill: "#0B7F7A", onFill: white, text: "#096D68" },
        dark: { fill: "#2EC4B6", onFill: black, text: "#4BD3C6" },
    },
    blue: {
        label: "Blue",
        light: { fill: "#1F66DB", onFill: white, text: "#1A5AC4" },
        dark: { fill: "#2A6FE3", onFill: white, text: "#72A9FF" },
    },
    violet: {
        label: "Violet",
        light: { fill: "#7A45DC", onFill: white, text: "#6C38CC" },
        dark: { fill: "#8352E8", onFill: white, text: "#B899FF" },
    },
    pink: {
        label: "Pink",
        light: { fill: "#CC2A74", onFill: white, text: "#B31F63" },
        dark: { fill: "#D12D78", onFill: white, text: "#FF7DB5" },
    },
};

export const ACCENT_IDS = Object.keys(ACCENTS);
export const DEFAULT_ACCENT_ID = "red";
export const BRAND_COLOR = ACCENTS[DEFAULT_ACCENT_ID].light.fill;

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48, gutter: 16 };
export const RADII = { artwork: 8, button: 12, card: 16 };
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;

/** Android selects a bundled font by family name alone, so each weight is its own family. */
export const FONT_FAMILIES = { regular: "Inter-Regular", medium: "Inter-Medium", semibold: "Inter-SemiBold" };
export const SERIF_FONT_FAMILY = "Literata-Regular";

/** `maxScale` caps system text scaling, so that large styles stay near the size of body text at 200%. */
export const TEXT_VARIANTS = {
    title: { fontSize: 32, lineHeight: 38, letterSpacing: -0.8, weight: "semibold", maxScale: 1.3 },
    headline: { fontSize: 24, lineHeight: 30, letterSpacing: -0.5, weight: "semibold", maxScale: 1.6 },
    heading: { fontSize: 20, lineHeight: 26, letterSpacing: -0.35, weight: "semibold", maxScale: 1.8 },
    body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.18, weight: "regular", maxScale: 2 },
    secondary: { fontSize: 14, lineHeight: 20, letterSpacing: -0.08, weight: "regular", maxScale: 2 },
    caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: "regular", maxScale: 2 },
};

// Limits of the system text scale in elements that do not scroll and must leave room for the content.
export const MAX_BAR_FONT_SCALE = 1.25;
export const MAX_PINNED_FONT_SCALE = 1.5;

// Bright fills, which take black text, are mixed in more weakly so that muted text stays legible on the result.
const getSoftTintRatio = (scheme, { onFill }) => {
    if (scheme === "light") return 0.12;
    return onFill === black ? 0.1 : 0.18;
};

const mixColors = (baseColor, tintColor, tintRatio) => {
    const channels = [1, 3, 5].map((offset) => {
        const base = parseInt(baseColor.slice(offset, offset + 2), 16);
        const tint = parseInt(tintColor.slice(offset, offset + 2), 16);
        return Math.round(base + (tint - base) * tintRatio);
    });
    return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
};

/** Returns the `{ fill, onFill, text, soft }` colors of an accent; `soft` is a tinted card background. */
export const getTint = (scheme, accentId) => {
    const variant = ACCENTS[accentId][scheme];
    return { ...variant, soft: mixColors(PALETTES[scheme].card, variant.fill, getSoftTintRatio(scheme, variant)) };
};

/** Returns every color token for `scheme` ("light" or "dark") and `accentId`. */
export const createColors = (scheme, accentId) => {
    const tint = getTint(scheme, accentId);
    return {
        ...FIXED_COLORS,
        ...PALETTES[scheme],
        accent: tint.fill,
        onAccent: tint.onFill,
        accentText: tint.text,
        accentSoft: tint.soft,
        inverseAccent: mixColors(ACCENTS[accentId].dark.text, white, 0.15),
    };
};

/** Converts a token name to its Tailwind color name: "accentSoft" becomes "accent-soft". */
export const getTailwindColorName = (tokenName) => tokenName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

export const getColorVariableName = (tokenName) => `--color-${getTailwindColorName(tokenName)}`;
