import { SERVICE_WORKER_PATH } from "./previewProtocol.mjs";

/** Resolves once the service worker controls this page. */
export const startServiceWorker = async () => {
    const { serviceWorker } = navigator;
    await serviceWorker.register(SERVICE_WORKER_PATH);
    const registration = await serviceWorker.ready;
    if (serviceWorker.controller) return;
    await new Promise((resolve) => {
        serviceWorker.addEventListener("controllerchange", resolve, { once: true });
        registration.active.postMessage("claim");
    });
};
