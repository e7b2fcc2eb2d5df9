import { useRouter } from "expo-router";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useAdapters, useAppStore, useServices } from "../../hooks/AppContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useAppStatus } from "../../hooks/useAppStatus";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { getScopeHref } from "../../utils/listScope";
import { AppText } from "../common/AppText";
import { Artwork } from "../common/Artwork";
import { Pill } from "../common/Pill";
import { Row } from "../common/Row";
import { describeSourceError } from "../feeds/sourceFields";

// One width for every state keeps the description from wrapping again.
const PILL_STYLE = { minWidth: 76 };
// In a narrower window, or with large text, the description needs the width of the artwork.
const MIN_WIDTH_WITH_ARTWORK = 350;

export const DirectoryRow = ({ entry, showsKind }) => {
    const router = useRouter();
    const { haptics } = useAdapters();
    const { feedUrlIndex, subscriptions } = useServices();
    const feed = useAppStore("feeds", () => feedUrlIndex.findSubscribedFeedByAnyUrl(entry.url));
    const isOffline = useAppStatus((status) => !status.isOnline);
    const [{ isAdding, error }, setAttempt] = useState({});
    const isLargeText = useIsLargeText();
    const hasArtwork = useWindowDimensions().width >= MIN_WIDTH_WITH_ARTWORK && !isLargeText;
    const failure = error && !feed ? describeSourceError(error) : null;
    const failureText = failure && `${failure.title}. ${failure.message}`;
    useAnnouncement(failureText);

    const addFeed = async () => {
        haptics.triggerImpact();
        setAttempt({ isAdding: true });
        try {
            await subscriptions.subscribeToUrl(entry);
            setAttempt({});
        } catch (caughtError) {
            setAttempt({ error: caughtError });
        }
    };

    const action = feed ? (
        <Pill
            label="Added"
            style={PILL_STYLE}
            accessibilityLabel={`Added ${entry.title}`}
            accessibilityHint="Opens the feed"
            onPress={() => router.push(getScopeHref("/items", { type: "feed", id: feed.id }))}
        />
    ) : (
        <Pill
            label="Add"
            variant="tinted"
            style={PILL_STYLE}
            accessibilityLabel={`Add ${entry.title}`}
            isLoading={isAdding}
            isDisabled={isOffline}
            onPress={addFeed}
        />
    );

    return (
        <View>
            <Row
                title={entry.title}
                titleWeight="medium"
                subtitle={showsKind && entry.kind === "podcast" ? `Podcast · ${entry.description}` : entry.description}
                leading={hasArtwork && <Artwork url={feed?.iconUrl} title={entry.title} size={40} />}
                trailing={action}
            />
            {failureText && (
                <AppText
                    role="alert"
                    variant="secondary"
                    color="danger"
                    className={`pb-3 pr-4 ${hasArtwork ? "pl-[68px]" : "pl-4"}`}
                >
                    {failureText}
                </AppText>
            )}
        </View>
    );
};
