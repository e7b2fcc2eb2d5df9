import { DetailHeader } from "../src/components/common/DetailHeader";
import { EmptyState } from "../src/components/common/EmptyState";
import { Screen } from "../src/components/common/Screen";

const PlayerScreen = () => (
    <Screen isModal header={<DetailHeader title="Player" backIcon="chevron-down" backLabel="Close player" />}>
        <EmptyState icon="headset-outline" title="Nothing playing" message="Choose an episode to start listening." />
    </Screen>
);

export default PlayerScreen;
