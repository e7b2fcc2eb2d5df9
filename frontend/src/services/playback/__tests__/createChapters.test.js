import { createListeningHarness } from "../../../../dev/testing/createListeningHarness";

const CHAPTERS_URL = "https://show.example/chapters.json";
const CHAPTERS = [
    { startSec: 0, title: "Intro" },
    { startSec: 10, title: "Interview" },
];
const CHAPTER_FILE = '{"chapters":[{"startTime":0,"title":"Intro"},{"startTime":10,"title":"Interview"}]}';

const createChapterHarness = async (body) => {
    const harness = await createListeningHarness({ episodes: [{ chaptersUrl: CHAPTERS_URL }, {}] });
    harness.adapters.fetch.setResponse(CHAPTERS_URL, { body });
    return { ...harness, loadChapters: () => harness.services.chapters.loadChapters(harness.getItem(harness.keys[0])) };
};

test("Podlove chapters load, and the current one follows the position", async () => {
    const { keys, playFor, player, getState } = await createListeningHarness({ episodes: [{ chapters: CHAPTERS }] });
    await playFor(keys[0], 9);
    expect(getState()).toMatchObject({ chapters: CHAPTERS, chapterIndex: 0 });
    await player.advanceTime(1);
    expect(getState().chapterIndex).toBe(1);
});

test("Podcasting 2.0 chapters load, and are cleared with the episode", async () => {
    const { keys, playFor, getState } = await createChapterHarness(CHAPTER_FILE);
    await playFor(keys[0], 1);
    expect(getState().chapters).toEqual(CHAPTERS);
    await playFor(keys[1], 1);
    expect(getState()).toMatchObject({ chapters: [], chapterIndex: -1 });
});

test("entries are sorted and titled, and hidden, duplicate and invalid ones are dropped", async () => {
    const chapters = [
        { startTime: 20, title: 7 },
        { startTime: 5, title: " First " },
        { startTime: 5, title: "Duplicate" },
        { startTime: 9, title: "Artwork", toc: false },
        { startTime: -1, title: "Negative" },
        { startTime: "soon" },
        null,
    ];
    const { loadChapters } = await createChapterHarness(JSON.stringify({ chapters }));
    expect(await loadChapters()).toEqual([
        { startSec: 5, title: "First" },
        { startSec: 20, title: "Chapter 2" },
    ]);
});

test.each(["{", "null", '{"chapters":{}}', '{"chapters":[{"title":"No time"}]}'])(
    "the chapter file %s gives an error while the episode plays",
    async (body) => {
        const { keys, playFor, getState } = await createChapterHarness(body);
        await playFor(keys[0], 1);
        expect(getState()).toMatchObject({
            status: "playing",
            chapters: [],
            chaptersError: { code: "invalid-chapters" },
        });
    },
);

test("a downloaded episode has its chapters offline", async () => {
    const { keys, services, adapters, player, loadChapters } = await createChapterHarness(CHAPTER_FILE);
    await services.downloads.download(keys[0]);
    await player.advanceTime(0);
    adapters.network.setState({ isOnline: false });
    expect(await loadChapters()).toEqual(CHAPTERS);
});
