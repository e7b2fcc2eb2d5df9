import { createFakeAdapters } from "../../../../dev/fakes/createFakeAdapters";
import { getErrorMessage } from "../../../utils/getErrorMessage";
import { createConnectivity } from "../createConnectivity";
import { createHttpClient, USER_AGENT } from "../createHttpClient";

const PAGE_URL = "https://kiln.example/page";
const CREDENTIALS = { origin: "https://kiln.example", username: "member", password: "pässword" };

const setUpClient = () => {
    const adapters = createFakeAdapters();
    const connectivity = createConnectivity({ adapters });
    const { fetchResource } = createHttpClient({ adapters, connectivity });
    return {
        ...adapters,
        fetchPage: (options) => fetchResource({ url: PAGE_URL, maxBytes: 1024 * 1024, ...options }),
        redirect: (url, location, status = 302) => adapters.fetch.setResponse(url, { status, headers: { location } }),
    };
};

describe("timeouts", () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    async function* generateChunks(chunkCount, intervalMs) {
        for (let index = 0; index < chunkCount; index++) {
            await new Promise((resolve) => setTimeout(resolve, intervalMs));
            yield "x";
        }
    }

    /** Returns `getOutcome(ms)`, which advances the timers and gives "pending", "done" or the error code. */
    const watchRequest = (responder) => {
        const { fetch, fetchPage } = setUpClient();
        fetch.setResponse(PAGE_URL, responder);
        let outcome = "pending";
        fetchPage().then(
            () => (outcome = "done"),
            (error) => (outcome = error.code),
        );
        return (durationMs) => jest.advanceTimersByTimeAsync(durationMs).then(() => outcome);
    };

    test("a silent server times out after 15 s", async () => {
        const getOutcome = watchRequest(() => new Promise(() => {}));
        expect([await getOutcome(14_999), await getOutcome(1)]).toEqual(["pending", "timeout"]);
    });

    test("each received chunk restarts the 15 s timeout", async () => {
        expect(await watchRequest({ chunks: generateChunks(5, 14_000) })(70_000)).toBe("done");
    });

    test("a body that stalls times out", async () => {
        expect(await watchRequest({ chunks: generateChunks(1, 60_000) })(15_000)).toBe("timeout");
    });

    test("a body that keeps arriving times out after 120 s", async () => {
        const getOutcome = watchRequest({ chunks: generateChunks(100, 7000) });
        expect([await getOutcome(119_999), await getOutcome(1)]).toEqual(["pending", "timeout"]);
    });
});

describe("size limit", () => {
    test("a declared length over the limit is refused before the body is read", async () => {
        const { fetch, fetchPage } = setUpClient();
        const next = jest.fn();
        const chunks = { [Symbol.iterator]: () => ({ next }) };
        fetch.setResponse(PAGE_URL, { headers: { "content-length": 2_000_000 }, chunks });
        expect(getErrorMessage(await fetchPage().catch((error) => error))).toBe("It's larger than the 1 MB limit.");
        expect(next).not.toHaveBeenCalled();
    });

    test("an endless body is refused at the limit", async () => {
        const { fetch, fetchPage } = setUpClient();
        const chunks = { [Symbol.iterator]: () => ({ next: () => ({ value: "x".repeat(100_000) }) }) };
        fetch.setResponse(PAGE_URL, { chunks });
        await expect(fetchPage()).rejects.toMatchObject({ code: "too-large" });
    });
});

