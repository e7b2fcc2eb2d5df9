import { getScopeKey } from "../utils/listScope";
import { useAppStore, useServices } from "./AppContext";
import { useAction } from "./useAction";

/** Returns the stored options of the list `scope`, and `setOption(name, value)`. */
export const useListOptions = (scope) => {
    const { settings } = useServices();
    const runAction = useAction();
    const scopeKey = getScopeKey(scope);
    const storedOptions = useAppStore("settings", (state) => state.listOptionsByScope[scopeKey]);

    const setOption = (name, value) => {
        const optionsByScope = settings.getSetting("listOptionsByScope");
        const options = { ...optionsByScope[scopeKey], [name]: value };
        return runAction(() => settings.setSetting("listOptionsByScope", { ...optionsByScope, [scopeKey]: options }));
    };

    return {
        isUnreadOnly: scope.type === "unread" || Boolean(storedOptions?.isUnreadOnly),
        isOldestFirst: Boolean(storedOptions?.isOldestFirst),
        setOption,
    };
};
