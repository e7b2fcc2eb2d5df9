import { useAppStore } from "./AppContext";

/** Selects from `{ phase, startupError, areItemsLoaded, isOnline, isMetered, writeError, corruptValueCount }`. */
export const useAppStatus = (selector) => useAppStore("status", selector);
