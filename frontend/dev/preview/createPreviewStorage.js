import { toBase64 } from "@exodus/bytes/base64.js";
import { createStore, del, get, getMany, keys, set } from "idb-keyval";

import { listDirectoryEntries } from "../fakes/listDirectoryEntries";
import { FILES_PATH } from "./previewProtocol.mjs";

export const openStore = (storageName) => createStore(`dogear-${storageName}`, "entries");

const createKeyValueStorage = (store) => ({
    getItem: async (key) => (await get(key, store)) ?? null,
    multiGet: async (storageKeys) => {
        const values = await getMany(storageKeys, store);
        return storageKeys.map((key, index) => [key, values[index] ?? null]);
    },
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys(store),
});

const createFileStorage = (storageName) => {
    const store = openStore(storageName);
    const readFile = async (path, convertBytes) => {
        const bytes = await get(path, store);
        return bytes ? convertBytes(bytes) : null;
    };
    return {
        readText: (path) => readFile(path, (bytes) => new TextDecoder().decode(bytes)),
        readBase64: (path) => readFile(path, toBase64),
        writeText: (path, text) => set(path, new TextEncoder().encode(text), store),
        writeBytes: (path, bytes) => set(path, bytes, store),
        deleteFile: (path) => del(path, store),
        listFiles: async (directory) => listDirectoryEntries(await keys(store), directory),
        getSize: (path) => readFile(path, (bytes) => bytes.length),
        // The service worker answers this URL from the same store.
        getUri: (path) => `${location.origin}${FILES_PATH}/${storageName}/${path}`,
    };
};

/** The storage adapters on IndexedDB, so that the library survives a reload. Secrets are not encrypted. */
export const createPreviewStorage = () => {
    const secrets = createKeyValueStorage(openStore("secretStorage"));
    return {
        keyValueStorage: createKeyValueStorage(openStore("keyValueStorage")),
        fileStorage: createFileStorage("fileStorage"),
        cacheStorage: createFileStorage("cacheStorage"),
        secretStorage: { getSecret: secrets.getItem, setSecret: secrets.setItem, deleteSecret: secrets.removeItem },
    };
};
