import { useEffect, useState } from "react";
import { Animated, View } from "react-native";
import { useTheme } from "../../hooks/useTheme";

const PULSE_MS = 750;

/** One placeholder block. `className` gives its size and radius. */
export const Skeleton = ({ className = "", style }) => (
    <View className={`rounded-md bg-border ${className}`} style={style} />
);

/** Pulses the Skeleton blocks inside it and exposes them as one progress indicator. */
export const SkeletonGroup = ({ label = "Loading", className, children }) => {
    const { isReducedMotion } = useTheme();
    const [opacity] = useState(() => new Animated.Value(0.8));

    useEffect(() => {
        if (isReducedMotion) return undefined;
        const fadeTo = (toValue) => Animated.timing(opacity, { toValue, duration: PULSE_MS, useNativeDriver: true });
        const animation = Animated.loop(Animated.sequence([fadeTo(0.4), fadeTo(0.8)]));
        animation.start();
        return () => animation.stop();
    }, [isReducedMotion, opacity]);

    return (
        <Animated.View accessible role="progressbar" aria-label={label} aria-busy style={{ opacity }}>
            <View className={className}>{children}</View>
        </Animated.View>
    );
};
