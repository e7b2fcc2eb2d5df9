/**
 * Fault injection shared by the fake key-value and file storage, so that one write index spans both. A write is
 * `{ storageName, operation: "write" | "delete", key }`, where `key` is a storage key or a file path.
 */
export const createWriteFaults = () => {
    let writeCount = 0;
    let interruptedWriteNumber = Infinity;
    let isDiskFullFor = () => false;

    return {
        /** Makes writes that match `predicate` fail as on a full disk. Deletions still succeed. */
        fillDisk: (predicate = () => true) => {
            isDiskFullFor = predicate;
        },
        /** Simulates process death: the nth write or deletion from now (1 is the next) and all later ones fail. */
        interruptAtWrite: (writeNumber) => {
            interruptedWriteNumber = writeCount + writeNumber;
        },
        clear: () => {
            interruptedWriteNumber = Infinity;
            isDiskFullFor = () => false;
        },
        getWriteCount: () => writeCount,
        checkWrite: (write) => {
            writeCount += 1;
            if (writeCount >= interruptedWriteNumber) throw new Error(`Interrupted before changing "${write.key}"`);
            if (write.operation === "write" && isDiskFullFor(write)) {
                throw new Error(`No space left on device while writing "${write.key}"`);
            }
        },
    };
};
