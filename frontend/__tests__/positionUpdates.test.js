import { screen } from "@testing-library/react-native";
import { completeAction } from "../dev/testing/interactions";
import { renderListeningApp } from "../dev/testing/renderListeningApp";
import * as appTextModule from "../src/components/common/AppText";

// Every row, header and button of the mounted screens contains an AppText, so its calls reveal each render.
const renderText = jest.spyOn(appTextModule, "AppText");

const playWithQueue = async ({ adapters, services, keys }) => {
    await services.queue.addLast(keys[1]);
    await services.playback.play(keys[0]);
    await adapters.player.advanceTime(2);
};

const listTextsRenderedByProgress = async ({ player }) => {
    await completeAction(() => player.advanceTime(1));
    renderText.mockClear();
    await completeAction(() => player.advanceTime(7));
    return [...new Set(renderText.mock.calls.map(([props]) => props.testID ?? props.children))];
};

describe("a position update", () => {
    it.each([
        ["the Podcasts tab", undefined],
        ["a show's page", ({ feedId }) => `/show/${feedId}`],
        ["the Episode screen", ({ keys }) => `/episode/${keys[0]}`],
    ])("renders no text of %s or the mini player", async (_screenName, getRoute) => {
        const { adapters } = await renderListeningApp({ prepare: playWithQueue, getRoute });
        expect(await listTextsRenderedByProgress(adapters)).toEqual([]);
        expect(adapters.player.getState().positionSec).toBe(10);
    });

    it("renders only the two times in the player", async () => {
        const { adapters } = await renderListeningApp({ prepare: playWithQueue, getRoute: () => "/player" });
        expect(await listTextsRenderedByProgress(adapters)).toEqual(["elapsed-time", "remaining-time"]);
        expect(screen.getByTestId("elapsed-time")).toHaveTextContent("0:10");
    });
});
