// The preview's entry: the same <App> as on a phone, with browser adapters.
import "@expo/metro-runtime";
import "./preview/preview.css";

import { registerRootComponent } from "expo";

import { App } from "../src/App";
import { createServices } from "../src/services/createServices";
import { SAMPLE_FEEDS } from "./fixtures/sampleFeeds.js";
import { createPreviewAdapters } from "./preview/createPreviewAdapters";
import { emulateFontScale } from "./preview/emulateFontScale";
import { CONFIG_PATH } from "./preview/previewProtocol.mjs";
import { showSampleLibraryButton } from "./preview/showSampleLibraryButton";
import { startServiceWorker } from "./preview/startServiceWorker";

const startPreview = async () => {
    const [configResponse] = await Promise.all([fetch(CONFIG_PATH), startServiceWorker()]);
    const config = await configResponse.json();
    const adapters = createPreviewAdapters(config);
    const services = createServices(adapters);
    const loadSampleLibrary = () => services.subscriptions.importFeeds(SAMPLE_FEEDS);
    const setFontScale = emulateFontScale();

    registerRootComponent(() => <App adapters={adapters} services={services} />);
    window.dogearPreview = { adapters, services, loadSampleLibrary, setFontScale };
    if (config.isTest) return;
    await services.start();
    if (services.library.getSubscribedFeeds().length === 0) showSampleLibraryButton(loadSampleLibrary);
};

startPreview();
