// Import this before react-native-track-player, which looks up its native module when it loads.
import { DeviceEventEmitter, NativeModules } from "react-native";

import { createFakeTrackPlayerModule } from "../fakes/audio/createFakeTrackPlayerModule";

export const emitNativeEvent = (name, payload) => DeviceEventEmitter.emit(name, payload);

NativeModules.TrackPlayer = createFakeTrackPlayerModule(emitNativeEvent);

export const { device } = NativeModules.TrackPlayer;

export const resetDevice = () => {
    DeviceEventEmitter.removeAllListeners();
    device.reset();
};
