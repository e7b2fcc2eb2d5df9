import { randomUUID } from "node:crypto";

import { Directory, File, Paths } from "expo-file-system";

import { createFileStorage } from "../createFileStorage";

// jest-expo has an in-memory file system for the main entry point only.
jest.mock("expo-file-system/legacy", () => ({
    readDirectoryAsync: async (uri) => new (require("expo-file-system").Directory)(uri).list().map((file) => file.name),
}));

const createStorage = () => createFileStorage(new Directory(Paths.document, randomUUID()));

afterEach(() => jest.restoreAllMocks());

test("a write creates parent directories and replaces the previous content", async () => {
    const storage = createStorage();
    await storage.writeText("articles/a.html", "first");
    await storage.writeText("articles/a.html", "second");
    expect(await storage.readText("articles/a.html")).toBe("second");
    expect(await storage.listFiles("articles")).toEqual(["a.html"]);
});

test("a failed write keeps the previous content", async () => {
    const storage = createStorage();
    await storage.writeText("articles/a.html", "first");
    jest.spyOn(File.prototype, "write").mockRejectedValue(new Error("No space left on device"));
    await expect(storage.writeText("articles/a.html", "second")).rejects.toThrow("No space");
    expect(await storage.readText("articles/a.html")).toBe("first");
});

test("a missing path is not an error", async () => {
    const storage = createStorage();
    await storage.deleteFile("articles/a.html");
    expect(await storage.readText("articles/a.html")).toBeNull();
    expect(await storage.getSize("articles/a.html")).toBeNull();
    expect(await storage.listFiles("articles")).toEqual([]);
});
