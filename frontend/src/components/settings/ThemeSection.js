import { View } from "react-native";
import { THEME_OPTIONS } from "../../constants/settings";
import { useSettingState } from "../../hooks/useSettings";
import { Section } from "../common/Section";
import { SegmentedControl } from "../common/SegmentedControl";
import { AccentPicker } from "./AccentPicker";

export const ThemeSection = () => {
    const [theme, setTheme] = useSettingState("theme");

    return (
        <Section title="Theme and accent">
            <View className="px-3 pt-3">
                <SegmentedControl label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
            </View>
            <AccentPicker />
        </Section>
    );
};
