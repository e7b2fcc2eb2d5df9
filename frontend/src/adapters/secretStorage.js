import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

// Background refresh and playback read secrets while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secretStorage = {
    getSecret: (key) => getItemAsync(key, OPTIONS),
    setSecret: (key, value) => setItemAsync(key, value, OPTIONS),
    deleteSecret: (key) => deleteItemAsync(key, OPTIONS),
};
