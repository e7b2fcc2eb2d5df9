import pLimit from "p-limit";

/** Returns `run(key, task)`, which runs at most `concurrency` tasks with the same `key` at a time, in call order. */
export const createKeyedLimit = (concurrency) => {
    const limitsByKey = new Map();
    return (key, task) => {
        if (!limitsByKey.has(key)) limitsByKey.set(key, pLimit(concurrency));
        return limitsByKey.get(key)(task);
    };
};
