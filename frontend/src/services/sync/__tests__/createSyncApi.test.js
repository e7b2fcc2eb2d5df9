import { createSyncApi } from "../createSyncApi";

afterEach(() => jest.useRealTimers());

test("a body that the timeout has truncated is reported as a timeout", async () => {
    jest.useFakeTimers();
    const fetch = async (_url, { signal }) => ({
        ok: true,
        status: 200,
        headers: new Headers(),
        text: () => new Promise((resolve) => signal.addEventListener("abort", () => resolve('{"records":['))),
    });
    const services = { adapters: { fetch }, connectivity: { assertOnline: () => {} } };
    const api = createSyncApi(services, { serverUrl: "https://sync.example", token: "token" });

    const errorPromise = api.pullRecords({ limit: 1 }).catch((error) => error);
    await jest.runAllTimersAsync();

    expect(await errorPromise).toMatchObject({ code: "sync-timeout", cause: { name: "SyntaxError" } });
});
