/** Canonical prefix by namespace URI. The patterns accept the spellings in use: either scheme, any case or version. */
const CANONICAL_PREFIXES = [
    ["atom", /w3\.org\/2005\/atom|purl\.org\/atom\/ns/i],
    ["content", /purl\.org\/rss\/1\.0\/modules\/content/i],
    ["dc", /purl\.org\/dc\/(elements|terms)|purl\.org\/metadata\/dublin_core/i],
    ["enc", /purl\.oclc\.org\/net\/rss_2\.0\/enc/i],
    ["feedburner", /rssnamespace\.org\/feedburner/i],
    ["googleplay", /google\.com\/schemas\/play-podcasts/i],
    ["itunes", /itunes/i],
    ["media", /yahoo\.com\/(searchmonkey\/)?m(edia)?rss|rssboard\.org\/media-rss/i],
    ["podcast", /podcastindex\.org\/namespace|podcastindex-org\/podcast-namespace/i],
    ["psc", /podlove\.org\/simple-chapters/i],
    ["rdf", /w3\.org\/1999\/02\/22-rdf-syntax-ns/i],
    ["webfeeds", /webfeeds\.org\/rss/i],
    ["xhtml", /w3\.org\/1999\/xhtml/i],
    ["yandex", /news\.yandex\.ru/i],
    ["", /purl\.org\/rss\/1\.0\/?$|netscape\.com\/rdf\/simple|userland\.com\/rss|harvard\.edu\/(tech\/)?rss/i],
];

/** These elements fix the default namespace of their content, since feeds often omit it or declare a wrong one. */
const DEFAULT_PREFIX_BY_CONTAINER = new Map([
    ["rss", ""],
    ["rdf", ""],
    ["channel", ""],
    ["opml", ""],
    ["feed", "atom"],
    ["entry", "atom"],
]);

/** The prefix of every element in an unknown namespace, so that it cannot be mistaken for a known element. */
const UNKNOWN_PREFIX = "unknown";

const getCanonicalPrefix = (uri) => CANONICAL_PREFIXES.find(([, pattern]) => pattern.test(uri))?.[0] ?? UNKNOWN_PREFIX;

/** Later declarations are ignored, which bounds memory. Real documents have a few distinct scopes. */
const MAX_SCOPE_COUNT = 10_000;

/**
 * Returns the scope outside the root. `prefixes` maps declared to canonical prefixes, with the key "" for the default
 * namespace. `names` and the shared `scopeByKey` are caches, since feeds repeat tags and declarations in every item.
 */
export const createDocumentScope = () => ({
    id: 0,
    parent: null,
    prefixes: new Map(),
    names: new Map(),
    scopeByKey: new Map(),
});

const readPrefixes = (tagName, attributes) => {
    const prefixes = new Map();
    for (const [name, uri] of Object.entries(attributes)) {
        const isDeclaration = (name === "xmlns" || name.startsWith("xmlns:")) && uri.trim();
        if (isDeclaration) prefixes.set(name.slice("xmlns:".length), getCanonicalPrefix(uri.trim()));
    }
    const containerPrefix = DEFAULT_PREFIX_BY_CONTAINER.get(tagName.toLowerCase().split(":").pop());
    if (containerPrefix !== undefined) prefixes.set("", containerPrefix);
    return prefixes;
};

/** Returns the scope inside an element. `declarations` is the text of its xmlns attributes, and is the cache key. */
export const extendNamespaceScope = (scope, tagName, attributes, declarations) => {
    const { scopeByKey } = scope;
    const key = `${scope.id} ${tagName}${declarations}`;
    if (!scopeByKey.has(key) && scopeByKey.size < MAX_SCOPE_COUNT) {
        const prefixes = readPrefixes(tagName, attributes);
        scopeByKey.set(key, { id: scopeByKey.size + 1, parent: scope, prefixes, names: new Map(), scopeByKey });
    }
    return scopeByKey.get(key) ?? scope;
};

/** An undeclared prefix stands for itself, because feeds use conventional prefixes without declaring them. */
const findCanonicalPrefix = (scope, prefix) => {
    for (let current = scope; current; current = current.parent) {
        if (current.prefixes.has(prefix)) return current.prefixes.get(prefix);
    }
    return prefix;
};

/** Returns `tagName` in lower case with its canonical prefix, such as "itunes:duration" for "iT:Duration", and caches it. */
export const resolveElementName = (scope, tagName) => {
    const lowerCaseName = tagName.toLowerCase();
    const colonIndex = lowerCaseName.indexOf(":");
    const prefix = findCanonicalPrefix(scope, lowerCaseName.slice(0, Math.max(colonIndex, 0)));
    const localName = lowerCaseName.slice(colonIndex + 1);
    const name = prefix ? `${prefix}:${localName}` : localName;
    scope.names.set(tagName, name);
    return name;
};
