/** Creates a set from a list of names separated by white space. */
export const createNameSet = (names) => new Set(names.trim().split(/\s+/));

export const HEADING_TAGS = createNameSet("h1 h2 h3 h4 h5 h6");

/** Elements that start a new line of text. Their start tag ends an open paragraph. */
export const BLOCK_TAGS = createNameSet(`
    address article aside blockquote caption center dd details dialog dir div dl dt fieldset figcaption figure footer
    form h1 h2 h3 h4 h5 h6 header hgroup hr legend li main menu nav ol p pre section summary table tbody td tfoot th
    thead tr ul xmp
`);

export const VOID_TAGS = createNameSet(
    "area base basefont br col embed frame hr img input keygen link meta param source track wbr",
);

/** Elements whose content is not text for reading: code, metadata, controls and the fallback of embedded media. */
export const NON_TEXT_TAGS = createNameSet(`
    annotation annotation-xml applet audio button canvas datalist dialog embed form frame frameset iframe map noembed
    noframes noscript object script select style svg template textarea title video
`);
