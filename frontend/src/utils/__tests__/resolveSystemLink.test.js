import { resolveSystemLink } from "../resolveSystemLink";

test.each([
    ["feed://example.com/rss", "/add-feed?url=example.com%2Frss"],
    ["FEED://example.com", "/add-feed?url=example.com"],
    ["feed:https://example.com/?a=1&b=2#c", "/add-feed?url=https%3A%2F%2Fexample.com%2F%3Fa%3D1%26b%3D2%23c"],
    ["feed://http://example.com", "/add-feed?url=http%3A%2F%2Fexample.com"],
    ["trackplayer://notification.click", "/player"],
])("%s resolves to %s", (link, expectedRoute) => {
    expect(resolveSystemLink(link)).toBe(expectedRoute);
});

test.each([
    "dogear://items?scope=feed&id=1",
    "dogear://join-sync?key=ABCD&server=https%3A%2F%2Fsync.example",
    "dogear://add-feed?url=feed://example.com",
    "/",
])("%s is returned as is", (link) => {
    expect(resolveSystemLink(link)).toBe(link);
});
