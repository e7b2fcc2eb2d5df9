import { EmptyState } from "../../src/components/common/EmptyState";
import { Screen } from "../../src/components/common/Screen";
import { TabHeader } from "../../src/components/common/TabHeader";

const FeedsScreen = () => (
    <Screen header={<TabHeader title="Feeds" />}>
        <EmptyState icon="newspaper-outline" title="No feeds yet" message="Follow the sites and shows you like." />
    </Screen>
);

export default FeedsScreen;
