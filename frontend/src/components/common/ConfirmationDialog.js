import { ScrollView, View } from "react-native";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { AppModal } from "./AppModal";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconTile } from "./IconTile";

/** Both buttons call `onClose`. `onConfirm` runs after the dialog has been hidden, so it may navigate or open a modal. */
export const ConfirmationDialog = ({
    isVisible,
    title,
    message,
    confirmLabel,
    cancelLabel = "Cancel",
    isDestructive = false,
    icon = isDestructive ? "trash-outline" : "help-circle-outline",
    onConfirm,
    onClose,
}) => {
    const { deferAction, runDeferredAction } = useDeferredAction();
    const isLargeText = useIsLargeText();

    const handleConfirm = () => {
        deferAction(onConfirm);
        onClose();
    };

    return (
        <AppModal isVisible={isVisible} label={title} placement="center" onClose={onClose} onHidden={runDeferredAction}>
            <View className="mb-8 w-[88%] max-w-[360px] shrink rounded-card border border-border bg-card">
                <ScrollView
                    className="grow-0"
                    contentContainerClassName="items-center px-5 pt-6"
                    alwaysBounceVertical={false}
                >
                    {!isLargeText && (
                        <IconTile icon={icon} tint={isDestructive ? "danger" : "accent"} size={56} isRound />
                    )}
                    <AppText
                        role="heading"
                        variant="heading"
                        className={`max-w-full text-center ${isLargeText ? "mt-0" : "mt-4"}`}
                    >
                        {title}
                    </AppText>
                    <AppText variant="secondary" color="textSecondary" className="mt-2 max-w-full text-center">
                        {message}
                    </AppText>
                </ScrollView>
                <View className="flex-row flex-wrap-reverse gap-2 p-5">
                    <Button label={cancelLabel} variant="secondary" className="max-w-full grow" onPress={onClose} />
                    <Button
                        label={confirmLabel}
                        variant={isDestructive ? "danger" : "primary"}
                        className="max-w-full grow"
                        onPress={handleConfirm}
                    />
                </View>
            </View>
        </AppModal>
    );
};
