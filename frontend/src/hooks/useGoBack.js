import { useRouter } from "expo-router";
import { useCallback } from "react";

/** Returns a function that pops the current screen, or opens the tabs when a deep link left no history. */
export const useGoBack = () => {
    const router = useRouter();
    return useCallback(() => (router.canGoBack() ? router.back() : router.replace("/")), [router]);
};
