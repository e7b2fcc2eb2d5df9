import { getColorVariableName } from "../../../constants/theme";
import { escapeHtml } from "../../content/escapeHtml";
import { CONTENT_CSS } from "./contentCss";
import { LAYOUT_CSS } from "./layoutCss";

// `default-src` also covers scripts, frames, media and connections.
const CONTENT_SECURITY_POLICY = [
    "default-src 'none'",
    "img-src https: data:",
    "font-src data:",
    "style-src 'unsafe-inline'",
    "base-uri 'none'",
    "form-action 'none'",
].join("; ");

/** Returns the rule that defines every variable of the style sheets. `fontScale` is the system text scale. */
export const buildAppearanceCss = ({ scheme, colors, fontSize, fontScale = 1 }) => {
    const colorVariables = Object.entries(colors).map(([name, color]) => `${getColorVariableName(name)}: ${color};`);
    return `:root {
        color-scheme: ${scheme};
        --font-size: ${fontSize * fontScale}px;
        --label-size: ${14 * fontScale}px;
        ${colorVariables.join(" ")}
    }`;
};

/** Returns a complete HTML document. `variant` is "reader", "notes" or "file"; `bodyHtml` must already be safe. */
export const buildDocument = ({ variant, title, appearanceCss, fontCss = "", bodyHtml = "" }) => `<!doctype html>
<html class="${variant}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta http-equiv="X-DNS-Prefetch-Control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style id="appearance">${appearanceCss}</style>
<style>${fontCss}${LAYOUT_CSS}${CONTENT_CSS}</style>
</head>
<body>${bodyHtml}</body>
</html>`;
