import { execFileSync } from "node:child_process";

import { startFlaskServer } from "../dev/syncServer/startFlaskServer.mjs";
import { getButton } from "./support/controls.js";
import { buildStories, getFeedRoute, getReadTitles, getRow, subscribeToItems, swipeRow } from "./support/itemRows.js";
import { getEpisodeRow, openShow, SHOW_TITLE, subscribeToShow } from "./support/listening.js";
import { openSyncSettings, pairDevices, syncNow } from "./support/sync.js";
import { expect, test } from "./support/test.js";

const FILTER_TERM = "horoscope";

let server;

test.beforeAll(async () => {
    server = await startFlaskServer();
});

test.afterAll(() => server.stop());

/** Returns a dump of the database, followed by the decoded bytes of everything in it that is hex or base64. */
const dumpDatabase = () => {
    const dump = execFileSync("pg_dump", ["--data-only", server.databaseUrl], { encoding: "utf8" });
    const decodeAll = (text, pattern, encoding) =>
        (text.match(pattern) ?? []).map((match) => Buffer.from(match, encoding).toString("latin1")).join("\n");
    const text = dump + decodeAll(dump, /(?:[0-9a-f]{2}){16,}/g, "hex");
    return text + decodeAll(text, /[A-Za-z0-9+/]{32,}/g, "base64");
};

test("a subscription, a save, a read state and a position arrive, and the server can read none", async ({
    app,
    page,
    site,
    openDevice,
}) => {
    test.slow();
    const tablet = await openDevice();
    await pairDevices(app, tablet, server.url);

    const items = buildStories([1, 2]);
    await app.open(await subscribeToItems({ app, site }, { host: "gazette", title: "Gazette", items }));
    await swipeRow(getRow(page, "Story 1"), { dx: -130 });
    await expect(getRow(page, "Story 1")).toHaveAccessibleName(/Saved/);
    await swipeRow(getRow(page, "Story 2"), { dx: 130 });
    await expect.poll(() => getReadTitles(app)).toEqual(["Story 2"]);
    await subscribeToShow({ app, site }, [{ title: "Pilot", durationSec: 300 }]);
    await app.evaluate(async ({ services: { filters, library, playback } }, term) => {
        await filters.addFilter({ term });
        await playback.play(library.items.getAll().find((item) => item.title === "Pilot").key, { positionSec: 120 });
        await playback.pause();
    }, FILTER_TERM);

    await syncNow(app);
    await syncNow(tablet);

    await tablet.open("/");
    await expect(getButton(tablet.page, /^Gazette/)).toBeVisible();
    await tablet.open(await getFeedRoute(tablet, "https://gazette.example/feed.xml"));
    await expect(getRow(tablet.page, "Story 1")).toHaveAccessibleName(/Unread.*Saved|Saved.*Unread/);
    await expect(getRow(tablet.page, "Story 2")).not.toHaveAccessibleName(/Unread/);
    await openShow(tablet);
    await expect(getEpisodeRow(tablet.page, "Pilot")).toHaveAccessibleName(/3 min left/);

    const dump = dumpDatabase();
    for (const type of ["feed", "filter", "savedItem", "readState", "playbackPosition"]) expect(dump).toContain(type);
    for (const text of [".example", "Gazette", SHOW_TITLE, "Story 1", "story-1", "Pilot", "harbor", FILTER_TERM]) {
        expect(dump).not.toContain(text);
    }
});

test("deleting the data on the server turns sync off on the other device", async ({ app, page, openDevice }) => {
    const tablet = await openDevice();
    await pairDevices(app, tablet, server.url);

    await openSyncSettings(app);
    await getButton(page, "Delete data on the server").click();
    await getButton(page, "Delete").click();
    await expect(getButton(page, "Create a sync key")).toBeVisible();

    await openSyncSettings(tablet);
    await expect(tablet.page.getByText("its data was deleted from the server")).toBeVisible();
});
