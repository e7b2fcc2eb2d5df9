import "../global.css";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { AppProvider } from "./components/shell/AppProvider";
import { routeContext } from "./routeContext";

// StartupGate hides the splash screen.
preventAutoHideAsync();

export const App = ({ adapters, services }) => (
    <AppProvider adapters={adapters} services={services}>
        <ExpoRoot context={routeContext} />
    </AppProvider>
);
