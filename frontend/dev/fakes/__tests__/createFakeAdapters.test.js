import { createFakeAdapters } from "../createFakeAdapters";
import { createFakeKeyValueStorage } from "../createFakeKeyValueStorage";

test("a value over 1 MB of UTF-8 is refused", async () => {
    await expect(createFakeKeyValueStorage().setItem("key", "é".repeat(600_000))).rejects.toThrow("the limit is");
});

test("the total limit counts a replaced value once", async () => {
    const storage = createFakeKeyValueStorage({ maxTotalBytes: 10 });
    await storage.setItem("first", "12345678");
    await storage.setItem("first", "87654321");
    await expect(storage.setItem("second", "123")).rejects.toThrow("Database is full");
});

test("an interruption counts writes across key-value and file storage", async () => {
    const { writeFaults, keyValueStorage, fileStorage } = createFakeAdapters();
    writeFaults.interruptAtWrite(2);
    await fileStorage.writeText("articles/a.html", "Text");
    await expect(keyValueStorage.setItem("key", "value")).rejects.toThrow("Interrupted");
    await expect(fileStorage.deleteFile("articles/a.html")).rejects.toThrow("Interrupted");
});

test("a full disk refuses writes and allows deletions", async () => {
    const { writeFaults, fileStorage } = createFakeAdapters();
    await fileStorage.writeText("articles/a.html", "Text");
    writeFaults.fillDisk();
    await expect(fileStorage.writeText("articles/b.html", "Text")).rejects.toThrow("No space");
    await fileStorage.deleteFile("articles/a.html");
    expect(await fileStorage.listFiles("articles")).toEqual([]);
});

test("a stalled request rejects when its signal aborts", async () => {
    const { fetch } = createFakeAdapters();
    const controller = new AbortController();
    fetch.setResponse("https://site.example/", () => new Promise(() => {}));
    const pendingResponse = fetch("https://site.example/", { signal: controller.signal });
    controller.abort();
    await expect(pendingResponse).rejects.toMatchObject({ name: "AbortError" });
});
