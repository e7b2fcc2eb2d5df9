import { COLLECTION_TYPES, createRecordKey, getCurrentValue, isAlias, parseRecordKey } from "./recordTypes";

/**
 * Merges records in the ledger: two versions of one record, and two records that describe the same thing.
 * The record with the higher id becomes a permanent alias, and a later edit of it counts as an edit of the lower one.
 */
export const createRecordMerger = ({ ledger }) => {
    /** Replaces `version` by an alias of `targetId`. The stamp is the lowest that wins, so every device picks it. */
    const redirectVersion = (version, targetId) => {
        const { type } = parseRecordKey(version.key);
        const targetKey = createRecordKey(type, ledger.resolveId(type, targetId));
        ledger.copyVersion({ updatedAt: version.updatedAt, value: getCurrentValue(version) }, targetKey);
        const alias = { key: version.key, updatedAt: version.updatedAt + 1, value: { mergedInto: targetId } };
        ledger.putPending(alias, "sync");
    };

    const mergeIds = (type, ids) => {
        const [lowestId, ...otherIds] = [...new Set(ids.map((id) => ledger.resolveId(type, id)))].sort();
        for (const id of otherIds) {
            const entry = ledger.getEntry(createRecordKey(type, id));
            if (entry) redirectVersion(entry, lowestId);
        }
    };

    /** Keeps both the alias and the edit when `winner` or `loser`, two versions of one record, is an alias. */
    const reconcileAlias = (winner, loser) => {
        const { type } = parseRecordKey(winner.key);
        if (isAlias(winner) && isAlias(loser)) mergeIds(type, [winner.value.mergedInto, loser.value.mergedInto]);
        else if (isAlias(winner)) ledger.copyVersion(loser, ledger.resolveKey(loser.key));
        else if (isAlias(loser)) redirectVersion(winner, loser.value.mergedInto);
    };

    /** Merges the pulled version `remote`, which wins against the ledger's entry when `isRemoteWinner`. */
    const mergeRemoteVersion = (remote, isRemoteWinner) => {
        const local = ledger.getEntry(remote.key);
        if (isRemoteWinner) ledger.putAcknowledged(remote);
        else ledger.acknowledgeVersion(remote);
        if (local) reconcileAlias(isRemoteWinner ? remote : local, isRemoteWinner ? local : remote);
    };

    const mergeDuplicatesOfType = (type) => {
        const idsByIdentity = new Map();
        for (const entry of ledger.listCollectionEntries(type)) {
            if (!entry.value || isAlias(entry)) continue;
            const identity = COLLECTION_TYPES[type].getIdentity(getCurrentValue(entry));
            if (identity === null) continue;
            idsByIdentity.set(identity, [...(idsByIdentity.get(identity) ?? []), parseRecordKey(entry.key).id]);
        }
        for (const ids of idsByIdentity.values()) mergeIds(type, ids);
    };

    /** Merges feeds with the same current URL, categories with the same name and equal filters. It is idempotent. */
    const mergeDuplicates = async (yieldIfDue) => {
        Object.keys(COLLECTION_TYPES).forEach(mergeDuplicatesOfType);
        for (const alias of ledger.listCollectionEntries("feed").filter(isAlias)) {
            for (const entry of ledger.listItemEntries(parseRecordKey(alias.key).id)) {
                ledger.copyVersion(entry, ledger.resolveKey(entry.key));
                await yieldIfDue();
            }
        }
    };

    return { mergeRemoteVersion, mergeDuplicates };
};
