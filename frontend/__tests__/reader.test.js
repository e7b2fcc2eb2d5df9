import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { getArticleUrl, loadJournal } from "../dev/fixtures/journalFeed";
import { advanceTimers } from "../dev/testing/interactions";
import { renderApp } from "../dev/testing/renderApp";

const getWebView = () => screen.getByTestId("web-view");
const getInjectedText = () => getWebView().props.injectedScripts.join("\n");
const postMessage = (message) => fireEvent(getWebView(), "message", JSON.stringify(message));
const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));

const pushReader = async (item) => {
    let itemKey;
    const app = await renderApp({
        prepare: async ({ services }) => {
            [itemKey] = await loadJournal(services, [item]);
        },
    });
    await advanceTimers();
    await act(() => router.push(`/reader?key=${itemKey}`));
    await screen.findByTestId("web-view");
    return Object.assign(app, { getItem: () => app.services.library.items.get(itemKey) });
};

const openReader = async (item = {}) => {
    const app = await pushReader(item);
    await postMessage({ type: "ready" });
    await waitFor(() => expect(getInjectedText()).toContain("startTracking"));
    await postMessage({ type: "position", currentIndex: 0, firstIndex: 0, lastIndex: 0, isHeadlineVisible: false });
    return app;
};

const selectMenuAction = async (name) => {
    await pressButton("More actions");
    await advanceTimers();
    await pressButton(name);
    await advanceTimers();
};

test("the article is sent to the web view and named in the header", async () => {
    await openReader();
    expect(getInjectedText()).toContain("Article 1");
    expect(screen.getByRole("heading", { name: "Article 1" })).toBeOnTheScreen();
    expect(screen.queryByLabelText("Loading article")).toBeNull();
});

test("Save saves the article", async () => {
    const { getItem } = await openReader();
    await pressButton("Save");
    expect(await screen.findByRole("button", { name: "Unsave" })).toBeOnTheScreen();
    expect(getItem().saved).toBe(true);
});

test("Share and Open original use the cleaned link", async () => {
    const { adapters } = await openReader({ url: `${getArticleUrl(1)}?utm_source=feed` });
    await pressButton("Share");
    await pressButton("Open original");
    expect(adapters.sharing.sharedLinks).toEqual([{ url: getArticleUrl(1), title: "Article 1" }]);
    expect(adapters.linking.openedUrls).toEqual([getArticleUrl(1)]);
});

test("only http, https and mailto links leave the Reader", async () => {
    const { adapters } = await openReader();
    const allowedUrls = ["http://a.example/", "https://b.example/", "mailto:c@c.example"];
    for (const url of [...allowedUrls, "tel:123", "intent://scan", "file:///notes.txt"]) {
        await postMessage({ type: "link", url });
    }
    expect(adapters.linking.openedUrls).toEqual(allowedUrls);
});

test("the font size changes without reloading the document", async () => {
    const { services } = await openReader();
    const { html } = getWebView().props;
    await pressButton("Font size");
    await pressButton("Increase font size");
    expect(services.settings.getSetting("fontSize")).toBe(19);
    expect(getWebView().props.injectedScripts.at(-1)).toContain("setAppearance");
    expect(getWebView().props.html).toBe(html);
});

test("going back marks the article read", async () => {
    const { getItem } = await openReader();
    await pressButton("Back");
    await advanceTimers();
    expect(getItem().read).toBe(true);
});

test("Mark as unread keeps the article unread after going back", async () => {
    const { getItem } = await openReader();
    await selectMenuAction("Mark as unread");
    await pressButton("Back");
    await advanceTimers();
    expect(getItem().read).toBe(false);
});

test("a failure of Load full article gives its cause", async () => {
    const { adapters } = await openReader();
    adapters.fetch.setResponse(getArticleUrl(1), { status: 403 });
    await selectMenuAction("Load full article");
    expect(await screen.findByText("The request was blocked by the site.")).toBeOnTheScreen();
});

test("a tapped image opens in the viewer", async () => {
    await openReader();
    await postMessage({ type: "image", source: "https://images.example/harbor.png", altText: "The harbor" });
    expect(screen.getByLabelText("The harbor")).toBeOnTheScreen();
    await pressButton("Close image");
    expect(screen.queryByLabelText("The harbor")).toBeNull();
});

test("an unknown key shows that the article was not found", async () => {
    await renderApp({ route: "/reader?key=unknown" });
    expect(await screen.findByText("Article not found")).toBeOnTheScreen();
});

describe("an episode's key", () => {
    const openEpisode = async () => {
        const episode = {
            audio: { url: "https://audio.example/1.mp3" },
            html: "<p>12:34 Bridges</p><script></script>",
        };
        const app = await pushReader(episode);
        await advanceTimers();
        return app;
    };

    test("opens the episode screen and leaves the episode unread", async () => {
        const { getPathname, getItem } = await openEpisode();
        expect(getPathname()).toBe(`/episode/${getItem().key}`);
        expect(getItem().read).toBe(false);
    });

    test("shows sanitized notes with timestamp links", async () => {
        await openEpisode();
        expect(getWebView().props.html).toMatch(/class="timestamp"[^>]*>12:34</);
        expect(getWebView().props.html).not.toContain("<script");
    });
});
