import { useRef, useState } from "react";
import { Animated, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_PINNED_FONT_SCALE, SPACING } from "../../constants/theme";
import { AppModal } from "./AppModal";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { ToastHost } from "./ToastHost";

const DISMISS_DISTANCE = 72;
const PANEL_STYLE = { width: "100%", maxWidth: 560, flexShrink: 1 };

const SheetPanel = ({ title, subtitle, footer, isPadded, onClose, children }) => {
    const insets = useSafeAreaInsets();
    const [translateY] = useState(() => new Animated.Value(0));
    const dragStartYRef = useRef(0);

    const getDragDistance = ({ nativeEvent }) => Math.max(0, nativeEvent.pageY - dragStartYRef.current);
    const startDrag = ({ nativeEvent }) => {
        dragStartYRef.current = nativeEvent.pageY;
    };
    const endDrag = (event) => {
        if (getDragDistance(event) > DISMISS_DISTANCE) onClose();
        Animated.spring(translateY, { toValue: 0, overshootClamping: true, useNativeDriver: true }).start();
    };

    return (
        <Animated.View style={[PANEL_STYLE, { transform: [{ translateY }] }]}>
            <View className="shrink rounded-t-card bg-card" style={{ paddingBottom: insets.bottom + SPACING.sm }}>
                <View
                    onStartShouldSetResponder={() => true}
                    onResponderGrant={startDrag}
                    onResponderMove={(event) => translateY.setValue(getDragDistance(event))}
                    onResponderRelease={endDrag}
                    onResponderTerminate={endDrag}
                >
                    <View className="mt-2 h-1 w-9 self-center rounded-full bg-track" />
                    <View className="flex-row items-center gap-2 pb-2 pl-4 pr-2.5 pt-2">
                        <View className="flex-1">
                            <AppText
                                role="heading"
                                variant="heading"
                                numberOfLines={3}
                                maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                            >
                                {title}
                            </AppText>
                            {Boolean(subtitle) && (
                                <AppText
                                    variant="secondary"
                                    color="textMuted"
                                    numberOfLines={3}
                                    maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                                >
                                    {subtitle}
                                </AppText>
                            )}
                        </View>
                        <IconButton
                            icon="close"
                            variant="filled"
                            size={32}
                            color="textSecondary"
                            label="Close"
                            onPress={onClose}
                        />
                    </View>
                </View>
                <ScrollView
                    className="grow-0"
                    contentContainerClassName={isPadded ? "gap-4 px-4 py-2" : ""}
                    alwaysBounceVertical={false}
                    keyboardShouldPersistTaps="handled"
                >
                    {children}
                </ScrollView>
                {footer && <View className="gap-2 px-4 py-2">{footer}</View>}
            </View>
        </Animated.View>
    );
};

/** A bottom sheet with scrolling content. Pass `isPadded={false}` when the content is a list of Rows. */
export const Sheet = ({ isVisible, title, subtitle, footer, isPadded = true, onClose, onHidden, children }) => (
    <AppModal isVisible={isVisible} label={title} placement="bottom" onClose={onClose} onHidden={onHidden}>
        <ToastHost />
        <SheetPanel title={title} subtitle={subtitle} footer={footer} isPadded={isPadded} onClose={onClose}>
            {children}
        </SheetPanel>
    </AppModal>
);
