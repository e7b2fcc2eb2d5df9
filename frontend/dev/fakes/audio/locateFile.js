/** Returns the `{ storage, path }` that the file `uri` belongs to, or null for a remote URL. */
export const locateFile = ({ fileStorage, cacheStorage }, uri) => {
    const storage = [fileStorage, cacheStorage].find((candidate) => uri.startsWith(candidate.getUri("")));
    return storage ? { storage, path: uri.slice(storage.getUri("").length) } : null;
};
