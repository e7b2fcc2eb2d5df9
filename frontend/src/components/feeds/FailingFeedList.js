import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import { View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useFeedRetry } from "../../hooks/useFeedRetry";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { formatRelativeTime } from "../../utils/formatDate";
import { getEditFeedHref } from "../../utils/routeHrefs";
import { AppText } from "../common/AppText";
import { Artwork } from "../common/Artwork";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { Touchable } from "../common/Touchable";

const CONTENT_STYLE = { paddingTop: SPACING.sm, paddingBottom: SPACING.lg };

const RetryButton = ({ feed }) => {
    const retryProps = useFeedRetry(feed);
    return <IconButton icon="refresh" variant="filled" iconSize={20} label={`Retry ${feed.title}`} {...retryProps} />;
};

const FailingFeedCard = ({ feed, now }) => {
    const router = useRouter();
    const isLargeText = useIsLargeText();
    const lastSuccess = feed.lastFetchedAt
        ? `Last updated ${formatRelativeTime(feed.lastFetchedAt, now)}`
        : "Never updated";

    return (
        <View className="px-4 pb-3">
            <Card className="flex-row items-center pr-3">
                <Touchable
                    label={`${feed.title}, ${feed.lastError} ${lastSuccess}`}
                    accessibilityHint="Opens Edit Feed"
                    className="flex-1 flex-row gap-3 py-3.5 pl-4 pr-2"
                    onPress={() => router.push(getEditFeedHref(feed.id))}
                >
                    {!isLargeText && <Artwork url={feed.iconUrl} title={feed.title} size={40} className="mt-0.5" />}
                    <View className="flex-1 gap-0.5">
                        <AppText weight="semibold" numberOfLines={2}>
                            {feed.title}
                        </AppText>
                        <AppText variant="secondary" color="warning">
                            {feed.lastError}
                        </AppText>
                        <AppText variant="caption" color="textMuted">
                            {lastSuccess}
                        </AppText>
                    </View>
                </Touchable>
                {/* The key resets the pending state when the list recycles this card. */}
                <RetryButton key={feed.id} feed={feed} />
            </Card>
        </View>
    );
};

export const FailingFeedList = ({ feeds }) => {
    const now = useCurrentTime();

    return (
        <FlashList
            data={feeds}
            keyExtractor={(feed) => feed.id}
            renderItem={({ item: feed }) => <FailingFeedCard feed={feed} now={now} />}
            contentContainerStyle={CONTENT_STYLE}
            ListFooterComponent={
                <AppText variant="caption" color="textMuted" className="px-5">
                    Their items are kept. Open a feed to change its address or delete it.
                </AppText>
            }
        />
    );
};
