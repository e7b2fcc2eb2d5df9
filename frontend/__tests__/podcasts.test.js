import { fireEvent, screen, within } from "@testing-library/react-native";
import { getFeedUrl, renderWithFeeds } from "../dev/testing/feedScreenHelpers";
import { completeAction, findButton, pressControl } from "../dev/testing/interactions";
import { renderListeningApp, SHOW_TITLE } from "../dev/testing/renderListeningApp";

const queueAll = async ({ services, keys }) => {
    for (const key of keys) await services.queue.addLast(key);
};

const getQueueButton = (name) => within(screen.getByTestId("queue")).getByRole("button", { name });

const renderShow = (options) => renderListeningApp({ getRoute: ({ feedId }) => `/show/${feedId}`, ...options });

describe("the Podcasts tab", () => {
    it("offers to add a podcast when only article feeds exist", async () => {
        const app = await renderWithFeeds([{ title: "News" }], { route: "/podcasts" });
        await pressControl("Add a podcast");
        expect(app.getPathname()).toBe("/add-feed");
    });

    it("disables Add offline", async () => {
        const prepare = ({ adapters }) => adapters.network.setState({ isOnline: false });
        await renderWithFeeds([], { route: "/podcasts", prepare });
        for (const name of ["Add podcast", "Add a podcast"]) expect(await findButton(name)).toBeDisabled();
    });

    it("opens a show from a cover that states its unplayed count", async () => {
        const app = await renderListeningApp();
        await pressControl("Workshop, 3 unplayed");
        expect(app.getPathname()).toBe(`/show/${app.feedId}`);
    });

    it("lists a partly played episode with its time left", async () => {
        await renderListeningApp({
            prepare: ({ services, keys }) => services.library.items.update(keys[1], { playPositionSec: 180 }, "user"),
        });
        const section = within(await screen.findByTestId("continue-listening"));
        expect(section.getByRole("button", { name: "Chisels, Workshop, 7 min left" })).toBeOnTheScreen();
    });

    it("adds a new episode to the queue from its menu", async () => {
        const app = await renderListeningApp();
        await pressControl("More actions for Planes");
        await pressControl("Add to queue");
        expect(app.getQueueTitles()).toEqual(["Planes"]);
    });
});

describe("the queue", () => {
    it("subtracts played time from the total time left", async () => {
        await renderListeningApp({
            prepare: async (context) => {
                await queueAll(context);
                context.services.library.items.update(context.keys[0], { playPositionSec: 300 }, "user");
            },
        });
        expect(await screen.findByText("3 episodes · 25 min left")).toBeOnTheScreen();
    });

    it("moves an entry through an accessibility action", async () => {
        const app = await renderListeningApp({ prepare: queueAll });
        await fireEvent(getQueueButton(/^Saws, /), "accessibilityAction", { nativeEvent: { actionName: "Move up" } });
        expect(app.getQueueTitles()).toEqual(["Planes", "Saws", "Chisels"]);
    });

    it("offers no move past either end", async () => {
        await renderListeningApp({ prepare: queueAll });
        const getActionNames = (name) => getQueueButton(name).props.accessibilityActions.map((action) => action.name);
        expect(getActionNames(/^Planes, /)).not.toContain("Move up");
        expect(getActionNames(/^Saws, /)).not.toContain("Move down");
    });

    it("moves an entry from its menu", async () => {
        const app = await renderListeningApp({ prepare: queueAll });
        await pressControl("More actions for Chisels");
        await pressControl("Move down");
        expect(app.getQueueTitles()).toEqual(["Planes", "Saws", "Chisels"]);
    });

    it("returns a removed entry to its index on Undo", async () => {
        const app = await renderListeningApp({ prepare: queueAll });
        await pressControl("More actions for Chisels");
        await pressControl("Remove from queue");
        expect(app.getQueueTitles()).toEqual(["Planes", "Saws"]);
        await pressControl("Undo");
        expect(app.getQueueTitles()).toEqual(["Planes", "Chisels", "Saws"]);
    });

    it("restores a cleared queue in order on Undo", async () => {
        const app = await renderListeningApp({ prepare: queueAll });
        await pressControl("Clear queue");
        expect(app.getQueueTitles()).toEqual([]);
        await pressControl("Undo");
        expect(app.getQueueTitles()).toEqual(["Planes", "Chisels", "Saws"]);
    });

    it("shows the entries past the fifth on request", async () => {
        const episodes = Array.from({ length: 7 }, (_, index) => ({ title: `Part ${index + 1}` }));
        await renderListeningApp({ episodes, prepare: queueAll });
        expect(screen.queryByRole("button", { name: /^Part 7, / })).toBeNull();
        await pressControl("Show 2 more, queue");
        expect(getQueueButton(/^Part 7, /)).toBeOnTheScreen();
    });
});

describe("a show's page", () => {
    it("shows the description and the episodes", async () => {
        await renderShow();
        expect(await screen.findByText("Hand tools, weekly.")).toBeOnTheScreen();
        expect(await findButton("Saws, Jan 7 · 10 min")).toBeOnTheScreen();
    });

    it("shows the cause of a failed refresh with a retry", async () => {
        const { adapters } = await renderShow();
        adapters.fetch.setResponse(getFeedUrl(SHOW_TITLE), { status: 404 });
        await pressControl("More actions");
        await pressControl("Refresh");
        expect(await screen.findAllByText(/The address was not found/)).not.toHaveLength(0);
        expect(await findButton(/Retry/)).toBeOnTheScreen();
    });

    it("stores the podcast's own settings", async () => {
        const { services, feedId } = await renderShow();
        await pressControl("Podcast settings");
        await pressControl("Custom speed", "switch");
        await pressControl("Increase speed");
        await pressControl("Increase intro skip");
        await pressControl("Off", "radio");
        await pressControl("Keep all episodes", "switch");
        expect(services.library.feeds.get(feedId)).toMatchObject({
            speed: 1.1,
            introSkipSec: 5,
            silenceRemoval: false,
            keepAllEpisodes: true,
        });
    });

    it("explains that a deleted show is gone", async () => {
        const { services, feedId } = await renderShow();
        await completeAction(() => services.feedRemover.deleteFeed(feedId));
        expect(await screen.findByText("Podcast not found")).toBeOnTheScreen();
    });
});
