// Import this before the app's modules. It adds the native modules that jest-expo lacks or stubs without behavior.
import { NativeModules } from "react-native";

import appConfig from "../../app.config";
import { createFakeFetch } from "../fakes/createFakeFetch";

const BACKGROUND_TASK_STATUS_AVAILABLE = 2;
const { modules, SharedObject } = globalThis.expo;

/** Answers the requests that reach the native side of Expo's fetch. Response headers are not passed on. */
export const nativeFetch = createFakeFetch();

class NativeResponse extends SharedObject {
    get status() {
        return this.result.status;
    }

    get _rawHeaders() {
        return [];
    }

    async startStreaming() {
        return new Uint8Array(await this.result.arrayBuffer());
    }
}

class NativeRequest {
    constructor(response) {
        this.response = response;
    }

    async start(url, { headers, ...init }) {
        this.response.result = await nativeFetch(url, { ...init, headers: Object.fromEntries(headers) });
    }

    cancel() {}
}

export const nativeModules = Object.assign(modules, {
    ExponentConstants: { manifest: appConfig, executionEnvironment: "bare" },
    ExpoBackgroundTask: { getStatusAsync: async () => BACKGROUND_TASK_STATUS_AVAILABLE, registerTaskAsync: jest.fn() },
    ExpoFetchModule: { NativeRequest, NativeResponse },
    ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: true, type: "WIFI" }) },
    ExpoSecureStore: { getValueWithKeyAsync: async () => null },
    ExpoTaskManager: {
        EVENT_NAME: "TaskManager.executeTask",
        addListener: () => {},
        removeListeners: () => {},
        isTaskRegisteredAsync: async () => false,
        notifyTaskFinishedAsync: jest.fn(),
    },
    LocalNotifications: {},
    SilenceRemoval: { setThreshold: () => {}, getPlayedSilenceSec: () => 0 },
});

Object.assign(NativeModules, { HeadlessJsTaskSupport: { notifyTaskFinished: jest.fn() }, RNCWebViewModule: {} });
