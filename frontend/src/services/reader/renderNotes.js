import { sanitizeHtml } from "../content/sanitizeHtml";
import { linkTimestamps } from "./linkTimestamps";
import { getTextDirection } from "./measureText";

/** Returns the safe HTML of an episode's show notes, or "" when it has none. */
export const renderNotes = ({ content, summary, durationSec, hasTimestampLinks }) => {
    const { html } = sanitizeHtml(content.html, content.baseUrl);
    if (html === "") return "";
    const notesHtml = hasTimestampLinks ? linkTimestamps(html, durationSec) : html;
    return `<div dir="${getTextDirection(summary)}"><div class="content">${notesHtml}</div></div>`;
};
