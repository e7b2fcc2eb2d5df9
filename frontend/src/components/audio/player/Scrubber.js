import { useState } from "react";
import { View } from "react-native";
import { SKIP_BACK_SEC } from "../../../constants/playback";
import { MAX_BAR_FONT_SCALE } from "../../../constants/theme";
import { useServices } from "../../../hooks/AppContext";
import { usePlayback } from "../../../hooks/usePlayback";
import { getRemainingSec } from "../../../services/playback/publishNowPlaying";
import { formatClockTime } from "../../../utils/formatDuration";
import { AppText } from "../../common/AppText";
import { Slider } from "../../common/Slider";

const TimeText = (textProps) => (
    <AppText variant="caption" weight="medium" color="textSecondary" isTabular {...textProps} />
);

/** The position slider with the elapsed and remaining time. It seeks when a drag ends, and previews until then. */
export const Scrubber = () => {
    const { playback } = useServices();
    const state = usePlayback((playbackState) => playbackState);
    const [previewSec, setPreviewSec] = useState(null);

    const { durationSec } = state;
    const positionSec = previewSec ?? state.positionSec;
    const remainingSec = getRemainingSec({ ...state, positionSec });
    const elapsedText = formatClockTime(positionSec);
    const remainingText = remainingSec === null ? null : formatClockTime(remainingSec);

    const completeSeek = (targetSec) => {
        playback.seekTo(targetSec);
        setPreviewSec(null);
    };

    return (
        <View>
            <Slider
                label="Position"
                value={positionSec}
                max={durationSec}
                accessibilityStep={SKIP_BACK_SEC}
                formatValue={(seconds) => `${formatClockTime(seconds)} of ${formatClockTime(durationSec)}`}
                isDisabled={durationSec === 0}
                onChange={setPreviewSec}
                onComplete={completeSeek}
            />
            <View pointerEvents="none" className="-mt-2 flex-row items-center justify-between gap-2">
                <TimeText testID="elapsed-time">{elapsedText}</TimeText>
                {state.status === "buffering" && (
                    <TimeText
                        aria-live="polite"
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                        className="shrink"
                    >
                        Buffering…
                    </TimeText>
                )}
                <TimeText testID="remaining-time">{remainingText ? `−${remainingText}` : "–:––"}</TimeText>
            </View>
        </View>
    );
};
