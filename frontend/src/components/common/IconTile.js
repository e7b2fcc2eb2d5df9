import { View } from "react-native";
import { getTint, RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { Icon } from "./Icon";

/** An icon on a tinted square or circle. `tint` is "accent", "neutral", "danger", "warning" or an accent id. */
export const IconTile = ({ icon, tint = "accent", size = 32, isRound = false }) => {
    const { colors, scheme } = useTheme();
    const semanticTints = {
        accent: { soft: colors.accentSoft, text: colors.accentText },
        neutral: { soft: colors.panel, text: colors.textSecondary },
        danger: { soft: colors.dangerSoft, text: colors.danger },
        warning: { soft: colors.warningSoft, text: colors.warning },
    };
    const { soft, text } = semanticTints[tint] ?? getTint(scheme, tint);

    return (
        <View
            className="items-center justify-center"
            style={{
                width: size,
                height: size,
                borderRadius: isRound ? size / 2 : RADII.artwork,
                backgroundColor: soft,
            }}
        >
            <Icon name={icon} size={Math.round(size * (isRound ? 0.46 : 0.58))} color={text} />
        </View>
    );
};
