import { buildRssFeed } from "../fixtures/buildFeeds";
import { renderApp } from "./renderApp";

export const getFeedUrl = (title) => `https://${title.toLowerCase()}.example/feed.xml`;

export const buildFeedResponse = (title, itemCount = 2) => ({
    body: buildRssFeed({
        title,
        items: Array.from({ length: itemCount }, (_, index) => ({ id: `${index}`, title: `${title} ${index + 1}` })),
    }),
});

/** Renders the app with subscriptions to `feeds`, each `{ title, category?, itemCount?, response?, fields? }`. */
export const renderWithFeeds = (feeds, { route, prepare } = {}) =>
    renderApp({
        route,
        prepare: async ({ adapters, services }) => {
            await services.start();
            for (const { title, category, itemCount, response, fields } of feeds) {
                const url = getFeedUrl(title);
                adapters.fetch.setResponse(url, response ?? buildFeedResponse(title, itemCount));
                await services.subscriptions.importFeeds([{ url, title, category }]);
                if (fields) await services.subscriptions.updateFeed(services.library.feeds.getAll().at(-1).id, fields);
            }
            await services.refresh.waitForPrefetch();
            await prepare?.({ adapters, services });
        },
    });
