const buildFontFaceRule = ({ family, weight, style, unicodeRange }, base64) => `
@font-face {
    font-family: "${family}"; font-weight: ${weight}; font-style: ${style}; unicode-range: ${unicodeRange};
    src: url("data:font/woff2;base64,${base64}") format("woff2");
}`;

/** Returns `@font-face` rules with `data:` sources. A face that fails to load is omitted, so a system font applies. */
export const loadFontCss = async (fontFaces, loadFontData) => {
    const results = await Promise.allSettled(
        fontFaces.map(async (face) => buildFontFaceRule(face, await loadFontData(face.asset))),
    );
    return results.map((result) => result.value ?? "").join("");
};
