import { View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { AppTextInput } from "./AppTextInput";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

export const SearchField = ({
    label = "Search",
    placeholder = label,
    value,
    onChangeText,
    className = "",
    ...inputProps
}) => (
    <View className={`flex-row items-center gap-2 rounded-button bg-panel pl-3 ${className}`}>
        <Icon name="search" size={18} color="textMuted" />
        <AppTextInput
            role="searchbox"
            aria-label={label}
            placeholder={useIsLargeText() ? "Search" : placeholder}
            value={value}
            onChangeText={onChangeText}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            {...inputProps}
        />
        {Boolean(value) && (
            <IconButton
                icon="close-circle"
                iconSize={18}
                color="textMuted"
                label="Clear search"
                onPress={() => onChangeText("")}
            />
        )}
    </View>
);
