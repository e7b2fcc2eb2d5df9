import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

import { ApiError, MAX_BODY_BYTES, MAX_CLOCK_SKEW_MS, MAX_PAYLOAD_BYTES, MAX_RECORD_COUNT } from "./protocol.js";

const RECORD_ID_PATTERN = /^[0-9a-f]{64}$/;
const TIMESTAMP_PATTERN =
    /^(\d{4}-\d\d-\d\dT(?:[01]\d|2[0-3]):\d\d:\d\d)(?:\.(\d{1,9}))?(Z|[+-](?:[01]\d|2[0-3]):\d\d)$/;
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);

const isObject = (value) => typeof value === "object" && value !== null && !Array.isArray(value);
const matchesPattern = (value, pattern) => typeof value === "string" && pattern.test(value);

/** Returns { timeMs, microseconds } of an RFC 3339 date-time, with 0 ≤ microseconds < 1000, or null. */
const parseTimestamp = (value) => {
    if (!matchesPattern(value, TIMESTAMP_PATTERN)) return null;
    const [, wholeSeconds, fraction = "", offset] = value.match(TIMESTAMP_PATTERN);
    const date = parseISO(wholeSeconds + offset);
    if (!isValid(date) || date < 0 || date >= MAX_TIMESTAMP_MS) return null;
    const digits = fraction.padEnd(6, "0");
    return { timeMs: date.getTime() + Number(digits.slice(0, 3)), microseconds: Number(digits.slice(3, 6)) };
};

const VALIDATOR_BY_FIELD = {
    id: (value) => matchesPattern(value, RECORD_ID_PATTERN),
    type: (value) => matchesPattern(value, /^[a-zA-Z]{1,32}$/),
    updatedAt: (value) => parseTimestamp(value) !== null,
    payload: (value) => matchesPattern(value, /^[A-Za-z0-9+/]*={0,2}$/) && value.length % 4 === 0,
    expiresAt: (value) => value === undefined || value === null || parseTimestamp(value) !== null,
};

const describeRecordField = (record, index, field, message) => ({
    field: `records.${index}.${field}`,
    message,
    ...(matchesPattern(record.id, RECORD_ID_PATTERN) && { recordId: record.id }),
});

/** Throws an ApiError that names `field` of every record for which isRejected(record, index) is true. */
export const rejectRecords = (records, isRejected, { code, field, message, ...details }) => {
    const errors = records.flatMap((record, index) =>
        isRejected(record, index) ? [describeRecordField(record, index, field, message)] : [],
    );
    if (errors.length > 0) throw new ApiError(code, message, { errors, ...details });
};

const rejectFields = (errors) => {
    if (errors.length > 0) throw new ApiError("invalid-field", "The request has invalid fields.", { errors });
};

const findFieldErrors = (record, index) => {
    if (!isObject(record)) return [{ field: `records.${index}`, message: "Input should be an object" }];
    return Object.entries(VALIDATOR_BY_FIELD)
        .filter(([field, isValidValue]) => !isValidValue(record[field]))
        .map(([field]) => describeRecordField(record, index, field, `Input is not a valid ${field}`));
};

const parseJsonObject = (body, contentType) => {
    if (!matchesPattern(contentType, /^application\/json\s*(;|$)/i)) {
        throw new ApiError("unsupported-media-type", "Content-Type must be application/json.");
    }
    if (Buffer.byteLength(body) > MAX_BODY_BYTES) {
        const message = `The request body exceeds ${MAX_BODY_BYTES} bytes.`;
        throw new ApiError("request-too-large", message, { limit: MAX_BODY_BYTES });
    }
    let value;
    try {
        value = JSON.parse(body);
    } catch {
        value = null;
    }
    if (!isObject(value)) throw new ApiError("malformed-request", "The request body must be a JSON object in UTF-8.");
    return value;
};

const checkRecordSchema = (records) => {
    if (!Array.isArray(records)) rejectFields([{ field: "records", message: "Input should be an array" }]);
    if (records.length > MAX_RECORD_COUNT) {
        const message = `records has more than ${MAX_RECORD_COUNT} elements.`;
        const errors = [{ field: "records", message }];
        throw new ApiError("too-many-records", message, { errors, limit: MAX_RECORD_COUNT });
    }
    rejectRecords(records, (record) => record?.payload?.length > MAX_PAYLOAD_BYTES, {
        code: "payload-too-large",
        field: "payload",
        message: `A payload exceeds ${MAX_PAYLOAD_BYTES} bytes.`,
        limit: MAX_PAYLOAD_BYTES,
    });
    rejectFields(records.flatMap(findFieldErrors));
};

/** Returns the validated records of a push, with times in milliseconds. */
export const parsePushBody = (body, contentType, nowMs) => {
    const { records } = parseJsonObject(body, contentType);
    checkRecordSchema(records);

    const ids = records.map(({ id }) => id);
    rejectRecords(records, ({ id }, index) => ids.indexOf(id) < index, {
        code: "invalid-field",
        field: "id",
        message: "records has duplicate ids.",
    });

    const parsedRecords = records.map(({ id, type, payload, updatedAt, expiresAt }) => ({
        id,
        type,
        payload,
        updatedAtMs: parseTimestamp(updatedAt).timeMs,
        expiresAtMs: expiresAt ? parseTimestamp(expiresAt).timeMs : null,
    }));
    rejectRecords(parsedRecords, ({ updatedAtMs }) => updatedAtMs > nowMs + MAX_CLOCK_SKEW_MS, {
        code: "clock-skew",
        field: "updatedAt",
        message: `updatedAt is more than ${MAX_CLOCK_SKEW_MS / 1000} seconds ahead of serverTime.`,
        serverTime: new Date(nowMs).toISOString(),
    });
    return parsedRecords;
};

/** Returns the validated query of a pull, with `since` in microseconds. */
export const parsePullQuery = (searchParams) => {
    const since = parseTimestamp(searchParams.get("since") ?? "1970-01-01T00:00:00Z");
    const limit = Number(searchParams.get("limit") ?? MAX_RECORD_COUNT);
    const isValidLimit = Number.isInteger(limit) && limit >= 1 && limit <= MAX_RECORD_COUNT;
    rejectFields([
        ...(since ? [] : [{ field: "since", message: "Input should be an RFC 3339 date-time with an offset" }]),
        ...(isValidLimit ? [] : [{ field: "limit", message: `Input should be from 1 to ${MAX_RECORD_COUNT}` }]),
    ]);
    return { sinceMicroseconds: since.timeMs * 1000 + since.microseconds, limit };
};
