import { act, render, screen } from "@testing-library/react-native";

import { WebView } from "../WebView";

jest.mock("react-native-webview", () => ({ WebView: "NativeWebView" }));

const getNativeView = () => screen.getByLabelText("Article");

const renderWebView = async () => {
    const callbacks = { onOpenLink: jest.fn(), onMessage: jest.fn() };
    await render(<WebView html="<p>Text</p>" accessibilityLabel="Article" {...callbacks} />);
    return callbacks;
};

test.each(["https://site.example/", "http://site.example/", "mailto:editor@site.example"])(
    "%s goes to onOpenLink instead of loading",
    async (url) => {
        const { onOpenLink } = await renderWebView();
        expect(getNativeView().props.onShouldStartLoadWithRequest({ url })).toBe(false);
        expect(onOpenLink).toHaveBeenCalledWith(url);
    },
);

test.each(["tel:123", "dogear://add-feed", "file:///notes.txt", "data:text/html,text"])(
    "%s is dropped",
    async (url) => {
        const { onOpenLink } = await renderWebView();
        expect(getNativeView().props.onShouldStartLoadWithRequest({ url })).toBe(false);
        expect(onOpenLink).not.toHaveBeenCalled();
    },
);

test.each(["about:blank", "about:blank#footnote-1"])("%s loads in the view", async (url) => {
    await renderWebView();
    expect(getNativeView().props.onShouldStartLoadWithRequest({ url })).toBe(true);
});

test.each([
    ["onContentProcessDidTerminate", {}],
    ["onRenderProcessGone", {}],
    ["onLoadStart", { url: "https://site.example/" }],
])("%s with %j replaces the native view", async (eventName, nativeEvent) => {
    await renderWebView();
    const firstView = getNativeView();
    await act(() => firstView.props[eventName]({ nativeEvent }));
    expect(getNativeView()).not.toBe(firstView);
});

test("only the app's own document can post messages", async () => {
    const { onMessage } = await renderWebView();
    getNativeView().props.onMessage({ nativeEvent: { url: "https://site.example/", data: "remote" } });
    getNativeView().props.onMessage({ nativeEvent: { url: "about:blank", data: "own" } });
    expect(onMessage.mock.calls).toEqual([["own"]]);
});
