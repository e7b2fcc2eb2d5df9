import { View } from "react-native";
import { AppText } from "./AppText";

/** The large title of a tab. `actions` are IconButtons. */
export const TabHeader = ({ title, subtitle, actions }) => (
    <View className="pb-3 pl-4 pr-3.5 pt-4">
        <View className="min-h-touch flex-row items-center gap-1">
            <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit className="flex-1">
                {title}
            </AppText>
            {actions}
        </View>
        {Boolean(subtitle) && (
            <AppText variant="secondary" color="textMuted" numberOfLines={2}>
                {subtitle}
            </AppText>
        )}
    </View>
);
