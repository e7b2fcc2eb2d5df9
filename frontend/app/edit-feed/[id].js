import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { DetailHeader } from "../../src/components/common/DetailHeader";
import { EmptyState } from "../../src/components/common/EmptyState";
import { Screen } from "../../src/components/common/Screen";
import { EditFeedForm } from "../../src/components/feeds/EditFeedForm";
import { useFeed } from "../../src/hooks/useLibrary";

const EditFeedScreen = () => {
    const router = useRouter();
    const feed = useFeed(useLocalSearchParams().id);
    // The form stays mounted after it deletes its feed, until it has navigated away.
    const [wasSubscribedAtMount] = useState(feed?.isSubscribed);

    if (feed && wasSubscribedAtMount) return <EditFeedForm key={feed.id} feed={feed} />;
    return (
        <Screen header={<DetailHeader />}>
            <EmptyState
                icon="newspaper-outline"
                title="Feed not found"
                message="You no longer subscribe to it."
                action={{ label: "Go to Feeds", onPress: () => router.dismissTo("/") }}
            />
        </Screen>
    );
};

export default EditFeedScreen;
