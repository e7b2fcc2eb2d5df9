import { EmptyState } from "../../src/components/common/EmptyState";
import { Screen } from "../../src/components/common/Screen";
import { TabHeader } from "../../src/components/common/TabHeader";

const SavedScreen = () => (
    <Screen header={<TabHeader title="Saved" />}>
        <EmptyState icon="bookmark-outline" title="Nothing saved" message="Articles that you save appear here." />
    </Screen>
);

export default SavedScreen;
