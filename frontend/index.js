import { registerRootComponent } from "expo";

import { registerPlaybackService } from "./src/adapters/audio/registerPlaybackService";
import { createDeviceAdapters } from "./src/adapters/createDeviceAdapters";
import { registerBackgroundTask } from "./src/adapters/registerBackgroundTask";
import { App } from "./src/App";
import { createServices } from "./src/services/createServices";

// One set of services is shared by the screens and by the tasks that run with no component mounted.
const adapters = createDeviceAdapters();
const services = createServices(adapters);

registerBackgroundTask(() => services.runBackgroundTask()).catch((error) =>
    console.warn("Background task registration failed:", error),
);
registerPlaybackService(() => services.start());
registerRootComponent(() => <App adapters={adapters} services={services} />);
