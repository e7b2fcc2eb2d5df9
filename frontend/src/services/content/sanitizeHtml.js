import { parseHtml } from "./html/parseHtml";
import { sanitizeTree } from "./html/sanitizeTree";

/**
 * Rebuilds `html` from the allowlists of tags, attributes and URL schemes. The output is balanced, so it cannot close
 * an element around it. Never throws on bad markup.
 *
 * @param {string | null} html
 * @param {string | null} baseUrl Resolves relative URLs. Without it, they are removed.
 * @param {object} [options]
 * @param {string} [options.idPrefix] Prepended to every id and fragment link. No id outside may start with it.
 * @param {(url: string) => string | null | undefined} [options.resolveImageUrl] Returns a stored `data:image/` URI to
 *     use in place of the https `url`.
 * @returns {{ html: string, trackerCount: number, imageUrls: string[] }} `trackerCount` counts removed pixels, blocked
 *     images, scripts, tracking frames and cleaned links. `imageUrls` holds each image's https URL once.
 */
export const sanitizeHtml = (html, baseUrl, options) => sanitizeTree(parseHtml(html ?? ""), baseUrl, options);
