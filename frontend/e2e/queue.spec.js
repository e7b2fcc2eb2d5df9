import { getButton } from "./support/controls.js";
import { getMiniPlayer, openPlayer, openShow, selectEpisodeAction, subscribeToShow } from "./support/listening.js";
import { expect, test } from "./support/test.js";

const TITLES = ["Planes", "Chisels", "Saws"];

const getQueue = (page) => page.getByTestId("queue").filter({ visible: true });

/** The sortable list positions its rows absolutely, so their order is read from the layout. */
const expectQueue = (page, expectedTitles) =>
    expect
        .poll(() =>
            getButton(getQueue(page), /^Play /).evaluateAll((buttons) =>
                buttons
                    .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
                    .map((button) => button.ariaLabel.replace("Play ", "")),
            ),
        )
        .toEqual(expectedTitles);

const openFullQueue = async ({ app, site }, episodes = TITLES.map((title) => ({ title }))) => {
    await subscribeToShow({ app, site }, episodes);
    await app.evaluate(async ({ services: { itemLists, queue } }) => {
        for (const item of itemLists.listItems({ type: "all" })) await queue.addLast(item.key);
    });
    await app.open("/podcasts");
    await expectQueue(app.page, TITLES);
};

test("episodes join the end or the front of the queue", async ({ app, page, site }) => {
    await subscribeToShow(
        { app, site },
        TITLES.map((title) => ({ title })),
    );
    await openShow(app);
    await selectEpisodeAction(page, "Planes", "Add to queue");
    await selectEpisodeAction(page, "Chisels", "Add to queue");
    await selectEpisodeAction(page, "Saws", "Play next");
    await getButton(page, "Back").click();

    await expectQueue(page, ["Saws", "Planes", "Chisels"]);
    await expect(getQueue(page)).toContainText("3 episodes · 5 min left");
});

test("dragging a handle reorders the queue, and the order survives a restart", async ({ app, page, site }) => {
    await openFullQueue({ app, site });
    const handles = page.getByTestId("drag-handle");
    const targetBox = await handles.last().boundingBox();

    await handles.first().hover();
    await page.mouse.down();
    // The drag activates asynchronously, so the pointer keeps moving until the other rows have made room.
    await expect(async () => {
        await page.mouse.move(targetBox.x + targetBox.width / 2, targetBox.y + targetBox.height / 2, { steps: 20 });
        await expectQueue(page, ["Chisels", "Saws", "Planes"]);
    }).toPass();
    await page.mouse.up();
    await expect.poll(() => app.evaluate(({ services }) => services.queue.listItems().at(-1).title)).toBe("Planes");

    await app.reload();
    await expectQueue(page, ["Chisels", "Saws", "Planes"]);
});

test("the menu moves and removes an entry, and Undo restores it", async ({ app, page, site }) => {
    await openFullQueue({ app, site });
    await selectEpisodeAction(page, "Saws", "Move up");
    await expectQueue(page, ["Planes", "Saws", "Chisels"]);

    await selectEpisodeAction(page, "Saws", "Remove from queue");
    await expectQueue(page, ["Planes", "Chisels"]);
    await getButton(page, "Undo").click();
    await expectQueue(page, ["Planes", "Saws", "Chisels"]);
});

test("the queue advances at the end of an episode and on Next episode", async ({ app, page, site }) => {
    await openFullQueue({ app, site }, [{ title: "Planes", durationSec: 2 }, { title: "Chisels" }, { title: "Saws" }]);
    await getButton(getQueue(page), "Play Planes").click();
    await expect(getMiniPlayer(page)).toContainText("Chisels");

    await openPlayer(page);
    await getButton(page, "Show queue").click();
    await expectQueue(page, ["Saws"]);
    await getButton(page, "Hide queue").click();
    await getButton(page, "Next episode").click();
    await expect(page.getByRole("heading", { name: "Saws" })).toBeVisible();
});
