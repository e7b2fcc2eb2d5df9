import { View } from "react-native";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Sheet } from "./Sheet";

/** A single choice among `options` of the form `{ value, label, subtitle?, icon? }`. `children` follow the options. */
export const OptionPickerSheet = ({ title, options, value, onChange, onClose, children, ...sheetProps }) => {
    const selectOption = (option) => {
        onChange(option.value);
        onClose();
    };

    return (
        <Sheet title={title} isPadded={false} onClose={onClose} {...sheetProps}>
            <View role="radiogroup" aria-label={title}>
                {options.map((option, index) => (
                    <Row
                        key={String(option.value)}
                        role="radio"
                        aria-checked={option.value === value}
                        title={option.label}
                        subtitle={option.subtitle}
                        icon={option.icon}
                        hasSeparator={index > 0}
                        accessory={option.value === value && <Icon name="checkmark" color="accentText" />}
                        onPress={() => selectOption(option)}
                    />
                ))}
            </View>
            {children}
        </Sheet>
    );
};
