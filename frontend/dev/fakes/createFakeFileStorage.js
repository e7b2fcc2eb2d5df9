import { Buffer } from "node:buffer";

import { createWriteFaults } from "./createWriteFaults";
import { listDirectoryEntries } from "./listDirectoryEntries";

/** In-memory file storage. Tests may read and edit `files` (path to Buffer) and `stats` directly. */
export const createFakeFileStorage = ({ writeFaults = createWriteFaults(), storageName = "fileStorage" } = {}) => {
    const files = new Map();
    const stats = { readCount: 0, writeCount: 0, writtenBytes: 0 };

    const readFile = (path, encoding) => {
        stats.readCount += 1;
        return files.get(path)?.toString(encoding) ?? null;
    };

    const writeFile = async (path, content) => {
        writeFaults.checkWrite({ storageName, operation: "write", key: path });
        const bytes = Buffer.from(content);
        files.set(path, bytes);
        stats.writeCount += 1;
        stats.writtenBytes += bytes.length;
    };

    return {
        files,
        stats,
        readText: async (path) => readFile(path, "utf8"),
        readBase64: async (path) => readFile(path, "base64"),
        writeText: writeFile,
        writeBytes: writeFile,
        deleteFile: async (path) => {
            writeFaults.checkWrite({ storageName, operation: "delete", key: path });
            files.delete(path);
            stats.writeCount += 1;
        },
        listFiles: async (directory) => listDirectoryEntries([...files.keys()], directory),
        getSize: async (path) => files.get(path)?.length ?? null,
        getUri: (path) => `file:///${storageName}/${path}`,
    };
};