describe("redirects", () => {
    const fetchThroughRedirects = (redirectCount) => {
        const { fetch, fetchPage, redirect } = setUpClient();
        for (let index = 0; index < redirectCount; index++) redirect(`${PAGE_URL}${index || ""}`, `/page${index + 1}`);
        fetch.setResponse(`${PAGE_URL}${redirectCount}`, { body: "end" });
        return fetchPage();
    };

    test("ten are followed", async () => {
        expect((await fetchThroughRedirects(10)).url).toBe(`${PAGE_URL}10`);
    });

    test("the eleventh is refused", async () => {
        await expect(fetchThroughRedirects(11)).rejects.toMatchObject({ code: "too-many-redirects" });
    });

    test.each([
        [301, 308, "/third"],
        [301, 302, "/second"],
        [307, 301, "/page"],
    ])("statuses %i then %i make %s the permanent URL", async (firstStatus, secondStatus, expectedPath) => {
        const { fetch, fetchPage, redirect } = setUpClient();
        redirect(PAGE_URL, "/second", firstStatus);
        redirect("https://kiln.example/second", "/third", secondStatus);
        fetch.setResponse("https://kiln.example/third", {});
        expect((await fetchPage()).permanentUrl).toBe(`https://kiln.example${expectedPath}`);
    });

    test.each(["file:///library.json", "ftp://kiln.example/", "data:text/plain,x"])(
        "%s is not requested",
        async (url) => {
            const { fetch, fetchPage, redirect } = setUpClient();
            redirect(PAGE_URL, url);
            await expect(fetchPage()).rejects.toMatchObject({ code: "unsupported-scheme" });
            await expect(fetchPage({ url })).rejects.toMatchObject({ code: "unsupported-scheme" });
            expect(fetch.requests.map((request) => request.url)).toEqual([PAGE_URL]);
        },
    );

    test("isUrlAllowed can refuse the target", async () => {
        const { fetch, fetchPage, redirect } = setUpClient();
        redirect(PAGE_URL, "http://kiln.example/plain");
        const isUrlAllowed = (url) => url.startsWith("https:");
        await expect(fetchPage({ isUrlAllowed })).rejects.toMatchObject({ code: "url-not-allowed" });
        expect(fetch.requests).toHaveLength(1);
    });

    test.each([
        ["the same host", "https://kiln.example/next", true],
        ["another host", "https://loom.example/next", false],
        ["a subdomain", "https://www.kiln.example/next", false],
        ["another port", "https://kiln.example:8443/next", false],
        ["plain http", "http://kiln.example/next", false],
    ])("credentials and a redirect to %s (%s): sent is %s", async (_, url, isSent) => {
        const { fetch, fetchPage, redirect } = setUpClient();
        redirect(PAGE_URL, url);
        fetch.setResponse(url, {});
        await fetchPage({ credentials: CREDENTIALS });
        const header = "Basic bWVtYmVyOnDDpHNzd29yZA==";
        expect(fetch.requests.map(({ headers }) => headers.authorization)).toEqual([
            header,
            isSent ? header : undefined,
        ]);
    });
});

test("a request has the fixed User-Agent and no other header", async () => {
    const { fetch, fetchPage } = setUpClient();
    fetch.setResponse(PAGE_URL, { headers: { "set-cookie": "id=1" } });
    await fetchPage();
    await fetchPage();
    expect(fetch.requests[1].headers).toEqual({ "user-agent": USER_AGENT });
});

test.each([
    [401, "password-required"],
    [403, "blocked"],
    [404, "not-found"],
    [429, "rate-limited"],
    [500, "http-error"],
])("status %i gives the code %s", async (status, code) => {
    const { fetch, fetchPage } = setUpClient();
    fetch.setResponse(PAGE_URL, { status });
    await expect(fetchPage()).rejects.toMatchObject({ code });
});

test("an ETag that cannot be sent back is ignored", async () => {
    const { fetch, fetchPage } = setUpClient();
    fetch.setResponse(PAGE_URL, { headers: { etag: '"café"' } });
    expect((await fetchPage()).etag).toBeNull();
});

test("a request that fails because the connection was lost reports offline", async () => {
    const { fetch, fetchPage, network } = setUpClient();
    fetch.setResponse(PAGE_URL, () => {
        network.setState({ isOnline: false });
        return new TypeError("Connection lost");
    });
    await expect(fetchPage()).rejects.toMatchObject({ code: "offline" });
});

test("a request that broke while the app was suspended is sent again", async () => {
    const { fetch, fetchPage, clock } = setUpClient();
    fetch.setResponse(PAGE_URL, () => {
        clock.advanceTime(600_000);
        fetch.setResponse(PAGE_URL, { body: "text" });
        return new TypeError("Connection lost");
    });
    expect((await fetchPage()).bytes).toHaveLength(4);
});

test("a body shorter than its Content-Length is a failed request", async () => {
    const { fetch, fetchPage } = setUpClient();
    fetch.setResponse(PAGE_URL, { headers: { "content-length": "100" }, body: "<rss>" });

    await expect(fetchPage()).rejects.toMatchObject({ code: "unreachable" });
});

test("a compressed body may decode to fewer bytes than its Content-Length", async () => {
    const { fetch, fetchPage } = setUpClient();
    fetch.setResponse(PAGE_URL, { headers: { "content-length": "25", "content-encoding": "gzip" }, body: "<rss>" });

    expect((await fetchPage()).bytes).toHaveLength(5);
});
