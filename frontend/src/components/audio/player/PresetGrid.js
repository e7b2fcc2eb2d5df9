import { View } from "react-native";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { Button } from "../../common/Button";

/** Buttons for `presets` of the form `{ value, label }`. The one with `selectedValue` is highlighted. */
export const PresetGrid = ({ presets, selectedValue, onSelect }) => {
    const widthClass = useIsLargeText() ? "basis-[45%]" : "basis-[30%]";

    return (
        <View className="flex-row flex-wrap gap-2">
            {presets.map(({ value, label }) => (
                <Button
                    key={value}
                    label={label}
                    variant={value === selectedValue ? "primary" : "secondary"}
                    accessibilityState={{ selected: value === selectedValue }}
                    onPress={() => onSelect(value)}
                    className={`grow ${widthClass}`}
                />
            ))}
        </View>
    );
};
