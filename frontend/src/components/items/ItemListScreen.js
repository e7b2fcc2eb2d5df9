import { useRouter } from "expo-router";
import { useItemList } from "../../hooks/useItemList";
import { useFeed } from "../../hooks/useLibrary";
import { useListRefresh } from "../../hooks/useListRefresh";
import { useScopeTitle } from "../../hooks/useScopeTitle";
import { useSetting } from "../../hooks/useSettings";
import { getEditFeedHref } from "../../utils/routeHrefs";
import { AppRefreshControl } from "../common/AppRefreshControl";
import { NotFoundScreen } from "../common/NotFoundScreen";
import { Screen } from "../common/Screen";
import { EmptyItemList } from "./EmptyItemList";
import { FeedErrorNotice } from "./FeedErrorNotice";
import { ItemList } from "./ItemList";
import { ItemListHeader } from "./ItemListHeader";
import { ItemListSkeleton } from "./ItemListSkeleton";

const MissingListScreen = () => (
    <NotFoundScreen
        hasMiniPlayer
        icon="help-circle-outline"
        title="List not found"
        message="Its feed, category or filter has been deleted."
    />
);

const ExistingListScreen = ({ scope, title }) => {
    const router = useRouter();
    const { items, listKey, removeReadItems } = useItemList(scope);
    const [refreshFeeds, isRefreshing] = useListRefresh(scope);
    const feed = useFeed(scope.type === "feed" ? scope.id : null);
    const marksReadOnScroll = useSetting("markReadOnScroll");

    const refreshList = () => {
        removeReadItems();
        refreshFeeds();
    };
    const editFeed = feed && (() => router.push(getEditFeedHref(feed.id)));
    const commandProps = { isRefreshing, onRefresh: refreshList, onEditFeed: editFeed };
    // A show rarely has two episodes in a day, so each row would get its own heading.
    const dayField = feed?.kind === "podcast" ? null : "publishedAt";
    const showsErrorNotice = Boolean(feed?.lastError) && items?.length > 0;

    return (
        <Screen header={<ItemListHeader scope={scope} title={title} items={items} {...commandProps} />} hasMiniPlayer>
            {items ? (
                <ItemList
                    key={listKey}
                    items={items}
                    scope={scope}
                    dayField={dayField}
                    marksReadOnScroll={marksReadOnScroll}
                    header={showsErrorNotice ? <FeedErrorNotice message={feed.lastError} {...commandProps} /> : null}
                    emptyState={<EmptyItemList scope={scope} feedError={feed?.lastError} {...commandProps} />}
                    refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={refreshList} />}
                />
            ) : (
                <ItemListSkeleton />
            )}
        </Screen>
    );
};

export const ItemListScreen = ({ scope }) => {
    const title = useScopeTitle(scope);
    return title === null ? <MissingListScreen /> : <ExistingListScreen scope={scope} title={title} />;
};
