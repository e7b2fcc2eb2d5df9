import { createAppError } from "../../utils/createAppError";
import { createYielder } from "../../utils/createYielder";
import { resolveSafeUrl } from "./cleanUrl";
import { decodeText } from "./decodeText";
import { assembleArticle } from "./extraction/assembleArticle";
import { cleanArticle } from "./extraction/cleanArticle";
import { findArticleNode } from "./extraction/findArticleNode";
import { createTitleScorer, findHeadline } from "./extraction/findHeadline";
import { findLeadNodes } from "./extraction/findLeadNodes";
import { isAccessNotice } from "./extraction/isAccessNotice";
import { measurePage } from "./extraction/measurePage";
import { parseHtmlPage } from "./html/parseHtml";
import { sanitizeTree } from "./html/sanitizeTree";

export const MAX_PAGE_BYTES = 10 * 1024 * 1024;

/**
 * Extracts the article of a web page as sanitized HTML, without its headline. Returns null when the page holds no
 * article, as on a paywall or consent page. Throws "too-large" or "too-deep" past the limits. The result is
 * `{ html, trackerCount }`; `trackerCount` counts the trackers removed from the article, as in `sanitizeHtml`.
 */
export const extractArticle = async ({ bytes, url, contentType }) => {
    if (bytes.length > MAX_PAGE_BYTES) {
        throw createAppError("too-large", `Page size ${bytes.length} exceeds ${MAX_PAGE_BYTES} bytes`, {
            limitBytes: MAX_PAGE_BYTES,
        });
    }
    const yieldIfDue = createYielder();
    const html = decodeText(bytes, contentType);
    const { nodes, titles, baseHref } = measurePage(await parseHtmlPage(html, yieldIfDue), url);
    await yieldIfDue();
    const scoreTitle = createTitleScorer(titles);
    const headline = findHeadline(nodes, scoreTitle);
    const article = findArticleNode(nodes, headline);
    if (article === null) return null;
    await yieldIfDue();
    const text = cleanArticle(article, headline, scoreTitle);
    if (text === "" || isAccessNotice({ text, article, nodes, html })) return null;
    await yieldIfDue();
    const baseUrl = resolveSafeUrl(baseHref, url) ?? url;
    const leadNodes = findLeadNodes({ nodes, headline, article, text });
    const sanitized = sanitizeTree(assembleArticle([...leadNodes, article]), baseUrl);
    return { html: sanitized.html, trackerCount: sanitized.trackerCount };
};
