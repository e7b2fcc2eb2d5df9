// The HTTP behavior is covered by backend/tests/contract. These tests cover what only this server offers.
import { createSyncServer } from "../createSyncServer";

const START_TIME = Date.UTC(2026, 0, 1);
const HEADERS = { Authorization: `Bearer ${"a".repeat(64)}`, "Content-Type": "application/json" };

const createRecord = (digit, fields) => ({
    id: digit.repeat(64),
    type: "feed",
    updatedAt: new Date(START_TIME).toISOString(),
    payload: "AAAA",
    ...fields,
});

const createFixture = (options) => {
    let time = START_TIME;
    const server = createSyncServer({ clock: { getTime: () => time }, ...options });
    return {
        server,
        advanceTime: (milliseconds) => (time += milliseconds),
        pushRecords: (records) =>
            server.fetch("https://sync.example/sync/push", {
                method: "POST",
                headers: HEADERS,
                body: JSON.stringify({ records }),
            }),
        pullPage: async () =>
            (await server.fetch(new Request("https://sync.example/sync/pull", { headers: HEADERS }))).json(),
    };
};

test("restoring a snapshot drops later records", async () => {
    const { server, pushRecords } = createFixture();
    await pushRecords([createRecord("1")]);
    const snapshot = server.createSnapshot();
    await pushRecords([createRecord("2")]);

    server.restoreSnapshot(snapshot);

    expect(server.listRecords()).toEqual([createRecord("1")]);
});

test("restoring a snapshot changes generationId", async () => {
    const { server, pushRecords, pullPage } = createFixture();
    await pushRecords([]);
    const { generationId } = await pullPage();

    server.restoreSnapshot(server.createSnapshot());

    expect((await pullPage()).generationId).not.toBe(generationId);
});

test("a record expires by the injected clock", async () => {
    const { advanceTime, pushRecords, pullPage } = createFixture();
    await pushRecords([createRecord("1", { expiresAt: new Date(START_TIME + 1000).toISOString() })]);
    expect((await pullPage()).records).toHaveLength(1);

    advanceTime(1000);

    expect((await pullPage()).records).toEqual([]);
});

test("a rate limit ends with its window", async () => {
    const { advanceTime, pushRecords } = createFixture({ tokenRequestsPerMinute: 1 });
    await pushRecords([]);
    expect((await pushRecords([])).status).toBe(429);

    advanceTime(60_000);

    expect((await pushRecords([])).status).toBe(200);
});

test("an aborted request rejects", async () => {
    const { server } = createFixture();
    const controller = new AbortController();
    controller.abort();

    await expect(server.fetch("https://sync.example/health", { signal: controller.signal })).rejects.toMatchObject({
        name: "AbortError",
    });
});
