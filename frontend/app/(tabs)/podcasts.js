import { EmptyState } from "../../src/components/common/EmptyState";
import { Screen } from "../../src/components/common/Screen";
import { TabHeader } from "../../src/components/common/TabHeader";

const PodcastsScreen = () => (
    <Screen header={<TabHeader title="Podcasts" />}>
        <EmptyState icon="headset-outline" title="No podcasts yet" message="Shows that you follow appear here." />
    </Screen>
);

export default PodcastsScreen;
