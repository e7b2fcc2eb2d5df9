import { parseISO } from "date-fns/parseISO";
import { useMemo } from "react";
import { View } from "react-native";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { cleanImageUrl } from "../../services/content/cleanUrl";
import { summarizeHtml } from "../../services/content/summarizeHtml";
import { getHostname } from "../../services/feeds/feedUrl";
import { compareNewestFirst } from "../../services/library/records";
import { formatRelativeTime } from "../../utils/formatDate";
import { AppText } from "../common/AppText";
import { Artwork } from "../common/Artwork";
import { Card } from "../common/Card";
import { Row } from "../common/Row";

const PREVIEW_ITEM_COUNT = 3;
const MAX_TEXT_LENGTH = 200;

/** Returns the latest items of `download` as `{ id, title, publishedAt }`, where an absent date is 0. */
const getLatestItems = ({ url, parsedFeed }) =>
    [...new Map(parsedFeed.items.map((item) => [item.id, item])).values()]
        .map((item) => ({ ...item, publishedAt: item.publishedAt ? parseISO(item.publishedAt).getTime() : 0 }))
        .sort(compareNewestFirst)
        .slice(0, PREVIEW_ITEM_COUNT)
        .map(({ id, title, excerptHtml, publishedAt }) => ({
            id,
            title: (title || summarizeHtml(excerptHtml, url).text || "Untitled").slice(0, MAX_TEXT_LENGTH),
            publishedAt,
        }));

export const FeedPreview = ({ download }) => {
    const now = useCurrentTime();
    const isLargeText = useIsLargeText();
    const items = useMemo(() => getLatestItems(download), [download]);
    const { title, description, iconUrl, kind } = download.parsedFeed;
    const hostname = getHostname(download.url);
    const feedTitle = title?.slice(0, MAX_TEXT_LENGTH) || hostname;

    return (
        <Card>
            <View className="gap-3 p-4">
                <View className={`gap-3 ${isLargeText ? "flex-col" : "flex-row items-center"}`}>
                    <Artwork url={iconUrl && cleanImageUrl(iconUrl)} title={feedTitle} size={52} />
                    <View className="shrink">
                        <AppText role="heading" aria-level={2} variant="heading" numberOfLines={3}>
                            {feedTitle}
                        </AppText>
                        <AppText variant="secondary" color="textMuted">
                            {`${kind === "podcast" ? "Podcast" : "Articles"} · ${hostname}`}
                        </AppText>
                    </View>
                </View>
                {Boolean(description) && (
                    <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
                        {description.slice(0, MAX_TEXT_LENGTH)}
                    </AppText>
                )}
            </View>
            {items.map((item) => (
                <Row
                    key={item.id}
                    title={item.title}
                    titleWeight="medium"
                    subtitle={item.publishedAt > 0 && formatRelativeTime(item.publishedAt, now)}
                    numberOfLines={2}
                />
            ))}
            {items.length === 0 && <Row title="Nothing has been published yet." titleColor="textMuted" />}
        </Card>
    );
};
