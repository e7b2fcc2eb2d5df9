import { useEffect, useId } from "react";
import { Animated, View } from "react-native";
import { useAction } from "../../hooks/useAction";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useToastStore } from "../../hooks/useToast";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const MESSAGE_TIMEOUT_MS = 3500;
const EXTENDED_TIMEOUT_MS = 7000;
const CONTAINER_STYLE = { width: "100%", maxWidth: 520, paddingHorizontal: 16, paddingBottom: 12 };

const Toast = ({ toast: { id, message, action, isError, shownAt } }) => {
    const dismissToast = useToastStore((state) => state.dismissToast);
    const runAction = useAction();
    const opacity = useAnimatedNumber(1, 0);
    const timeoutMs = action || isError ? EXTENDED_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    useAnnouncement(message);

    // Navigation mounts the toast again in another host, which must not restart its timeout.
    useEffect(() => {
        const timeoutId = setTimeout(() => dismissToast(id), shownAt + timeoutMs - Date.now());
        return () => clearTimeout(timeoutId);
    }, [dismissToast, id, shownAt, timeoutMs]);

    const handleAction = () => {
        dismissToast(id);
        runAction(action.onPress);
    };

    return (
        <Animated.View pointerEvents="box-none" style={[CONTAINER_STYLE, { opacity }]}>
            <View
                role={isError ? "alert" : "status"}
                className="min-h-12 flex-row items-center gap-2 rounded-button bg-inverse pl-4"
            >
                {isError && <Icon name="alert-circle" size={20} color="onInverse" />}
                <AppText variant="secondary" weight="medium" color="onInverse" className="flex-1 py-3 pr-3">
                    {message}
                </AppText>
                {action && (
                    <Touchable className="min-h-12 justify-center px-4" onPress={handleAction}>
                        <AppText variant="secondary" weight="semibold" color="inverseAccent">
                            {action.label}
                        </AppText>
                    </Touchable>
                )}
            </View>
        </Animated.View>
    );
};

/**
 * Renders the current toast while it is the most recently mounted host. The focused Screen and each open Sheet mount
 * one, because a native modal covers everything that is rendered at the root.
 */
export const ToastHost = () => {
    const hostId = useId();
    const addHost = useToastStore((state) => state.addHost);
    const removeHost = useToastStore((state) => state.removeHost);
    const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

    useEffect(() => {
        addHost(hostId);
        return () => removeHost(hostId);
    }, [addHost, hostId, removeHost]);

    return toast && <Toast key={toast.id} toast={toast} />;
};
