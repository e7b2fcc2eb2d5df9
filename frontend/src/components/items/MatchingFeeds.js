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
                        label={`Open feed ${feed.title}`}
                        title={<HighlightedText text={feed.title} query={query} weight="medium" />}
                        value={feed.kind === "podcast" ? "Podcast" : "Feed"}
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
