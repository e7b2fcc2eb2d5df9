import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

// Background refresh and playback read secrets while the phone is locked. An iOS backup does not carry them to
// another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStorage = {
    getSecret: (key) => getItemAsync(key, OPTIONS),
    setSecret: (key, value) => setItemAsync(key, value, OPTIONS),
    deleteSecret: (key) => deleteItemAsync(key, OPTIONS),
};
