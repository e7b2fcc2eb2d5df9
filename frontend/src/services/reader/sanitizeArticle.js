import { escapeHtml } from "../content/escapeHtml";
import { sanitizeHtml } from "../content/sanitizeHtml";

/**
 * Sanitizes `content` of `item` for display. Content without images is led by the item's own image.
 * `trackerCount` includes the trackers that extraction removed before the content was stored.
 */
export const sanitizeArticle = (item, content, options) => {
    const body = sanitizeHtml(content.html, content.baseUrl, options);
    const needsLeadImage = body.imageUrls.length === 0 && Boolean(item.imageUrl);
    const lead = sanitizeHtml(needsLeadImage ? `<img src="${escapeHtml(item.imageUrl)}">` : "", null, options);
    return {
        html: lead.html + body.html,
        imageUrls: [...lead.imageUrls, ...body.imageUrls],
        trackerCount: body.trackerCount + (content.trackerCount ?? 0),
    };
};
