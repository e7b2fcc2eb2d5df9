const SCOPE_TYPES_WITH_ID = ["feed", "category", "filter"];

/** Returns the list scope that the route parameters `scope` and `id` name. A category without `id` is Uncategorized. */
export const parseScopeParams = ({ scope: type, id }) =>
    SCOPE_TYPES_WITH_ID.includes(type) ? { type, id: id || null } : { type };

/** Returns the `href` of the route `pathname` ("/items" or "/search") for `scope`. */
export const getScopeHref = (pathname, { type, id }) => ({ pathname, params: { scope: type, ...(id && { id }) } });

export const getScopeKey = ({ type, id }) => (id ? `${type}:${id}` : type);
