import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { RecoveryScreen } from "./RecoveryScreen";
import { ThemeProvider } from "./ThemeProvider";

/** Replaces the root layout after a rendering error, so it provides the theme itself. */
export const RootErrorBoundary = ({ retry }) => {
    useEffect(() => {
        hideSplashScreen();
    }, []);

    return (
        <ThemeProvider>
            <RecoveryScreen
                message="Dogear couldn't show this screen. Your feeds and saved articles are safe."
                onRetry={retry}
            />
        </ThemeProvider>
    );
};
