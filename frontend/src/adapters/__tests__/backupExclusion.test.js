const DIRECTORY_URI = "file:///documents/downloads/";

const loadAdapter = (nativeModules) => {
    jest.resetModules();
    jest.doMock("expo", () => ({ requireOptionalNativeModule: (name) => nativeModules[name] ?? null }));
    return require("../backupExclusion");
};

test("excludes the directory through the native module", async () => {
    const excludeDirectory = jest.fn();

    await loadAdapter({ BackupExclusion: { excludeDirectory } }).excludeFromBackup(DIRECTORY_URI);

    expect(excludeDirectory).toHaveBeenCalledWith(DIRECTORY_URI);
});

test("resolves on a platform without the native module", async () => {
    await expect(loadAdapter({}).excludeFromBackup(DIRECTORY_URI)).resolves.toBeUndefined();
});
