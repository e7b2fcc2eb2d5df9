import { useIsFocused } from "expo-router";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { useContext } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../hooks/useTheme";
import { MiniPlayer } from "../audio/MiniPlayer";
import { StatusBanners } from "./StatusBanners";
import { ToastHost } from "./ToastHost";

/**
 * The frame of every route: safe areas, a centered content column, status banners and toasts.
 * `background` is a color token name, and `backdrop` an element that fills the screen behind the content.
 * `toastOffset` raises toasts above a control that floats over the bottom of the content.
 */
export const Screen = ({
    header,
    footer,
    backdrop,
    background = "background",
    isScrollable = false,
    isModal = false,
    hasMiniPlayer = false,
    avoidsKeyboard = false,
    toastOffset = 0,
    children,
}) => {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const isTab = useContext(BottomTabBarHeightContext) !== undefined;

    const bottomInset = isTab ? 0 : insets.bottom;
    const safeAreaStyle = {
        // An iOS modal is a sheet that starts below the status bar.
        paddingTop: isModal && Platform.OS === "ios" ? 0 : insets.top,
        paddingBottom: bottomInset,
        paddingLeft: insets.left,
        paddingRight: insets.right,
    };

    return (
        <KeyboardAvoidingView
            behavior="padding"
            enabled={avoidsKeyboard}
            keyboardVerticalOffset={-bottomInset}
            style={{ flex: 1, backgroundColor: colors[background] }}
        >
            {backdrop && <View style={StyleSheet.absoluteFill}>{backdrop}</View>}
            <View role="main" className="flex-1" style={safeAreaStyle}>
                <View className="w-full max-w-content flex-1 self-center">
                    {header}
                    <StatusBanners />
                    <View className="flex-1">
                        {isScrollable ? (
                            <ScrollView
                                contentContainerClassName="grow gap-6 px-4 pb-8 pt-2"
                                keyboardShouldPersistTaps="handled"
                            >
                                {children}
                            </ScrollView>
                        ) : (
                            children
                        )}
                        <View
                            pointerEvents="box-none"
                            className="absolute inset-x-0 items-center"
                            style={{ bottom: toastOffset }}
                        >
                            {isFocused && <ToastHost />}
                        </View>
                    </View>
                    {footer && <View className="gap-2 px-4 py-3">{footer}</View>}
                </View>
                {hasMiniPlayer && <MiniPlayer bottomInset={bottomInset} />}
            </View>
        </KeyboardAvoidingView>
    );
};
