import { View } from "react-native";
import { snapToStep } from "../../utils/snapToStep";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

/** Its buttons are named "Decrease <label>" and "Increase <label>". `isInverse` is for use on the "inverse" color. */
export const Stepper = ({
    label,
    value,
    min,
    max,
    step = 1,
    formatValue = String,
    textVariant = "heading",
    isInverse = false,
    onChange,
    className = "",
}) => {
    const changeBy = (delta) => onChange(snapToStep(value + delta, { min, max, step }));
    const color = isInverse ? "onInverse" : "text";
    // iOS has no live regions, but VoiceOver speaks the changed value of the button that was activated.
    const accessibilityValue = { text: formatValue(value) };
    const buttonProps = { color, variant: isInverse ? "plain" : "filled", accessibilityValue };

    return (
        <View className={`flex-row items-center justify-between gap-2 ${className}`}>
            <IconButton
                icon="remove"
                {...buttonProps}
                label={`Decrease ${label}`}
                isDisabled={value <= min}
                onPress={() => changeBy(-step)}
            />
            <AppText aria-live="polite" variant={textVariant} color={color} isTabular className="min-w-12 text-center">
                {formatValue(value)}
            </AppText>
            <IconButton
                icon="add"
                {...buttonProps}
                label={`Increase ${label}`}
                isDisabled={value >= max}
                onPress={() => changeBy(step)}
            />
        </View>
    );
};
