import { EmptyState } from "../../src/components/common/EmptyState";
import { Screen } from "../../src/components/common/Screen";
import { TabHeader } from "../../src/components/common/TabHeader";

const SettingsScreen = () => (
    <Screen header={<TabHeader title="Settings" />}>
        <EmptyState icon="settings-outline" title="Make it yours" message="Choose how Dogear looks and works." />
    </Screen>
);

export default SettingsScreen;
