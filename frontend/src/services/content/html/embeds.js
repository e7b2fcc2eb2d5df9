import { cleanLinkUrl, isTrackerUrl } from "../cleanUrl";
import { isInvisibleEmbed } from "./images";

// `pattern` matches an embed's URL without its scheme and "www.". `pageUrl` is a replacement template for the page
// that plays the video; without one, the embed's own URL is opened.
const VIDEO_HOSTS = [
    {
        name: "YouTube",
        pattern: /^youtube(?:-nocookie)?\.com\/embed\/?(?:videoseries)?\?(?:.*&)?list=([\w-]+).*/,
        pageUrl: "https://www.youtube.com/playlist?list=$1",
    },
    {
        name: "YouTube",
        pattern: /^youtube(?:-nocookie)?\.com\/(?:embed|v)\/([\w-]+)\?(?:.*&)?start=(\d+).*/,
        pageUrl: "https://www.youtube.com/watch?v=$1&t=$2",
    },
    {
        name: "YouTube",
        pattern: /^youtube(?:-nocookie)?\.com\/(?:embed|v)\/([\w-]+).*/,
        pageUrl: "https://www.youtube.com/watch?v=$1",
    },
    { name: "Vimeo", pattern: /^player\.vimeo\.com\/video\/\d+/ },
    {
        name: "Dailymotion",
        pattern: /^(?:geo\.)?dailymotion\.com\/(?:embed\/video\/|player.*[?&]video=)(\w+).*/,
        pageUrl: "https://www.dailymotion.com/video/$1",
    },
    { name: "TED", pattern: /^embed(?:-ssl)?\.ted\.com\/(talks\/.*)/, pageUrl: "https://www.ted.com/$1" },
    { name: "Loom", pattern: /^loom\.com\/embed\/(\w+).*/, pageUrl: "https://www.loom.com/share/$1" },
    { name: "Bilibili", pattern: /^player\.bilibili\.com\// },
    { name: "Internet Archive", pattern: /^archive\.org\/embed\// },
    { name: "Streamable", pattern: /^streamable\.com\/[eos]\// },
    { name: "VideoPress", pattern: /^(?:videopress\.com|video\.wordpress\.com)\/embed\// },
    { name: "Wistia", pattern: /^fast\.wistia\.(?:com|net)\/embed\// },
];
const MEDIA_LABELS = { video: "Play video", audio: "Play audio" };

const getSourceUrl = ({ attributes }, baseUrl) => {
    const url = cleanLinkUrl(attributes["data-src"] ?? attributes["data-lazy-src"] ?? attributes.src, baseUrl);
    return url?.startsWith("http") ? url : null;
};

const getVideoHostLink = (url) => {
    const address = url.replace(/^https?:\/\/(?:www\.)?/, "");
    const host = VIDEO_HOSTS.find(({ pattern }) => pattern.test(address));
    if (!host) return null;
    const pageUrl = host.pageUrl ? address.replace(host.pattern, host.pageUrl) : url.replace(/^http:/, "https:");
    return { url: pageUrl, label: `Watch on ${host.name}` };
};

export const isEmbed = ({ name }) => name === "iframe" || name === "embed" || name === "video" || name === "audio";

/** Returns the `{ url, label }` of the link that replaces an embed, or null when the embed is removed. */
export const getEmbedLink = (embed, baseUrl) => {
    const sources = [embed, ...embed.children.filter((child) => child.name === "source")];
    const url = sources.map((source) => getSourceUrl(source, baseUrl)).find(Boolean);
    if (!url || isTrackerUrl(url)) return null;
    const label = MEDIA_LABELS[embed.name];
    return label ? { url, label } : getVideoHostLink(url);
};

export const isTrackingEmbed = (embed, baseUrl) => {
    const url = getSourceUrl(embed, baseUrl);
    return url !== null && (isInvisibleEmbed(embed) || isTrackerUrl(url));
};
