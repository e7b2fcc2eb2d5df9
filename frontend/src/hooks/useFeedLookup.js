import { useRef, useState } from "react";
import { useServices } from "./AppContext";

/**
 * Holds the latest result of `subscriptions.previewFeed` as `lookup`: empty, `{ isLoading }`, `{ download }`,
 * `{ choices }` or `{ error }`. `findFeed` resolves to that result; one that a later call has superseded is empty.
 */
export const useFeedLookup = () => {
    const { subscriptions } = useServices();
    const [lookup, setLookup] = useState({});
    const latestRequestRef = useRef(null);

    const findFeed = async (address, login) => {
        const request = subscriptions.previewFeed(address, login).catch((error) => ({ error }));
        latestRequestRef.current = request;
        setLookup({ isLoading: true });
        const result = await request;
        if (latestRequestRef.current !== request) return {};
        setLookup(result);
        return result;
    };

    const clearLookup = () => {
        latestRequestRef.current = null;
        setLookup({});
    };

    return { lookup, findFeed, clearLookup };
};
