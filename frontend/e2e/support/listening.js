import { buildRssFeed } from "../../dev/fixtures/buildFeeds.js";
import { DAY_MS } from "../../dev/fixtures/durations.js";
import { getTestEpisode } from "../../dev/fixtures/testEpisodes.js";
import { getButton, selectInSheet } from "./controls.js";

const SHOW_URL = "https://workshop.example/feed.xml";
export const SHOW_TITLE = "The Workshop";

/**
 * Subscribes to a show of `episodes`, newest first, and returns their audio URLs. An episode is
 * `{ title, durationSec = 90, pauseSec }` and any other item field of `buildRssFeed`.
 */
export const subscribeToShow = async ({ app, site }, episodes) => {
    const items = episodes.map(({ durationSec = 90, pauseSec, ...fields }, index) => ({
        id: `episode-${index}`,
        publishedAt: Date.now() - (index + 1) * DAY_MS,
        audio: getTestEpisode({ name: `episode-${index}`, durationSec, pauseSec }),
        ...fields,
    }));
    const imageUrl = "https://images.example/workshop.svg";
    site.setRoute(SHOW_URL, { body: buildRssFeed({ title: SHOW_TITLE, imageUrl, items }) });
    await app.subscribe(SHOW_URL);
    return items.map((item) => item.audio.url);
};

export const getEpisodeRow = (scope, title) => getButton(scope, new RegExp(`^${title}, `));

export const getMiniPlayer = (page) => page.getByTestId("mini-player").filter({ visible: true });

export const getPlaybackState = (app) => app.evaluate(({ services }) => services.playback.store.getState());

export const openShow = async (app, title = SHOW_TITLE) => {
    await app.open("/podcasts");
    await getButton(app.page, new RegExp(`^${title}(, \\d+ unplayed)?$`)).click();
};

export const openEpisode = async (app, title) => {
    await openShow(app);
    await getButton(app.page, "Podcast settings").waitFor();
    await getEpisodeRow(app.page, title).click();
};

export const openPlayer = async (page) => {
    await getButton(page, /^Open player/).click();
    await getButton(page, "Close player").waitFor();
};

export const selectEpisodeAction = async (page, title, actionName) => {
    await getButton(page, `More actions for ${title}`).first().click();
    await selectInSheet(page, actionName);
};
