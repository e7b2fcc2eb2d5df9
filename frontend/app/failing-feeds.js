import { Button } from "../src/components/common/Button";
import { DetailHeader } from "../src/components/common/DetailHeader";
import { EmptyState } from "../src/components/common/EmptyState";
import { Screen } from "../src/components/common/Screen";
import { FailingFeedList } from "../src/components/feeds/FailingFeedList";
import { useServices } from "../src/hooks/AppContext";
import { usePendingAction } from "../src/hooks/useAction";
import { useAppStatus } from "../src/hooks/useAppStatus";
import { useGoBack } from "../src/hooks/useGoBack";
import { useFeeds } from "../src/hooks/useLibrary";

const FailingFeedsRoute = () => {
    const { refresh } = useServices();
    const goBack = useGoBack();
    const [runAction, isRetrying] = usePendingAction();
    const isOffline = useAppStatus((status) => !status.isOnline);
    const feeds = useFeeds().filter((feed) => feed.lastError);

    const footer = feeds.length > 1 && (
        <Button
            label="Retry all"
            variant="secondary"
            isLoading={isRetrying}
            isDisabled={isOffline}
            onPress={() => runAction(() => refresh.refreshFeeds(feeds))}
        />
    );

    return (
        <Screen header={<DetailHeader title="Failing Feeds" />} footer={footer} hasMiniPlayer>
            {feeds.length > 0 ? (
                <FailingFeedList feeds={feeds} />
            ) : (
                <EmptyState
                    icon="checkmark-circle-outline"
                    tint="green"
                    title="All feeds are working"
                    message="A feed is listed here when it can't be refreshed."
                    action={{ label: "Done", variant: "secondary", onPress: goBack }}
                />
            )}
        </Screen>
    );
};

export default FailingFeedsRoute;
