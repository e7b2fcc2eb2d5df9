import { CONTENT_SCRIPT } from "./contentScript";

/** Keeps the text at the top of the viewport in position when the layout above it changes. */
const ANCHOR_SCRIPT = `
let anchor = null;

const getDocumentY = (element, ratio) => {
    const { top, height } = element.getBoundingClientRect();
    return window.scrollY + top + ratio * height;
};

const getScrolledRatio = (element) => {
    const { top, height } = element.getBoundingClientRect();
    return top < 0 && height > 0 ? Math.min(1, -top / height) : 0;
};

const findVisibleChild = (parent) =>
    Array.from(parent.children).find(
        (child) => child.getBoundingClientRect().bottom > 0 && !getComputedStyle(child).display.startsWith("inline"),
    );

const captureAnchor = () => {
    const slot = window.scrollY > 0 && findVisibleChild(main);
    anchor = null;
    if (!slot) return;
    let element = slot;
    for (let child = slot; child; child = findVisibleChild(child)) element = child;
    const ratio = getScrolledRatio(element);
    anchor = { element, ratio, y: getDocumentY(element, ratio), slot, slotY: getDocumentY(slot, 0), scrollY: window.scrollY };
};

// The browser clamps scrollY when the document shrinks, which must not count as scrolling by the user.
const getUnclampedScrollY = () => {
    const isAtBottom = window.scrollY >= document.documentElement.scrollHeight - window.innerHeight - 1;
    return isAtBottom ? Math.max(window.scrollY, anchor.scrollY) : window.scrollY;
};

// Scrolling by script stops momentum on iOS, so it happens only when the anchor has really moved.
const restoreAnchor = () => {
    if (anchor) {
        const { element, ratio, y, slot, slotY } = anchor;
        const shift = element.isConnected ? getDocumentY(element, ratio) - y : getDocumentY(slot, 0) - slotY;
        if (Math.abs(shift) >= 1) window.scrollTo(0, getUnclampedScrollY() + shift);
    }
    captureAnchor();
};

const changeLayout = (applyChange) => {
    restoreAnchor();
    applyChange();
    restoreAnchor();
};
`;

/**
 * Runs the Reader's page. <main> holds one slot per article; a released slot is empty and keeps its height.
 * The page reports which slots are near the viewport, and the app fills and empties them through `window.reader`.
 */
export const READER_SCRIPT = `(() => {
const main = document.querySelector("main");
const slots = main.children;
${CONTENT_SCRIPT}
${ANCHOR_SCRIPT}
const READING_LINE_RATIO = 1 / 3;
const PRELOAD_SCREEN_COUNT = 1.5;
const PROGRESS_DELAY_MS = 300;
let isStarted = false;
let reportedPosition = "";
let progressTimer;
let pageWidth = window.innerWidth;

const findSlotIndex = (viewportY) => {
    let index = slots.length - 1;
    while (index > 0 && slots[index].getBoundingClientRect().top > viewportY) index--;
    return index;
};

// The line starts at the top, so that a short first article is current until the user scrolls.
const getReadingLineY = () => Math.min(window.scrollY, window.innerHeight * READING_LINE_RATIO);

const reportPosition = () => {
    if (!isStarted) return;
    const preloadDistance = window.innerHeight * PRELOAD_SCREEN_COUNT;
    const preloadBottom = window.innerHeight + preloadDistance;
    const currentIndex = findSlotIndex(getReadingLineY());
    const headline = slots[currentIndex].querySelector(".headline");
    const position = {
        type: "position",
        currentIndex,
        firstIndex: findSlotIndex(-preloadDistance),
        lastIndex: main.getBoundingClientRect().bottom < preloadBottom ? slots.length : findSlotIndex(preloadBottom),
        isHeadlineVisible: headline !== null && headline.getBoundingClientRect().bottom > 0,
    };
    if (JSON.stringify(position) !== reportedPosition) postToApp(position);
    reportedPosition = JSON.stringify(position);
};

const reportProgress = () => {
    const index = findSlotIndex(0);
    postToApp({ type: "progress", index, ratio: getScrolledRatio(slots[index]) });
};

const updatePosition = () => {
    restoreAnchor();
    reportPosition();
};

const clearSlotHeights = () => {
    for (const slot of slots) slot.style.minHeight = "";
};

const getSlot = (index) => {
    while (slots.length <= index) main.appendChild(document.createElement("div")).className = "slot";
    return slots[index];
};

const scrollToSlot = (slot, ratio) => {
    window.scrollTo(0, getDocumentY(slot, ratio));
    captureAnchor();
};

window.reader = {
    showArticle: ({ index, html }) => {
        const wasCurrent = isStarted && index === findSlotIndex(getReadingLineY());
        changeLayout(() => {
            const slot = getSlot(index);
            // A released slot keeps its height, so that nothing moves while its images load again.
            if (slot.firstChild) slot.style.minHeight = "";
            slot.innerHTML = html;
            prepareContent(slot);
        });
        if (wasCurrent && index !== findSlotIndex(getReadingLineY())) scrollToSlot(slots[index], 0);
        reportPosition();
    },
    releaseArticle: ({ index }) =>
        changeLayout(() => {
            const slot = getSlot(index);
            slot.style.minHeight = slot.getBoundingClientRect().height + "px";
            slot.textContent = "";
        }),
    setAppearance: ({ css }) => {
        const style = document.getElementById("appearance");
        if (style.textContent === css) return;
        changeLayout(() => {
            style.textContent = css;
            clearSlotHeights();
        });
    },
    startTracking: ({ index, ratio }) => {
        scrollToSlot(getSlot(index), ratio);
        isStarted = true;
        reportPosition();
    },
};

window.addEventListener("scroll", () => {
    updatePosition();
    clearTimeout(progressTimer);
    if (isStarted) progressTimer = setTimeout(reportProgress, PROGRESS_DELAY_MS);
}, { passive: true });
window.addEventListener("resize", () => {
    if (window.innerWidth !== pageWidth) changeLayout(clearSlotHeights);
    pageWidth = window.innerWidth;
});
new ResizeObserver(updatePosition).observe(main);
postToApp({ type: "ready" });
})();`;
