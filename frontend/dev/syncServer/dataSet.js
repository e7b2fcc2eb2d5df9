import { randomUUID } from "node:crypto";

import { rejectRecords } from "./parseRequest.js";
import { MAX_BODY_BYTES, RECORD_OVERHEAD_BYTES } from "./protocol.js";

/** `recordById` iterates in ascending order of storedAtMicroseconds. Stored records are never mutated. */
export const createDataSet = () => ({
    generationId: randomUUID(),
    isDeleted: false,
    lastStoredAtMicroseconds: 0,
    recordById: new Map(),
});

export const cloneDataSet = (dataSet) => ({ ...dataSet, recordById: new Map(dataSet.recordById) });

const getSizeBytes = (record) => (record ? record.payload.length + RECORD_OVERHEAD_BYTES : 0);
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const isExpired = ({ expiresAtMs }, nowMs) => expiresAtMs !== null && expiresAtMs <= nowMs;

const isNewer = (record, stored) =>
    !stored ||
    record.updatedAtMs > stored.updatedAtMs ||
    (record.updatedAtMs === stored.updatedAtMs && record.payload > stored.payload);

const formatCursor = (microseconds) =>
    new Date(Math.floor(microseconds / 1000))
        .toISOString()
        .replace("Z", `${String(microseconds % 1000).padStart(3, "0")}Z`);

export const serializeRecord = ({ id, type, payload, updatedAtMs, expiresAtMs }) => ({
    id,
    type,
    payload,
    updatedAt: new Date(updatedAtMs).toISOString(),
    ...(expiresAtMs !== null && { expiresAt: new Date(expiresAtMs).toISOString() }),
});

/** Stores all winning records or none, and returns their number. */
export const storeRecords = (dataSet, records, { nowMs, maxDataSetBytes }) => {
    const { recordById } = dataSet;
    for (const record of recordById.values()) {
        if (isExpired(record, nowMs)) recordById.delete(record.id);
    }

    const isWinner = (record) => isNewer(record, recordById.get(record.id));
    const getGrowthBytes = (record) => getSizeBytes(record) - getSizeBytes(recordById.get(record.id));
    const winners = records.filter(isWinner);
    const growthBytes = sumValues(winners.map(getGrowthBytes));
    if (growthBytes > 0 && sumValues(Array.from(recordById.values(), getSizeBytes)) + growthBytes > maxDataSetBytes) {
        rejectRecords(records, (record) => isWinner(record) && getGrowthBytes(record) > 0, {
            code: "quota-exceeded",
            field: "payload",
            message: `The data set would exceed ${maxDataSetBytes} bytes.`,
            limit: maxDataSetBytes,
        });
    }

    for (const record of winners) {
        dataSet.lastStoredAtMicroseconds = Math.max(dataSet.lastStoredAtMicroseconds, nowMs * 1000) + 1;
        recordById.delete(record.id);
        recordById.set(record.id, { ...record, storedAtMicroseconds: dataSet.lastStoredAtMicroseconds });
    }
    return winners.length;
};

export const loadPage = (dataSet, { sinceMicroseconds, limit, nowMs }) => {
    const candidates = [...dataSet.recordById.values()].filter(
        (record) => record.storedAtMicroseconds > sinceMicroseconds && !isExpired(record, nowMs),
    );
    const page = [];
    let pageBytes = 0;
    for (const record of candidates) {
        pageBytes += getSizeBytes(record);
        if (page.length === limit || pageBytes > MAX_BODY_BYTES) break;
        page.push(record);
    }
    return {
        records: page.map(serializeRecord),
        nextSince: formatCursor(page.at(-1)?.storedAtMicroseconds ?? sinceMicroseconds),
        hasMore: page.length < candidates.length,
        generationId: dataSet.generationId,
    };
};
