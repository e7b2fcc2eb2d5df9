import { useMemo } from "react";
import { View } from "react-native";
import { toQR } from "toqr";

import { useTheme } from "../../hooks/useTheme";

// The light border that scanners need, in modules.
const QUIET_ZONE_WIDTH = 4;
const MAX_SIZE = 248;

/** Returns the symbol's width in modules, and its horizontal runs of dark modules as `{ row, column, length }`. */
const encodeRuns = (text) => {
    const modules = toQR(text);
    const width = Math.sqrt(modules.length);
    const runs = [];
    modules.forEach((isDark, index) => {
        if (!isDark) return;
        const column = index % width;
        if (column > 0 && modules[index - 1]) runs.at(-1).length++;
        else runs.push({ row: Math.floor(index / width), column, length: 1 });
    });
    return { width, runs };
};

/** Draws `text` as a QR code of at most MAX_SIZE points, black on white in both color schemes. */
export const QrCode = ({ text, label }) => {
    const { colors } = useTheme();
    const { width, runs } = useMemo(() => encodeRuns(text), [text]);
    const paddedWidth = width + 2 * QUIET_ZONE_WIDTH;
    // A whole number of points leaves no seam between rows.
    const moduleSize = Math.floor(MAX_SIZE / paddedWidth);

    return (
        <View
            accessible
            role="img"
            aria-label={label}
            className="self-center rounded-button bg-white"
            style={{ width: paddedWidth * moduleSize, height: paddedWidth * moduleSize }}
        >
            {runs.map(({ row, column, length }) => (
                <View
                    key={`${row}/${column}`}
                    style={{
                        position: "absolute",
                        top: (row + QUIET_ZONE_WIDTH) * moduleSize,
                        left: (column + QUIET_ZONE_WIDTH) * moduleSize,
                        width: length * moduleSize,
                        height: moduleSize,
                        backgroundColor: colors.black,
                    }}
                />
            ))}
        </View>
    );
};
