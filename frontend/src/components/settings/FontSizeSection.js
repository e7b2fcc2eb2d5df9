import { useState } from "react";
import { View } from "react-native";
import { FONT_SIZE_RANGE } from "../../constants/settings";
import { SERIF_FONT_FAMILY } from "../../constants/theme";
import { useSettingState } from "../../hooks/useSettings";
import { AppText } from "../common/AppText";
import { Section } from "../common/Section";
import { Slider } from "../common/Slider";

const LINE_HEIGHT_RATIO = 1.6;

export const FontSizeSection = () => {
    const [storedSize, setFontSize] = useSettingState("fontSize");
    const [draggedSize, setDraggedSize] = useState(null);
    const fontSize = draggedSize ?? storedSize;

    const completeDrag = async (size) => {
        await setFontSize(size);
        setDraggedSize(null);
    };

    // The slider precedes the sample, so that it stays under the thumb while the sample changes height.
    return (
        <Section title="Article text size">
            <View className="flex-row items-center gap-3 px-4 pt-2">
                <Slider
                    label="Font size"
                    value={fontSize}
                    {...FONT_SIZE_RANGE}
                    onChange={setDraggedSize}
                    onComplete={completeDrag}
                    className="flex-1"
                />
                <AppText color="textMuted" isTabular>
                    {fontSize}
                </AppText>
            </View>
            <AppText
                className="px-4 pb-4 pt-1"
                style={{ fontFamily: SERIF_FONT_FAMILY, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
            >
                Fold the corner of the page, and the story will wait for you.
            </AppText>
        </Section>
    );
};
