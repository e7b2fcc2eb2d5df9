/** Returns the names of the `paths` that are direct children of `directory`, which may end with a slash. */
export const listDirectoryEntries = (paths, directory) => {
    const prefix = directory === "" || directory.endsWith("/") ? directory : `${directory}/`;
    return paths
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length))
        .filter((name) => !name.includes("/"));
};
