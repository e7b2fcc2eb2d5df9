import { createAppError } from "../../utils/createAppError";
import { createYielder } from "../../utils/createYielder";
import { resolveSafeUrl } from "./cleanUrl";
import { decodeText } from "./decodeText";
import { cleanArticle } from "./extraction/cleanArticle";
import { findArticleNode } from "./extraction/findArticleNode";
import { findHeadline } from "./extraction/findHeadline";
import { measurePage } from "./extraction/measurePage";
import { ACCESS_NOTICE_PATTERN } from "./extraction/rules";
import { parseHtmlPage } from "./html/parseHtml";
import { sanitizeTree } from "./html/sanitizeTree";
import { getVisibleText } from "./html/tree";

export const MAX_PAGE_BYTES = 10 * 1024 * 1024;

/**
 * Extracts the article of a web page as sanitized HTML, without its headline. Returns null when the page holds no
 * article, as on a paywall or consent page. Throws "too-large" or "too-deep" past the limits.
 */
export const extractArticle = async ({ bytes, url, contentType }) => {
    if (bytes.length > MAX_PAGE_BYTES) {
        throw createAppError("too-large", `Page size ${bytes.length} exceeds ${MAX_PAGE_BYTES} bytes`, {
            limitBytes: MAX_PAGE_BYTES,
        });
    }
    const yieldIfDue = createYielder();
    const page = measurePage(await parseHtmlPage(decodeText(bytes, contentType), yieldIfDue));
    await yieldIfDue();
    const headline = findHeadline(page);
    const article = findArticleNode(page.nodes, headline);
    if (article === null) return null;
    await yieldIfDue();
    cleanArticle(article, headline);
    const text = getVisibleText(article);
    if (text.length < 800 && ACCESS_NOTICE_PATTERN.test(text)) return null;
    await yieldIfDue();
    return { html: sanitizeTree(article, resolveSafeUrl(page.baseHref, url) ?? url).html };
};
