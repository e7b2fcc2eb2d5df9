import { AppState } from "react-native";

export const appState = {
    subscribe: (listener) => {
        // iOS also reports "inactive" during system dialogs and in the app switcher; the app stays visible then.
        const subscription = AppState.addEventListener("change", (state) => {
            if (state === "active" || state === "background") listener(state);
        });
        return () => subscription.remove();
    },
};
