import { useRouter } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useUnreadCount } from "../../hooks/useLibrary";
import { formatCount } from "../../utils/formatNumber";
import { joinLabelParts } from "../../utils/joinText";
import { getScopeHref } from "../../utils/listScope";
import { getEditFeedHref } from "../../utils/routeHrefs";
import { Artwork } from "../common/Artwork";
import { CountBadge } from "../common/CountBadge";
import { Icon } from "../common/Icon";
import { Row } from "../common/Row";

const ACCESSIBILITY_ACTIONS = [{ name: "edit", label: "Edit feed" }];

const STATUS_ICONS = [
    { field: "favorite", icon: "star", color: "textMuted", size: 13, label: "favorite" },
    { field: "muted", icon: "material:volume-off", color: "textMuted", size: 17, label: "muted" },
    { field: "lastError", icon: "warning", color: "warning", size: 16, label: "couldn't refresh" },
];

export const FeedRow = memo(({ feed, isLast }) => {
    const router = useRouter();
    const isLargeText = useIsLargeText();
    const unreadCount = useUnreadCount(feed.id);
    const statuses = STATUS_ICONS.filter(({ field }) => feed[field]);
    const labelParts = [
        feed.title,
        unreadCount > 0 && `${formatCount(unreadCount)} unread`,
        ...statuses.map(({ label }) => label),
    ];
    const openEditor = () => router.push(getEditFeedHref(feed.id));

    return (
        <View className={`mx-4 overflow-hidden bg-card ${isLast ? "rounded-b-card" : "rounded-b-none"}`}>
            {/* The padding keeps the row's separator inside the clipped area. */}
            <View className="pt-px">
                <Row
                    title={feed.title}
                    titleColor={feed.muted ? "textMuted" : "text"}
                    numberOfLines={2}
                    label={joinLabelParts(labelParts)}
                    leading={<Artwork url={feed.iconUrl} title={feed.title} size={24} />}
                    accessory={
                        <View className={`items-center gap-2 ${isLargeText ? "flex-col" : "flex-row"}`}>
                            {statuses.map(({ field, icon, color, size }) => (
                                <View key={field} testID={`${field}-icon`}>
                                    <Icon name={icon} color={color} size={size} />
                                </View>
                            ))}
                            <CountBadge count={unreadCount} />
                        </View>
                    }
                    onPress={() => router.push(getScopeHref("/items", { type: "feed", id: feed.id }))}
                    onLongPress={openEditor}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={openEditor}
                />
            </View>
        </View>
    );
});

FeedRow.displayName = "FeedRow";
