import { createAppError } from "../../utils/createAppError";
import { parseFeedAddress } from "../feeds/feedUrl";

/**
 * Returns the base URL of the sync server at the typed address `text`, without a trailing slash.
 * Throws "invalid-url", or "sync-insecure-server" for an http: address unless `config.isDevelopment`.
 */
export const parseServerUrl = (text, config) => {
    const { url, login } = parseFeedAddress(text);
    if (login || url.includes("?")) throw createAppError("invalid-url", "The server address has a login or a query");
    if (!url.startsWith("https:") && !config.isDevelopment) {
        throw createAppError("sync-insecure-server", `Server address "${url}" is not an https: URL`);
    }
    return url.replace(/\/+$/, "");
};
