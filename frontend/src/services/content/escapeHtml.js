const ENTITY_BY_CHARACTER = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

const getEntity = (character) => ENTITY_BY_CHARACTER[character];

/** Escapes `text` for use as element content or as a quoted attribute value. */
export const escapeHtml = (text) => text.replace(/[&<>"']/g, getEntity);

/** Escapes `text` for use as element content only. Three native searches cost less than one pattern scan. */
export const escapeHtmlText = (text) =>
    text.includes("&") || text.includes("<") || text.includes(">") ? text.replace(/[&<>]/g, getEntity) : text;
