import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { joinLabelParts } from "../../utils/joinText";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

// The separator lies just outside the top edge, so that a Card clips the one above its first row.
const SEPARATOR_STYLE = { position: "absolute", top: -StyleSheet.hairlineWidth, left: 0, right: 0 };

/**
 * A list row. `leading` and `accessory` are decorative elements inside the touch target; `trailing` is rendered
 * outside it, so it may contain controls. Remaining props go to the Touchable; pass `label` when an accessory
 * carries information. Large text moves `value` and `trailing` below the text.
 */
export const Row = ({
    title,
    subtitle,
    value,
    icon,
    leading,
    accessory,
    trailing,
    hasChevron = false,
    hasSeparator = true,
    isDestructive = false,
    titleWeight,
    titleColor = isDestructive ? "danger" : "text",
    numberOfLines,
    ...touchableProps
}) => {
    const isLargeText = useIsLargeText();
    const lineLimit = isLargeText ? undefined : numberOfLines;
    const contentClasses = `min-h-[52px] flex-row items-center gap-3 pl-4 ${isLargeText ? "" : "flex-1"}`;
    const hasValue = value !== undefined && value !== null;
    const defaultLabel = joinLabelParts([title, subtitle, hasValue && String(value)]);
    const valueText = hasValue && (
        <AppText
            color="textMuted"
            isTabular={typeof value === "number"}
            numberOfLines={isLargeText ? undefined : 1}
            className={isLargeText ? "" : "max-w-[50%]"}
        >
            {value}
        </AppText>
    );

    const content = (
        <>
            {icon ? <Icon name={icon} color={isDestructive ? "danger" : "textSecondary"} /> : leading}
            <View className={`flex-1 flex-row items-center gap-2 self-stretch py-2.5 ${trailing ? "pr-2" : "pr-4"}`}>
                {hasSeparator && <Divider style={SEPARATOR_STYLE} />}
                <View className="flex-1">
                    <AppText color={titleColor} weight={titleWeight} numberOfLines={lineLimit}>
                        {title}
                    </AppText>
                    {Boolean(subtitle) && (
                        <AppText variant="secondary" color="textMuted" numberOfLines={lineLimit}>
                            {subtitle}
                        </AppText>
                    )}
                    {isLargeText && valueText}
                </View>
                {accessory}
                {!isLargeText && valueText}
                {hasChevron && <Icon name="chevron-forward" size={17} color="textMuted" />}
            </View>
        </>
    );

    return (
        <View className={isLargeText ? "flex-col" : "flex-row"}>
            {touchableProps.onPress ? (
                <Touchable label={defaultLabel} feedback="highlight" className={contentClasses} {...touchableProps}>
                    {content}
                </Touchable>
            ) : (
                <View className={contentClasses}>{content}</View>
            )}
            {trailing && (
                <View className={`flex-row items-center pr-3 ${isLargeText ? "pb-2 pl-3" : ""}`}>
                    {hasSeparator && !isLargeText && <Divider style={SEPARATOR_STYLE} />}
                    {trailing}
                </View>
            )}
        </View>
    );
};
