import MurmurHash3 from "imurmurhash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ACCENT_IDS, getTint, RADII } from "../../constants/theme";
import { useAdapters } from "../../hooks/AppContext";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";

const LetterTile = ({ title, size }) => {
    const { scheme } = useTheme();
    const tint = getTint(scheme, ACCENT_IDS[MurmurHash3(title).result() % ACCENT_IDS.length]);
    const letter = title.replace(/^the\s+/i, "").match(/[\p{L}\p{N}]/u)?.[0] ?? "#";
    const fontSize = Math.max(12, Math.round(size * 0.44));

    return (
        <View className="flex-1 items-center justify-center" style={{ backgroundColor: tint.soft }}>
            <AppText
                testID="artwork-letter"
                weight="semibold"
                allowFontScaling={false}
                style={{ color: tint.text, fontSize, lineHeight: fontSize * 1.25 }}
            >
                {letter.toUpperCase()}
            </AppText>
        </View>
    );
};

/** A decorative square image. When `url` is absent or fails, it shows the initial of `title` on a stable tint. */
export const Artwork = ({ url, title, size, radius = Math.min(RADII.artwork, size / 4), className = "" }) => {
    const { Image } = useAdapters();
    const { isReducedMotion } = useTheme();
    // Storing the URL instead of a flag keeps the state correct when a list recycles this component.
    const [failedUrl, setFailedUrl] = useState(null);

    return (
        <View
            aria-hidden
            className={`overflow-hidden bg-panel ${className}`}
            style={{ width: size, height: size, borderRadius: radius }}
        >
            {url && url !== failedUrl ? (
                <Image
                    source={{ uri: url }}
                    recyclingKey={url}
                    contentFit="cover"
                    transition={isReducedMotion ? 0 : 120}
                    accessibilityLabel=""
                    onError={() => setFailedUrl(url)}
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                <LetterTile title={title ?? ""} size={size} />
            )}
        </View>
    );
};
