import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { INTERFACE_FONTS } from "../../constants/fonts";
import { useServices } from "../../hooks/AppContext";
import { useAppStatus } from "../../hooks/useAppStatus";
import { ICON_FONTS } from "../common/Icon";
import { RecoveryScreen } from "./RecoveryScreen";

const STARTUP_FONTS = { ...INTERFACE_FONTS, ...ICON_FONTS };

/** Keeps the splash screen until the fonts and the library have loaded. A font error falls back to system fonts. */
export const StartupGate = ({ children }) => {
    const services = useServices();
    const phase = useAppStatus((status) => status.phase);
    const startupError = useAppStatus((status) => status.startupError);
    const [areFontsLoaded, fontError] = useFonts(STARTUP_FONTS);
    const isLoading = phase === "loading" || (!areFontsLoaded && !fontError);

    useEffect(() => {
        if (!isLoading) hideSplashScreen();
    }, [isLoading]);

    if (isLoading) return null;
    if (phase === "failed") {
        return (
            <RecoveryScreen title="Couldn't open your library" error={startupError} onRetry={() => services.start()} />
        );
    }
    return children;
};
