import { ActivityIndicator } from "react-native-paper";
import { useTheme } from "../../hooks/useTheme";

/** Without a `label` the spinner is decorative, for use inside a control that reports `aria-busy`. */
export const Spinner = ({ label, size = 20, color = "accentText" }) => {
    const { colors } = useTheme();
    return <ActivityIndicator aria-label={label} aria-hidden={!label} size={size} color={colors[color]} />;
};
