import { useState } from "react";
import { View } from "react-native";
import { SLEEP_TIMER_MINUTES } from "../../../constants/playback";
import { useServices } from "../../../hooks/AppContext";
import { usePlayback } from "../../../hooks/usePlayback";
import { formatClockTime } from "../../../utils/formatDuration";
import { AppText } from "../../common/AppText";
import { Button } from "../../common/Button";
import { IconButton } from "../../common/IconButton";
import { Sheet } from "../../common/Sheet";
import { PresetGrid } from "./PresetGrid";

const PRESETS = SLEEP_TIMER_MINUTES.map((minutes) => ({ value: minutes, label: `${minutes} min` }));

const selectCountdownText = ({ sleepTimer }) =>
    sleepTimer?.remainingSec ? formatClockTime(Math.ceil(sleepTimer.remainingSec)) : null;

/** Shows the state of the sleep timer and opens its sheet. */
export const SleepTimerButton = () => {
    const { playback } = useServices();
    const countdownText = usePlayback(selectCountdownText);
    const isEndOfEpisode = usePlayback((state) => Boolean(state.sleepTimer?.isEndOfEpisode));
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    const isActive = isEndOfEpisode || countdownText !== null;
    const statusText = isEndOfEpisode ? "Pauses at the end of the episode" : `Pauses in ${countdownText}`;

    const closeSheet = () => setIsSheetVisible(false);
    const setTimer = (timer) => {
        playback.setSleepTimer(timer);
        closeSheet();
    };

    return (
        <View className="items-center">
            <IconButton
                icon={isActive ? "moon" : "moon-outline"}
                color={isActive ? "accentText" : "textSecondary"}
                label={isActive ? `Sleep timer, ${statusText}` : "Sleep timer"}
                onPress={() => setIsSheetVisible(true)}
            />
            {isActive && (
                <View aria-hidden pointerEvents="none" className="absolute top-9 w-16 items-center">
                    <AppText
                        variant="caption"
                        weight="semibold"
                        color="accentText"
                        isTabular
                        maxFontSizeMultiplier={1.3}
                    >
                        {countdownText ?? "End"}
                    </AppText>
                </View>
            )}
            <Sheet
                isVisible={isSheetVisible}
                title="Sleep timer"
                subtitle={isActive ? statusText : "Pause playback after"}
                onClose={closeSheet}
            >
                <View className="gap-2">
                    <PresetGrid presets={PRESETS} onSelect={(minutes) => setTimer({ minutes })} />
                    <Button
                        label="End of episode"
                        variant={isEndOfEpisode ? "primary" : "secondary"}
                        onPress={() => setTimer({ isEndOfEpisode: true })}
                    />
                    {isActive && <Button label="Turn off timer" variant="plain" onPress={() => setTimer(null)} />}
                </View>
            </Sheet>
        </View>
    );
};
