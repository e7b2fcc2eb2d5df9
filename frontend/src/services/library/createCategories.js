import { createAppError } from "../../utils/createAppError";
import { normalizeForMatching } from "../search/matchText";
import { parseField } from "./fieldRules";
import { compareBySortIndex } from "./records";

// Two devices can give different categories the same `sortIndex`.
const compareCategories = (first, second) => compareBySortIndex(first, second) || (first.id < second.id ? -1 : 1);

export const createCategories = ({ adapters: { random }, library }) => {
    const { categories, feeds } = library;

    const listCategories = () => categories.getAll().sort(compareCategories);

    const findCategoryByName = (name) => {
        const normalizedName = normalizeForMatching(name);
        return categories.getAll().find((category) => normalizeForMatching(category.name) === normalizedName);
    };

    /** Returns the id of the category named `nameText`, adding it in memory when there is none. */
    const ensureCategory = (nameText) => {
        const name = parseField("categoryName", nameText);
        const existingCategory = findCategoryByName(name);
        if (existingCategory) return existingCategory.id;
        const id = random.createUuid();
        categories.put({ id, name, sortIndex: (listCategories().at(-1)?.sortIndex ?? -1) + 1 }, "user");
        return id;
    };

    const parseUniqueName = (nameText, categoryId) => {
        const name = parseField("categoryName", nameText);
        const existingCategory = findCategoryByName(name);
        if (existingCategory && existingCategory.id !== categoryId) {
            throw createAppError("duplicate-category", `A category named ${JSON.stringify(name)} exists`);
        }
        return name;
    };

    const addCategory = async (nameText) => {
        const categoryId = ensureCategory(parseUniqueName(nameText));
        await library.flush();
        return categoryId;
    };

    const renameCategory = async (categoryId, nameText) => {
        categories.update(categoryId, { name: parseUniqueName(nameText, categoryId) }, "user");
        await library.flush();
    };

    const moveCategory = (categoryId, targetIndex) => {
        const categoryIds = listCategories()
            .map((category) => category.id)
            .filter((id) => id !== categoryId);
        categoryIds.splice(targetIndex, 0, categoryId);
        categoryIds.forEach((id, sortIndex) => categories.update(id, { sortIndex }, "user"));
        return library.flush();
    };

    const deleteCategory = (categoryId) => {
        for (const feed of feeds.getAll()) {
            if (feed.categoryId === categoryId) feeds.update(feed.id, { categoryId: null }, "user");
        }
        categories.remove(categoryId, "user");
        return library.flush();
    };

    return { listCategories, ensureCategory, addCategory, renameCategory, moveCategory, deleteCategory };
};
