import { Animated, View } from "react-native";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { Row } from "./Row";

const THUMB_TRAVEL = 20;

const SwitchIndicator = ({ isOn }) => {
    const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0);

    return (
        <View className={`h-[30px] w-[50px] items-start rounded-full p-[3px] ${isOn ? "bg-accent" : "bg-track"}`}>
            <Animated.View style={{ transform: [{ translateX }] }}>
                <View className="h-6 w-6 rounded-full bg-white" />
            </Animated.View>
        </View>
    );
};

/** A Row that is one switch control, so that the whole row is the touch target and has one accessible name. */
export const SwitchRow = ({ title, subtitle, value, onValueChange, ...rowProps }) => (
    <Row
        role="switch"
        label={title}
        accessibilityHint={subtitle}
        aria-checked={value}
        title={title}
        subtitle={subtitle}
        accessory={<SwitchIndicator isOn={value} />}
        onPress={() => onValueChange(!value)}
        {...rowProps}
    />
);
