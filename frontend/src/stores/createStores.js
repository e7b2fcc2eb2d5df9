import { DEFAULT_SETTINGS } from "../constants/settings";
import { hasChangedFields } from "../utils/recordFields";
import { createDerivedStore, createRevisionStore, filterChanges } from "./createDerivedStore";
import { createFeedStore } from "./createFeedStore";
import { createListeningStores } from "./createListeningStores";
import { createReadingListStore } from "./createReadingListStore";
import { createSyncStore } from "./createSyncStore";
import { createToastStore } from "./createToastStore";

const filterFieldChanges = (table, fieldNames) =>
    filterChanges(table, ({ previous, next }) => hasChangedFields(previous, next, fieldNames));

/** Builds one Zustand store per concern. Loading a table emits no change, so `lifecycle.store` is a source of each. */
export const createStores = (services) => {
    const { library, lifecycle, connectivity, settings } = services;
    return {
        status: createDerivedStore([lifecycle.store, connectivity.store, library.statusStore], () => ({
            ...lifecycle.store.getState(),
            ...connectivity.store.getState(),
            ...library.statusStore.getState(),
        })),
        settings: createDerivedStore([lifecycle.store, library.settings], () =>
            Object.fromEntries(Object.keys(DEFAULT_SETTINGS).map((name) => [name, settings.getSetting(name)])),
        ),
        feeds: createFeedStore(services),
        categories: createDerivedStore([lifecycle.store, library.categories], () => ({
            categories: services.categories.listCategories(),
        })),
        filters: createDerivedStore([lifecycle.store, library.filters], () => ({ filters: library.filters.getAll() })),
        unreadCounts: createRevisionStore([lifecycle.store, services.unreadCounts.table]),
        items: createRevisionStore([lifecycle.store, library.items]),
        // Changes when an item joins or leaves a list, but not when one is read or saved.
        itemLists: createRevisionStore([
            lifecycle.store,
            filterFieldChanges(library.items, ["key", "filterIds"]),
            filterFieldChanges(library.feeds, ["isSubscribed", "muted", "categoryId"]),
        ]),
        savedList: createRevisionStore([lifecycle.store, filterFieldChanges(library.items, ["savedAt"])]),
        ...createListeningStores(services),
        toast: createToastStore(),
        readingList: createReadingListStore(),
        sync: createSyncStore(services),
        refreshProgress: services.refresh.progressStore,
        filterProgress: services.filters.progressStore,
    };
};
