import { getRandomValues } from "expo-crypto";
import uuid from "react-native-uuid";

// expo-crypto's getRandomBytes falls back to Math.random in development builds; its getRandomValues never does.
const getRandomBytes = (count) => getRandomValues(new Uint8Array(count));

export const random = {
    getRandomBytes,
    createUuid: () => uuid.v4({ random: getRandomBytes(16) }),
};
