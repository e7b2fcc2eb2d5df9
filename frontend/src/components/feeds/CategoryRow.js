import { useRouter } from "expo-router";
import { View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useUnreadTotal } from "../../hooks/useLibrary";
import { formatCount } from "../../utils/formatNumber";
import { getScopeHref } from "../../utils/listScope";
import { AppText } from "../common/AppText";
import { CountBadge } from "../common/CountBadge";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

/** The top of a category's card: the chevron collapses it, and the name opens its timeline. */
export const CategoryRow = ({ group, isCollapsed, onToggle }) => {
    const router = useRouter();
    const isLargeText = useIsLargeText();
    const unreadCount = useUnreadTotal(group.feeds);
    const openTimeline = () => router.push(getScopeHref("/items", { type: "category", id: group.categoryId }));

    return (
        <View className="px-4 pt-3">
            <View
                className={`min-h-[52px] flex-row overflow-hidden rounded-t-card bg-card ${isCollapsed ? "rounded-b-card" : "rounded-b-none"}`}
            >
                <Touchable
                    label={`${isCollapsed ? "Expand" : "Collapse"} ${group.name}`}
                    aria-expanded={!isCollapsed}
                    className="w-[52px] justify-center pl-4"
                    onPress={onToggle}
                >
                    <View className="h-6 w-6 items-center justify-center rounded-full bg-panel">
                        <Icon name={isCollapsed ? "chevron-forward" : "chevron-down"} size={15} color="textSecondary" />
                    </View>
                </Touchable>
                <Touchable
                    label={unreadCount > 0 ? `${group.name}, ${formatCount(unreadCount)} unread` : group.name}
                    className="flex-1 flex-row items-center gap-2 py-2.5 pr-4"
                    onPress={openTimeline}
                >
                    <AppText weight="semibold" numberOfLines={isLargeText ? undefined : 2} className="flex-1">
                        {group.name}
                    </AppText>
                    <CountBadge count={unreadCount} />
                </Touchable>
            </View>
        </View>
    );
};
