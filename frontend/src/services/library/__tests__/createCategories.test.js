import { createLibraryHarness } from "../../../../dev/testing/createLibraryHarness";

let app;
let categoryIds;

const listNames = () => app.categories.listCategories().map((category) => category.name);

beforeEach(async () => {
    app = await createLibraryHarness();
    categoryIds = await Promise.all(["News", "Crafts", "Science"].map(app.categories.addCategory));
});

test.each([
    ["duplicate-category", " crafts "],
    ["invalid-field", ""],
    ["invalid-field", "x".repeat(41)],
])("%s refuses the name %j", async (code, name) => {
    await expect(app.categories.renameCategory(categoryIds[0], name)).rejects.toMatchObject({ code });
});

test("a new order and a new name survive a restart", async () => {
    await app.categories.moveCategory(categoryIds[2], 0);
    await app.categories.renameCategory(categoryIds[0], "NEWS");
    await app.restart();
    expect(listNames()).toEqual(["Science", "NEWS", "Crafts"]);
});

test("categories with the same sortIndex are ordered by id", () => {
    for (const id of categoryIds) app.library.categories.update(id, { sortIndex: 0 });
    expect(app.categories.listCategories().map((category) => category.id)).toEqual([...categoryIds].sort());
});

test("deleting a category keeps its feeds, under Uncategorized", async () => {
    await app.subscriptions.updateFeed(await app.subscribe(["First"]), { categoryId: categoryIds[0] });
    await app.categories.deleteCategory(categoryIds[0]);
    expect(app.listTitles({ type: "category", id: null })).toEqual(["First"]);
});
