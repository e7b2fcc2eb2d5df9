import { fetch } from "expo/fetch";

/** Expo's streaming fetch. It sends and stores cookies by default, and callers check each redirect themselves. */
export const fetchWithoutCookies = (input, init = {}) => {
    const headers = new Headers(init.headers ?? input.headers);
    // Both platforms have an HTTP cache that would otherwise answer a refresh without asking the server.
    headers.set("Cache-Control", "no-cache");
    return fetch(input, { ...init, headers, credentials: "omit", redirect: "manual" });
};
