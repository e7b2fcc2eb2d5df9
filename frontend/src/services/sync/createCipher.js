import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { fromHex, toHex } from "@exodus/bytes/hex.js";
import { utf8fromStringLoose, utf8toString } from "@exodus/bytes/utf8.js";
import { gcmsiv } from "@noble/ciphers/aes.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes } from "@noble/hashes/utils.js";

const DERIVED_KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
// One segment takes about 10 ms without a JIT compiler. The cipher yields to the UI between segments.
const SEGMENT_BYTE_COUNT = 24 * 1024;
const PADDING_BLOCK_BYTE_COUNT = 32;
const SPACE_BYTE = 0x20;

/** Appends spaces, which JSON ignores, so that a payload's length does not give the exact length of a URL or term. */
const padJson = (bytes) => {
    const length = Math.ceil(bytes.length / PADDING_BLOCK_BYTE_COUNT) * PADDING_BLOCK_BYTE_COUNT;
    const paddedBytes = new Uint8Array(length).fill(SPACE_BYTE, bytes.length);
    paddedBytes.set(bytes);
    return paddedBytes;
};

/**
 * Derives the bearer token, the payload key and the record-id key from the bytes of a sync key.
 *
 * Payloads use AES-256-GCM-SIV, which is safe with a repeated nonce. The nonce comes from the record id, so one version
 * of a record always has one payload, and a device can break a tie between versions as the server does.
 * A `header` is `{ id, type, updatedAt }`, with `updatedAt` in integer milliseconds.
 */
export const createCipher = (keyBytes) => {
    const deriveKey = (purpose) =>
        hkdf(sha256, keyBytes, undefined, utf8fromStringLoose(`dogear/sync/v1/${purpose}`), DERIVED_KEY_BYTE_COUNT);
    const payloadKey = deriveKey("payload");
    const recordIdHmac = hmac.create(sha256, deriveKey("record-id"));

    const getRecordId = (recordKey) => toHex(recordIdHmac.clone().update(utf8fromStringLoose(recordKey)).digest());

    const transformSegments = async ({ header: { id, type, updatedAt }, bytes, operation, yieldIfDue }) => {
        const segmentLength = SEGMENT_BYTE_COUNT + (operation === "decrypt" ? TAG_BYTE_COUNT : 0);
        const segmentCount = Math.ceil(bytes.length / segmentLength);
        const nonce = fromHex(id.slice(0, 2 * NONCE_BYTE_COUNT));
        const results = [];
        for (let index = 0; index < segmentCount; index++) {
            const associatedData = utf8fromStringLoose(`${id}/${type}/${updatedAt}/${index}/${segmentCount}`);
            const segment = bytes.subarray(index * segmentLength, (index + 1) * segmentLength);
            results.push(gcmsiv(payloadKey, nonce, associatedData)[operation](segment));
            await yieldIfDue();
        }
        return concatBytes(...results);
    };

    const encryptPayload = async (header, plaintext, yieldIfDue) => {
        const bytes = padJson(utf8fromStringLoose(JSON.stringify(plaintext)));
        return toBase64(await transformSegments({ header, bytes, operation: "encrypt", yieldIfDue }));
    };

    /** Rejects when `payload` was not encrypted with this key for exactly this `header`. */
    const decryptPayload = async (header, payload, yieldIfDue) => {
        const bytes = await transformSegments({ header, bytes: fromBase64(payload), operation: "decrypt", yieldIfDue });
        return JSON.parse(utf8toString(bytes));
    };

    return { token: toHex(deriveKey("token")), getRecordId, encryptPayload, decryptPayload };
};
