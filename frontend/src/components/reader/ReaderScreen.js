import { useStore } from "zustand";
import { useGoBack } from "../../hooks/useGoBack";
import { useFeed } from "../../hooks/useLibrary";
import { useReaderFontCss } from "../../hooks/useReaderFontCss";
import { useReadingSession } from "../../hooks/useReadingSession";
import { TOOLBAR_CLEARANCE } from "../../services/reader/page/layoutCss";
import { getArticleTitle } from "../../services/reader/renderArticle";
import { DetailHeader } from "../common/DetailHeader";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";
import { ArticleSkeleton } from "./ArticleSkeleton";
import { ReaderPage } from "./ReaderPage";
import { ReaderToolbar } from "./ReaderToolbar";

/** Names the article in view once its headline has scrolled away. */
const ReaderHeader = ({ session }) => {
    const { item, isHeadlineVisible } = useStore(session.store);
    const feed = useFeed(item.feedId);
    return isHeadlineVisible ? <DetailHeader /> : <DetailHeader title={getArticleTitle(item)} subtitle={feed?.title} />;
};

const SessionScreen = ({ session }) => {
    const fontCss = useReaderFontCss();
    const isPageReady = useStore(session.store, (state) => state.isPageReady);

    return (
        <Screen
            background="readerBackground"
            header={<ReaderHeader session={session} />}
            toastOffset={TOOLBAR_CLEARANCE}
        >
            {fontCss !== null && <ReaderPage session={session} fontCss={fontCss} />}
            {!isPageReady && <ArticleSkeleton />}
            <ReaderToolbar session={session} />
        </Screen>
    );
};

const MissingArticleScreen = () => {
    const goBack = useGoBack();

    return (
        <Screen background="readerBackground" header={<DetailHeader />}>
            <EmptyState
                icon="document-text-outline"
                title="Article not found"
                message="It was removed with its feed, or to make room for newer articles."
                action={{ label: "Go back", onPress: goBack }}
            />
        </Screen>
    );
};

export const ReaderScreen = ({ itemKey }) => {
    const session = useReadingSession(itemKey);
    return session ? <SessionScreen session={session} /> : <MissingArticleScreen />;
};
