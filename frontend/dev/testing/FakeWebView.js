import { useImperativeHandle, useState } from "react";
import { View } from "react-native";

/**
 * The `WebView` adapter for Jest. Find it with `getByTestId("web-view")`, read `props.html` and
 * `props.injectedScripts`, and drive it with `fireEvent(element, "message", text)` or `"openLink"`.
 */
export const FakeWebView = ({ ref, ...props }) => {
    const [injectedScripts] = useState([]);
    useImperativeHandle(ref, () => ({ injectScript: (script) => injectedScripts.push(script) }), [injectedScripts]);
    return <View testID="web-view" {...props} injectedScripts={injectedScripts} />;
};
