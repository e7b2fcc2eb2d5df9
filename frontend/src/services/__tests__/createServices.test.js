import { createFakeAdapters } from "../../../dev/fakes/createFakeAdapters";
import { createServices } from "../createServices";

const FEED_URL = "https://kiln.example/feed.xml";
const FEED_XML = `<rss version="2.0"><channel><title>Kiln Diary</title>
<item><guid>1</guid><title>Glazing notes</title><description>Ash glaze runs.</description></item>
<item><guid>2</guid><title>Second firing</title><description>Cone ten.</description></item>
</channel></rss>`;

test("a subscription and its read states survive a restart", async () => {
    const adapters = createFakeAdapters();
    adapters.fetch.setResponse(FEED_URL, { body: FEED_XML });
    const services = createServices(adapters);
    await services.start();
    const { download } = await services.subscriptions.previewFeed(FEED_URL);
    await services.subscriptions.subscribe(download);
    const [firstItem] = services.itemLists.listItems({ type: "unread" });
    await services.itemStates.setRead([firstItem.key], true);

    const restartedServices = createServices(adapters);
    await restartedServices.start();

    const unreadItems = restartedServices.itemLists.listItems({ type: "unread" });
    expect(unreadItems.map((item) => item.title)).toEqual(["Second firing"]);
});
