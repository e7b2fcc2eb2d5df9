import { createStore } from "zustand/vanilla";

import { createAppError } from "../../utils/createAppError";

export const createConnectivity = ({ adapters: { network } }) => {
    const store = createStore(() => ({ isOnline: true, isMetered: false }));

    /** Reads the network state again. Change events do not arrive while the app is suspended. */
    const updateState = async () => store.setState(await network.getState().catch(store.getState));

    network.subscribe((state) => store.setState(state));

    const isOnline = () => store.getState().isOnline;

    const assertOnline = () => {
        if (!isOnline()) throw createAppError("offline", "The device has no network connection");
    };

    const subscribeToReconnect = (listener) =>
        store.subscribe((state, previousState) => state.isOnline && !previousState.isOnline && listener());

    const isMetered = () => store.getState().isMetered;

    return { store, updateState, isOnline, isMetered, assertOnline, subscribeToReconnect };
};
