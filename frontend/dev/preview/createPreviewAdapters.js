import { toBase64 } from "@exodus/bytes/base64.js";
import { Asset } from "expo-asset";
import { Image } from "expo-image";

import { version as appVersion } from "../../package.json";
import { appState } from "../../src/adapters/appState";
import { createRecordingAdapters } from "../fakes/createRecordingAdapters";
import { createPreviewAudioAdapters } from "./audio/createPreviewAudioAdapters";
import { downloadFile, pickFile } from "./browserFiles";
import { createPreviewStorage } from "./createPreviewStorage";
import { fetchThroughProxy } from "./fetchThroughProxy";
import { PreviewWebView } from "./PreviewWebView";

const getNetworkState = () => ({ isOnline: navigator.onLine, isMetered: false });

const network = {
    getState: async () => getNetworkState(),
    subscribe: (listener) => {
        const controller = new AbortController();
        for (const eventName of ["online", "offline"]) {
            window.addEventListener(eventName, () => listener(getNetworkState()), { signal: controller.signal });
        }
        return () => controller.abort();
    },
};

const loadFontData = async (assetModule) => {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    return toBase64(new Uint8Array(await response.arrayBuffer()));
};

export const createPreviewAdapters = ({ syncServerUrl, isTest }) => {
    const { notifier, haptics, sharing, linking } = createRecordingAdapters();
    const adapters = {
        ...createPreviewStorage(),
        fetch: fetchThroughProxy,
        network,
        appState,
        clock: { getTime: () => Date.now() },
        random: {
            getRandomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
            createUuid: () => crypto.randomUUID(),
        },
        notifier,
        haptics,
        clipboard: {
            getText: () => navigator.clipboard.readText(),
            setText: (text) => navigator.clipboard.writeText(text),
        },
        linking: {
            ...linking,
            openUrl: async (url) => {
                await linking.openUrl(url);
                if (!isTest) window.open(url, "_blank", "noreferrer");
            },
        },
        sharing: {
            ...sharing,
            shareFile: async (file) => {
                await sharing.shareFile(file);
                downloadFile(file);
            },
        },
        documentPicker: { pickFile },
        config: { appVersion, syncServerUrl, isDevelopment: true },
        loadFontData,
        Image,
        WebView: PreviewWebView,
    };
    return { ...adapters, ...createPreviewAudioAdapters(adapters) };
};
