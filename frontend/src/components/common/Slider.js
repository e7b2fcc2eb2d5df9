import { useRef, useState } from "react";
import { View } from "react-native";
import { snapToStep } from "../../utils/snapToStep";

const THUMB_SIZE = 20;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const DIRECTIONS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

/**
 * Calls `onChange(value)` for each new value during a drag and `onComplete(value)` when the drag ends. A screen reader
 * or arrow key adjustment moves by `accessibilityStep` and calls both. The thumb ignores `value` during a drag.
 */
export const Slider = ({
    label,
    value,
    min = 0,
    max,
    step = 1,
    accessibilityStep = step,
    formatValue = String,
    isDisabled = false,
    onChange,
    onComplete,
    className = "",
}) => {
    const [trackWidth, setTrackWidth] = useState(0);
    const [dragValue, setDragValue] = useState(null);
    const dragRef = useRef({ trackPageX: 0, value: null });

    const range = { min, max, step };
    const displayedValue = dragValue ?? value;
    const fraction = max > min ? Math.min(1, Math.max(0, (displayedValue - min) / (max - min))) : 0;

    const updateDrag = ({ nativeEvent }) => {
        const touchFraction = (nativeEvent.pageX - dragRef.current.trackPageX) / trackWidth;
        const nextValue = snapToStep(min + touchFraction * (max - min), range);
        if (nextValue === dragRef.current.value) return;
        dragRef.current.value = nextValue;
        setDragValue(nextValue);
        onChange?.(nextValue);
    };

    const startDrag = (event) => {
        const { pageX, locationX } = event.nativeEvent;
        dragRef.current = { trackPageX: pageX - locationX + THUMB_SIZE / 2, value: null };
        updateDrag(event);
        // Returning true prevents an enclosing native scroll view from taking over the gesture on Android.
        return true;
    };

    const endDrag = () => {
        onComplete?.(dragRef.current.value);
        setDragValue(null);
    };

    const adjustValue = (commandName) => {
        if (isDisabled || !DIRECTIONS[commandName]) return;
        const nextValue = snapToStep(value + DIRECTIONS[commandName] * accessibilityStep, range);
        onChange?.(nextValue);
        onComplete?.(nextValue);
    };

    return (
        <View
            accessible
            tabIndex={0}
            accessibilityRole="adjustable"
            aria-label={label}
            aria-disabled={isDisabled}
            // The native accessibility range accepts only integers, so it counts steps.
            aria-valuemin={Math.round(min / step)}
            aria-valuemax={Math.round(max / step)}
            aria-valuenow={Math.round(displayedValue / step)}
            aria-valuetext={formatValue(displayedValue)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => adjustValue(nativeEvent.actionName)}
            onKeyDown={({ nativeEvent }) => adjustValue(nativeEvent.key)}
            onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
            onStartShouldSetResponder={() => !isDisabled}
            onResponderTerminationRequest={() => false}
            onResponderGrant={startDrag}
            onResponderMove={updateDrag}
            onResponderRelease={endDrag}
            onResponderTerminate={endDrag}
            className={`h-touch justify-center ${isDisabled ? "opacity-40" : "opacity-100"} ${className}`}
        >
            <View className="h-1 flex-row items-center rounded-full bg-track" style={{ pointerEvents: "none" }}>
                <View className="-mr-1 h-1 rounded-full bg-accent" style={{ flexGrow: fraction, flexBasis: 4 }} />
                <View
                    className="rounded-full bg-accent"
                    style={{
                        width: THUMB_SIZE,
                        height: THUMB_SIZE,
                        transform: [{ scale: dragValue === null ? 1 : 1.25 }],
                    }}
                />
                <View style={{ flexGrow: 1 - fraction }} />
            </View>
        </View>
    );
};
