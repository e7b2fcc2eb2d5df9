import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { parseISO } from "date-fns/parseISO";

import { getExpiresAt, isFeedSource, isValidRecord, ITEM_TYPES, parseRecordKey } from "./recordTypes";

// As base64, with the cipher's tags and the rest of the snapshot, this stays under the server's 1 MB for a payload.
const MAX_CONTENT_BYTES = 740 * 1024;

const hasSnapshot = (type) => ITEM_TYPES[type]?.keepsItem !== undefined;

const isValidSnapshot = (type, { item, source }) =>
    hasSnapshot(type) && typeof item.title === "string" && isFeedSource(source);

/** Converts between ledger entries and the encrypted records of the HTTP API. */
export const createRecordCodec = ({ replica: { ledger, itemFinder, itemSnapshots }, cipher }) => {
    /** A state that does not keep its item has a snapshot too: it finds the item on a device that has another id for it. */
    const readSnapshot = async ({ key, value }) => {
        const { type, id, itemId } = parseRecordKey(ledger.resolveKey(key));
        const item = itemFinder.findItem(itemFinder.findFeed(id), itemId);
        if (!item) return undefined;
        // A position is pushed once a minute, which is too often for show notes.
        const includesContent = type !== "playbackPosition" && ITEM_TYPES[type].keepsItem(value);
        const snapshot = await itemSnapshots.readSnapshot(item, { includesContent });
        const isTooLarge = utf8fromStringLoose(JSON.stringify(snapshot)).length > MAX_CONTENT_BYTES;
        return isTooLarge ? { item: snapshot.item, source: snapshot.source } : snapshot;
    };

    const encodeEntry = async (entry, yieldIfDue) => {
        const { key, value, updatedAt } = entry;
        const header = { id: cipher.getRecordId(key), type: parseRecordKey(key).type, updatedAt };
        const snapshot = hasSnapshot(header.type) ? await readSnapshot(entry) : undefined;
        const expiresAt = getExpiresAt(entry);
        return {
            ...header,
            updatedAt: new Date(updatedAt).toISOString(),
            payload: await cipher.encryptPayload(header, { key, value, snapshot }, yieldIfDue),
            ...(expiresAt !== null && { expiresAt: new Date(expiresAt).toISOString() }),
        };
    };

    /** Returns `{ key, updatedAt, value, snapshot? }`, or null when `record` cannot be decrypted or is malformed. */
    const decodeRecord = async (record, yieldIfDue) => {
        try {
            const header = { id: record.id, type: record.type, updatedAt: parseISO(record.updatedAt).getTime() };
            const { key, value, snapshot } = await cipher.decryptPayload(header, record.payload, yieldIfDue);
            const isValid =
                isValidRecord(record.type, { key, value }) && (!snapshot || isValidSnapshot(record.type, snapshot));
            return isValid ? { key, value, snapshot, updatedAt: header.updatedAt } : null;
        } catch {
            return null;
        }
    };

    return { encodeEntry, decodeRecord };
};
