import { View } from "react-native";
import { ACCENT_IDS, ACCENTS, getTint } from "../../constants/theme";
import { useSettingState } from "../../hooks/useSettings";
import { useTheme } from "../../hooks/useTheme";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

export const AccentPicker = () => {
    const { scheme, colors } = useTheme();
    const [selectedId, setAccent] = useSettingState("accent");

    return (
        <View role="radiogroup" aria-label="Accent color" className="flex-row flex-wrap p-2">
            {ACCENT_IDS.map((accentId) => {
                const { fill } = getTint(scheme, accentId);
                const isSelected = accentId === selectedId;
                return (
                    <Touchable
                        key={accentId}
                        role="radio"
                        label={ACCENTS[accentId].label}
                        aria-checked={isSelected}
                        onPress={() => setAccent(accentId)}
                        className="w-1/4 items-center py-1.5"
                    >
                        <View
                            className="h-12 w-12 rounded-full border-2 p-[3px]"
                            style={{ borderColor: isSelected ? fill : colors.transparent }}
                        >
                            <View
                                className="flex-1 items-center justify-center rounded-full"
                                style={{ backgroundColor: fill }}
                            >
                                {isSelected && <Icon name="checkmark" size={20} color="onAccent" />}
                            </View>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
};
