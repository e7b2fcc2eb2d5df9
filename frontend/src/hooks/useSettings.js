import { useAppStore, useServices } from "./AppContext";
import { useAction } from "./useAction";

export const useSetting = (name) => useAppStore("settings", (settings) => settings[name]);

/** Returns `[value, setValue]`. A failed write becomes a toast. */
export const useSettingState = (name) => {
    const { settings } = useServices();
    const runAction = useAction();
    return [useSetting(name), (value) => runAction(() => settings.setSetting(name, value))];
};
