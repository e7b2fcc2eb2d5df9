import { FlashList } from "@shopify/flash-list";
import { useRouter, useScrollToTop } from "expo-router";
import { useMemo, useRef } from "react";
import { View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useCategories } from "../../hooks/useLibrary";
import { useRefreshAction } from "../../hooks/useRefreshAction";
import { useSettingState } from "../../hooks/useSettings";
import { groupFeeds } from "../../services/library/groupFeeds";
import { formatQuantity } from "../../utils/formatNumber";
import { AppRefreshControl } from "../common/AppRefreshControl";
import { Banner } from "../common/Banner";
import { AllUnreadCard } from "./AllUnreadCard";
import { CategoryRow } from "./CategoryRow";
import { buildFeedListRows } from "./feedListRows";
import { FeedRow } from "./FeedRow";

const CONTENT_STYLE = { paddingBottom: SPACING.lg };
// FlashList would otherwise scroll to follow a feed that moves to another category.
const FIXED_SCROLL_OFFSET = { disabled: true };

const ListHeader = ({ feeds }) => {
    const router = useRouter();
    const failingCount = feeds.filter((feed) => feed.lastError).length;

    return (
        <View className="gap-3 px-4">
            <AllUnreadCard feeds={feeds} />
            {failingCount > 0 && (
                <Banner
                    tone="warning"
                    message={`${formatQuantity(failingCount, "feed")} couldn't refresh`}
                    action={{ label: "Review", onPress: () => router.push("/failing-feeds") }}
                />
            )}
        </View>
    );
};

export const FeedList = ({ feeds }) => {
    const [refreshFeeds, isRefreshing] = useRefreshAction();
    const categories = useCategories();
    const [collapsedKeys, setCollapsedKeys] = useSettingState("collapsedCategoryIds");
    const listRef = useRef(null);
    useScrollToTop(listRef);

    const rows = useMemo(
        () => buildFeedListRows(groupFeeds(feeds, categories), collapsedKeys),
        [feeds, categories, collapsedKeys],
    );

    const toggleGroup = ({ key, isCollapsed }) => {
        const nextKeys = isCollapsed ? collapsedKeys.filter((otherKey) => otherKey !== key) : [...collapsedKeys, key];
        setCollapsedKeys(nextKeys);
    };

    const renderRow = ({ item: row }) =>
        row.type === "feed" ? (
            <FeedRow feed={row.feed} isLast={row.isLast} />
        ) : (
            <CategoryRow group={row.group} isCollapsed={row.isCollapsed} onToggle={() => toggleGroup(row)} />
        );

    return (
        <FlashList
            ref={listRef}
            data={rows}
            renderItem={renderRow}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            ListHeaderComponent={<ListHeader feeds={feeds} />}
            contentContainerStyle={CONTENT_STYLE}
            maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
            refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={refreshFeeds} />}
        />
    );
};
