import { Dimensions, StyleSheet, Text, TextInput, useWindowDimensions } from "react-native";

const getScaledMetrics = ({ style, allowFontScaling = true, maxFontSizeMultiplier }, fontScale) => {
    const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || fontScale) : 1;
    const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
    return {
        ...(fontSize && { fontSize: fontSize * multiplier }),
        ...(lineHeight && { lineHeight: lineHeight * multiplier }),
    };
};

// react-native-web drops the scaling props before they reach the DOM, so a style sheet cannot apply them.
const addFontScaling = (component) => {
    const renderUnscaled = component.render;
    component.render = function ScaledText(props, ref) {
        const { fontScale } = useWindowDimensions();
        if (fontScale === 1) return renderUnscaled(props, ref);
        return renderUnscaled({ ...props, style: [props.style, getScaledMetrics(props, fontScale)] }, ref);
    };
};

/**
 * Emulates a phone's text size setting, which react-native-web fixes at 1, and returns `setFontScale(fontScale)`. The
 * scale is linear, as on iOS; `adjustsFontSizeToFit` has no effect. Call it before the first render.
 */
export const emulateFontScale = () => {
    let currentFontScale = 1;
    addFontScaling(Text);
    addFontScaling(TextInput);
    // This listener is the first, so every later one receives the changed value.
    Dimensions.addEventListener("change", (dimensions) => {
        dimensions.window.fontScale = currentFontScale;
    });

    return (fontScale) => {
        currentFontScale = fontScale;
        window.visualViewport.dispatchEvent(new Event("resize"));
    };
};
