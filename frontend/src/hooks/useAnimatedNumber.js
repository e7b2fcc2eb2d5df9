import { useEffect, useState } from "react";
import { Animated } from "react-native";
import { useTheme } from "./useTheme";

const TRANSITION_MS = 180;

/** Returns an Animated.Value that follows `targetValue`, without a transition under reduced motion. */
export const useAnimatedNumber = (targetValue, initialValue = targetValue) => {
    const { isReducedMotion } = useTheme();
    const [animatedValue] = useState(() => new Animated.Value(initialValue));

    useEffect(() => {
        const duration = isReducedMotion ? 0 : TRANSITION_MS;
        const animation = Animated.timing(animatedValue, { toValue: targetValue, duration, useNativeDriver: true });
        animation.start();
        return () => animation.stop();
    }, [animatedValue, isReducedMotion, targetValue]);

    return animatedValue;
};
