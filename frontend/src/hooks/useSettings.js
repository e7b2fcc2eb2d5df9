import { useAppStore } from "./AppContext";

export const useSetting = (name) => useAppStore("settings", (settings) => settings[name]);
