import { View } from "react-native";
import { AppText } from "./AppText";

/** The heading of a content section, with an optional muted `detail` and a trailing `action` element. */
export const SectionHeader = ({ title, detail, action, className = "" }) => (
    <View className={`min-h-touch flex-row items-center gap-2 ${className}`}>
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <AppText role="heading" aria-level={2} variant="heading" className="shrink">
                {title}
            </AppText>
            {Boolean(detail) && (
                <AppText variant="secondary" color="textMuted">
                    {detail}
                </AppText>
            )}
        </View>
        {action}
    </View>
);
