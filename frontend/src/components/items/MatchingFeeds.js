import { useRouter } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { formatCount } from "../../utils/formatNumber";
import { getScopeHref } from "../../utils/listScope";
import { Artwork } from "../common/Artwork";
import { Card } from "../common/Card";
import { Row } from "../common/Row";
import { HighlightedText } from "./HighlightedText";

const COLLAPSED_FEED_COUNT = 3;
const KIND_LABELS = { article: "Feed", podcast: "Podcast" };

/** The `feeds` whose title matches `query`, above the item results. */
export const MatchingFeeds = ({ feeds, query }) => {
    const router = useRouter();
    const [isExpanded, setExpanded] = useState(false);
    const visibleFeeds = isExpanded ? feeds : feeds.slice(0, COLLAPSED_FEED_COUNT);

    return (
        <View className="px-4 pb-1 pt-2">
            <Card>
                {visibleFeeds.map((feed) => (
                    <Row
                        key={feed.id}
                        label={`${feed.title}, ${KIND_LABELS[feed.kind]}`}
                        title={<HighlightedText text={feed.title} query={query} weight="medium" />}
                        value={KIND_LABELS[feed.kind]}
                        leading={<Artwork url={feed.iconUrl} title={feed.title} size={24} />}
                        numberOfLines={1}
                        hasChevron
                        onPress={() => router.push(getScopeHref("/items", { type: "feed", id: feed.id }))}
                    />
                ))}
                {visibleFeeds.length < feeds.length && (
                    <Row
                        title={`Show all ${formatCount(feeds.length)} feeds`}
                        titleColor="accentText"
                        titleWeight="medium"
                        onPress={() => setExpanded(true)}
                    />
                )}
            </Card>
        </View>
    );
};
