import { DetailHeader } from "../../src/components/common/DetailHeader";
import { Screen } from "../../src/components/common/Screen";
import { FontSizeSection } from "../../src/components/settings/FontSizeSection";
import { ListStyleSection } from "../../src/components/settings/ListStyleSection";
import { ThemeSection } from "../../src/components/settings/ThemeSection";

const AppearanceRoute = () => (
    <Screen isScrollable hasMiniPlayer header={<DetailHeader title="Appearance" />}>
        <ThemeSection />
        <FontSizeSection />
        <ListStyleSection />
    </Screen>
);

export default AppearanceRoute;
