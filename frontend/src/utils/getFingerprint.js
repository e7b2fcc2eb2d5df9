import MurmurHash3 from "imurmurhash";

// One segment takes about 5 ms without a JIT compiler.
const SEGMENT_LENGTH = 64 * 1024;

/** Returns a short non-cryptographic hash of `text`, for detecting changes. */
export const getFingerprint = (text) => MurmurHash3(text).result().toString(36);

/** Resolves to `getFingerprint(text)`, and awaits `yieldIfDue` between the segments of a long `text`. */
export const getFingerprintInSegments = async (text, yieldIfDue) => {
    const hash = new MurmurHash3();
    for (let start = 0; start < text.length; start += SEGMENT_LENGTH) {
        hash.hash(text.slice(start, start + SEGMENT_LENGTH));
        await yieldIfDue();
    }
    return hash.result().toString(36);
};
