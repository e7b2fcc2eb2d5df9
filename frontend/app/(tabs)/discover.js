import { EmptyState } from "../../src/components/common/EmptyState";
import { Screen } from "../../src/components/common/Screen";
import { TabHeader } from "../../src/components/common/TabHeader";

const DiscoverScreen = () => (
    <Screen header={<TabHeader title="Discover" />}>
        <EmptyState icon="compass-outline" title="Find your sources" message="Browse feeds and podcasts by topic." />
    </Screen>
);

export default DiscoverScreen;
