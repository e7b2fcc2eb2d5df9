import { useRouter } from "expo-router";
import { View } from "react-native";
import { useUnreadTotal } from "../../hooks/useLibrary";
import { formatCount } from "../../utils/formatNumber";
import { getScopeHref } from "../../utils/listScope";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

export const AllUnreadCard = ({ feeds }) => {
    const router = useRouter();
    const unreadCount = useUnreadTotal(feeds);
    const hasUnreadItems = unreadCount > 0;

    return (
        <Card isTinted>
            <Touchable
                label={`All Unread, ${formatCount(unreadCount)} unread`}
                feedback="highlight"
                className="min-h-[72px] flex-row items-center gap-3 px-4 py-3"
                onPress={() => router.push(getScopeHref("/items", { type: "unread" }))}
            >
                <Icon name={hasUnreadItems ? "file-tray-full" : "checkmark-circle"} size={24} color="accentText" />
                <View className="flex-1">
                    <AppText variant="heading">All Unread</AppText>
                    {!hasUnreadItems && (
                        <AppText variant="secondary" color="textSecondary">
                            {"You're all caught up"}
                        </AppText>
                    )}
                </View>
                {hasUnreadItems && (
                    <AppText variant="heading" color="accentText" isTabular>
                        {formatCount(unreadCount)}
                    </AppText>
                )}
            </Touchable>
        </Card>
    );
};
