import { useState } from "react";
import { KeyboardAvoidingView, useWindowDimensions } from "react-native";
import Modal from "react-native-modal";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { ThemeScope } from "./ThemeScope";

const PLACEMENTS = {
    bottom: { justifyContent: "flex-end", animationIn: "slideInUp", animationOut: "slideOutDown" },
    center: { justifyContent: "center", animationIn: "fadeIn", animationOut: "fadeOut" },
};

/** The base of Sheet and ConfirmationDialog. `onClose` requests dismissal; `onHidden` follows the exit animation. */
export const AppModal = ({ isVisible, label, placement, onClose, onHidden, children }) => {
    const { colors, isReducedMotion } = useTheme();
    const insets = useSafeAreaInsets();
    // Without these the backdrop keeps its first size when a tablet is rotated or its window is resized.
    const { width, height } = useWindowDimensions();
    const { justifyContent, animationIn, animationOut } = PLACEMENTS[placement];

    // Callers usually clear their state on close, so the last visible content is kept for the exit animation.
    const [visibleChildren, setVisibleChildren] = useState(children);
    if (isVisible && children !== visibleChildren) setVisibleChildren(children);

    return (
        <Modal
            isVisible={isVisible}
            aria-label={label}
            animationIn={isReducedMotion ? "fadeIn" : animationIn}
            animationOut={isReducedMotion ? "fadeOut" : animationOut}
            animationInTiming={240}
            animationOutTiming={180}
            backdropTransitionOutTiming={160}
            deviceWidth={width}
            deviceHeight={height}
            backdropColor={colors.scrim}
            backdropOpacity={1}
            statusBarTranslucent
            navigationBarTranslucent
            useNativeDriver
            onBackdropPress={onClose}
            onBackButtonPress={onClose}
            onModalHide={onHidden}
            style={{ margin: 0 }}
        >
            <KeyboardAvoidingView
                behavior="padding"
                pointerEvents="box-none"
                style={{ flex: 1, justifyContent, paddingTop: insets.top + SPACING.md }}
            >
                <ThemeScope
                    className="shrink items-center"
                    pointerEvents={isVisible ? "box-none" : "none"}
                    onAccessibilityEscape={onClose}
                >
                    {visibleChildren}
                </ThemeScope>
            </KeyboardAvoidingView>
        </Modal>
    );
};
