// The page's scripts are strings, because `Function.toString()` returns no source on Hermes.

/** Defines `postToApp` and `prepareContent`, and handles taps and image loads, in both the Reader and show notes. */
export const CONTENT_SCRIPT = String.raw`
const MAX_ICON_SIZE = 72;
const MAX_SHORT_CELL_LENGTH = 18;
const BLOCK_SELECTOR = ":not(a, b, em, i, span, strong, u)";
const IMAGE_LINK_PATTERN = /\.(avif|gif|jpe?g|png|svg|webp)([?#]|$)/i;

const postToApp = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));

const showAltText = (image) => {
    if (!image.alt.trim()) return image.remove();
    const fallback = document.createElement("span");
    fallback.className = image.alt.length > 2 ? "image-fallback" : "";
    fallback.textContent = image.alt;
    image.replaceWith(fallback);
};

const hasTextInBlock = (element) => element.parentElement.closest(BLOCK_SELECTOR).textContent.trim() !== "";

const markInlineImage = (image) => {
    const isIcon = image.width <= MAX_ICON_SIZE && image.height <= MAX_ICON_SIZE;
    if (isIcon && hasTextInBlock(image)) image.classList.add("inline");
};

const prepareImage = (image) => {
    if (!image.hasAttribute("alt")) image.alt = "";
    image.addEventListener("error", () => showAltText(image));
    image.addEventListener("load", () => image.isConnected && markInlineImage(image));
};

const prepareTable = (table) => {
    const rows = Array.from(table.rows);
    const isLayoutTable = table.querySelector("table") || rows.every((row) => row.cells.length < 2);
    if (isLayoutTable) return table.classList.add("layout-table");
    for (const cell of table.querySelectorAll("td, th")) {
        cell.className = cell.textContent.trim().length > MAX_SHORT_CELL_LENGTH ? "long-cell" : "short-cell";
    }
    const scroller = document.createElement("div");
    scroller.className = "table-scroller";
    table.replaceWith(scroller);
    scroller.append(table);
};

// Images and paragraphs have margins, so a line break in a block without text only adds a gap.
const removeSpacerBreak = (lineBreak) => {
    if (!hasTextInBlock(lineBreak)) lineBreak.remove();
};

const prepareContent = (root) => {
    root.querySelectorAll("br:not(pre br)").forEach(removeSpacerBreak);
    root.querySelectorAll("img").forEach(prepareImage);
    root.querySelectorAll("table").forEach(prepareTable);
};

const scrollToFragment = (link) => {
    const id = link.getAttribute("href").slice(1);
    const target = document.getElementById(id) || document.getElementById(decodeURIComponent(id));
    if (!target || target.closest(".content") !== link.closest(".content")) return;
    // Centering keeps the article of a footnote current, although the footnote is at its end.
    target.scrollIntoView({ block: target.offsetHeight > window.innerHeight / 2 ? "start" : "center" });
    target.classList.add("link-target");
    target.addEventListener("animationend", () => target.classList.remove("link-target"), { once: true });
};

document.addEventListener("click", (event) => {
    const control = event.target.closest("[data-message]");
    const link = event.target.closest("a[href]");
    const image = event.target.closest(".content img:not(.inline)");
    if (link) event.preventDefault();
    if (control) postToApp(JSON.parse(control.dataset.message));
    else if (image && (!link || IMAGE_LINK_PATTERN.test(link.href))) {
        postToApp({ type: "image", source: image.src, altText: image.alt });
    } else if (link && link.getAttribute("href").startsWith("#")) scrollToFragment(link);
    else if (link) postToApp({ type: "link", url: link.href });
});
`;

/** Reports the height of a document whose content is already in its HTML. */
export const NOTES_SCRIPT = `(() => {
${CONTENT_SCRIPT}
prepareContent(document.body);
// This script runs after the load event, so the images have already loaded or failed.
for (const image of document.querySelectorAll("img")) {
    if (image.complete) image.dispatchEvent(new Event(image.naturalWidth > 0 ? "load" : "error"));
}
new ResizeObserver(() => postToApp({ type: "height", height: document.body.offsetHeight })).observe(document.body);
})();`;
