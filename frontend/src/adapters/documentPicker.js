import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import { assertFileSize } from "../utils/assertFileSize";

export const documentPicker = {
    pickFile: async ({ maxBytes }) => {
        // No type filter: OPML has no registered media type, so a filter would disable valid files.
        const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
        if (canceled) return null;

        const [{ name, uri }] = assets;
        const cachedCopy = new File(uri);
        try {
            assertFileSize(cachedCopy.size, maxBytes);
            return { name, bytes: await cachedCopy.bytes() };
        } finally {
            cachedCopy.delete();
        }
    },
};
