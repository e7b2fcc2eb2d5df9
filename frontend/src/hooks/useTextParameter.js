import { useRoute } from "expo-router";

/**
 * Returns the route parameter `name`, or undefined when it is absent or repeated. useLocalSearchParams decodes values a
 * second time, which corrupts a URL that contains "%2F" or "%26".
 */
export const useTextParameter = (name) => {
    const value = useRoute().params?.[name];
    return typeof value === "string" ? value : undefined;
};
