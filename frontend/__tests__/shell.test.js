import { act, fireEvent, screen } from "@testing-library/react-native";
import { createFakeAdapters } from "../dev/fakes/createFakeAdapters";
import { renderApp } from "../dev/testing/renderApp";

test("pressing a tab selects it", async () => {
    await renderApp();

    await fireEvent.press(await screen.findByRole("tab", { name: "Saved" }));

    expect(await screen.findByRole("tab", { name: "Saved", selected: true })).toBeOnTheScreen();
});

test("a banner appears when the device goes offline", async () => {
    const { adapters } = await renderApp();
    await screen.findByRole("tab", { name: "Feeds" });

    await act(() => adapters.network.setState({ isOnline: false }));

    expect(await screen.findByText("Offline – showing saved content")).toBeOnTheScreen();
});

test("Back on a deep-linked screen opens the tabs", async () => {
    await renderApp({ route: "/unknown/path" });

    await fireEvent.press(await screen.findByRole("button", { name: "Back" }));

    expect(await screen.findByRole("tab", { name: "Feeds", selected: true })).toBeOnTheScreen();
});

test("a failed start-up can be retried", async () => {
    const adapters = createFakeAdapters();
    jest.spyOn(adapters.keyValueStorage, "getAllKeys").mockRejectedValueOnce(new Error("The database is locked"));
    await renderApp({ adapters });
    await screen.findByText("Couldn't open your library");

    await fireEvent.press(screen.getByRole("button", { name: "Try again" }));

    expect(await screen.findByRole("tab", { name: "Feeds" })).toBeOnTheScreen();
});
