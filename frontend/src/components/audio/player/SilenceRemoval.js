import { useServices } from "../../../hooks/AppContext";
import { useAction } from "../../../hooks/useAction";
import { usePlayback } from "../../../hooks/usePlayback";
import { formatDuration } from "../../../utils/formatDuration";
import { getErrorMessage } from "../../../utils/getErrorMessage";
import { AppText } from "../../common/AppText";
import { Pill } from "../../common/Pill";

const selectStatusText = ({ silenceRemoval, silenceStatus, silenceError, timeSavedSec }) => {
    if (silenceStatus === "failed") return getErrorMessage(silenceError);
    if (silenceStatus === "preparing") return "Preparing…";
    // The space reserves the line, so that the controls do not move when a status appears.
    return silenceRemoval || timeSavedSec >= 1 ? `Time saved: ${formatDuration(timeSavedSec)}` : " ";
};

export const SilenceRemovalPill = () => {
    const { playback } = useServices();
    const runAction = useAction();
    const isEnabled = usePlayback((state) => state.silenceRemoval);

    return (
        <Pill
            role="switch"
            icon="material:waveform"
            label="Silence Removal"
            isSelected={isEnabled}
            variant={isEnabled ? "tinted" : "neutral"}
            onPress={() => runAction(() => playback.setSilenceRemoval(!isEnabled))}
        />
    );
};

/** The time saved so far, or why silence is not being removed. */
export const SilenceRemovalStatus = () => {
    const statusText = usePlayback(selectStatusText);
    const hasFailed = usePlayback((state) => state.silenceStatus === "failed");

    return (
        <AppText variant="caption" color={hasFailed ? "warning" : "textMuted"} isTabular className="text-center">
            {statusText}
        </AppText>
    );
};
