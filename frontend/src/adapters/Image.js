import { Image as ExpoImage } from "expo-image";

import { USER_AGENT } from "../services/network/createHttpClient";

// The platforms' default User-Agent names the device model and the system version.
const addUserAgent = (source) => {
    const sourceObject = typeof source === "string" ? { uri: source } : source;
    if (!sourceObject?.uri) return source;
    return { ...sourceObject, headers: { "User-Agent": USER_AGENT, ...sourceObject.headers } };
};

/** expo-image with the app's User-Agent. It has no cookie jar on Android, and is patched to use none on iOS. */
export const Image = ({ source, ...props }) => <ExpoImage {...props} source={addUserAgent(source)} />;
