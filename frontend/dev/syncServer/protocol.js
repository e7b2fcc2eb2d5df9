// Mirrors backend/app/limits.py and errors.py. The contract suite in backend/tests/contract keeps the two consistent.
export const MEBIBYTE = 1024 * 1024;
export const MAX_RECORD_COUNT = 1000;
export const MAX_BODY_BYTES = 8 * MEBIBYTE;
export const MAX_PAYLOAD_BYTES = MEBIBYTE;
export const MAX_CLOCK_SKEW_MS = 10 * 60 * 1000;
export const RATE_LIMIT_WINDOW_MS = 60 * 1000;
export const RECORD_OVERHEAD_BYTES = 256;

const STATUS_BY_CODE = {
    "malformed-request": 400,
    unauthorized: 401,
    "not-found": 404,
    "unknown-data-set": 404,
    "method-not-allowed": 405,
    "data-set-deleted": 410,
    "request-too-large": 413,
    "too-many-records": 413,
    "payload-too-large": 413,
    "quota-exceeded": 413,
    "unsupported-media-type": 415,
    "invalid-field": 422,
    "clock-skew": 422,
    "rate-limited": 429,
};

export class ApiError extends Error {
    constructor(code, message, { headers, ...details } = {}) {
        super(message);
        this.status = STATUS_BY_CODE[code];
        this.headers = headers;
        this.body = { code, message, errors: [], ...details };
    }
}
