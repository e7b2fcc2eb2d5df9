import { cleanImageUrl, resolveHttpsUrl } from "../cleanUrl";
import { isHidden } from "./tree";

// Three device pixels for each point of a phone's width.
const TARGET_WIDTH = 1200;
const WIDTH_PER_DENSITY_UNIT = TARGET_WIDTH / 2;

// Attributes that hold the address of an image, best first. Lazy loaders keep a placeholder in `src`.
const SOURCE_ATTRIBUTES = `
    data-src data-lazy-src data-original data-original-src data-lazy data-lazyload data-lazy-load data-actualsrc
    data-echo data-hi-res-src data-full-src data-img-src data-cfsrc data-ezsrc data-pagespeed-lazy-src nitro-lazy-src
    data-srcset data-lazy-srcset data-original-set nitro-lazy-srcset srcset src
`
    .trim()
    .split(/\s+/);
const SOURCE_RANKS = new Map(SOURCE_ATTRIBUTES.map((name, rank) => [name, rank]));
const UNLISTED_SOURCE_ATTRIBUTE_PATTERN = /^data-.*(?:src|url|image|img|file)/;
const IMAGE_FILE_PATTERN = /^[^\s{?]+\.(?:avif|gif|jpe?g|png|webp)(?:\?\S*)?$/i;
const PLACEHOLDER_PATTERN =
    /^data:|\/(?:1x1|blank|clear|empty|gr[ae]y|lazy|loading|pixel|spacer|trans(?:parent)?|[\w-]{0,40}placeholder[\w-]{0,40})\.(?:gif|png|svg)(?:\?|$)/i;
// A candidate's URL may contain commas; only a comma after white space or at its end separates candidates.
const SRCSET_CANDIDATE_PATTERN = /([^\s,]\S*)(?:\s+([\d.]+)([wx]))?/g;
// Bounds the search that each image of a malformed <picture> repeats.
const MAX_PICTURE_CHILD_COUNT = 16;
const MAX_ICON_SIZE = 100;
const ICON_PATTERN = /emoji|smil(?:ey|ies)|avatar|headshot|\/authors?\//i;
const PIXEL_SIZE_PATTERN = /^\s*[01](?:\.0*)?(?:px)?\s*$/i;
const STYLE_SIZE_PATTERNS = {
    width: /(?:^|;)\s*width\s*:([^;!]*)/i,
    height: /(?:^|;)\s*height\s*:([^;!]*)/i,
};

/** Returns the narrowest candidate that reaches TARGET_WIDTH, or else the widest. */
const selectSrcsetUrl = (srcset) => {
    let best = { url: undefined, width: 0 };
    for (const [, url, size = 1, unit] of srcset.matchAll(SRCSET_CANDIDATE_PATTERN)) {
        const width = Number(size) * (unit === "w" ? 1 : WIDTH_PER_DENSITY_UNIT);
        const isBetter = best.width < TARGET_WIDTH ? width > best.width : width >= TARGET_WIDTH && width < best.width;
        if (isBetter) best = { url: url.endsWith(",") ? url.slice(0, -1) : url, width };
    }
    return best.url;
};

const listSourceAttributes = (attributes) =>
    Object.keys(attributes)
        .filter((name) => SOURCE_RANKS.has(name))
        .sort((first, second) => SOURCE_RANKS.get(first) - SOURCE_RANKS.get(second));

const findSource = (attributes) => {
    for (const name of listSourceAttributes(attributes)) {
        const source = name.endsWith("set") ? selectSrcsetUrl(attributes[name]) : attributes[name].trim();
        // Some loaders use these attributes as flags, and some as templates that a script fills in.
        const isUsable = source && (name === "src" || (/[./]/.test(source) && !source.includes("{")));
        if (isUsable && !PLACEHOLDER_PATTERN.test(source)) return source;
    }
    return Object.entries(attributes).find(
        ([name, value]) =>
            UNLISTED_SOURCE_ATTRIBUTE_PATTERN.test(name) &&
            IMAGE_FILE_PATTERN.test(value) &&
            !PLACEHOLDER_PATTERN.test(value),
    )?.[1];
};

const findPictureSource = (picture) =>
    picture.children
        .slice(0, MAX_PICTURE_CHILD_COUNT)
        .filter((child) => child.name === "source" && child.attributes.type !== "image/jxl")
        .map((child) => findSource(child.attributes))
        .find(Boolean);

const hasPixelSize = (attributes, dimension) =>
    PIXEL_SIZE_PATTERN.test(attributes[dimension] ?? "") ||
    (attributes.style !== undefined &&
        PIXEL_SIZE_PATTERN.test(STYLE_SIZE_PATTERNS[dimension].exec(attributes.style)?.[1] ?? ""));

/** Returns whether an image or frame is hidden or at most 1×1, so that it can serve only to record a request. */
export const isInvisibleEmbed = (element) => {
    const { attributes } = element;
    const isNarrow = hasPixelSize(attributes, "width");
    const isFlat = hasPixelSize(attributes, "height");
    return (isNarrow && (isFlat || !attributes.height)) || (isFlat && !attributes.width) || isHidden(element);
};

/** Returns whether an image is an emoji, avatar or button, which does not illustrate its article. */
export const isIcon = ({ attributes: { width, height, src = "", class: className = "" } }) =>
    (Number(width) > 1 && Number(width) < MAX_ICON_SIZE) ||
    (Number(height) > 1 && Number(height) < MAX_ICON_SIZE) ||
    ICON_PATTERN.test(className) ||
    (!src.startsWith("data:") && ICON_PATTERN.test(src));

export const isImage = (node) => node.name === "img" || node.name === "amp-img";

/**
 * Returns `{ url, isTracker }` for an image element. `url` is the https URL to load, or null when there is none.
 * `picture` is the enclosing <picture> element, if any.
 */
export const inspectImage = (image, picture, baseUrl) => {
    if (isInvisibleEmbed(image)) {
        return { url: null, isTracker: resolveHttpsUrl(image.attributes.src, baseUrl) !== null };
    }
    const source = findSource(image.attributes) ?? (picture && findPictureSource(picture));
    const url = cleanImageUrl(source, baseUrl);
    return { url, isTracker: url === null && resolveHttpsUrl(source, baseUrl) !== null };
};
