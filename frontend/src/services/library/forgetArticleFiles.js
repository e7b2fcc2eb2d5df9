import { NO_VALIDATORS } from "./records";

/** Clears the references of the item `itemKey` to the lost files `fileNames`, so that their content is fetched again. */
export const forgetArticleFiles = ({ feeds, items }, itemKey, fileNames) => {
    const item = items.get(itemKey);
    if (fileNames.includes(item?.fullFile)) items.update(itemKey, { fullFile: null, fullTextState: "none" });
    if (fileNames.includes(item?.excerptFile)) {
        items.update(itemKey, { excerptFile: null });
        feeds.update(item.feedId, NO_VALIDATORS);
    }
};
