import { render } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AppContext } from "../../../hooks/AppContext";
import { createToastStore } from "../../../stores/createToastStore";

const SAFE_AREA_METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders a common component with the providers that it needs, and no services. */
export const renderComponent = (element) =>
    render(
        <AppContext value={{ stores: { toast: createToastStore() } }}>
            <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>{element}</SafeAreaProvider>
        </AppContext>,
    );
