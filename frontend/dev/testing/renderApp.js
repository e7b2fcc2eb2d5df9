import "./setUpNativeWind";

import path from "node:path";

import { renderRouter } from "expo-router/testing-library";
import { Image } from "react-native";

import { AppProvider } from "../../src/components/shell/AppProvider";
import { createServices } from "../../src/services/createServices";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { FakeWebView } from "./FakeWebView";

const ROUTES_DIRECTORY = path.join(__dirname, "../../app");

/**
 * Mounts the real routes at `route` on fake adapters. `adapters` is a set from `createFakeAdapters`, or overrides for a
 * new one. `prepare({ adapters, services })` runs before mounting. `renderRouter` switches Jest to fake timers.
 */
export const renderApp = async ({ route = "/", adapters: overrides, prepare } = {}) => {
    const adapters = { Image, WebView: FakeWebView, ...createFakeAdapters(overrides) };
    const services = createServices(adapters);

    // An earlier test in the same file leaves fake timers on, and services yield through setTimeout.
    jest.useRealTimers();
    await prepare?.({ adapters, services });

    const wrapper = ({ children }) => (
        <AppProvider adapters={adapters} services={services}>
            {children}
        </AppProvider>
    );
    const result = await renderRouter(ROUTES_DIRECTORY, { initialUrl: route, wrapper });
    return Object.assign(result, { adapters, services });
};
