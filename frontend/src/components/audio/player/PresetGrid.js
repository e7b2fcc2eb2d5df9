import { View } from "react-native";
import { Button } from "../../common/Button";

/** Three columns of `presets` of the form `{ value, label }`. The one with `selectedValue` is highlighted. */
export const PresetGrid = ({ presets, selectedValue, onSelect }) => (
    <View className="flex-row flex-wrap gap-2">
        {presets.map(({ value, label }) => (
            <Button
                key={value}
                label={label}
                variant={value === selectedValue ? "primary" : "secondary"}
                onPress={() => onSelect(value)}
                className="grow basis-[30%]"
            />
        ))}
    </View>
);
