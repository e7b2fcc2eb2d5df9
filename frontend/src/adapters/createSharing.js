import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

const SHARED_FILES_DIRECTORY = "shared";

/** `shareFile` writes to `cacheStorage`, because the receiving app may read the file after the sheet has closed. */
export const createSharing = (cacheStorage) => ({
    shareLink: async ({ url, title }) => {
        // Android ignores `url`; iOS would share `message` as a second item.
        await Share.share(Platform.OS === "ios" ? { url } : { message: url, title }, { subject: title });
    },
    shareFile: async ({ fileName, text, mimeType }) => {
        // `fileName` may derive from feed text, so it is reduced to one path segment without URI syntax.
        const path = `${SHARED_FILES_DIRECTORY}/${fileName.replace(/^\.|[^\p{L}\p{M}\p{N} ._-]/gu, "_")}`;
        await cacheStorage.writeText(path, text);
        await shareAsync(cacheStorage.getUri(path), { mimeType });
    },
});
