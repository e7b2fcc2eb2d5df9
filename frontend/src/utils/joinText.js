/** Joins the truthy `details` into one line of metadata: "Jan 5 · 38 min". */
export const joinDetails = (...details) => details.filter(Boolean).join(" · ");

/** Joins the truthy `parts` into an accessible name: "Gazette, 3 unread". */
export const joinLabelParts = (parts) => parts.filter(Boolean).join(", ");
