import { Buffer } from "node:buffer";

const CHUNK_BYTES = 64 * 1024;

/** Settles like `promise`, or rejects with an AbortError as soon as `signal` aborts. */
export const raceWithAbort = (promise, signal) =>
    new Promise((resolve, reject) => {
        const handleAbort = () => reject(Object.assign(new Error("The request was aborted"), { name: "AbortError" }));
        if (signal?.aborted) handleAbort();
        signal?.addEventListener("abort", handleAbort);
        Promise.resolve(promise)
            .then(resolve, reject)
            .finally(() => signal?.removeEventListener("abort", handleAbort));
    });

/** Converts a Headers instance or a plain object to a plain object with lowercase names. */
export const normalizeHeaders = (headers = {}) => {
    const entries = typeof headers.entries === "function" ? [...headers.entries()] : Object.entries(headers);
    return Object.fromEntries(entries.map(([name, value]) => [name.toLowerCase(), String(value)]));
};

const splitIntoChunks = (bytes) =>
    Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) =>
        bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
    );

/**
 * The part of a WHATWG Response that the app reads. Node's own class needs WebAssembly, which benchmarks run without.
 * `chunks` replaces `body` with an iterable or async iterable of strings or bytes, for streams that stall or fail.
 */
export const createFakeResponse = ({ status = 200, headers, body = "", chunks }, { url, signal }) => {
    const headerValues = normalizeHeaders(headers);
    const source = chunks ?? splitIntoChunks(Buffer.from(body));
    const iterator = source[Symbol.asyncIterator]?.() ?? source[Symbol.iterator]();

    const read = async () => {
        const { done, value } = await raceWithAbort(iterator.next(), signal);
        return done ? { done: true } : { done: false, value: new Uint8Array(Buffer.from(value)) };
    };
    const cancel = async () => {};

    const readAll = async () => {
        const parts = [];
        for (let result = await read(); !result.done; result = await read()) parts.push(result.value);
        return Buffer.concat(parts);
    };

    return {
        url,
        status,
        ok: status >= 200 && status < 300,
        headers: { get: (name) => headerValues[name.toLowerCase()] ?? null },
        body: { getReader: () => ({ read, cancel, releaseLock: () => {} }), cancel },
        arrayBuffer: async () => new Uint8Array(await readAll()).buffer,
        text: async () => (await readAll()).toString(),
        json: async () => JSON.parse((await readAll()).toString()),
    };
};
