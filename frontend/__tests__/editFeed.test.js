import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildFeedResponse, getFeedUrl, renderWithFeeds } from "../dev/testing/feedScreenHelpers";
import { findButton, pressControl } from "../dev/testing/interactions";
import { renderApp } from "../dev/testing/renderApp";

const openEditor = async (feed = {}) => {
    const app = await renderWithFeeds([{ title: "Gazette", category: "News", ...feed }]);
    await fireEvent(await findButton(/^Gazette/), "longPress");
    await screen.findByRole("heading", { name: "Edit Feed" });
    return Object.assign(app, { getFeed: () => app.services.library.feeds.getAll()[0] });
};

const pickOption = async (rowName, optionName) => {
    await pressControl(rowName);
    await pressControl(optionName, "radio");
};

const enterNewCategory = async (name) => {
    await pressControl(/^Category/);
    await pressControl("New category…");
    await fireEvent.changeText(await screen.findByLabelText("Name"), name);
    await pressControl("Add category");
};

test("Save stores every field and returns to Feeds", async () => {
    const { getFeed, getPathname } = await openEditor();

    await fireEvent.changeText(screen.getByLabelText("Title"), " Evening Gazette ");
    await pickOption(/^Category/, "Uncategorized");
    await pickOption(/^Type/, /^Podcast/);
    await pickOption(/^Refresh,/, "Manual");
    await pickOption(/^Keep limit/, "25 items");
    for (const name of ["Favorite", "Muted", "Fetch full articles", "Notifications"])
        await pressControl(name, "switch");
    await pressControl("Save");

    expect(getFeed()).toMatchObject({
        title: "Evening Gazette",
        categoryId: null,
        kind: "podcast",
        isKindOverridden: true,
        refreshMinutes: 0,
        keepLimit: 25,
        favorite: true,
        muted: true,
        fullTextFetch: false,
        notify: true,
    });
    expect(getPathname()).toBe("/");
});

test("an empty title is refused beside its field", async () => {
    const { getFeed } = await openEditor();

    await fireEvent.changeText(screen.getByLabelText("Title"), "  ");
    await pressControl("Save");

    expect(await screen.findByText("Enter a title.")).toBeOnTheScreen();
    expect(getFeed().title).toBe("Gazette");
});

test("Save keeps a field that changed elsewhere while the form was open", async () => {
    const { services, getFeed } = await openEditor();
    await act(() => services.library.feeds.update(getFeed().id, { keepLimit: 50 }, "sync"));

    await pressControl("Muted", "switch");
    await pressControl("Save");

    expect(getFeed()).toMatchObject({ keepLimit: 50, muted: true });
});

test("a failed save keeps the form open with its edits", async () => {
    const { adapters } = await openEditor();
    await fireEvent.changeText(screen.getByLabelText("Title"), "Draft");
    adapters.writeFaults.fillDisk();

    await pressControl("Save");

    expect(await screen.findByText(/^Couldn't save to this device/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Draft");
});

test("discarding the edits creates no category", async () => {
    const { services, getPathname } = await openEditor();
    await enterNewCategory("Local");
    await findButton("Category, Local");

    await pressControl("Back");
    await pressControl("Discard");

    expect(getPathname()).toBe("/");
    expect(services.categories.listCategories().map(({ name }) => name)).toEqual(["News"]);
});

test("a refused notification permission is explained", async () => {
    const { adapters } = await openEditor();
    adapters.notifier.isPermissionGranted = false;

    await pressControl("Notifications", "switch");

    expect(await screen.findByText(/Allow them in your phone's settings/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Notifications" })).not.toBeChecked();
});

test("Retry clears the last error once the feed works", async () => {
    const { adapters } = await openEditor({ response: { status: 404 } });
    await screen.findByText("The address was not found on the site.");
    adapters.fetch.setResponse(getFeedUrl("Gazette"), buildFeedResponse("Gazette"));

    await pressControl("Retry");

    expect(await screen.findByText("Gazette is working again")).toBeOnTheScreen();
    expect(screen.queryByText("Couldn't refresh")).toBeNull();
});

test("the delete confirmation says what is removed, and Cancel keeps the feed", async () => {
    const { getFeed } = await openEditor();

    await pressControl("Delete feed");
    expect(screen.getByText(/unsaved items, queue entries, downloads and password are removed/)).toBeOnTheScreen();
    await pressControl("Cancel");

    expect(getFeed().isSubscribed).toBe(true);
});

test("an unknown feed id shows that the feed is missing", async () => {
    await renderApp({ route: "/edit-feed/unknown" });

    expect(await screen.findByText("Feed not found")).toBeOnTheScreen();
});

describe("closing the Address and password sheet", () => {
    const closeSheet = async (password) => {
        await openEditor();
        await pressControl(/^Address and password/);
        if (password) await fireEvent.changeText(await screen.findByLabelText("Password"), password);
        await pressControl("Close");
    };

    test("asks nothing without edits", async () => {
        await closeSheet();

        expect(screen.queryByLabelText("Password")).toBeNull();
    });

    test("keeps the typed text on Keep editing", async () => {
        await closeSheet("secret");

        await pressControl("Keep editing");

        expect(screen.getByLabelText("Password")).toHaveDisplayValue("secret");
    });

    test("drops the typed text on Discard", async () => {
        await closeSheet("secret");

        await pressControl("Discard");

        await waitFor(() => expect(screen.queryByLabelText("Password")).toBeNull());
    });
});
