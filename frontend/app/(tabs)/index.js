import { Screen } from "../../src/components/common/Screen";
import { FeedList } from "../../src/components/feeds/FeedList";
import { FeedsHeader } from "../../src/components/feeds/FeedsHeader";
import { NoFeedsState } from "../../src/components/feeds/NoFeedsState";
import { useFeeds } from "../../src/hooks/useLibrary";

const FeedsRoute = () => {
    const feeds = useFeeds();

    return (
        <Screen header={<FeedsHeader feeds={feeds} />}>
            {feeds.length > 0 ? <FeedList feeds={feeds} /> : <NoFeedsState />}
        </Screen>
    );
};

export default FeedsRoute;
