import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useTheme } from "../../hooks/useTheme";

const MATERIAL_PREFIX = "material:";

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

/**
 * A decorative glyph. `name` is an Ionicons name, or "material:" and a Material Community name.
 * `color` is a color token name or a color value.
 */
export const Icon = ({ name, size = 22, color = "text" }) => {
    const { colors } = useTheme();
    const IconSet = name.startsWith(MATERIAL_PREFIX) ? MaterialCommunityIcons : Ionicons;

    return <IconSet aria-hidden name={name.replace(MATERIAL_PREFIX, "")} size={size} color={colors[color] ?? color} />;
};
