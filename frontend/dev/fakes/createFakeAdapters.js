import { Buffer } from "node:buffer";
import { randomBytes, randomUUID } from "node:crypto";

import { assertFileSize } from "../../src/utils/assertFileSize";
import { createFakeAudioAdapters } from "./audio/createFakeAudioAdapters";
import { createFakeAppState, createFakeClock, createFakeNetwork } from "./createFakeDeviceState";
import { createFakeFetch } from "./createFakeFetch";
import { createFakeFileStorage } from "./createFakeFileStorage";
import { createFakeKeyValueStorage } from "./createFakeKeyValueStorage";
import { createRecordingAdapters } from "./createRecordingAdapters";
import { createWriteFaults } from "./createWriteFaults";

const SECRET_KEY_PATTERN = /^[\w.-]+$/;

const createFakeSecretStorage = () => {
    const secrets = new Map();
    const validateKey = (key) => {
        if (!SECRET_KEY_PATTERN.test(key)) throw new Error(`Secret key "${key}" must match ${SECRET_KEY_PATTERN}`);
        return key;
    };
    return {
        secrets,
        getSecret: async (key) => secrets.get(validateKey(key)) ?? null,
        setSecret: async (key, value) => {
            secrets.set(validateKey(key), value);
        },
        deleteSecret: async (key) => {
            secrets.delete(validateKey(key));
        },
    };
};

const createFakeClipboard = () => {
    let text = "";
    return {
        getText: async () => text,
        setText: async (nextText) => {
            text = nextText;
        },
    };
};

const createFakeDocumentPicker = () => {
    let file = null;
    return {
        /** Sets what the user picks: `{ name, bytes }`, or null for a canceled picker. */
        setFile: (nextFile) => {
            file = nextFile;
        },
        pickFile: async ({ maxBytes }) => {
            if (file) assertFileSize(file.bytes.length, maxBytes);
            return file;
        },
    };
};

/**
 * In-memory adapters for tests and benchmarks. Nothing here imports React Native; `renderApp` adds the Image and
 * WebView components. To simulate a restart, pass the same adapters to `createServices` again.
 */
export const createFakeAdapters = (overrides = {}) => {
    const { writeFaults = createWriteFaults(), network = createFakeNetwork() } = overrides;
    const adapters = {
        writeFaults,
        keyValueStorage: createFakeKeyValueStorage({ writeFaults }),
        fileStorage: createFakeFileStorage({ writeFaults }),
        cacheStorage: createFakeFileStorage({ writeFaults, storageName: "cacheStorage" }),
        secretStorage: createFakeSecretStorage(),
        fetch: createFakeFetch({ network }),
        network,
        appState: createFakeAppState(),
        clock: createFakeClock(),
        random: { getRandomBytes: (count) => new Uint8Array(randomBytes(count)), createUuid: () => randomUUID() },
        clipboard: createFakeClipboard(),
        documentPicker: createFakeDocumentPicker(),
        config: { appVersion: "1.0.0", syncServerUrl: "https://sync.example" },
        loadFontData: async () => Buffer.from("font").toString("base64"),
        ...createRecordingAdapters(),
        ...overrides,
    };
    return { ...createFakeAudioAdapters(adapters), ...adapters };
};
