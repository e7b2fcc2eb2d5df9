import { View } from "react-native";
import { Divider } from "react-native-paper";
import { INTRO_SKIP_RANGE, SPEED_RANGE } from "../../constants/playback";
import { useServices } from "../../hooks/AppContext";
import { useAction } from "../../hooks/useAction";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useSetting } from "../../hooks/useSettings";
import { formatClockTime } from "../../utils/formatDuration";
import { AppText } from "../common/AppText";
import { SegmentedControl } from "../common/SegmentedControl";
import { Sheet } from "../common/Sheet";
import { Stepper } from "../common/Stepper";
import { SwitchRow } from "../common/SwitchRow";
import { formatSpeed } from "./episodeText";

const SILENCE_REMOVAL_OPTIONS = [
    { value: null, label: "Default" },
    { value: true, label: "On" },
    { value: false, label: "Off" },
];

const formatIntroSkip = (seconds) => (seconds === 0 ? "Off" : formatClockTime(seconds));

const Setting = ({ title, subtitle, children }) => (
    <View className="pl-4">
        <Divider />
        <View className="flex-row flex-wrap items-center justify-between gap-2 py-2.5 pr-4">
            <View className={useIsLargeText() ? "w-full" : "min-w-[120px] flex-1"}>
                <AppText>{title}</AppText>
                <AppText variant="secondary" color="textMuted">
                    {subtitle}
                </AppText>
            </View>
            {children}
        </View>
    </View>
);

/** Edits the playback and retention settings of the podcast `feed`. Each change applies at once. */
export const PodcastSettingsSheet = ({ feed, isVisible, onClose }) => {
    const { playback, subscriptions } = useServices();
    const runAction = useAction();
    const defaultSpeed = useSetting("speed");
    const defaultSilenceRemoval = useSetting("silenceRemoval");
    const hasOwnSpeed = feed.speed !== null;

    const setPodcastSettings = (changes) => runAction(() => playback.setPodcastSettings(feed.id, changes));
    const setKeepAllEpisodes = (keepAllEpisodes) =>
        runAction(() => subscriptions.updateFeed(feed.id, { keepAllEpisodes }));

    return (
        <Sheet isVisible={isVisible} title="Podcast settings" subtitle={feed.title} isPadded={false} onClose={onClose}>
            <SwitchRow
                title="Custom speed"
                subtitle={`Other podcasts play at ${formatSpeed(defaultSpeed)}`}
                hasSeparator={false}
                value={hasOwnSpeed}
                onValueChange={(isOn) => setPodcastSettings({ speed: isOn ? defaultSpeed : null })}
            />
            {hasOwnSpeed && (
                <Setting title="Speed" subtitle="For this podcast">
                    <Stepper
                        label="speed"
                        value={feed.speed}
                        {...SPEED_RANGE}
                        formatValue={formatSpeed}
                        textVariant="body"
                        onChange={(speed) => setPodcastSettings({ speed })}
                    />
                </Setting>
            )}
            <Setting title="Skip intro" subtitle="When an episode starts">
                <Stepper
                    label="intro skip"
                    value={feed.introSkipSec}
                    {...INTRO_SKIP_RANGE}
                    formatValue={formatIntroSkip}
                    textVariant="body"
                    onChange={(introSkipSec) => setPodcastSettings({ introSkipSec })}
                />
            </Setting>
            <Setting title="Silence Removal" subtitle={`The default is ${defaultSilenceRemoval ? "on" : "off"}`}>
                <SegmentedControl
                    label="Silence Removal"
                    options={SILENCE_REMOVAL_OPTIONS}
                    value={feed.silenceRemoval}
                    onChange={(silenceRemoval) => setPodcastSettings({ silenceRemoval })}
                    className="mb-1 w-full"
                />
            </Setting>
            <SwitchRow
                title="Keep all episodes"
                subtitle={`List the whole back catalog, not only the latest ${feed.keepLimit}`}
                value={feed.keepAllEpisodes}
                onValueChange={setKeepAllEpisodes}
            />
        </Sheet>
    );
};
