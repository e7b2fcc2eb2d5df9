import { inspectImage, isIcon, isImage } from "./html/images";
import { parseHtml } from "./html/parseHtml";
import { NON_TEXT_TAGS } from "./html/tags";
import { collapseWhiteSpace, getVisibleText, isHidden } from "./html/tree";

const findThumbnailUrl = (element, baseUrl) => {
    for (let index = 0; index < element.children.length; index++) {
        const child = element.children[index];
        if (typeof child === "string") continue;
        let url = null;
        if (isImage(child)) {
            if (!isIcon(child)) url = inspectImage(child, element.name === "picture" ? element : null, baseUrl).url;
        } else if ((child.name === "noscript" || !NON_TEXT_TAGS.has(child.name)) && !isHidden(child)) {
            url = findThumbnailUrl(child, baseUrl);
        }
        if (url) return url;
    }
    return null;
};

/** Returns the visible text of `html` with collapsed white space, and its first safe image that is not an icon. */
export const summarizeHtml = (html, baseUrl) => {
    if (!html) return { text: "", imageUrl: null };
    if (!html.includes("<") && !html.includes("&")) return { text: collapseWhiteSpace(html), imageUrl: null };
    const root = parseHtml(html);
    return { text: getVisibleText(root), imageUrl: findThumbnailUrl(root, baseUrl) };
};
