import { useEffect, useState } from "react";
import { useAdapters } from "./AppContext";

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time in milliseconds, updated every minute and on return to the foreground. */
export const useCurrentTime = () => {
    const { appState, clock } = useAdapters();
    const [currentTime, setCurrentTime] = useState(() => clock.getTime());

    useEffect(() => {
        const updateTime = () => setCurrentTime(clock.getTime());
        const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
        const unsubscribe = appState.subscribe(updateTime);
        return () => {
            clearInterval(intervalId);
            unsubscribe();
        };
    }, [appState, clock]);

    return currentTime;
};
