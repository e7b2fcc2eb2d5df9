import { View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A single choice among a few `options` of the form `{ value, label, icon? }`. */
export const SegmentedControl = ({ label, options, value, onChange, className = "" }) => {
    const isLargeText = useIsLargeText();

    return (
        <View
            role="radiogroup"
            aria-label={label}
            className={`rounded-button bg-panel ${isLargeText ? "" : "flex-row"} ${className}`}
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                const color = isSelected ? "text" : "textSecondary";
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        className="min-h-touch shrink grow p-[3px]"
                    >
                        <View
                            className={`grow flex-row items-center justify-center gap-1.5 rounded-[9px] px-2 py-1 ${isSelected ? "bg-raised" : "bg-transparent"}`}
                        >
                            {option.icon && <Icon name={option.icon} size={16} color={color} />}
                            <AppText variant="secondary" weight="medium" color={color} className="shrink text-center">
                                {option.label}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
};
