import { useMemo } from "react";
import { useAdapters, useServices } from "./AppContext";

const COMMAND_NAMES = ["play", "togglePlayback", "skipBack", "skipForward", "skipToNext"];

/** Returns the playback commands of COMMAND_NAMES, each accompanied by haptic feedback. */
export const useTransportControls = () => {
    const { haptics } = useAdapters();
    const { playback } = useServices();

    return useMemo(() => {
        const addHaptics =
            (command) =>
            (...commandArguments) => {
                haptics.triggerImpact();
                return command(...commandArguments);
            };
        return Object.fromEntries(COMMAND_NAMES.map((name) => [name, addHaptics(playback[name])]));
    }, [haptics, playback]);
};
