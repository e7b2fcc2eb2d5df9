import { useWindowDimensions, View } from "react-native";
import { TEXT_VARIANTS } from "../../constants/theme";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { isEpisode } from "../../services/library/records";
import { getArtworkUrl } from "../audio/EpisodeArtwork";
import { getPlayedFraction } from "../audio/episodeText";
import { AppText } from "../common/AppText";
import { Artwork } from "../common/Artwork";
import { Icon } from "../common/Icon";
import { ProgressBar } from "../common/ProgressBar";
import { getRowTexts } from "./describeItem";
import { HighlightedText } from "./HighlightedText";

const THUMBNAIL_SIZE = 76;
const EPISODE_ARTWORK_SIZE = 56;

const getImageOpacityClass = (item) => (item.read ? "opacity-50" : "opacity-100");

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

// The weight is constant, because a title that wrapped differently once read would move the rows below it.
const Title = ({ isRead, ...textProps }) => (
    <HighlightedText testID="item-title" weight="semibold" color={isRead ? "textMuted" : "text"} {...textProps} />
);

const Excerpt = ({ text, query }) =>
    Boolean(text) && (
        <HighlightedText text={text} query={query} variant="secondary" color="textMuted" numberOfLines={2} />
    );

const Timestamp = ({ text, isSaved }) => (
    <View className="flex-row items-center gap-1">
        {isSaved && <Icon name="bookmark" size={12} color="accentText" />}
        <AppText variant="caption" color="textMuted" isTabular>
            {text}
        </AppText>
    </View>
);

const SourceLine = ({ item, feed, texts, query, showsSource }) => {
    const isLargeText = useIsLargeText();

    return (
        <View className={`mb-1.5 flex-row items-center gap-x-1.5 pl-8 ${isLargeText ? "flex-wrap" : ""}`}>
            {showsSource && !isEpisode(item) && !isLargeText && (
                <Artwork url={feed?.iconUrl} title={feed?.title} size={16} />
            )}
            <HighlightedText
                text={texts.source}
                query={query}
                variant="caption"
                weight="medium"
                color={item.read ? "textMuted" : "textSecondary"}
                numberOfLines={1}
                className={isLargeText ? "max-w-full grow" : "flex-1"}
            />
            <Timestamp text={texts.time} isSaved={item.saved} />
        </View>
    );
};

const ArticleBody = ({ item, texts, query }) => {
    const isLargeText = useIsLargeText();

    return (
        <>
            <View className="flex-1 gap-1">
                <Title text={texts.title} isRead={item.read} query={query} numberOfLines={isLargeText ? 5 : 3} />
                <Excerpt text={texts.excerpt} query={query} />
            </View>
            {Boolean(item.imageUrl) && !isLargeText && (
                <View className={`ml-3 mt-0.5 ${getImageOpacityClass(item)}`}>
                    <Artwork url={item.imageUrl} title={texts.title} size={THUMBNAIL_SIZE} />
                </View>
            )}
        </>
    );
};

const EpisodeBody = ({ item, feed, texts, query }) => {
    const playedFraction = getPlayedFraction(item);
    const isLargeText = useIsLargeText();

    return (
        <View className="min-h-14 flex-1 flex-row gap-3 pr-12">
            {!isLargeText && (
                <View className={`mt-0.5 ${getImageOpacityClass(item)}`}>
                    <Artwork url={getArtworkUrl(item, feed)} title={feed?.title} size={EPISODE_ARTWORK_SIZE} />
                </View>
            )}
            <View className="flex-1 gap-1">
                <Title text={texts.title} isRead={item.read} query={query} numberOfLines={isLargeText ? 4 : 2} />
                <Excerpt text={texts.excerpt} query={query} />
                <View className="flex-row items-center gap-1.5">
                    <Icon name="material:headphones" size={14} color="textMuted" />
                    <AppText variant="secondary" color="textMuted" isTabular>
                        {texts.progress}
                    </AppText>
                    {playedFraction !== null && (
                        <ProgressBar progress={playedFraction} height={3} className="ml-1 max-w-24 flex-1" />
                    )}
                </View>
            </View>
        </View>
    );
};

const CompactContent = ({ item, feed, texts, query, showsSource }) => {
    const isLargeText = useIsLargeText();

    return (
        <View className={`min-h-touch flex-row items-center py-1 ${isEpisode(item) ? "pr-14" : "pr-4"}`}>
            <UnreadDot isUnread={!item.read} />
            <View className={`flex-1 ${isLargeText ? "" : "flex-row items-center gap-2"}`}>
                {showsSource && !isLargeText && <Artwork url={feed?.iconUrl} title={feed?.title} size={20} />}
                <Title
                    text={texts.title}
                    isRead={item.read}
                    query={query}
                    variant="secondary"
                    weight="medium"
                    numberOfLines={isLargeText ? 3 : 1}
                    className={isLargeText ? "" : "flex-1"}
                />
                <Timestamp text={texts.time} isSaved={item.saved} />
            </View>
        </View>
    );
};

/**
 * The presentation of an item, without controls or store access. It takes the parameters of `getRowTexts`, and
 * highlights the words of `query`. An episode reserves its trailing edge for a play button.
 */
export const ItemRowContent = (rowProps) => {
    const { item, feed, query, isCompact, showsSource = true } = rowProps;
    const partProps = { item, feed, query, showsSource, texts: getRowTexts(rowProps) };
    if (isCompact) return <CompactContent {...partProps} />;

    return (
        <View className="py-3.5 pr-4">
            <SourceLine {...partProps} />
            <View className="flex-row">
                <UnreadDot isUnread={!item.read} />
                {isEpisode(item) ? <EpisodeBody {...partProps} /> : <ArticleBody {...partProps} />}
            </View>
        </View>
    );
};
