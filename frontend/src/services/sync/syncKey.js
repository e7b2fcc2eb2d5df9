import { fromBech32m, toBech32m } from "@exodus/bytes/bech32.js";

import { createAppError } from "../../utils/createAppError";

const KEY_BYTE_COUNT = 16;
const BECH32_PREFIX = "dogear";
const ENCODED_PREFIX = `${BECH32_PREFIX}1`;

/** Returns the text of a key: its Bech32m encoding, which ends in a checksum, in eight groups of four characters. */
export const formatSyncKey = (keyBytes) =>
    toBech32m(BECH32_PREFIX, keyBytes).slice(ENCODED_PREFIX.length).toUpperCase().match(/.{4}/g).join("-");

export const generateSyncKey = (random) => formatSyncKey(random.getRandomBytes(KEY_BYTE_COUNT));

/** Returns the bytes of a key as people type it, in any case and spacing. Throws "sync-key-mistyped". */
export const parseSyncKey = (text) => {
    // The Bech32 alphabet has no "o", "i" or "1", so each stands for the character that it resembles.
    const characters = text.toLowerCase().replace(/[\s-]/g, "").replace(/o/g, "0").replace(/[i1]/g, "l");
    try {
        const { bytes } = fromBech32m(ENCODED_PREFIX + characters);
        if (bytes.length !== KEY_BYTE_COUNT) throw new RangeError(`The key has ${bytes.length} bytes`);
        return bytes;
    } catch (cause) {
        throw createAppError("sync-key-mistyped", "The sync key has an invalid length or checksum", { cause });
    }
};

export const createJoinLink = ({ syncKey, serverUrl }) =>
    `dogear://join-sync?key=${syncKey}&server=${encodeURIComponent(serverUrl)}`;
