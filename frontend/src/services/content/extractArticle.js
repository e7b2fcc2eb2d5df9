import { assertFileSize } from "../../utils/assertFileSize";
import { runSteps } from "../xml/runSteps";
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

function* readArticle(bytes, url, contentType) {
    assertFileSize(bytes.length, MAX_PAGE_BYTES);
    const html = decodeText(bytes, contentType);
    yield;
    const { nodes, titles, baseHref } = yield* measurePage(yield* parseHtmlPage(html), url);
    const scoreTitle = createTitleScorer(titles);
    const headline = findHeadline(nodes, scoreTitle);
    yield;
    const article = yield* findArticleNode(nodes, headline);
    if (article === null) return null;
    const text = yield* cleanArticle({ article, nodes, headline, scoreTitle });
    if (text === "" || isAccessNotice({ text, article, nodes, html })) return null;
    yield;
    const baseUrl = resolveSafeUrl(baseHref, url) ?? url;
    const leadNodes = findLeadNodes({ nodes, headline, article, text });
    const sanitized = sanitizeTree(assembleArticle([...leadNodes, article]), baseUrl);
    return { html: sanitized.html, trackerCount: sanitized.trackerCount };
}

/**
 * Extracts the article of a web page as sanitized HTML, without its headline, yielding to the event loop on large
 * input. The result is `{ html, trackerCount }`, as in `sanitizeHtml`, or null when the page holds no article, as on a
 * paywall or consent page. Rejects with the code "too-large" or "too-deep".
 */
export const extractArticle = ({ bytes, url, contentType }) => runSteps(readArticle(bytes, url, contentType));
