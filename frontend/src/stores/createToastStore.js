import { createStore } from "zustand/vanilla";

/** Holds the one visible toast. Of the registered hosts, the last is the topmost and renders it. */
export const createToastStore = () => {
    let nextToastId = 1;

    return createStore((set) => ({
        toast: null,
        hostIds: [],
        showToast: (toast) => set({ toast: { ...toast, id: nextToastId++, shownAt: Date.now() } }),
        dismissToast: (toastId) => set((state) => (state.toast?.id === toastId ? { toast: null } : state)),
        addHost: (hostId) => set(({ hostIds }) => ({ hostIds: [...hostIds, hostId] })),
        removeHost: (hostId) => set(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) })),
    }));
};
