import { Stack } from "expo-router";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { StartupGate } from "../src/components/shell/StartupGate";
import { ThemeProvider } from "../src/components/shell/ThemeProvider";

export { RootErrorBoundary as ErrorBoundary } from "../src/components/shell/RootErrorBoundary";

// The anchor puts the tabs beneath a screen that is opened by a deep link.
export const unstable_settings = { anchor: "(tabs)" };

const RootLayout = () => (
    <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeProvider>
            <StartupGate>
                <Stack screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="(tabs)" />
                    <Stack.Screen name="player" options={{ presentation: "modal", animation: "slide_from_bottom" }} />
                </Stack>
            </StartupGate>
        </ThemeProvider>
    </GestureHandlerRootView>
);

export default RootLayout;
