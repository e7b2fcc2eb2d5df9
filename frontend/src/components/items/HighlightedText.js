import { Text } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import { splitAtMatches } from "../../services/search/highlightText";
import { AppText } from "../common/AppText";

/** An AppText that highlights the words of `query`, if there is one, in `text`. */
export const HighlightedText = ({ text, query, ...textProps }) => {
    const { colors } = useTheme();
    if (!query) return <AppText {...textProps}>{text}</AppText>;

    const matchStyle = { backgroundColor: colors.accentSoft, color: colors.accentText };
    const renderSegment = (segment, index) =>
        index % 2 === 0 ? (
            segment
        ) : (
            <Text key={index} testID="search-match" style={matchStyle}>
                {segment}
            </Text>
        );
    return <AppText {...textProps}>{splitAtMatches(text, query).map(renderSegment)}</AppText>;
};
