import { Directory, File, Paths } from "expo-file-system";
import { readDirectoryAsync } from "expo-file-system/legacy";

import { random } from "./random";

const createDirectory = (directory) => directory.create({ intermediates: true, idempotent: true });

const deleteIfPresent = (file) => {
    if (file.exists) file.delete();
};

/** File storage with paths relative to the expo-file-system directory `rootDirectory`. */
export const createFileStorage = (rootDirectory) => {
    const getFile = (path) => new File(rootDirectory, path);

    const readFile = async (path, read) => {
        const file = getFile(path);
        return file.exists ? read(file) : null;
    };

    const writeFile = async (path, content) => {
        // The cache directory is on the same volume, and the system purges what an interrupted write leaves there.
        const temporaryFile = new File(Paths.cache, `${random.createUuid()}.tmp`);
        const file = getFile(path);
        try {
            await temporaryFile.write(content);
            createDirectory(file.parentDirectory);
            // Overwriting deletes and then renames. The synchronous call keeps a read from starting in between.
            temporaryFile.moveSync(file, { overwrite: true });
        } catch (error) {
            deleteIfPresent(temporaryFile);
            throw error;
        }
    };

    return {
        readText: (path) => readFile(path, (file) => file.text()),
        readBase64: (path) => readFile(path, (file) => file.base64()),
        writeText: writeFile,
        writeBytes: writeFile,
        deleteFile: async (path) => deleteIfPresent(getFile(path)),
        listFiles: async (path) => {
            const directory = new Directory(rootDirectory, path);
            // `directory.list()` blocks the JavaScript thread and creates a native object for each of thousands of files.
            return directory.exists ? readDirectoryAsync(directory.uri) : [];
        },
        getSize: (path) => readFile(path, (file) => file.size),
        getUri: (path) => getFile(path).uri,
    };
};
