import MurmurHash3 from "imurmurhash";

/** Returns a short non-cryptographic hash of `text`, for detecting changes. */
export const getFingerprint = (text) => MurmurHash3(text).result().toString(36);
