import { createContext, useContext } from "react";
import { useStore } from "zustand";

/** Provides `{ adapters, services, stores }`. */
export const AppContext = createContext(null);

export const useAdapters = () => useContext(AppContext).adapters;

export const useServices = () => useContext(AppContext).services;

/** Subscribes to `selector` of the store named `storeName` in `createStores`. */
export const useAppStore = (storeName, selector) => useStore(useContext(AppContext).stores[storeName], selector);
