import { View } from "react-native";
import { Divider } from "react-native-paper";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useSettingState } from "../../hooks/useSettings";
import { createItemRecord } from "../../services/library/records";
import { Section } from "../common/Section";
import { SwitchRow } from "../common/SwitchRow";
import { ItemRowContent } from "../items/ItemRowContent";

const SAMPLE_AGE_MS = 12 * 60 * 1000;
const SAMPLE_FEED = { title: "Dogear", iconUrl: null };
const SAMPLE_ITEM = createItemRecord({
    title: "This is how your lists will look",
    summary: "Compact mode shows one line for each item, so that more of them fit on the screen.",
});

export const ListStyleSection = () => {
    const [isCompact, setCompact] = useSettingState("compact");
    const now = useCurrentTime();
    const item = { ...SAMPLE_ITEM, publishedAt: now - SAMPLE_AGE_MS };

    return (
        <Section title="Lists">
            <SwitchRow title="Compact mode" value={isCompact} onValueChange={setCompact} />
            <Divider />
            <View aria-hidden>
                <ItemRowContent item={item} feed={SAMPLE_FEED} now={now} isCompact={isCompact} />
            </View>
        </Section>
    );
};
