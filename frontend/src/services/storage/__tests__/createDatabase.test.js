import { createStore } from "zustand/vanilla";

import { createFakeAdapters } from "../../../../dev/fakes/createFakeAdapters";
import { createFakeKeyValueStorage } from "../../../../dev/fakes/createFakeKeyValueStorage";
import { createDatabase } from "../createDatabase";
import { createQuarantine } from "../createQuarantine";

const openDatabase = async (adapters) => {
    const database = createDatabase(
        adapters,
        createQuarantine(
            adapters,
            createStore(() => ({})),
        ),
    );
    const table = database.defineTable({ name: "notes", keyField: "id" });
    await database.open();
    await database.loadTable(table);
    const putNotes = (count, text) => {
        for (let index = 0; index < count; index++) table.put({ id: String(index), text });
        return database.flush();
    };
    return { table, putNotes, flush: database.flush };
};

const listNoteKeys = ({ keyValueStorage }) =>
    [...keyValueStorage.values.keys()].filter((key) => key.startsWith("notes/"));

test("records are stored in values of 100", async () => {
    const adapters = createFakeAdapters();
    await (await openDatabase(adapters)).putNotes(201, "");
    expect(listNoteKeys(adapters)).toEqual(["notes/all/0", "notes/all/1", "notes/all/2"]);
});

test("an edit writes only the value that holds the record", async () => {
    const adapters = createFakeAdapters();
    const { table, putNotes, flush } = await openDatabase(adapters);
    await putNotes(300, "");
    const setItem = jest.spyOn(adapters.keyValueStorage, "setItem");
    table.update("150", { text: "Edited" });
    await flush();
    expect(setItem.mock.calls.map(([key]) => key)).toEqual(["notes/all/1"]);
});

test("a value without records is removed", async () => {
    const adapters = createFakeAdapters();
    const { table, putNotes, flush } = await openDatabase(adapters);
    await putNotes(1, "");
    table.remove("0");
    await flush();
    expect(listNoteKeys(adapters)).toEqual([]);
});

test("records that would exceed 1 MB in one value are split", async () => {
    const adapters = createFakeAdapters();
    await (await openDatabase(adapters)).putNotes(100, "陶".repeat(9000));
    expect((await openDatabase(adapters)).table.getAll()).toHaveLength(100);
});

test.each([1, 2, 3, 4])("a split that is interrupted at write %i loses and repeats no record", async (writeNumber) => {
    const adapters = createFakeAdapters();
    const { putNotes } = await openDatabase(adapters);
    await putNotes(100, "");
    adapters.writeFaults.interruptAtWrite(writeNumber);
    await expect(putNotes(100, "x".repeat(9000))).rejects.toMatchObject({ code: "write-failed" });
    adapters.writeFaults.clear();
    const { table } = await openDatabase(adapters);
    expect([table.getAll().length, table.getPartition("all").length]).toEqual([100, 100]);
});

test("a write beyond the total size limit fails and leaves the stored records", async () => {
    const adapters = createFakeAdapters({ keyValueStorage: createFakeKeyValueStorage({ maxTotalBytes: 1000 }) });
    const { putNotes } = await openDatabase(adapters);
    await putNotes(1, "Short");
    await expect(putNotes(1, "x".repeat(1000))).rejects.toMatchObject({ code: "write-failed" });
    expect((await openDatabase(adapters)).table.getAll()).toEqual([{ id: "0", text: "Short" }]);
});

test("a slow write is not overtaken by a later one", async () => {
    const adapters = createFakeAdapters();
    const { putNotes } = await openDatabase(adapters);
    const { setItem } = adapters.keyValueStorage;
    let laterPromise;
    jest.spyOn(adapters.keyValueStorage, "setItem").mockImplementationOnce(async (key, value) => {
        laterPromise = putNotes(1, "Later");
        await new Promise((resolve) => setTimeout(resolve, 0));
        await setItem(key, value);
    });
    await putNotes(1, "Earlier");
    await laterPromise;
    expect((await openDatabase(adapters)).table.get("0").text).toBe("Later");
});
