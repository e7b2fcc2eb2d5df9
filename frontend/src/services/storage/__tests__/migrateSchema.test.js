import { createFakeAdapters } from "../../../../dev/fakes/createFakeAdapters";
import { migrateSchema } from "../migrateSchema";

const setUpMigrations = (storedVersion) => {
    const adapters = createFakeAdapters();
    if (storedVersion !== undefined) adapters.keyValueStorage.values.set("schemaVersion", storedVersion);
    const calls = [];
    const migrations = ["1 to 2", "2 to 3"].map((name) => async () => calls.push(name));
    return { adapters, calls, migrations, getVersion: () => adapters.keyValueStorage.values.get("schemaVersion") };
};

test.each([
    [undefined, []],
    ["1", ["1 to 2", "2 to 3"]],
    ["2", ["2 to 3"]],
    ["3", []],
])("stored version %s runs the migrations %j", async (storedVersion, expectedCalls) => {
    const { adapters, calls, migrations, getVersion } = setUpMigrations(storedVersion);
    await migrateSchema(adapters, migrations);
    expect([calls, getVersion()]).toEqual([expectedCalls, "3"]);
});

test("an interrupted migration runs again, and a finished one does not", async () => {
    const { adapters, calls, migrations } = setUpMigrations("1");
    adapters.writeFaults.interruptAtWrite(2);
    await expect(migrateSchema(adapters, migrations)).rejects.toMatchObject({ code: "write-failed" });
    adapters.writeFaults.clear();
    await migrateSchema(adapters, migrations);
    expect(calls).toEqual(["1 to 2", "2 to 3", "2 to 3"]);
});

test.each([
    ["4", "newer-schema"],
    ["three", "read-failed"],
])("stored version %s is refused unchanged with %s", async (storedVersion, code) => {
    const { adapters, migrations } = setUpMigrations(storedVersion);
    await expect(migrateSchema(adapters, migrations)).rejects.toMatchObject({ code });
    expect(adapters.writeFaults.getWriteCount()).toBe(0);
});
