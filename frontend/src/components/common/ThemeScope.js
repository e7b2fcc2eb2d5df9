import { vars } from "nativewind";
import { useMemo } from "react";
import { View } from "react-native";
import { getColorVariableName } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

/** Defines the variables behind the Tailwind color classes. A modal does not inherit them and needs its own scope. */
export const ThemeScope = (viewProps) => {
    const { colors } = useTheme();
    const variables = useMemo(
        () =>
            vars(
                Object.fromEntries(Object.entries(colors).map(([name, color]) => [getColorVariableName(name), color])),
            ),
        [colors],
    );

    return <View style={variables} {...viewProps} />;
};
