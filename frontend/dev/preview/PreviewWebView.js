import { useImperativeHandle, useLayoutEffect, useRef } from "react";
import { View } from "react-native";

import { isExternalLink } from "../../src/adapters/isExternalLink";

const FRAME_STYLE = { position: "absolute", width: "100%", height: "100%", border: 0 };

// The document's Content-Security-Policy also forbids eval inside the frame. A phone's web view exempts injected
// scripts; here they are compiled in the parent page and resolve their globals on the frame's window.
const runScript = (frameWindow, script) =>
    new Function("frameWindow", `with (frameWindow) {\n${script}\n}`).call(frameWindow, frameWindow);

/** The `WebView` adapter as an iframe. */
export const PreviewWebView = ({ ref, html, injectedScript, onMessage, onOpenLink, style, accessibilityLabel }) => {
    const frameRef = useRef(null);
    const callbacksRef = useRef({});

    useLayoutEffect(() => {
        callbacksRef.current = { onMessage, onOpenLink };
    });
    useImperativeHandle(
        ref,
        () => ({ injectScript: (script) => runScript(frameRef.current.contentWindow, script) }),
        [],
    );

    const handleClick = (event) => {
        const link = event.target.closest("a[href]");
        if (!link || event.defaultPrevented) return;
        event.preventDefault();
        const href = link.getAttribute("href");
        if (href.startsWith("#")) link.ownerDocument.getElementById(href.slice(1))?.scrollIntoView();
        else if (isExternalLink(href)) callbacksRef.current.onOpenLink?.(link.href);
    };

    const handleLoad = () => {
        const frameWindow = frameRef.current.contentWindow;
        frameWindow.ReactNativeWebView = {
            // Messages cross an asynchronous bridge on a phone.
            postMessage: (message) => setTimeout(() => callbacksRef.current.onMessage?.(String(message))),
        };
        frameWindow.addEventListener("click", handleClick);
        if (injectedScript) runScript(frameWindow, injectedScript);
    };

    return (
        <View style={[{ flex: 1 }, style]}>
            <iframe ref={frameRef} title={accessibilityLabel} srcDoc={html} onLoad={handleLoad} style={FRAME_STYLE} />
        </View>
    );
};
