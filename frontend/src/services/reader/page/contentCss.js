import { MIN_TOUCH_SIZE, RADII } from "../../../constants/theme";

/** Styles sanitized feed HTML, which has no classes of its own except `video-link`. */
export const CONTENT_CSS = `
.content > :first-child, .content blockquote > :first-child, .content li > :first-child { margin-top: 0; }
.content > :last-child, .content blockquote > :last-child { margin-bottom: 0; }
.content :is(p, ul, ol, dl, details) { margin: 1em 0; }
.content > div, .content div > div { margin-block: 0.5em; }
.content :is(b, strong, dt, summary) { font-weight: 600; }
.content :is(h1, h2, h3, h4, h5, h6) {
    margin: 1.7em 0 0.5em; font-size: 1em; font-weight: 600; line-height: 1.25; color: var(--color-text);
}
.content :is(h1, h2) { font-size: 1.28em; letter-spacing: -0.012em; }
.content h3 { font-size: 1.12em; }
.content :is(h1, h2, h3, h4, h5, h6) + * { margin-top: 0; }
.content :is(h1, h2, h3, h4, h5, h6) a { text-decoration: none; }
.notes .content :is(h1, h2, h3) { font-size: 1.06em; }
[dir="ltr"] .content p:not([dir]) { unicode-bidi: plaintext; }
[dir="rtl"] .content { line-height: 1.8; }
[dir="rtl"] .content * { letter-spacing: 0; }

.content a {
    color: inherit; text-decoration: underline; text-decoration-color: var(--color-accent-text);
    text-decoration-thickness: 1px; text-underline-offset: 0.18em;
}
.content :is(sup, sub) { font-size: 0.72em; line-height: 0; }
.content sup a, .content a sup, .content a.timestamp {
    color: var(--color-accent-text); font-family: var(--sans); font-weight: 600; text-decoration: none;
}
/* The negative margins enlarge the touch target without moving the text. */
.content sup a, .content a.timestamp { padding: 12px 8px; margin: 0 -8px; }
.content a.timestamp { padding-block: 4px; font-variant-numeric: tabular-nums; }
.content mark { background: var(--color-warning-soft); color: inherit; }
.content .link-target { animation: highlight 1.6s ease-in; }
@keyframes highlight { from { background: var(--color-accent-soft); } }

.content :is(ul, ol) { padding-inline-start: 1.4em; }
.content ol { padding-inline-start: 1.7em; }
.content li, .content li > :is(p, ul, ol) { margin: 0.4em 0; }
.content li::marker { color: var(--color-text-muted); }
.content dd { margin: 0 0 0.6em; margin-inline-start: 1em; }
.content blockquote {
    margin: 1.4em 0; padding-inline-start: 1em; border-inline-start: 3px solid var(--color-track);
    color: var(--color-text-secondary); font-style: italic;
}
.content blockquote :is(em, i, cite, code), [dir="rtl"] .content blockquote { font-style: normal; }
.content hr { width: 4em; margin: 2em auto; border: 0; border-top: 1px solid var(--color-track); }

.content :is(code, kbd, samp, pre) { font-family: var(--mono); font-size: 0.82em; }
.content :is(code, kbd) { padding: 0.12em 0.32em; border-radius: 0.3em; background: var(--color-panel); }
.content pre {
    margin: 1.6em 0; padding: 14px 16px; border-radius: ${RADII.button}px; background: var(--color-panel);
    font-size: 0.76em; line-height: 1.55; overflow-x: auto; tab-size: 4; direction: ltr; text-align: left;
}
.content pre * { margin: 0; padding: 0; font-size: 1em; background: none; }

.content img { display: block; max-width: 100%; height: auto; margin: 1.4rem auto; border-radius: ${RADII.artwork}px; }
.content img.inline { display: inline; width: auto; max-height: 1.25em; margin: 0; border-radius: 0; vertical-align: -0.2em; }
.content figure { margin: 1.6em 0; }
.content figure :is(img, .image-fallback, figure, p, div) { margin-block: 0; }
.content figure :is(img + img, figure + figure) { margin-top: 0.6rem; }
.content :is(figcaption, caption, .image-fallback) {
    font: max(12px, 0.76rem) / 1.45 var(--sans); color: var(--color-text-muted); text-align: start;
}
.content figcaption { margin: 0.6rem 0 1.4rem; }
.content figure figcaption, .content img:has(+ figcaption), .content :has(+ figcaption) img { margin-bottom: 0; }
.content :has(+ figcaption) { margin-bottom: 0; }
.content caption { padding-bottom: 0.6em; }
.content .image-fallback {
    display: block; margin: 1.4rem 0; padding: 24px 16px; border: 1px dashed var(--color-track);
    border-radius: ${RADII.artwork}px; text-align: center;
}

.content .table-scroller { margin: 1.5em 0; overflow-x: auto; }
.content table { min-width: 100%; border-collapse: collapse; font: 0.8rem / 1.4 var(--sans); font-variant-numeric: tabular-nums; }
.content :is(th, td) { padding: 0.65em 0; padding-inline-end: 1em; border-bottom: 1px solid var(--color-border); text-align: start; vertical-align: top; }
.content :is(th, td):last-child { padding-inline-end: 0; }
.content :is(th, td) > :is(p, img) { margin: 0.3em 0; }
.content th { font-weight: 600; color: var(--color-text); border-bottom-color: var(--color-track); }
.content .long-cell { min-width: 10em; }
.content .short-cell { white-space: nowrap; }
.content .layout-table, .content .layout-table > :is(tbody, tr), .content .layout-table > tbody > tr,
.content .layout-table > tbody > tr > td { display: block; padding: 0; border: 0; font: inherit; }

.content a.video-link {
    display: flex; align-items: center; gap: 14px; margin: 1.4rem 0; padding: 14px 16px; border-radius: ${RADII.card}px;
    background: var(--color-panel); color: var(--color-text); text-decoration: none;
    font: 600 calc(1.1 * var(--label-size)) / 1.3 var(--sans); position: relative; direction: ltr;
}
.content a.video-link::before {
    content: ""; flex: none; width: ${MIN_TOUCH_SIZE}px; height: ${MIN_TOUCH_SIZE}px; border-radius: 50%;
    background: var(--color-accent);
}
.content a.video-link::after {
    content: ""; position: absolute; left: 33px; top: calc(50% - 8px); width: 14px; height: 16px;
    background: var(--color-on-accent); clip-path: polygon(0 0, 100% 50%, 0 100%);
}
.content a.video-link:active { opacity: 0.7; }
`;
