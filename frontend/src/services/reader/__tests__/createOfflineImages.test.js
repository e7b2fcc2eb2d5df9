import { createFakeAdapters } from "../../../../dev/fakes/createFakeAdapters";
import { buildParagraphs } from "../../../../dev/fixtures/buildPages";
import { loadJournal } from "../../../../dev/fixtures/journalFeed";
import { createServices } from "../../createServices";
import { MAX_IMAGE_BYTES } from "../createOfflineImages";

const IMAGE_URL = "https://images.example/harbor.png";
const IMAGE_RESPONSE = { headers: { "content-type": "image/png" }, body: "PNG" };
const DATA_URI = "data:image/png;base64,UE5H";

const createArticle = async ({ response = IMAGE_RESPONSE, imageHtml = `<img src="${IMAGE_URL}">` } = {}) => {
    const adapters = createFakeAdapters();
    const services = createServices(adapters);
    adapters.fetch.setResponse(IMAGE_URL, response);
    const [itemKey] = await loadJournal(services, [{ html: imageHtml + buildParagraphs(4) }]);
    adapters.fetch.requests.length = 0;
    return {
        adapters,
        services,
        setSaved: async (saved) => {
            await services.itemStates.setSaved(itemKey, saved);
            await services.offlineImages.waitForPendingImages();
        },
        render: ({ articleRenderer, library } = services) => articleRenderer.renderItem(library.items.get(itemKey)),
        getRequestedUrls: () => adapters.fetch.requests.map(({ url }) => url),
    };
};

test("a saved article's image is inlined, also after a restart", async () => {
    const { adapters, setSaved, render } = await createArticle();
    await setSaved(true);
    const restartedServices = createServices(adapters);
    await restartedServices.runBackgroundTask();
    expect(await render(restartedServices)).toContain(`src="${DATA_URI}"`);
});

test("a stored image is not fetched again", async () => {
    const { services, setSaved, getRequestedUrls } = await createArticle();
    await setSaved(true);
    await services.runBackgroundTask();
    expect(getRequestedUrls()).toEqual([IMAGE_URL]);
});

test("images are fetched over https, and tracking pixels are not fetched", async () => {
    const imageHtml = `<img src="http://images.example/harbor.png"><img src="https://metrics.example/a.gif" width="1" height="1">`;
    const { setSaved, getRequestedUrls } = await createArticle({ imageHtml });
    await setSaved(true);
    expect(getRequestedUrls()).toEqual([IMAGE_URL]);
});

test.each(["http://images.example/other.png", "https://www.google-analytics.com/collect"])(
    "a redirect to %s is not followed",
    async (location) => {
        const { setSaved, getRequestedUrls } = await createArticle({
            response: { status: 302, headers: { location } },
        });
        await setSaved(true);
        expect(getRequestedUrls()).toEqual([IMAGE_URL]);
    },
);

test.each([
    ["over the size limit", { ...IMAGE_RESPONSE, body: new Uint8Array(MAX_IMAGE_BYTES + 1) }],
    ["that is not an image", { headers: { "content-type": "text/html" }, body: "<p>Sign in</p>" }],
    ["that is not found", { status: 404 }],
])("a resource %s stays remote and is not requested again", async (_name, response) => {
    const { services, setSaved, render, getRequestedUrls } = await createArticle({ response });
    await setSaved(true);
    await services.runBackgroundTask();
    expect(await render()).toContain(`src="${IMAGE_URL}"`);
    expect(getRequestedUrls()).toEqual([IMAGE_URL]);
});

test("an article saved offline gets its images on reconnect", async () => {
    const { adapters, services, setSaved, render } = await createArticle();
    adapters.network.setState({ isOnline: false });
    await setSaved(true);
    adapters.network.setState({ isOnline: true });
    await services.lifecycle.waitForScheduledWork();
    expect(await render()).toContain(DATA_URI);
});

test("an image is fetched again after a server error", async () => {
    const { adapters, services, setSaved, render } = await createArticle({ response: { status: 500 } });
    await setSaved(true);
    adapters.fetch.setResponse(IMAGE_URL, IMAGE_RESPONSE);
    await services.runBackgroundTask();
    expect(await render()).toContain(DATA_URI);
});

test("undoing an unsave offline keeps the images", async () => {
    const { adapters, setSaved, render } = await createArticle();
    await setSaved(true);
    adapters.network.setState({ isOnline: false });
    await setSaved(false);
    await setSaved(true);
    expect(await render()).toContain(DATA_URI);
});

test("the files of an unsaved article are deleted by the next scheduled run", async () => {
    const { adapters, services, setSaved } = await createArticle();
    await setSaved(true);
    await setSaved(false);
    await services.runBackgroundTask();
    expect(await adapters.fileStorage.listFiles("images")).toEqual([]);
});

test("other tasks run between the images of articles that are saved at once", async () => {
    const adapters = createFakeAdapters();
    const services = createServices(adapters);
    const html = `<img src="${IMAGE_URL}">${buildParagraphs(4)}`;
    const itemKeys = await loadJournal(services, [{ html }, { html }, { html }]);
    const events = [];
    let timeMs = Date.now();
    const timeSpy = jest.spyOn(Date, "now").mockImplementation(() => timeMs);
    adapters.fetch.setResponse(IMAGE_URL, () => {
        timeMs += 100;
        events.push("request");
        setTimeout(() => events.push("task"), 0);
        return IMAGE_RESPONSE;
    });
    await Promise.all(itemKeys.map((itemKey) => services.itemStates.setSaved(itemKey, true)));
    await services.offlineImages.waitForPendingImages();
    timeSpy.mockRestore();
    expect(events.slice(0, 5)).toEqual(["request", "task", "request", "task", "request"]);
});
