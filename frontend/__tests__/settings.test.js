import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "../dev/testing/renderApp";

test.each([
    ["/settings", "Import OPML"],
    ["/settings/appearance", "Compact mode"],
    ["/settings/categories", "No categories"],
    ["/settings/filters", "No filters"],
    ["/settings/about", "Version 1.0.0"],
    ["/settings/licenses", "Inter typeface"],
])("%s shows %s", async (route, text) => {
    await renderApp({ route });

    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("choosing a silence threshold stores it", async () => {
    const { services } = await renderApp({ route: "/settings/advanced" });

    await fireEvent.press(await screen.findByRole("radio", { name: "Gentle" }));

    expect(services.settings.getSetting("silenceLevel")).toBe("gentle");
});

test.each([
    [/^Mark read on scroll/, "markReadOnScroll"],
    [/^Play episodes to the end/, "playToEnd"],
])("the switch %s is off by default and sets %s", async (name, settingName) => {
    const { services } = await renderApp({ route: "/settings/advanced" });

    await fireEvent.press(await screen.findByRole("switch", { name, checked: false }));

    expect(services.settings.getSetting(settingName)).toBe(true);
});

test("a filter term of more than 60 characters is refused beside its field", async () => {
    await renderApp({ route: "/settings/filters" });
    await fireEvent.changeText(await screen.findByLabelText("Word or phrase to hide"), "a".repeat(61));

    await fireEvent.press(screen.getByRole("button", { name: "Add filter" }));

    expect(await screen.findByText("Use 60 characters or fewer.")).toBeOnTheScreen();
});
