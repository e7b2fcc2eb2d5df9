import { createStore } from "zustand/vanilla";

import { createAppError } from "../../utils/createAppError";
import { createCipher } from "./createCipher";
import { createRecordCodec } from "./createRecordCodec";
import { createReplica } from "./createReplica";
import { createSyncApi } from "./createSyncApi";
import { createSyncRunner } from "./createSyncRunner";
import { parseServerUrl } from "./parseServerUrl";
import { formatSyncKey, generateSyncKey, parseSyncKey } from "./syncKey";

const SECRET_NAME = "sync-key";

/** Sync as the screens use it: pairing, settings, and the events that start a run. */
export const createSync = (services) => {
    const { adapters, library, settings, lifecycle } = services;
    const { appState, config, random, secretStorage } = adapters;
    const replica = createReplica(services);
    // `syncKey` is undefined until it has been read, and null when the device has none.
    const keyStore = createStore(() => ({ syncKey: undefined }));
    let openPromise = null;

    const openReplica = () =>
        (openPromise ??= library
            .waitForItems()
            .then(replica.open)
            .catch((error) => {
                openPromise = null;
                throw error;
            }));

    const loadSyncKey = async () => {
        if (keyStore.getState().syncKey === undefined) {
            keyStore.setState({ syncKey: await secretStorage.getSecret(SECRET_NAME) });
        }
        return keyStore.getState().syncKey;
    };

    /** Returns "" when neither the user nor the build has set an address. */
    const getServerUrl = () => settings.getSetting("syncServerUrl") ?? config.syncServerUrl;

    const createConnection = ({ syncKey, serverAddress = getServerUrl(), signal }) => {
        if (!syncKey) throw createAppError("sync-key-missing", `Secret "${SECRET_NAME}" is absent`);
        const serverUrl = parseServerUrl(serverAddress, config);
        const cipher = createCipher(parseSyncKey(syncKey));
        const api = createSyncApi(services, { serverUrl, token: cipher.token, signal });
        return { serverUrl, api, codec: createRecordCodec({ replica, cipher }) };
    };

    const connect = async (signal) => {
        await openReplica();
        return createConnection({ syncKey: await loadSyncKey(), signal });
    };

    const forgetDataSet = async ({ wasSyncDataDeleted }) => {
        settings.putSetting("syncEnabled", false);
        settings.putSetting("lastSyncAt", null);
        settings.putSetting("syncCursor", null);
        await settings.setSetting("wasSyncDataDeleted", wasSyncDataDeleted);
        await secretStorage.deleteSecret(SECRET_NAME);
        keyStore.setState({ syncKey: null });
    };

    const handleDeletion = () => forgetDataSet({ wasSyncDataDeleted: true });
    const runner = createSyncRunner(services, { replica, connect, handleDeletion });

    /** Applies a change of the sync settings between two runs, then starts a run without waiting for it. */
    const reconfigure = (task) => runner.interruptWith(task).finally(() => void runner.syncNow());

    const putServerUrl = (url) => settings.putSetting("syncServerUrl", url === config.syncServerUrl ? null : url);

    const adoptDataSet = (syncKey, serverUrl) =>
        reconfigure(async () => {
            // Sync is off while the key changes, so that an interruption never pairs it with the previous server.
            await settings.setSetting("syncEnabled", false);
            await secretStorage.setSecret(SECRET_NAME, syncKey);
            keyStore.setState({ syncKey });
            putServerUrl(serverUrl);
            settings.putSetting("syncCursor", null);
            settings.putSetting("lastSyncAt", null);
            settings.putSetting("wasSyncDataDeleted", false);
            await settings.setSetting("syncEnabled", true);
        });

    /** Creates a key and its data set, and turns sync on. Nothing changes unless the server answers. */
    const createDataSet = async () => {
        const syncKey = generateSyncKey(random);
        const { api, serverUrl } = createConnection({ syncKey });
        await api.pushRecords([]);
        await adoptDataSet(syncKey, serverUrl);
    };

    /** Joins another device's data set. Nothing changes unless the server at `serverAddress` knows the key. */
    const joinDataSet = async ({ keyText, serverAddress }) => {
        const syncKey = formatSyncKey(parseSyncKey(keyText));
        const { api, serverUrl } = createConnection({ syncKey, serverAddress });
        await api.pullRecords({ limit: 1 });
        await adoptDataSet(syncKey, serverUrl);
    };

    /** Deletes the data on the server, forgets the key and turns sync off. The library stays. */
    const deleteDataSet = () =>
        reconfigure(async () => {
            const { api } = createConnection({ syncKey: await loadSyncKey() });
            await api.deleteRecords().catch((error) => {
                if (error.code !== "sync-deleted") throw error;
            });
            await forgetDataSet({ wasSyncDataDeleted: false });
        });

    const setEnabled = async (isEnabled) => {
        settings.putSetting("syncEnabled", isEnabled);
        await reconfigure(library.flush);
    };

    const setServerAddress = async (serverAddress) => {
        putServerUrl(parseServerUrl(serverAddress, config));
        await reconfigure(library.flush);
    };

    replica.ledger.subscribe(({ origin }) => origin === "user" && runner.scheduleSync());

    lifecycle.addParticipant({
        start: async () => {
            appState.subscribe((state) => state === "background" && runner.syncNow());
            await Promise.all([openReplica(), loadSyncKey()]);
        },
        runScheduledWork: () => runner.syncNow().then(runner.waitUntilIdle),
    });

    return {
        runStore: runner.store,
        keyStore,
        loadSyncKey,
        getServerUrl,
        getPendingCount: replica.ledger.getPendingCount,
        syncNow: runner.syncNow,
        waitUntilIdle: runner.waitUntilIdle,
        createDataSet,
        joinDataSet,
        deleteDataSet,
        setEnabled,
        setServerAddress,
    };
};
