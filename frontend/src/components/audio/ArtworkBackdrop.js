import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useAdapters } from "../../hooks/AppContext";
import { useTheme } from "../../hooks/useTheme";

const BLUR_RADIUS = 48;
// The scale moves the faded edges of the blur out of view.
const IMAGE_STYLE = { flex: 1, transform: [{ scale: 1.5 }] };

/** A blurred copy of the image at `url` that fades into the screen's background over `height`. */
export const ArtworkBackdrop = ({ url, height }) => {
    const { Image } = useAdapters();
    const { colors, isDark } = useTheme();
    if (!url) return null;

    return (
        <View aria-hidden className="overflow-hidden" style={{ height }}>
            <Image
                source={{ uri: url }}
                contentFit="cover"
                blurRadius={BLUR_RADIUS}
                accessibilityLabel=""
                style={[IMAGE_STYLE, { opacity: isDark ? 0.45 : 0.4 }]}
            />
            <LinearGradient
                colors={[`${colors.background}00`, colors.background]}
                locations={[0.1, 1]}
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
};
