import { useImperativeHandle, useRef, useState } from "react";
import { WebView as NativeWebView } from "react-native-webview";

import { USER_AGENT } from "../services/network/createHttpClient";
import { isExternalLink } from "./isExternalLink";

// With a narrower list, the library itself opens every other scheme through Linking.
const ALL_ORIGINS = ["*"];
// The library's default is white, which flashes in the dark theme.
const BASE_STYLE = { backgroundColor: "transparent" };

const isOwnDocument = (url) => /^about:blank(#|$)/.test(url);

// iOS reports an error when a script evaluates to a value that it cannot serialize.
const terminateScript = (script) => `${script}\n;true;`;

/**
 * Shows `html` and never navigates away from it. If the system ends the web content process, `html` is loaded again and
 * `injectedScript` runs again; changes made through `injectScript` are lost.
 */
export const WebView = ({
    ref,
    html,
    injectedScript = "",
    onMessage,
    onOpenLink,
    isScrollEnabled = true,
    style,
    accessibilityLabel,
}) => {
    const nativeRef = useRef(null);
    const [instanceKey, setInstanceKey] = useState(0);
    const recreateView = () => setInstanceKey((key) => key + 1);

    useImperativeHandle(
        ref,
        () => ({ injectScript: (script) => nativeRef.current?.injectJavaScript(terminateScript(script)) }),
        [],
    );

    const handleNavigationRequest = ({ url }) => {
        if (isExternalLink(url)) onOpenLink?.(url);
        return isOwnDocument(url);
    };

    // Android allows a navigation when the JavaScript thread does not answer within 250 ms.
    const handleLoadStart = ({ nativeEvent }) => {
        if (isExternalLink(nativeEvent.url)) recreateView();
    };

    const handleMessage = ({ nativeEvent }) => {
        if (!isExternalLink(nativeEvent.url)) onMessage?.(nativeEvent.data);
    };

    return (
        <NativeWebView
            key={instanceKey}
            ref={nativeRef}
            source={{ html }}
            injectedJavaScript={terminateScript(injectedScript)}
            originWhitelist={ALL_ORIGINS}
            onShouldStartLoadWithRequest={handleNavigationRequest}
            onLoadStart={handleLoadStart}
            onMessage={handleMessage}
            onContentProcessDidTerminate={recreateView}
            onRenderProcessGone={recreateView}
            userAgent={USER_AGENT}
            incognito
            thirdPartyCookiesEnabled={false}
            domStorageEnabled={false}
            setSupportMultipleWindows={false}
            allowsLinkPreview={false}
            dataDetectorTypes={["none"]}
            scrollEnabled={isScrollEnabled}
            // Documents apply the system text scale themselves, which Android would otherwise apply again.
            textZoom={100}
            decelerationRate={0.998}
            style={[BASE_STYLE, style]}
            accessibilityLabel={accessibilityLabel}
        />
    );
};
