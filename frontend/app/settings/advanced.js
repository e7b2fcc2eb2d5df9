import { DetailHeader } from "../../src/components/common/DetailHeader";
import { PickerRow } from "../../src/components/common/PickerRow";
import { Screen } from "../../src/components/common/Screen";
import { Section } from "../../src/components/common/Section";
import { SegmentedControl } from "../../src/components/common/SegmentedControl";
import { SwitchRow } from "../../src/components/common/SwitchRow";
import { REFRESH_INTERVAL_OPTIONS, SILENCE_LEVEL_OPTIONS } from "../../src/constants/settings";
import { useSettingState } from "../../src/hooks/useSettings";

const AdvancedRoute = () => {
    const [marksReadOnScroll, setMarksReadOnScroll] = useSettingState("markReadOnScroll");
    const [refreshMinutes, setRefreshMinutes] = useSettingState("defaultRefreshMinutes");
    const [playsToEnd, setPlaysToEnd] = useSettingState("playToEnd");
    const [silenceLevel, setSilenceLevel] = useSettingState("silenceLevel");

    return (
        <Screen isScrollable hasMiniPlayer header={<DetailHeader title="Advanced" />}>
            <Section title="Reading" footer="The default applies to feeds you add from now on.">
                <SwitchRow
                    title="Mark read on scroll"
                    subtitle="Articles you scroll past count as read"
                    value={marksReadOnScroll}
                    onValueChange={setMarksReadOnScroll}
                />
                <PickerRow
                    title="Default refresh"
                    options={REFRESH_INTERVAL_OPTIONS}
                    value={refreshMinutes}
                    onChange={setRefreshMinutes}
                />
            </Section>
            <Section title="Listening">
                <SwitchRow
                    title="Play episodes to the end"
                    subtitle="Otherwise the next one in the queue starts 30 seconds early"
                    value={playsToEnd}
                    onValueChange={setPlaysToEnd}
                />
            </Section>
            <Section
                title="Silence threshold"
                footer="Gentle removes only near-total silence. Aggressive also shortens noisy pauses, and may trim very quiet speech."
            >
                <SegmentedControl
                    label="Silence threshold"
                    options={SILENCE_LEVEL_OPTIONS}
                    value={silenceLevel}
                    onChange={setSilenceLevel}
                    className="m-3"
                />
            </Section>
        </Screen>
    );
};

export default AdvancedRoute;
