import { useState } from "react";
import { useServices } from "../../../hooks/AppContext";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { usePlayback } from "../../../hooks/usePlayback";
import { getErrorMessage } from "../../../utils/getErrorMessage";
import { AppText } from "../../common/AppText";
import { Icon } from "../../common/Icon";
import { Sheet } from "../../common/Sheet";
import { Touchable } from "../../common/Touchable";
import { ChapterList } from "../ChapterList";

/** Shows the current chapter and opens the chapter list. Renders nothing for an episode without chapters. */
export const ChapterButton = () => {
    const { playback } = useServices();
    const isLargeText = useIsLargeText();
    const chapters = usePlayback((state) => state.chapters);
    const chapterIndex = usePlayback((state) => state.chapterIndex);
    const chaptersError = usePlayback((state) => state.chaptersError);
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    if (chaptersError?.code === "invalid-chapters") {
        return (
            <AppText variant="caption" color="textMuted" className="pt-2 text-center">
                {getErrorMessage(chaptersError)}
            </AppText>
        );
    }
    if (chapters.length === 0) return null;

    const title = chapters[chapterIndex]?.title;
    const selectChapter = (startSec) => {
        playback.seekTo(startSec);
        setIsSheetVisible(false);
    };

    return (
        <>
            <Touchable
                label={title ? `Chapters, ${title}` : "Chapters"}
                onPress={() => setIsSheetVisible(true)}
                className="min-h-touch max-w-full flex-row items-center gap-1.5 self-center"
            >
                <Icon name="list" size={18} color="accentText" />
                <AppText
                    variant="secondary"
                    weight="medium"
                    color="accentText"
                    numberOfLines={isLargeText ? 2 : 1}
                    className="shrink text-center"
                >
                    {title ?? "Chapters"}
                </AppText>
                <Icon name="chevron-down" size={14} color="accentText" />
            </Touchable>
            <Sheet
                isVisible={isSheetVisible}
                title="Chapters"
                isPadded={false}
                onClose={() => setIsSheetVisible(false)}
            >
                <ChapterList chapters={chapters} currentIndex={chapterIndex} onSelect={selectChapter} />
            </Sheet>
        </>
    );
};
