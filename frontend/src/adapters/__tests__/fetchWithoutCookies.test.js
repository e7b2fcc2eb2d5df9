import { fetch } from "expo/fetch";

import { fetchWithoutCookies } from "../fetchWithoutCookies";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));

test("a caller cannot turn on cookies or automatic redirects", () => {
    fetchWithoutCookies("https://site.example/", { credentials: "include", redirect: "follow" });
    expect(fetch.mock.lastCall[1]).toMatchObject({ credentials: "omit", redirect: "manual" });
});

test("the headers of a Request are kept and the HTTP cache is bypassed", () => {
    fetchWithoutCookies(new Request("https://sync.example/", { headers: { Authorization: "Bearer token" } }));
    expect(Object.fromEntries(fetch.mock.lastCall[1].headers)).toEqual({
        authorization: "Bearer token",
        "cache-control": "no-cache",
    });
});
