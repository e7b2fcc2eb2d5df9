import { useWindowDimensions, View } from "react-native";
import { TEXT_VARIANTS } from "../../constants/theme";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { isEpisode } from "../../services/library/records";
import { formatRelativeTime } from "../../utils/formatDate";
import { AppText } from "../common/AppText";
import { Artwork } from "../common/Artwork";
import { Icon } from "../common/Icon";
import { ProgressBar } from "../common/ProgressBar";
import { formatEpisodeLength, getItemTitle, isPartlyPlayed } from "./describeItem";
import { HighlightedText } from "./HighlightedText";

const THUMBNAIL_SIZE = 76;
const EPISODE_ARTWORK_SIZE = 56;

/** The dot column. It is one title line high, which centers the dot on the first line. */
const UnreadDot = ({ isUnread }) => {
    const { fontScale } = useWindowDimensions();

    return (
        <View
            className="w-8 items-center justify-center pl-0.5"
            style={{ height: TEXT_VARIANTS.body.lineHeight * fontScale }}
        >
            {isUnread && <View className="h-2 w-2 rounded-full bg-accent" />}
        </View>
    );
};

const Title = ({ item, weight = "semibold", ...textProps }) => (
    <HighlightedText
        text={getItemTitle(item)}
        weight={item.read ? "regular" : weight}
        color={item.read ? "textMuted" : "text"}
        {...textProps}
    />
);

const Timestamp = ({ item, now }) => (
    <View className="flex-row items-center gap-1">
        {item.saved && <Icon name="bookmark" size={12} color="accentText" />}
        <AppText variant="caption" color="textMuted" isTabular>
            {formatRelativeTime(item.publishedAt, now)}
        </AppText>
    </View>
);

const SourceLine = ({ item, feed, now, query, showsSource }) => (
    <View className="mb-1.5 flex-row items-center gap-1.5 pl-8">
        {showsSource && !isEpisode(item) && <Artwork url={feed?.iconUrl} title={feed?.title} size={16} />}
        <HighlightedText
            text={(!showsSource && item.author) || feed?.title || ""}
            query={query}
            variant="caption"
            weight="medium"
            color={item.read ? "textMuted" : "textSecondary"}
            numberOfLines={1}
            className="flex-1"
        />
        <Timestamp item={item} now={now} />
    </View>
);

const ArticleBody = ({ item, excerpt, query }) => {
    const isLargeText = useIsLargeText();

    return (
        <>
            <View className="flex-1 gap-1">
                <Title item={item} query={query} numberOfLines={isLargeText ? 5 : 3} />
                {Boolean(item.title && excerpt) && (
                    <HighlightedText
                        text={excerpt}
                        query={query}
                        variant="secondary"
                        color="textMuted"
                        numberOfLines={2}
                    />
                )}
            </View>
            {Boolean(item.imageUrl) && !isLargeText && (
                <View className={`ml-3 mt-0.5 ${item.read ? "opacity-50" : "opacity-100"}`}>
                    <Artwork url={item.imageUrl} title={getItemTitle(item)} size={THUMBNAIL_SIZE} />
                </View>
            )}
        </>
    );
};

const EpisodeBody = ({ item, feed, excerpt, query }) => {
    const isLargeText = useIsLargeText();

    return (
        <View className="min-h-14 flex-1 flex-row gap-3 pr-12">
            {!isLargeText && (
                <View className={item.read ? "opacity-50" : "opacity-100"}>
                    <Artwork url={item.imageUrl ?? feed?.iconUrl} title={feed?.title} size={EPISODE_ARTWORK_SIZE} />
                </View>
            )}
            <View className="flex-1 gap-1">
                <Title item={item} query={query} numberOfLines={isLargeText ? 4 : 2} />
                {Boolean(query && excerpt) && (
                    <HighlightedText
                        text={excerpt}
                        query={query}
                        variant="secondary"
                        color="textMuted"
                        numberOfLines={2}
                    />
                )}
                <View className="flex-row items-center gap-1.5">
                    <Icon name="material:headphones" size={14} color="textMuted" />
                    <AppText variant="secondary" color="textMuted" isTabular>
                        {formatEpisodeLength(item) || "Episode"}
                    </AppText>
                    {isPartlyPlayed(item) && (
                        <ProgressBar
                            progress={item.playPositionSec / item.durationSec}
                            height={3}
                            className="ml-1 max-w-24 flex-1"
                        />
                    )}
                </View>
            </View>
        </View>
    );
};

const CompactContent = ({ item, feed, now, query, showsSource }) => (
    <View className="min-h-12 flex-row items-center py-1 pr-4">
        <UnreadDot isUnread={!item.read} />
        <View className="flex-1 flex-row items-center gap-2.5">
            {showsSource && <Artwork url={feed?.iconUrl} title={feed?.title} size={20} />}
            <Title item={item} query={query} weight="medium" numberOfLines={1} className="flex-1" />
            {isEpisode(item) ? <View className="w-7" /> : <Timestamp item={item} now={now} />}
        </View>
    </View>
);

/**
 * The presentation of an item, without controls or store access. `item` is an item record, and `feed` needs `title` and
 * `iconUrl`. An episode reserves its trailing edge for a play button. Without `showsSource`, the row shows the author
 * instead of the feed. The words of `query` are highlighted.
 */
export const ItemRowContent = ({ item, feed, now, isCompact, showsSource = true, excerpt = item.summary, query }) => {
    const sourceProps = { item, feed, now, query, showsSource };
    if (isCompact) return <CompactContent {...sourceProps} />;

    const Body = isEpisode(item) ? EpisodeBody : ArticleBody;
    return (
        <View className="py-3.5 pr-4">
            <SourceLine {...sourceProps} />
            <View className="flex-row">
                <UnreadDot isUnread={!item.read} />
                <Body item={item} feed={feed} excerpt={excerpt} query={query} />
            </View>
        </View>
    );
};
