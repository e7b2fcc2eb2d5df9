import { useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { TEXT_VARIANTS } from "../../constants/theme";
import { useAdapters, useServices } from "../../hooks/AppContext";
import { useAppearanceCss } from "../../hooks/useAppearanceCss";
import { useOpenLink } from "../../hooks/useOpenLink";
import { useReaderFontCss } from "../../hooks/useReaderFontCss";
import { buildDocument } from "../../services/reader/page/buildDocument";
import { NOTES_SCRIPT } from "../../services/reader/page/contentScript";
import { parseMessage } from "../../services/reader/page/messages";
import { renderNotes } from "../../services/reader/renderNotes";
import { AppText } from "../common/AppText";
import { SkeletonGroup } from "../common/Skeleton";
import { ImageViewer } from "./ImageViewer";
import { TextSkeleton } from "./TextSkeleton";

const TITLE = "Show notes";

/** Returns the safe HTML of the notes, or null while they load. A change of playback state does not reload them. */
const useNotesHtml = ({ excerptFile, summary, link, durationSec }, hasTimestampLinks) => {
    const { fullText } = useServices();
    const [notesHtml, setNotesHtml] = useState(null);

    useEffect(() => {
        let isCurrent = true;
        fullText.readContent({ excerptFile, summary, link }, { prefersFeedText: true }).then((content) => {
            if (isCurrent) setNotesHtml(renderNotes({ content, summary, durationSec, hasTimestampLinks }));
        });
        return () => {
            isCurrent = false;
        };
    }, [fullText, excerptFile, summary, link, durationSec, hasTimestampLinks]);

    return notesHtml;
};

const NotesPage = ({ bodyHtml, fontCss, onSeek }) => {
    const { WebView } = useAdapters();
    const openLink = useOpenLink();
    const appearanceCss = useAppearanceCss(TEXT_VARIANTS.body.fontSize);
    const [height, setHeight] = useState(1);
    const [zoomedImage, setZoomedImage] = useState(null);
    const html = useMemo(
        () => buildDocument({ variant: "notes", title: TITLE, appearanceCss, fontCss, bodyHtml }),
        [appearanceCss, fontCss, bodyHtml],
    );

    const handleMessage = (text) => {
        const message = parseMessage(text);
        if (message?.type === "height") setHeight(message.height);
        else if (message?.type === "seek") onSeek?.(message.seconds);
        else if (message?.type === "link") openLink(message.url);
        else if (message?.type === "image") setZoomedImage(message);
    };

    return (
        <View style={{ height }}>
            <WebView
                html={html}
                injectedScript={NOTES_SCRIPT}
                isScrollEnabled={false}
                accessibilityLabel={TITLE}
                onMessage={handleMessage}
                onOpenLink={openLink}
            />
            <ImageViewer image={zoomedImage} onClose={() => setZoomedImage(null)} />
        </View>
    );
};

/**
 * The sanitized show notes of `item`, below an optional `header` element. It is as tall as its content and has no
 * padding, so it belongs in a ScrollView. With `onSeek(seconds)`, timestamps are links.
 */
export const NotesView = ({ item, header, onSeek }) => {
    const notesHtml = useNotesHtml(item, Boolean(onSeek));
    const fontCss = useReaderFontCss();
    const isLoading = notesHtml === null || fontCss === null;

    return (
        <View className="gap-2">
            {header}
            {isLoading && (
                <SkeletonGroup label="Loading show notes">
                    <TextSkeleton />
                </SkeletonGroup>
            )}
            {!isLoading && notesHtml === "" && <AppText color="textMuted">This episode has no show notes.</AppText>}
            {!isLoading && notesHtml !== "" && <NotesPage bodyHtml={notesHtml} fontCss={fontCss} onSeek={onSeek} />}
        </View>
    );
};
