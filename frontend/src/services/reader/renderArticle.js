import { formatLongDate } from "../../utils/formatDate";
import { formatQuantity } from "../../utils/formatNumber";
import { cleanImageUrl, cleanLinkUrl } from "../content/cleanUrl";
import { escapeHtml } from "../content/escapeHtml";
import { summarizeHtml } from "../content/summarizeHtml";
import { getReadingMinutes, getTextDirection } from "./measureText";
import { buildMessageAttribute } from "./page/messages";
import { sanitizeArticle } from "./sanitizeArticle";

const renderIcon = (path) => `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`;

const SHIELD_ICON = renderIcon("M12 3l8 3v5c0 5-3.2 8.4-8 10-4.8-1.6-8-5-8-10V6zM8.5 12l2.5 2.5 4.5-5");
const CHECK_ICON = renderIcon("M5 12.5l4.5 4.5L19 7.5");

export const DIVIDER_HTML = `<div class="divider">Next article</div>`;

export const LIST_END_HTML = `<div class="list-end">${CHECK_ICON}
<h2>That's everything</h2>
<p>You've reached the end of this list.</p>
<button class="button" ${buildMessageAttribute({ type: "close" })}>Back to list</button>
</div>`;

export const getArticleTitle = (item) => item.title || "Untitled";

const renderOriginalLink = (item, className) => {
    const url = cleanLinkUrl(item.link);
    return url ? `<a class="${className}" href="${escapeHtml(url)}">Open original</a>` : "";
};

const NOTICE_RENDERERS = {
    loading: () => `<div class="notice loading" role="status" dir="ltr">Loading full article…</div>`,
    offline: () => `<div class="notice" role="status" dir="ltr">
<strong>Full text unavailable offline</strong>
<p>This is the excerpt from the feed.</p>
</div>`,
    failed: (item, index) => `<div class="notice" role="status" dir="ltr">
<strong>Couldn't load the full article</strong>
<p>This is the excerpt from the feed.</p>
<div class="actions">
${renderOriginalLink(item, "button primary")}
<button class="button" ${buildMessageAttribute({ type: "retry", index })}>Try again</button>
</div>
</div>`,
};

const renderHeader = (item, feed, readingMinutes) => {
    const iconUrl = cleanImageUrl(feed?.iconUrl);
    const icon = iconUrl ? `<img src="${escapeHtml(iconUrl)}" alt="">` : "";
    const hasAuthor = Boolean(item.author) && item.author !== feed?.title;
    const author = hasAuthor ? `<span class="author">${escapeHtml(item.author)}</span>` : "";
    const details = [formatLongDate(item.publishedAt), readingMinutes && `${readingMinutes} min read`].filter(Boolean);
    const detailsHtml = details.map((detail) => `<span class="detail">${detail}</span>`).join(" · ");
    return `<header>
<div class="source">${icon}<bdi>${escapeHtml(feed?.title ?? "")}</bdi></div>
<h1 class="headline">${escapeHtml(getArticleTitle(item))}</h1>
<p class="byline">${author}<bdi>${detailsHtml}</bdi></p>
</header>`;
};

const renderFooter = (html) => (html ? `<footer class="article-footer" dir="ltr">${html}</footer>` : "");

/**
 * Returns the safe HTML of one article. `index` is its position in the page, `notice` is null or the full-text state to
 * explain ("loading", "offline" or "failed"), and `isStandalone` adds a link to the original, for a shared file.
 */
export const renderArticle = ({ item, feed, content, index = 0, notice = null, resolveImageUrl, isStandalone }) => {
    const { html, trackerCount } = sanitizeArticle(item, content, { idPrefix: `a${index}-`, resolveImageUrl });
    const { text } = summarizeHtml(content.html, content.baseUrl);
    const readingMinutes = notice === null && text !== "" ? getReadingMinutes(text) : null;
    const trackerNote = trackerCount > 0 ? `${SHIELD_ICON}${formatQuantity(trackerCount, "tracker")} removed` : "";
    const isEmpty = html === "" && notice === null;
    return `<article dir="${getTextDirection(`${item.title} ${text}`)}">
${renderHeader(item, feed, readingMinutes)}
<div class="content">${html}</div>
${isEmpty ? `<div class="notice" dir="ltr">The feed has no text for this article.</div>` : ""}
${notice ? NOTICE_RENDERERS[notice](item, index) : ""}
${renderFooter(isStandalone ? renderOriginalLink(item, "original") : trackerNote)}
</article>`;
};
