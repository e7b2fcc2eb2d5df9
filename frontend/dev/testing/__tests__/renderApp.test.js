import { screen } from "@testing-library/react-native";

import { renderApp } from "../renderApp";

test("the real routes mount at the given route", async () => {
    const app = await renderApp({ route: "/saved" });
    expect(await screen.findByRole("tab", { name: /Saved/, selected: true })).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/saved");
});
