import { createNameSet } from "./tags";

export const ALLOWED_TAGS = createNameSet(`
    a abbr b bdi bdo blockquote br caption cite code dd del details dfn div dl dt em figcaption figure h1 h2 h3 h4 h5
    h6 hr i img ins kbd li mark ol p pre q rp rt ruby s samp small span strong sub summary sup table tbody td tfoot th
    thead time tr u ul var wbr
`);

/** Obsolete elements and their equivalents. Other block elements become <div>; other inline elements, <span>. */
export const TAG_REPLACEMENTS = new Map([
    ["acronym", "abbr"],
    ["dir", "ul"],
    ["menu", "ul"],
    ["strike", "s"],
    ["tt", "code"],
    ["xmp", "pre"],
]);

/** Elements that a browser would move or close early under any other parent, which would unbalance the output. */
export const REQUIRED_PARENTS = new Map([
    ["li", createNameSet("ul ol")],
    ["dd", createNameSet("dl")],
    ["dt", createNameSet("dl")],
    ["rp", createNameSet("ruby")],
    ["rt", createNameSet("ruby")],
]);

const ANY_TEXT = /\S/;
const SMALL_INTEGER = /^[1-9]\d{0,3}$/;
const SIGNED_INTEGER = /^-?\d{1,9}$/;
const GLOBAL_ATTRIBUTES = { dir: /^(?:ltr|rtl|auto)$/i, lang: /^[a-z]{2,3}(?:-[a-z\d]{1,8}){0,4}$/i };
const CELL_ATTRIBUTES = { colspan: SMALL_INTEGER, rowspan: SMALL_INTEGER };
const ATTRIBUTES_BY_TAG = {
    a: { class: /^video-link$/, title: ANY_TEXT },
    abbr: { title: ANY_TEXT },
    details: { open: /^(?:open)?$/ },
    img: { alt: /^/, title: ANY_TEXT, width: SMALL_INTEGER, height: SMALL_INTEGER },
    li: { value: SIGNED_INTEGER },
    ol: { start: SIGNED_INTEGER, reversed: /^(?:reversed)?$/, type: /^[1ai]$/i },
    td: CELL_ATTRIBUTES,
    th: { ...CELL_ATTRIBUTES, scope: /^(?:row|col)$/ },
    time: { datetime: ANY_TEXT },
};

/**
 * For each allowed tag, the attributes that are copied and the pattern that each value must match. `id`, `href` and
 * `src` are not copied: the sanitizer computes them.
 */
export const ALLOWED_ATTRIBUTES = new Map(
    [...ALLOWED_TAGS].map((tag) => [tag, new Map(Object.entries({ ...GLOBAL_ATTRIBUTES, ...ATTRIBUTES_BY_TAG[tag] }))]),
);
