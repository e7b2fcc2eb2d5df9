import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Follows the system setting. Components read the result from `useTheme()` instead of subscribing themselves. */
export const useReducedMotion = () => {
    const [isReducedMotion, setIsReducedMotion] = useState(false);

    useEffect(() => {
        AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => isEnabled && setIsReducedMotion(true));
        const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReducedMotion);
        return () => subscription.remove();
    }, []);

    return isReducedMotion;
};
