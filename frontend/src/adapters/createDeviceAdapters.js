import { getStringAsync, setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { Paths } from "expo-file-system";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { openURL } from "expo-linking";

import { appState } from "./appState";
import { createAudioAdapters } from "./audio/createAudioAdapters";
import { excludeFromBackup } from "./backupExclusion";
import { createFileStorage } from "./createFileStorage";
import { createSharing } from "./createSharing";
import { documentPicker } from "./documentPicker";
import { fetchWithoutCookies } from "./fetchWithoutCookies";
import { Image } from "./Image";
import { keyValueStorage } from "./keyValueStorage";
import { loadFontData } from "./loadFontData";
import { network } from "./network";
import { notifier } from "./notifier";
import { random } from "./random";
import { secretStorage } from "./secretStorage";
import { WebView } from "./WebView";

// Everything in these directories can be fetched or derived again.
const DIRECTORIES_WITHOUT_BACKUP = ["articles", "text", "downloads"];

const applyBackupExclusions = async (fileStorage) => {
    for (const directory of DIRECTORIES_WITHOUT_BACKUP) await excludeFromBackup(fileStorage.getUri(directory));
};

/** The adapters of the phone app. */
export const createDeviceAdapters = () => {
    const fileStorage = createFileStorage(Paths.document);
    const cacheStorage = createFileStorage(Paths.cache);
    applyBackupExclusions(fileStorage).catch((error) => console.warn("Backup exclusion failed:", error));

    return {
        keyValueStorage,
        fileStorage,
        cacheStorage,
        secretStorage,
        fetch: fetchWithoutCookies,
        network,
        appState,
        clock: { getTime: () => Date.now() },
        random,
        haptics: { triggerImpact: () => impactAsync(ImpactFeedbackStyle.Light) },
        clipboard: { getText: () => getStringAsync(), setText: (text) => setStringAsync(text) },
        linking: { openUrl: (url) => openURL(url) },
        sharing: createSharing(cacheStorage),
        documentPicker,
        notifier,
        config: {
            appVersion: Constants.expoConfig.version,
            syncServerUrl: Constants.expoConfig.extra.syncServerUrl,
            isDevelopment: __DEV__,
        },
        loadFontData,
        Image,
        WebView,
        ...createAudioAdapters(),
    };
};
