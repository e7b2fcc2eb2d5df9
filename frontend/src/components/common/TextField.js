import { useState } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { AppText } from "./AppText";
import { AppTextInput } from "./AppTextInput";
import { Icon } from "./Icon";

/** A labeled input. `error` replaces `hint` below it. Remaining props, including `ref`, go to the TextInput. */
export const TextField = ({ label, error, hint, icon, trailing, onFocus, onBlur, ...inputProps }) => {
    const [isFocused, setIsFocused] = useState(false);
    // The focus border is neutral because a red accent would look like an error.
    const validBorderClass = isFocused ? "border-text-secondary" : "border-border";
    useAnnouncement(error);

    const handleFocus = (event) => {
        setIsFocused(true);
        onFocus?.(event);
    };
    const handleBlur = (event) => {
        setIsFocused(false);
        onBlur?.(event);
    };

    return (
        <View className="gap-2">
            <AppText aria-hidden variant="secondary" weight="semibold" color="textMuted" className="px-1">
                {label}
            </AppText>
            <View
                className={`min-h-[52px] flex-row items-center gap-2 rounded-button border bg-card pl-3.5 ${trailing ? "pr-1" : "pr-3.5"} ${error ? "border-danger" : validBorderClass}`}
            >
                {icon && <Icon name={icon} size={20} color="textMuted" />}
                <AppTextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    accessibilityHint={error || hint}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    {...inputProps}
                />
                {trailing}
            </View>
            {Boolean(error) && (
                <View role="alert" className="flex-row gap-1.5">
                    <Icon name="alert-circle" size={18} color="danger" />
                    <AppText variant="secondary" color="danger" className="flex-1">
                        {error}
                    </AppText>
                </View>
            )}
            {!error && Boolean(hint) && (
                <AppText variant="caption" color="textMuted" className="px-1">
                    {hint}
                </AppText>
            )}
        </View>
    );
};
