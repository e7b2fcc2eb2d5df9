import { View } from "react-native";
import { useServices } from "../../hooks/AppContext";
import { useAction } from "../../hooks/useAction";
import { useAppStatus } from "../../hooks/useAppStatus";
import { Banner } from "./Banner";

/** The app-wide conditions that every Screen reports below its header. */
export const StatusBanners = () => {
    const { library } = useServices();
    const runAction = useAction();
    const isOffline = useAppStatus((status) => !status.isOnline);
    const hasWriteError = useAppStatus((status) => Boolean(status.writeError));
    const hasCorruptValues = useAppStatus((status) => status.corruptValueCount > 0);

    if (!isOffline && !hasWriteError && !hasCorruptValues) return null;
    return (
        <View className="gap-2 px-4 pb-2">
            {isOffline && <Banner icon="cloud-offline-outline" message="Offline – showing saved content" />}
            {hasWriteError && (
                <Banner
                    tone="danger"
                    message="Couldn't save your changes. Check your phone's free space."
                    action={{ label: "Retry", onPress: () => runAction(() => library.retryWrites()) }}
                />
            )}
            {hasCorruptValues && (
                <Banner
                    tone="warning"
                    message="Part of your library was damaged and has been set aside."
                    action={{ label: "Dismiss", onPress: () => runAction(() => library.dismissCorruptValues()) }}
                />
            )}
        </View>
    );
};
