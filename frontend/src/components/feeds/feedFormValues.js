import { pickFields } from "../../utils/recordFields";

const FIELD_NAMES = ["title", "kind", "favorite", "muted", "refreshMinutes", "keepLimit", "fullTextFetch", "notify"];

export const getFeedFormValues = (feed, categories) => ({
    ...pickFields(feed, FIELD_NAMES),
    categoryName: categories.find(({ id }) => id === feed.categoryId)?.name ?? null,
});

/** Returns the argument of `updateFeed`. It holds only `dirtyFields`, so that a concurrent sync is not overwritten. */
export const getFeedChanges = (values, dirtyFields) => {
    const changedNames = FIELD_NAMES.filter((name) => dirtyFields[name]);
    const changes = pickFields(values, changedNames);
    if (!dirtyFields.categoryName) return changes;
    return values.categoryName
        ? { ...changes, newCategoryName: values.categoryName }
        : { ...changes, categoryId: null };
};
