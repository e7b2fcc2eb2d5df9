import { fromBase64 } from "@exodus/bytes/base64.js";
import { utf8toString } from "@exodus/bytes/utf8.js";
import { Platform } from "react-native";

/**
 * Returns the `{ url, headers }` for a native player or downloader, which follows redirects itself and must not take
 * the Basic `Authorization` header to another host.
 *
 * Android's clients remove that header at such a redirect. AVPlayer and background URL sessions make no such promise
 * and do not report redirects, so on iOS the login goes in the URL, which a redirect to another host replaces.
 */
export const prepareNativeRequest = (url, headers) => {
    const { Authorization: authorization, ...otherHeaders } = headers;
    if (!authorization || Platform.OS === "android") return { url, headers };
    const [username, ...passwordParts] = utf8toString(fromBase64(authorization.slice("Basic ".length))).split(":");
    const urlWithLogin = new URL(url);
    urlWithLogin.username = encodeURIComponent(username);
    urlWithLogin.password = encodeURIComponent(passwordParts.join(":"));
    return { url: urlWithLogin.href, headers: otherHeaders };
};
