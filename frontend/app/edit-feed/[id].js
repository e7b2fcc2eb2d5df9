import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { NotFoundScreen } from "../../src/components/common/NotFoundScreen";
import { EditFeedForm } from "../../src/components/feeds/EditFeedForm";
import { useFeed } from "../../src/hooks/useLibrary";

const EditFeedRoute = () => {
    const feed = useFeed(useLocalSearchParams().id);
    // The form stays mounted after it deletes its feed, until it has navigated away.
    const [wasSubscribedAtMount] = useState(feed?.isSubscribed);

    if (feed && wasSubscribedAtMount) return <EditFeedForm key={feed.id} feed={feed} />;
    return <NotFoundScreen icon="newspaper-outline" title="Feed not found" message="You no longer subscribe to it." />;
};

export default EditFeedRoute;
