import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from "expo-network";

// isInternetReachable is ignored: feeds and the sync server may be on a local network without internet access.
// expo-network has no metered flag, so cellular stands for it.
const toNetworkState = ({ isConnected, type }) => ({
    isOnline: isConnected !== false,
    isMetered: type === NetworkStateType.CELLULAR,
});

export const network = {
    getState: async () => toNetworkState(await getNetworkStateAsync()),
    subscribe: (listener) => {
        const subscription = addNetworkStateListener((state) => listener(toNetworkState(state)));
        return () => subscription.remove();
    },
};
