import { locateFile } from "./locateFile";

/** As on Android, the resume data of a partial file is its size in bytes. */
export const findResumeData = async (adapters, uri) => {
    const { storage, path } = locateFile(adapters, uri);
    const byteCount = await storage.getSize(path);
    return byteCount > 0 ? String(byteCount) : null;
};
