import { guardWrite } from "./guardWrite";

const KEY_PREFIX = "quarantine/";
const DISMISSED_COUNT_KEY = "dismissedQuarantineCount";

/**
 * Keeps values that fail to parse under keys of their own. `corruptValueCount` in `statusStore` counts those that the
 * user has not dismissed, so that one found in the background task is still reported at the next launch.
 */
export const createQuarantine = ({ keyValueStorage, clock }, statusStore) => {
    let valueCount = 0;

    const load = async (storageKeys) => {
        valueCount = storageKeys.filter((key) => key.startsWith(KEY_PREFIX)).length;
        const dismissedCount = valueCount > 0 ? Number(await keyValueStorage.getItem(DISMISSED_COUNT_KEY)) || 0 : 0;
        statusStore.setState({ corruptValueCount: Math.max(0, valueCount - dismissedCount) });
    };

    const moveValue = async (storageKey, value) => {
        const quarantineKey = `${KEY_PREFIX}${clock.getTime()}/${storageKey}`;
        await guardWrite(quarantineKey, keyValueStorage.setItem(quarantineKey, value));
        await guardWrite(storageKey, keyValueStorage.removeItem(storageKey));
        valueCount++;
        statusStore.setState(({ corruptValueCount }) => ({ corruptValueCount: corruptValueCount + 1 }));
    };

    /** If the dismissal cannot be stored, the report returns at the next launch. */
    const dismissValues = () => {
        statusStore.setState({ corruptValueCount: 0 });
        return keyValueStorage.setItem(DISMISSED_COUNT_KEY, String(valueCount)).catch(() => {});
    };

    return { load, moveValue, dismissValues, hasValues: () => valueCount > 0 };
};
