import { Redirect, useLocalSearchParams } from "expo-router";
import { DetailHeader } from "../../src/components/common/DetailHeader";
import { Screen } from "../../src/components/common/Screen";
import { DirectorySection } from "../../src/components/discover/DirectorySection";
import { DIRECTORY_TOPICS } from "../../src/constants/directory";

const TopicRoute = () => {
    const { id } = useLocalSearchParams();
    const topic = DIRECTORY_TOPICS.find((candidate) => candidate.id === id);
    if (!topic) return <Redirect href="/discover" />;
    const getEntries = (kind) => topic.feeds.filter((entry) => entry.kind === kind);

    return (
        <Screen header={<DetailHeader title={topic.title} />} isScrollable hasMiniPlayer>
            <DirectorySection title="Sites" entries={getEntries("article")} />
            <DirectorySection title="Podcasts" entries={getEntries("podcast")} />
        </Screen>
    );
};

export default TopicRoute;
