import { useRouter, useScrollToTop } from "expo-router";
import { useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { DIRECTORY_TOPICS } from "../../constants/directory";
import { getTint } from "../../constants/theme";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useTheme } from "../../hooks/useTheme";
import { formatQuantity } from "../../utils/formatNumber";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

const MIN_WIDE_LAYOUT_WIDTH = 600;
const TOPIC_TINTS = {
    news: "red",
    technology: "blue",
    science: "teal",
    sports: "orange",
    design: "pink",
    business: "green",
    culture: "violet",
    food: "amber",
    gaming: "red",
    programming: "blue",
};

const TopicTile = ({ topic, isWide }) => {
    const router = useRouter();
    const tint = getTint(useTheme().scheme, TOPIC_TINTS[topic.id]);
    const feedCountText = formatQuantity(topic.feeds.length, "feed");

    return (
        <Touchable
            label={`${topic.title}, ${feedCountText}`}
            className={`grow justify-between gap-2 overflow-hidden rounded-card p-3.5 ${isWide ? "min-h-40" : "min-h-[108px]"}`}
            style={{ backgroundColor: tint.soft }}
            onPress={() => router.push(`/topic/${topic.id}`)}
        >
            <Icon name={topic.iconName} size={isWide ? 36 : 26} color={tint.text} />
            <View>
                <AppText variant={isWide ? "heading" : "body"} weight="semibold">
                    {topic.title}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                    {feedCountText}
                </AppText>
            </View>
        </Touchable>
    );
};

export const TopicGrid = () => {
    const isWide = useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
    const hasOneColumn = useIsLargeText() && !isWide;
    const scrollRef = useRef(null);
    useScrollToTop(scrollRef);

    return (
        <ScrollView
            ref={scrollRef}
            contentContainerClassName="flex-row flex-wrap px-2.5 pb-4"
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
        >
            {DIRECTORY_TOPICS.map((topic) => (
                <View key={topic.id} className={`p-1.5 ${hasOneColumn ? "w-full" : "w-1/2"}`}>
                    <TopicTile topic={topic} isWide={isWide} />
                </View>
            ))}
        </ScrollView>
    );
};
