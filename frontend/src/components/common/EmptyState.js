import { ScrollView, View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconTile } from "./IconTile";

/**
 * `action` and `secondaryAction` are Button props. It fills its parent and scrolls; pass `isInline` inside a list or
 * another scroll view.
 */
export const EmptyState = ({ icon, tint, title, message, action, secondaryAction, isInline = false }) => {
    const isLargeText = useIsLargeText();
    const content = (
        <View className={`w-full items-center self-center ${isLargeText ? "max-w-[560px] p-4" : "max-w-[380px] p-8"}`}>
            <IconTile icon={icon} tint={tint} size={isLargeText ? 56 : 80} isRound />
            <AppText role="heading" aria-level={2} variant="headline" className="mt-5 max-w-full text-center">
                {title}
            </AppText>
            <AppText color="textMuted" className="mt-2 max-w-full text-center">
                {message}
            </AppText>
            {(action || secondaryAction) && (
                <View className="mt-6 min-w-[220px] max-w-full gap-2">
                    {action && <Button {...action} />}
                    {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
                </View>
            )}
        </View>
    );

    if (isInline) return content;
    return (
        <ScrollView
            contentContainerClassName="grow justify-center pb-8"
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
        >
            {content}
        </ScrollView>
    );
};
