import { View } from "react-native";
import { usePagedItems } from "../../../hooks/usePagedItems";
import { useChapters, usePlayback } from "../../../hooks/usePlayback";
import { getErrorMessage } from "../../../utils/getErrorMessage";
import { Banner } from "../../common/Banner";
import { Card } from "../../common/Card";
import { SectionHeader } from "../../common/SectionHeader";
import { ChapterList } from "../ChapterList";
import { PagingButton } from "../PagingButton";

const INITIAL_CHAPTER_COUNT = 6;

export const EpisodeChapters = ({ item, onSeek }) => {
    const { chapters, error } = useChapters(item);
    const paging = usePagedItems(chapters, INITIAL_CHAPTER_COUNT);
    const currentIndex = usePlayback((state) => (state.itemKey === item.key ? state.chapterIndex : -1));

    if (error) return <Banner message={`No chapters. ${getErrorMessage(error)}`} />;
    if (chapters.length === 0) return null;
    return (
        <View className="gap-1">
            <SectionHeader title="Chapters" />
            <Card>
                <ChapterList chapters={paging.visibleItems} currentIndex={currentIndex} onSelect={onSeek} />
                <PagingButton paging={paging} listLabel="chapters" />
            </Card>
        </View>
    );
};
