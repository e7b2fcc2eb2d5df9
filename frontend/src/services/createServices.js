import { createFullText } from "./content/createFullText";
import { createPrefetcher } from "./content/createPrefetcher";
import { createLifecycle } from "./createLifecycle";
import { createCredentials } from "./feeds/createCredentials";
import { createDroppedIds } from "./feeds/createDroppedIds";
import { createFeedBuilder } from "./feeds/createFeedBuilder";
import { createFeedIcons } from "./feeds/createFeedIcons";
import { createFeedImporter } from "./feeds/createFeedImporter";
import { createFeedLoader } from "./feeds/createFeedLoader";
import { createFeedRemover } from "./feeds/createFeedRemover";
import { createFeedUrlIndex } from "./feeds/createFeedUrlIndex";
import { createFeedWriter } from "./feeds/createFeedWriter";
import { createItemMerger } from "./feeds/createItemMerger";
import { createKeepLimit } from "./feeds/createKeepLimit";
import { createMergePlanner } from "./feeds/createMergePlanner";
import { createRefresh } from "./feeds/createRefresh";
import { createSubscriptions } from "./feeds/createSubscriptions";
import { createCategories } from "./library/createCategories";
import { createDuplicateIndex } from "./library/createDuplicateIndex";
import { createFilters } from "./library/createFilters";
import { createItemLists } from "./library/createItemLists";
import { createItemStates } from "./library/createItemStates";
import { createLibrary } from "./library/createLibrary";
import { createLibraryLoader } from "./library/createLibraryLoader";
import { createSettings } from "./library/createSettings";
import { createUnreadCounts } from "./library/createUnreadCounts";
import { createConnectivity } from "./network/createConnectivity";
import { createHttpClient } from "./network/createHttpClient";
import { createOpmlTransfer } from "./opml/createOpmlTransfer";
import { createListeningServices } from "./playback/createListeningServices";
import { createArticleRenderer } from "./reader/createArticleRenderer";
import { createOfflineImages } from "./reader/createOfflineImages";
import { createSearch } from "./search/createSearch";
import { createTextIndex } from "./search/createTextIndex";
import { createSync } from "./sync/createSync";

/** Builds every service once. Each factory receives the adapters and the services that were built before it. */
export const createServices = (adapters) => {
    const services = { adapters, library: createLibrary(adapters) };

    services.settings = createSettings(services);
    services.connectivity = createConnectivity(services);
    services.httpClient = createHttpClient(services);

    services.textIndex = createTextIndex(services);
    services.search = createSearch(services);
    services.categories = createCategories(services);
    services.filters = createFilters(services);
    services.duplicateIndex = createDuplicateIndex(services);
    services.unreadCounts = createUnreadCounts(services);
    services.itemLists = createItemLists(services);
    services.itemStates = createItemStates(services);
    services.fullText = createFullText(services);
    services.prefetcher = createPrefetcher(services);

    services.credentials = createCredentials(services);
    services.feedUrlIndex = createFeedUrlIndex(services);
    services.droppedIds = createDroppedIds(services);
    services.keepLimit = createKeepLimit(services);
    services.mergePlanner = createMergePlanner(services);
    services.itemMerger = createItemMerger(services);
    services.feedLoader = createFeedLoader(services);
    services.feedWriter = createFeedWriter(services);
    services.feedRemover = createFeedRemover(services);
    services.feedIcons = createFeedIcons(services);
    services.refresh = createRefresh(services);
    services.feedBuilder = createFeedBuilder(services);
    services.feedImporter = createFeedImporter(services);
    services.subscriptions = createSubscriptions(services);
    services.opmlTransfer = createOpmlTransfer(services);

    services.libraryLoader = createLibraryLoader(services);
    services.lifecycle = createLifecycle(services);
    services.offlineImages = createOfflineImages(services);
    services.articleRenderer = createArticleRenderer(services);
    Object.assign(services, createListeningServices(services));
    services.sync = createSync(services);

    const { start, runBackgroundTask } = services.lifecycle;
    return { ...services, start, runBackgroundTask };
};
