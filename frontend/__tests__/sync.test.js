import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeAdapters } from "../dev/fakes/createFakeAdapters";
import { createSyncServer } from "../dev/syncServer/createSyncServer";
import { createServerResponder } from "../dev/testing/createSyncHarness";
import { pressControl } from "../dev/testing/interactions";
import { renderApp } from "../dev/testing/renderApp";
import { TEST_SYNC_KEY } from "../dev/testSyncKey";

const renderSync = async ({ route = "/settings/sync", syncServerUrl = "https://sync.example", prepare } = {}) => {
    const adapters = createFakeAdapters({ config: { appVersion: "1.0.0", syncServerUrl } });
    const respond = jest.fn(createServerResponder(createSyncServer({ clock: adapters.clock })));
    adapters.fetch.setDefaultResponse(respond);
    await renderApp({ route, adapters, prepare });
    return { adapters, respond };
};

const enableSync = async ({ services }) => {
    await services.start();
    await services.sync.createDataSet();
    await services.sync.waitUntilIdle();
};

test("creating a key turns sync on, and the key can be copied", async () => {
    const { adapters } = await renderSync();
    await pressControl("Create a sync key");
    expect(await screen.findByText("Last synced just now")).toBeOnTheScreen();
    await pressControl(/Add a device/);
    await pressControl("Copy key");
    expect(await adapters.clipboard.getText()).toBe(await adapters.secretStorage.getSecret("sync-key"));
});

test("a build without a server address asks for one, and requires https", async () => {
    const { adapters } = await renderSync({ syncServerUrl: "" });
    await pressControl("Create a sync key");
    await fireEvent.changeText(screen.getByLabelText("Server address"), "http://own.example");
    await pressControl("Continue");
    expect(screen.getByText("The server address must start with https://.")).toBeOnTheScreen();
    await fireEvent.changeText(screen.getByLabelText("Server address"), "own.example");
    await pressControl("Continue");
    expect(await screen.findByText("Sync is on")).toBeOnTheScreen();
    expect(adapters.fetch.requests[0].url).toBe("https://own.example/sync/push");
});

test("a mistyped key and an unknown key each get their own message", async () => {
    await renderSync({ route: "/join-sync" });
    await fireEvent.changeText(await screen.findByLabelText("Sync key"), TEST_SYNC_KEY.replace("V", "W"));
    await pressControl("Join");
    expect(screen.getByText(/That key has a typo/)).toBeOnTheScreen();
    await fireEvent.changeText(screen.getByLabelText("Sync key"), TEST_SYNC_KEY);
    await pressControl("Join");
    await pressControl("Join and merge");
    expect(await screen.findByText(/This server doesn't know that key/)).toBeOnTheScreen();
});

test("a join link names its server and sends nothing before the confirmation", async () => {
    const { adapters } = await renderSync({
        route: `/join-sync?key=${TEST_SYNC_KEY}&server=https%3A%2F%2Fown.example`,
    });
    await pressControl("Join");
    expect(screen.getByText(/merged with the one on own\.example/)).toBeOnTheScreen();
    await pressControl("Cancel");
    expect(adapters.fetch.requests).toEqual([]);
});

test("a failure shows Sync paused with its cause until a retry succeeds", async () => {
    const { respond } = await renderSync({ prepare: enableSync });
    respond.mockReturnValueOnce({ status: 503 });
    await pressControl("Sync now");
    expect(screen.getByText("Sync paused")).toBeOnTheScreen();
    expect(screen.getByText(/answered with an error \(503\)/)).toBeOnTheScreen();
    await pressControl("Try again");
    expect(await screen.findByText("Sync is on")).toBeOnTheScreen();
});

test("deleting the data asks first, then returns to the set-up", async () => {
    const { adapters } = await renderSync({ prepare: enableSync });
    await pressControl("Delete data on the server");
    expect(adapters.fetch.requests.map(({ method }) => method)).not.toContain("DELETE");
    await pressControl("Delete");
    expect(await screen.findByRole("button", { name: "Create a sync key" })).toBeOnTheScreen();
    expect(adapters.fetch.requests.at(-1).method).toBe("DELETE");
});

test("sync that is on without a key shows the Join screen", async () => {
    const prepare = async ({ services }) => {
        await services.start();
        await services.settings.setSetting("syncEnabled", true);
    };
    await renderSync({ prepare });
    expect(await screen.findByLabelText("Sync key")).toBeOnTheScreen();
    expect(screen.getByText(/no longer has its sync key/)).toBeOnTheScreen();
});

test("a join link keeps the percent-encoding of its server address", async () => {
    const serverUrl = "https://own.example/a%2Fb";
    await renderSync({ route: `/join-sync?key=${TEST_SYNC_KEY}&server=${encodeURIComponent(serverUrl)}` });
    expect(await screen.findByLabelText("Server address")).toHaveDisplayValue(serverUrl);
});
