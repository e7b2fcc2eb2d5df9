import { Stack } from "expo-router";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { StartupGate } from "../src/components/shell/StartupGate";
import { ThemeProvider } from "../src/components/shell/ThemeProvider";

export { RootErrorBoundary as ErrorBoundary } from "../src/components/shell/RootErrorBoundary";

// The anchor puts the tabs beneath a screen that is opened by a deep link.
export const unstable_settings = { anchor: "(tabs)" };

// From iOS 26 the back gesture starts anywhere on the screen by default, which would take over the swipes of rows.
const SWIPEABLE_LIST_OPTIONS = { fullScreenGestureEnabled: false };

const RootLayout = () => (
    <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeProvider>
            <StartupGate>
                <Stack screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="(tabs)" />
                    <Stack.Screen name="player" options={{ presentation: "modal", animation: "slide_from_bottom" }} />
                    <Stack.Screen name="items" options={SWIPEABLE_LIST_OPTIONS} />
                    <Stack.Screen name="search" options={SWIPEABLE_LIST_OPTIONS} />
                </Stack>
            </StartupGate>
        </ThemeProvider>
    </GestureHandlerRootView>
);

export default RootLayout;
