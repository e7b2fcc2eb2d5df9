import { View } from "react-native";
import { useItemSearch } from "../../hooks/useItemSearch";
import { formatQuantity } from "../../utils/formatNumber";
import { AppText } from "../common/AppText";
import { EmptyState } from "../common/EmptyState";
import { ErrorState } from "../common/ErrorState";
import { ProgressBar } from "../common/ProgressBar";
import { ItemList } from "./ItemList";
import { ItemListSkeleton } from "./ItemListSkeleton";
import { MatchingFeeds } from "./MatchingFeeds";

const SearchStatus = ({ resultCount, progress }) => (
    <View className="flex-row items-center gap-3 px-4 py-1">
        <AppText role="status" variant="secondary" color="textMuted" isTabular>
            {formatQuantity(resultCount, "result")}
            {progress < 1 && " so far"}
        </AppText>
        {progress < 1 && <ProgressBar label="Search progress" progress={progress} height={3} className="flex-1" />}
    </View>
);

/** The matches of `query` in `scope`. `onSearchEverywhere` is absent when the scope is already the whole library. */
export const SearchResults = ({ scope, query, onSearchEverywhere }) => {
    const { result, feeds, progress, retrySearch } = useItemSearch(scope, query);

    if (query === "") {
        return (
            <EmptyState
                icon="search-outline"
                title="Find anything"
                message="Search titles, article text, show notes and feed names, even offline."
            />
        );
    }
    if (result?.error) return <ErrorState title="Couldn't search" error={result.error} onRetry={retrySearch} />;
    if (!result || (progress < 1 && result.items.length === 0)) return <ItemListSkeleton label="Searching" />;
    if (result.items.length === 0 && feeds.length === 0) {
        return (
            <EmptyState
                icon="search-outline"
                title="No results"
                message={`Nothing ${onSearchEverywhere ? "in this list" : "in your library"} matches “${query}”.`}
                action={onSearchEverywhere && { label: "Search everywhere", onPress: onSearchEverywhere }}
            />
        );
    }
    return (
        <>
            <SearchStatus resultCount={result.items.length} progress={progress} />
            <ItemList
                key={result.searchKey}
                items={result.items}
                scope={scope}
                query={result.query}
                header={feeds.length > 0 ? <MatchingFeeds feeds={feeds} query={result.query} /> : null}
            />
        </>
    );
};
