import { View } from "react-native";
import { formatCount } from "../../utils/formatNumber";
import { AppText } from "./AppText";

const MAX_FILLED_COUNT = 99;

/** A muted number for rows, or with `isFilled` an accent capsule for artwork. Renders nothing for zero. */
export const CountBadge = ({ count, isFilled = false }) => {
    if (!count) return null;
    if (!isFilled) {
        return (
            <AppText variant="secondary" weight="medium" color="textMuted" isTabular>
                {formatCount(count)}
            </AppText>
        );
    }
    return (
        <View className="min-h-[22px] min-w-[22px] items-center justify-center rounded-full bg-accent px-1.5">
            <AppText variant="caption" weight="semibold" color="onAccent" isTabular maxFontSizeMultiplier={1.4}>
                {count > MAX_FILLED_COUNT ? `${MAX_FILLED_COUNT}+` : count}
            </AppText>
        </View>
    );
};
