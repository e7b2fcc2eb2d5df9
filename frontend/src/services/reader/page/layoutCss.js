import { MIN_TOUCH_SIZE, RADII, SPACING } from "../../../constants/theme";

/** The height of the area at the bottom of the Reader that the floating toolbar covers. */
export const TOOLBAR_CLEARANCE = 76;

/** Styles the page and the parts of an article that the app writes: header, notices and footer. */
export const LAYOUT_CSS = `
* { box-sizing: border-box; }
html {
    --serif: Literata, Georgia, "Noto Serif", serif;
    --sans: Inter, -apple-system, Roboto, sans-serif;
    --mono: ui-monospace, Menlo, "Roboto Mono", "DejaVu Sans Mono", monospace;
    --gutter: clamp(20px, 5.7vw, ${SPACING.lg}px);
    background: var(--color-reader-background);
    color: var(--color-reader-text);
    font: var(--font-size) / 1.6 var(--serif);
    overflow-wrap: break-word;
    -webkit-text-size-adjust: 100%;
    -webkit-font-smoothing: antialiased;
    -webkit-tap-highlight-color: var(--color-pressed);
}
/* The injected script anchors the scroll position, because WebKit has no scroll anchoring. */
html, body { margin: 0; overflow-anchor: none; }
html.notes { background: var(--color-background); color: var(--color-text-secondary); font-family: var(--sans); }
.notes body { display: flow-root; overflow: hidden; line-height: 1.55; letter-spacing: -0.011em; }
.reader body::before, .reader body::after {
    content: ""; position: fixed; z-index: 1; inset: auto 0 0; height: ${TOOLBAR_CLEARANCE}px; pointer-events: none;
    background: linear-gradient(transparent, var(--color-reader-background));
}
.reader body::before { inset: 0 0 auto; height: ${SPACING.sm}px; transform: scaleY(-1); }

.slot { display: flow-root; overflow: hidden; }
/* The last article can be scrolled to the top even when it is shorter than the screen. */
.slot:empty, .slot:last-child { min-height: 100vh; }
.slot:last-child { padding-bottom: ${TOOLBAR_CLEARANCE}px; }
article, .divider, .list-end { max-width: calc(36rem + 2 * var(--gutter)); margin: 0 auto; padding: 0 var(--gutter); }
article { padding-top: ${SPACING.sm}px; padding-bottom: ${SPACING.xl}px; }
.file article { padding-top: ${SPACING.xxl}px; }

.source, .byline, .notice, .article-footer, .divider, .list-end {
    font: var(--label-size) / 1.45 var(--sans); letter-spacing: -0.006em; color: var(--color-text-muted);
}
.source { display: flex; align-items: center; gap: ${SPACING.sm}px; font-weight: 600; color: var(--color-text-secondary); }
.source img { flex: none; width: 1.45em; height: 1.45em; border-radius: 0.36em; object-fit: cover; }
.source bdi { min-width: 0; }
.headline {
    margin: 12px 0; color: var(--color-text); letter-spacing: -0.018em; word-spacing: 0.05em;
    font: 600 clamp(1.2rem, 9.5vw, 1.7rem) / 1.15 var(--serif); text-wrap: pretty;
}
[dir="rtl"] .headline { letter-spacing: 0; line-height: 1.35; }
.byline { margin: 0 0 ${SPACING.lg}px; }
.byline .detail { display: inline-block; }
.byline .author { display: block; color: var(--color-text-secondary); }

.notice {
    margin-top: ${SPACING.lg}px; padding: ${SPACING.md}px; border-radius: ${RADII.card}px;
    background: var(--color-panel); color: var(--color-text-secondary);
}
.notice strong { display: block; font-size: 1.08em; font-weight: 600; color: var(--color-text); }
.notice p { margin: 2px 0 0; }
.notice.loading { display: flex; align-items: center; gap: 12px; }
.notice.loading::before {
    content: ""; flex: none; width: 1.3em; height: 1.3em; border-radius: 50%;
    border: 2px solid var(--color-track); border-top-color: var(--color-accent-text);
    animation: spin 0.9s linear infinite;
}
@keyframes spin { to { transform: rotate(1turn); } }
.actions { display: flex; flex-wrap: wrap; gap: ${SPACING.sm}px; margin-top: 14px; }
.button {
    display: inline-flex; align-items: center; justify-content: center; min-height: ${MIN_TOUCH_SIZE}px;
    padding: ${SPACING.sm}px 14px; border: 0; border-radius: ${RADII.button}px; font: inherit; font-weight: 600;
    text-decoration: none; background: var(--color-raised); color: var(--color-text);
}
.button.primary { background: var(--color-accent); color: var(--color-on-accent); }
.button:active { opacity: 0.7; }

.article-footer { display: flex; align-items: center; gap: 6px; margin-top: ${SPACING.lg}px; }
.article-footer a { color: var(--color-accent-text); }
.icon {
    flex: none; width: 1.2em; height: 1.2em; fill: none; stroke: currentColor;
    stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round;
}
.divider {
    display: flex; align-items: center; gap: 12px; padding-top: ${SPACING.md}px; padding-bottom: ${SPACING.xl}px;
    font-size: calc(0.86 * var(--label-size)); font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase;
}
.divider::before, .divider::after { content: ""; flex: 1; border-top: 1px solid var(--color-track); }
.list-end { padding-bottom: ${SPACING.xl}px; text-align: center; }
.list-end::before { content: ""; display: block; margin-bottom: 40px; border-top: 1px solid var(--color-border); }
.list-end .icon {
    width: 56px; height: 56px; padding: 15px; border-radius: 50%; stroke-width: 2.2;
    background: var(--color-accent-soft); color: var(--color-accent-text);
}
.list-end h2 { margin: 12px 0 ${SPACING.xs}px; font-size: 1.43em; font-weight: 600; letter-spacing: -0.017em; color: var(--color-text); }
.list-end p { margin: 0 0 ${SPACING.md}px; }
.list-end .button { padding-inline: ${SPACING.lg}px; background: var(--color-panel); }

@media (prefers-reduced-motion: reduce) { *, ::before { animation: none !important; } }
`;
