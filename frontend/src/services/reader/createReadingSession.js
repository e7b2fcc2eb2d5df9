import { createStore } from "zustand/vanilla";

import { createArticleSequence } from "./createArticleSequence";
import { DIVIDER_HTML, LIST_END_HTML } from "./renderArticle";

// Articles stay this many positions beyond the page's range, so that scrolling back and forth does not reload them.
const RELEASE_MARGIN = 1;
const MAX_SHOWN_ARTICLE_COUNT = 24;

/**
 * Drives the page of one visit to the Reader: which articles it holds, their full-text states, and which become read.
 * `store` describes the article in view. The item `itemKey` must exist.
 */
export const createReadingSession = (services, { itemKey, listItemKeys }) => {
    const { library, itemStates, fullText, connectivity, articleRenderer } = services;
    const { getEntry, isInList } = createArticleSequence(library.items, itemKey, listItemKeys);
    // For each article in the page, a string that changes when its HTML must.
    const versionsByIndex = new Map();
    let sendCommand = null;
    let currentIndex = 0;
    let maxSlotIndex = 0;
    let passedCount = 0;
    let progress = { index: 0, ratio: 0 };

    const describeCurrentArticle = () => {
        const { item, prefersFeedText, isKeptUnread } = getEntry(currentIndex);
        return { item, isKeptUnread, isShowingFullText: item.fullFile !== null && !prefersFeedText };
    };
    const store = createStore(() => ({ isPageReady: false, isHeadlineVisible: true, ...describeCurrentArticle() }));

    const getNotice = (item) => {
        if (item.fullFile !== null) return null;
        if (item.fullTextState === "pending") return "loading";
        if (item.fullTextState === "done" || !fullText.isExcerptOnly(item)) return null;
        if (!connectivity.isOnline()) return "offline";
        return item.fullTextState === "failed" ? "failed" : null;
    };

    const showArticle = async (index) => {
        const { item, prefersFeedText } = getEntry(index);
        const notice = getNotice(item);
        const version = JSON.stringify([item.title, item.excerptFile, item.fullFile, prefersFeedText, notice]);
        if (versionsByIndex.get(index) === version) return;
        versionsByIndex.set(index, version);
        const articleHtml = await articleRenderer.renderItem(item, { index, notice, prefersFeedText });
        if (versionsByIndex.get(index) !== version) return;
        const isListEnd = isInList && !getEntry(index + 1);
        const html = (index > 0 ? DIVIDER_HTML : "") + articleHtml + (isListEnd ? LIST_END_HTML : "");
        maxSlotIndex = Math.max(maxSlotIndex, index);
        sendCommand("showArticle", { index, html });
    };

    const releaseArticle = (index) => {
        versionsByIndex.delete(index);
        sendCommand("releaseArticle", { index });
    };

    const updateShownArticles = () => {
        store.setState(describeCurrentArticle());
        return Promise.all([...versionsByIndex.keys()].map(showArticle));
    };

    /** Requests the full text once per session. A preloaded article leaves the retry of a failure for its opening. */
    const requestFullText = (index) => {
        const entry = getEntry(index);
        const isPreloadedFailure = index !== currentIndex && entry.item.fullTextState === "failed";
        if (entry.hasRequestedFullText || isPreloadedFailure || !connectivity.isOnline()) return;
        entry.hasRequestedFullText = true;
        fullText.ensureFullText(entry.item.key);
    };

    // A failed write is shown by the status banner, which also offers the retry.
    const markRead = (index) => {
        const { item, isKeptUnread } = getEntry(index);
        if (!isKeptUnread) itemStates.setRead([item.key], true).catch(() => {});
    };

    /** Fills a newly loaded page. After the web view's process was ended, this restores the last position. */
    const handleReady = async () => {
        const { index, ratio } = progress;
        versionsByIndex.clear();
        requestFullText(index);
        await showArticle(index);
        sendCommand?.("startTracking", { index, ratio });
    };

    const handlePosition = (position) => {
        const { firstIndex, isHeadlineVisible } = position;
        if (position.currentIndex > maxSlotIndex || firstIndex > position.currentIndex) return;
        const lastIndex = Math.min(position.lastIndex, maxSlotIndex + 1, firstIndex + MAX_SHOWN_ARTICLE_COUNT);
        currentIndex = position.currentIndex;
        store.setState({ isPageReady: true, isHeadlineVisible, ...describeCurrentArticle() });
        while (passedCount < currentIndex) markRead(passedCount++);
        for (const index of [...versionsByIndex.keys()]) {
            if (index < firstIndex - RELEASE_MARGIN || index > lastIndex + RELEASE_MARGIN) releaseArticle(index);
        }
        for (let index = firstIndex; index <= lastIndex && getEntry(index); index++) {
            requestFullText(index);
            showArticle(index);
        }
    };

    /** Handles a result of `parseMessage` whose type is "ready", "position" or "progress". */
    const handleMessage = (message) => {
        if (!sendCommand) return undefined;
        if (message.type === "ready") return handleReady();
        if (message.type === "position") return handlePosition(message);
        if (message.type === "progress" && message.index <= maxSlotIndex) progress = message;
        return undefined;
    };

    const handleItemChange = ({ key }) => {
        const isShown = [currentIndex, ...versionsByIndex.keys()].some((index) => getEntry(index).item.key === key);
        if (isShown) updateShownArticles();
    };

    const handleReconnect = () => {
        for (const index of versionsByIndex.keys()) {
            const entry = getEntry(index);
            if (entry.item.fullTextState === "none") entry.hasRequestedFullText = false;
            requestFullText(index);
        }
    };

    /** Starts sending `(commandName, argument)` to the page. The returned function leaves the Reader. */
    const connectPage = (sendToPage) => {
        sendCommand = sendToPage;
        const unsubscribers = [
            library.items.subscribe(handleItemChange),
            connectivity.subscribeToReconnect(handleReconnect),
            connectivity.store.subscribe(updateShownArticles),
        ];
        return () => {
            unsubscribers.forEach((unsubscribe) => unsubscribe());
            versionsByIndex.clear();
            sendCommand = null;
            if (store.getState().isPageReady) markRead(currentIndex);
        };
    };

    /** Shows the full text of an article, fetching it if needed. Resolves to false when the feed's text is longer. */
    const showFullText = async (index = currentIndex) => {
        if (index > maxSlotIndex) return false;
        const entry = getEntry(index);
        entry.prefersFeedText = false;
        if (entry.item.fullFile === null) await fullText.fetchFullText(entry.item.key);
        await updateShownArticles();
        return getEntry(index).item.fullFile !== null;
    };

    const showFeedText = () => {
        getEntry(currentIndex).prefersFeedText = true;
        return updateShownArticles();
    };

    /** Marks the article in view as unread and exempts it from being marked by scrolling or leaving, or reverses that. */
    const setKeptUnread = (isKeptUnread) => {
        const entry = getEntry(currentIndex);
        entry.isKeptUnread = isKeptUnread;
        store.setState({ isKeptUnread });
        return itemStates.setRead([entry.item.key], !isKeptUnread);
    };

    return { store, connectPage, handleMessage, showFullText, showFeedText, setKeptUnread };
};
