import { View } from "react-native";
import { AppText } from "./AppText";
import { Card } from "./Card";

/** A Card of rows with a `title` above it and an explanatory `footer` below it. */
export const Section = ({ title, footer, children }) => (
    <View className="gap-2">
        {Boolean(title) && (
            <AppText
                role="heading"
                aria-level={2}
                variant="secondary"
                weight="semibold"
                color="textMuted"
                className="px-1"
            >
                {title}
            </AppText>
        )}
        <Card>{children}</Card>
        {Boolean(footer) && (
            <AppText variant="caption" color="textMuted" className="px-1">
                {footer}
            </AppText>
        )}
    </View>
);
