import { useState } from "react";
import { SPEED_RANGE } from "../../../constants/playback";
import { useServices } from "../../../hooks/AppContext";
import { useAction } from "../../../hooks/useAction";
import { usePlayback } from "../../../hooks/usePlayback";
import { Pill } from "../../common/Pill";
import { Sheet } from "../../common/Sheet";
import { Stepper } from "../../common/Stepper";
import { formatSpeed } from "../episodeText";
import { PresetGrid } from "./PresetGrid";

const PRESETS = [0.8, 1, 1.2, 1.5, 1.8, 2].map((speed) => ({ value: speed, label: formatSpeed(speed) }));

/** Shows the playback speed and opens its sheet. `feed` is the show of the current episode. */
export const SpeedPill = ({ feed }) => {
    const { playback } = useServices();
    const runAction = useAction();
    const speed = usePlayback((state) => state.speed);
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    const setSpeed = (nextSpeed) => runAction(() => playback.setSpeed(nextSpeed));

    return (
        <>
            <Pill
                icon="material:speedometer"
                label={formatSpeed(speed)}
                accessibilityLabel={`Playback speed, ${formatSpeed(speed)}`}
                variant={speed === 1 ? "neutral" : "tinted"}
                onPress={() => setIsSheetVisible(true)}
            />
            <Sheet
                isVisible={isSheetVisible}
                title="Playback speed"
                subtitle={feed?.speed ? `For ${feed.title}` : "The default for all podcasts"}
                onClose={() => setIsSheetVisible(false)}
            >
                <Stepper
                    label="speed"
                    value={speed}
                    {...SPEED_RANGE}
                    formatValue={formatSpeed}
                    textVariant="title"
                    onChange={setSpeed}
                    className="w-60 self-center py-2"
                />
                <PresetGrid presets={PRESETS} selectedValue={speed} onSelect={setSpeed} />
            </Sheet>
        </>
    );
};
