import { cleanImageUrl, cleanLinkUrl } from "../cleanUrl";

const BASE_URL = "https://example.com/blog/kiln/";

describe("cleanLinkUrl", () => {
    test.each([
        ["../wheel/", "https://example.com/blog/wheel/"],
        ["//other.example/a", "https://other.example/a"],
        ["  HTTP://Example.COM/a b ", "http://example.com/a%20b"],
        ["https://example.com/a/../b", "https://example.com/b"],
        ["https://user:secret@example.com/", "https://example.com/"],
        ["mailto:editor@example.com", "mailto:editor@example.com"],
    ])("resolves %j", (url, expected) => {
        expect(cleanLinkUrl(url, BASE_URL)).toBe(expected);
    });

    test.each([
        ["?utm_source=feed&id=42&fbclid=a#sizes", "?id=42#sizes"],
        ["?UTM_Medium=rss&gclid=1", ""],
        ["?id=1&amp;utm_campaign=x", "?id=1"],
        ["#xtor=RSS-1", ""],
        ["?CMP=share&cmp=a", "?cmp=a"],
        ["?q=a+b%2Fc&ref=main&source=x", "?q=a+b%2Fc&ref=main&source=x"],
    ])("turns the parameters %j into %j", (parameters, expected) => {
        expect(cleanLinkUrl(BASE_URL + parameters)).toBe(BASE_URL + expected);
    });

    test.each(["javascript:alert(1)", " JaVa\nScript:alert(1)", "data:text/html,a", "file:///a", "tel:1", "", null])(
        "rejects %j",
        (url) => {
            expect(cleanLinkUrl(url, BASE_URL)).toBeNull();
        },
    );

    test("rejects a relative URL without a base", () => {
        expect(cleanLinkUrl("/about")).toBeNull();
    });

    test("keeps an absolute URL when the base is invalid", () => {
        expect(cleanLinkUrl("https://example.com", "not a url")).toBe("https://example.com/");
    });
});

describe("cleanImageUrl", () => {
    test("upgrades http to https", () => {
        expect(cleanImageUrl("http://example.com:80/a.jpg")).toBe("https://example.com/a.jpg");
    });

    test.each([
        "https://feedads.g.doubleclick.net/a/0/di",
        "https://PIXEL.WP.COM./b.gif",
        "https://example.com@pixel.wp.com:8443/b.gif",
        "https://pixel%2Ewp.com/b.gif",
        "http://feeds.feedburner.com/~ff/Show?i=1",
        "https://feeds.example.com/~r/show/~4/abc",
        "https://medium.com/_/stat?event=post.clientViewed",
        "https://www.facebook.com/tr?id=1",
        "https://vg08.met.vgwort.de/na/1",
        "https://stats.example.com/matomo.php?idsite=1",
        "mailto:editor@example.com",
    ])("blocks %s", (url) => {
        expect(cleanImageUrl(url)).toBeNull();
    });

    test.each([
        "https://i0.wp.com/example.com/a.jpg",
        "https://miro.medium.com/max/1400/a.png",
        "https://blogger.googleusercontent.com/img/a.jpg",
        "https://upload.wikimedia.org/a.png",
        "https://notdoubleclick.net/a.jpg",
        "https://example.com/google-pixel-review/doubleclick.net.jpg",
    ])("allows %s", (url) => {
        expect(cleanImageUrl(url)).toBe(url);
    });
});
